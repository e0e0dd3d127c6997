import type { ScannerClinic } from '@pontiva/queries/models';
import { listScannerClinics, useUnlinkScannerClinic } from '@pontiva/queries/scanner';
import type { ReactNode } from 'react';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Loaded } from '@/components/ui/Placeholder';
import { ItemRow } from '@/components/ui/Rows';
import { useEveryPage } from '@/lib/cache/paging';
import { askFirst } from '@/lib/feedback';

function ClinicIdRow({ id, scannerClinicId, clientName }: ScannerClinic): ReactNode {
  const unlink = useUnlinkScannerClinic();
  async function askToUnlink(): Promise<void> {
    const agreed = await askFirst({
      title: `Unlink ${scannerClinicId}?`,
      text: `Its scans will wait in the inbox, and no longer become orders of ${clientName}.`,
      yes: 'Unlink',
      destructive: true,
    });
    if (agreed) unlink.mutate({ id });
  }
  return (
    <ItemRow
      icon="business-outline"
      title={clientName}
      caption={scannerClinicId}
      trailing={
        <Button
          kind="plain"
          label="Unlink"
          aria-label={`Unlink ${scannerClinicId}`}
          busy={unlink.isPending}
          onPress={() => void askToUnlink()}
        />
      }
    />
  );
}

export function ClinicIdsCard(): ReactNode {
  return (
    <Card flush title="Remembered clinic IDs">
      <Loaded query={useEveryPage(['/scanner/clinics'], (paging) => listScannerClinics(paging))}>
        {(clinics) =>
          clinics.length > 0 ? (
            clinics.map((clinic) => <ClinicIdRow key={clinic.id} {...clinic} />)
          ) : (
            <ItemRow
              icon="business-outline"
              title="None yet"
              caption="Match a scan in the inbox, and that clinic's later scans become orders by themselves."
            />
          )
        }
      </Loaded>
    </Card>
  );
}
