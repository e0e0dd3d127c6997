import type { AccountSums } from '@pontiva/queries/models';
import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { Amount } from '@/components/ui/Amount';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Flex';
import { digitWidth, type TableColumn } from '@/components/ui/Table';
import { sidebarWidth } from '@/constants/tokens';
import { useFormats } from '@/lib/format';
import { useTextScale } from '@/lib/text-size';
import { useIsWide } from '@/lib/theme';
import { NamedAmount } from '../finance/NamedAmount';
import { MailStandingBadge } from './MailStandingBadge';
import type { ClientStatement } from './use-month-end';

export const sumLabels: [keyof AccountSums, string][] = [
  ['opening', 'Opening'],
  ['invoiced', 'Invoiced'],
  ['settled', 'Settled'],
  ['closing', 'Closing'],
];

const clientColumn: TableColumn<ClientStatement> = {
  title: 'Client',
  cell: ({ clientName }) => (
    <AppText variant="strong" numberOfLines={1}>
      {clientName}
    </AppText>
  ),
};

const mailColumn: TableColumn<ClientStatement> = {
  title: 'Mail',
  width: 200,
  numeric: true,
  cell: (statement) => <MailStandingBadge statement={statement} />,
};

const narrowestSum = 108;
/** The gutters, the client's name and the mail column. */
const widthBesideSums = 480;

/** As many of the sums as fit without cutting a digit. The closing balance always stays. */
export function useMonthEndColumns(
  rows: ClientStatement[],
  showsMail: boolean,
): TableColumn<ClientStatement>[] {
  const { money } = useFormats();
  const lengths = rows.flatMap((row) => sumLabels.map(([sum]) => money(row[sum]).length));
  const width = Math.max(narrowestSum, digitWidth * Math.max(...lengths));
  const pageWidth = useWindowDimensions().width / useTextScale() - (useIsWide() ? sidebarWidth : 0);
  const fitting = Math.floor((pageWidth - widthBesideSums) / width);
  const sumColumns = sumLabels
    .slice(-Math.max(1, fitting))
    .map(([sum, title]): TableColumn<ClientStatement> => ({
      title,
      width,
      numeric: true,
      cell: (row) => <Amount value={row[sum]} variant={sum === 'closing' ? 'strong' : 'body'} />,
    }));
  return [clientColumn, ...sumColumns, ...(showsMail ? [mailColumn] : [])];
}

export function ClientStatementCard({
  statement,
  showsMail,
  onPress,
}: {
  statement: ClientStatement;
  showsMail: boolean;
  onPress: () => void;
}): ReactNode {
  const { money } = useFormats();
  return (
    <Card onPress={onPress} style={{ gap: 4, paddingVertical: 12 }}>
      <NamedAmount name={statement.clientName} value={statement.closing} />
      <AppText variant="caption" paint="softInk">
        Invoiced {money(statement.invoiced)} · settled {money(statement.settled)}
      </AppText>
      {showsMail && (
        <Row style={{ marginTop: 4 }}>
          <MailStandingBadge statement={statement} />
        </Row>
      )}
    </Card>
  );
}
