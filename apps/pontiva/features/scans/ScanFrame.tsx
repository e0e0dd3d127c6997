import type { IncomingScan } from '@pontiva/queries/models';
import { listScans, useDiscardScan } from '@pontiva/queries/scans';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { DrawerPage } from '@/components/page/DrawerPage';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Fact, ItemRow } from '@/components/ui/Rows';
import { useEveryPage } from '@/lib/cache/paging';
import { useFormats } from '@/lib/format';
import { FileList } from '../files/FileList';
import { referenceInWords, senderInWords } from './scan-words';
import { ScanBadge } from './ScanBadge';

interface ScanFrameOptions {
  scan: IncomingScan;
  footer: ReactNode;
  /** What to do with the scan next. */
  children: ReactNode;
}

export const scanDrawer = { parent: '/scans', width: 620 } as const;

function OtherDrafts({ id, scannerClinicId }: { id: string; scannerClinicId: string }): ReactNode {
  const { moment } = useFormats();
  const filter = { state: 'pending', scannerClinicId } as const;
  const { data = [] } = useEveryPage(['/scans', filter], (paging) =>
    listScans({ ...filter, ...paging }),
  );
  const others = data.filter((scan) => scan.id !== id);
  if (others.length === 0) return null;
  return (
    <Card flush title="Also waiting from this clinic">
      {others.map((scan) => (
        <ItemRow
          key={scan.id}
          title={referenceInWords(scan)}
          caption={moment(scan.receivedAt)}
          trailing={<ScanBadge scan={scan} />}
          onPress={() => router.replace(`/scans/${scan.id}`)}
        />
      ))}
    </Card>
  );
}

export function ScanFrame({ scan, footer, children }: ScanFrameOptions): ReactNode {
  const { id, scannerClinicId } = scan;
  const [{ moment }, discard] = [useFormats(), useDiscardScan()];
  return (
    <DrawerPage
      {...scanDrawer}
      title={scan.patientRef ? `Scan ${scan.patientRef}` : 'Scan'}
      subtitle={senderInWords(scan)}
      badges={<ScanBadge scan={scan} />}
      actions={
        scan.state === 'pending' && (
          <Button
            kind="plain"
            icon="trash-outline"
            label="Discard"
            busy={discard.isPending}
            onPress={() => discard.mutate({ id })}
          />
        )
      }
      footer={footer}
    >
      {children}
      <Card title="Files">
        <FileList files={scan.files} orderId={scan.orderId ?? undefined} />
      </Card>
      {scannerClinicId && <OtherDrafts id={id} scannerClinicId={scannerClinicId} />}
      <Card title="As it arrived">
        <Fact label="Clinic ID" value={scannerClinicId ?? 'None'} />
        <Fact label="Reference" value={scan.patientRef || 'None'} />
        <Fact label="Received" value={moment(scan.receivedAt)} />
      </Card>
    </DrawerPage>
  );
}
