import { isAboveZero, type Money } from '@pontiva/domain/money';
import type { ClientBalance } from '@pontiva/queries/models';
import type { ReactNode } from 'react';
import { Amount } from '@/components/ui/Amount';
import { AppText } from '@/components/ui/AppText';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { Column, Row } from '@/components/ui/Flex';
import type { TableColumn } from '@/components/ui/Table';
import type { Paint } from '@/constants/palette';
import { counted, useFormats } from '@/lib/format';
import { NamedAmount } from '../NamedAmount';

function Flags({ account }: { account: ClientBalance }): ReactNode {
  return (
    <>
      {account.overLimit && <Badge tone="alarm" icon="warning" label="Over limit" />}
      {account.archived && <Badge label="Archived" />}
    </>
  );
}

function ifAny(amount: Money, paint: Paint): ReactNode {
  return isAboveZero(amount) ? <Amount variant="body" paint={paint} value={amount} /> : '–';
}

const figure = { width: 108, numeric: true };

export const balanceColumns: TableColumn<ClientBalance>[] = [
  {
    title: 'Client',
    sortBy: 'name',
    cell: (account) => (
      <Row grow wrap gap={4} style={{ paddingVertical: 4 }}>
        <AppText variant="strong" numberOfLines={1}>
          {account.clinicName}
        </AppText>
        <Flags account={account} />
      </Row>
    ),
  },
  {
    ...figure,
    title: 'Unpaid',
    lesser: true,
    width: 56,
    cell: (account) => account.unpaidInvoices,
  },
  {
    ...figure,
    title: 'Limit',
    lesser: true,
    amountOf: (account) => account.creditLimit,
    cell: ({ creditLimit }) =>
      creditLimit ? <Amount variant="body" paint="softInk" value={creditLimit} /> : '–',
  },
  {
    ...figure,
    title: 'Credit',
    amountOf: (account) => account.credit,
    cell: (account) => ifAny(account.credit, 'done'),
  },
  {
    ...figure,
    title: 'Overdue',
    amountOf: (account) => account.overdue,
    sortBy: 'overdue',
    cell: (account) => ifAny(account.overdue, 'alarm'),
  },
  {
    ...figure,
    title: 'Balance',
    amountOf: (account) => account.balance,
    sortBy: 'balance',
    cell: (account) => <Amount value={account.balance} />,
  },
];

export function AccountSummary({
  account,
  onPress,
}: {
  account: ClientBalance;
  onPress: () => void;
}): ReactNode {
  const { money } = useFormats();
  const { clinicName, balance, overdue, credit, unpaidInvoices } = account;
  return (
    <Card onPress={onPress}>
      <Column gap={8}>
        <NamedAmount name={clinicName} variant="heading" value={balance} />
        <Row wrap>
          <AppText variant="caption" paint="softInk">
            {unpaidInvoices > 0 ? counted(unpaidInvoices, 'unpaid invoice') : 'Nothing unpaid'}
          </AppText>
          {isAboveZero(overdue) && <Badge tone="alarm" label={`${money(overdue)} overdue`} />}
          {isAboveZero(credit) && <Badge tone="done" label={`${money(credit)} credit`} />}
          <Flags account={account} />
        </Row>
      </Column>
    </Card>
  );
}
