import { useReadScannerLink } from '@pontiva/queries/scanner';
import type { ReactNode } from 'react';
import { Page } from '@/components/page/Page';
import { Loaded } from '@/components/ui/Placeholder';
import { ClinicIdsCard } from './ClinicIdsCard';
import { IntakeKeysCard } from './IntakeKeysCard';
import { ScannerAccountCard } from './ScannerAccountCard';

export function ScannerPage(): ReactNode {
  const reading = useReadScannerLink();
  return (
    <Page narrow title="Scanner link" subtitle="How scans reach the lab" parent="/settings">
      <Loaded query={reading}>
        {(link) => (
          <>
            <ScannerAccountCard link={link} />
            <ClinicIdsCard />
            <IntakeKeysCard />
          </>
        )}
      </Loaded>
    </Page>
  );
}
