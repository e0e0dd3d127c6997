import type { IncomingScan } from '@pontiva/queries/models';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Column, Row } from '@/components/ui/Flex';
import { Icon } from '@/components/ui/Icon';
import type { TableColumn } from '@/components/ui/Table';
import { counted, dotted, sizeInWords, useFormats, type Formats } from '@/lib/format';
import { referenceInWords, senderInWords } from './scan-words';
import { ScanBadge } from './ScanBadge';

export const openScan = ({ id }: IncomingScan): void => router.push(`/scans/${id}`);

const filesInWords = ({ files }: IncomingScan): string =>
  `${counted(files.length, 'file')} · ${sizeInWords(files.reduce((sum, file) => sum + file.sizeBytes, 0))}`;

export const scanColumns = ({ moment }: Formats): TableColumn<IncomingScan>[] => [
  {
    title: 'Client',
    share: 1.5,
    cell: (scan) => (
      <AppText variant="strong" numberOfLines={1}>
        {senderInWords(scan)}
      </AppText>
    ),
  },
  { title: 'Clinic ID', cell: (scan) => scan.scannerClinicId ?? '–' },
  { title: 'Patient ref', cell: (scan) => scan.patientRef || '–' },
  { title: 'Received', cell: (scan) => moment(scan.receivedAt) },
  { title: 'Files', lesser: true, cell: filesInWords },
  { title: 'Status', width: 160, cell: (scan) => <ScanBadge scan={scan} /> },
];

export function ScanCard({ scan }: { scan: IncomingScan }): ReactNode {
  const { moment } = useFormats();
  const clinic = scan.scannerClinicId && `Clinic ID ${scan.scannerClinicId}`;
  return (
    <Card onPress={() => openScan(scan)}>
      <Column gap={4}>
        <Row>
          <AppText grow variant="strong" numberOfLines={1}>
            {senderInWords(scan)}
          </AppText>
          <ScanBadge scan={scan} />
        </Row>
        <AppText numberOfLines={2}>{dotted(referenceInWords(scan), clinic)}</AppText>
        <Row gap={4}>
          <Icon name="cube-outline" size={14} paint="softInk" />
          <AppText grow variant="caption" paint="softInk">
            {filesInWords(scan)}
          </AppText>
          <AppText variant="caption" paint="softInk">
            {moment(scan.receivedAt)}
          </AppText>
        </Row>
      </Column>
    </Card>
  );
}
