import type { IncomingScan } from '@pontiva/queries/models';
import { useReadScan } from '@pontiva/queries/scans';
import type { ReactNode } from 'react';
import { DrawerPage } from '@/components/page/DrawerPage';
import { Unloaded } from '@/components/ui/Placeholder';
import { useRecordId } from '@/lib/navigation';
import { isWithdrawn } from '@/lib/problems';
import { DraftOrderScan } from './DraftOrderScan';
import { UnmatchedScan } from './matching';
import { scanDrawer } from './ScanFrame';
import { ConvertedScan, DiscardedScan } from './settled-scans';

function NextStep({ scan }: { scan: IncomingScan }): ReactNode {
  if (scan.state === 'converted') return <ConvertedScan scan={scan} />;
  if (scan.state === 'discarded') return <DiscardedScan scan={scan} />;
  return scan.clientId ? (
    <DraftOrderScan scan={scan} clientId={scan.clientId} />
  ) : (
    <UnmatchedScan scan={scan} />
  );
}

export function ScanPage(): ReactNode {
  const id = useRecordId();
  const scan = useReadScan(id);
  if (scan.data && !isWithdrawn(scan)) return <NextStep key={id} scan={scan.data} />;
  return (
    <DrawerPage {...scanDrawer} title="Scan">
      <Unloaded query={scan} />
    </DrawerPage>
  );
}
