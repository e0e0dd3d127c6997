import type { AccountSums } from '@pontiva/queries/models';
import type { ReactNode } from 'react';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Flex';
import type { TableColumn } from '@/components/ui/Table';
import { useFormats } from '@/lib/format';
import { Amount } from '../finance/Amount';
import { MailStandingBadge } from './MailStandingBadge';
import type { ClientStatement } from './use-month-end';

export const sumLabels: [keyof AccountSums, string][] = [
  ['opening', 'Opening'],
  ['invoiced', 'Invoiced'],
  ['settled', 'Paid, credited'],
  ['closing', 'Closing'],
];

export const figureColumns: TableColumn<ClientStatement>[] = [
  {
    title: 'Client',
    share: 2,
    cell: ({ clientName }) => (
      <AppText variant="strong" numberOfLines={1}>
        {clientName}
      </AppText>
    ),
  },
  ...sumLabels.map(([sum, title]): TableColumn<ClientStatement> => ({
    title,
    numeric: true,
    cell: (statement) => (
      <Amount value={statement[sum]} variant={sum === 'closing' ? 'strong' : 'body'} />
    ),
  })),
];

export const mailColumn: TableColumn<ClientStatement> = {
  title: 'Mail',
  width: 200,
  numeric: true,
  cell: (statement) => <MailStandingBadge statement={statement} />,
};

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
      <Row>
        <AppText grow variant="strong" numberOfLines={1}>
          {statement.clientName}
        </AppText>
        <Amount value={statement.closing} />
      </Row>
      <AppText variant="caption" paint="softInk">
        Invoiced {money(statement.invoiced)} · paid, credited {money(statement.settled)}
      </AppText>
      {showsMail && (
        <Row style={{ marginTop: 4 }}>
          <MailStandingBadge statement={statement} />
        </Row>
      )}
    </Card>
  );
}
