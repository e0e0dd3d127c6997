import { noMoney } from '@pontiva/domain/money';
import { excessOverLimit } from '@pontiva/domain/pricing';
import type { ListedClient } from '@pontiva/queries/models';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Avatar } from '@/components/ui/Avatar';
import { Card } from '@/components/ui/Card';
import { Column, Row } from '@/components/ui/Flex';
import type { TableColumn } from '@/components/ui/Table';
import { useFormats, type Formats } from '@/lib/format';
import { useIsCramped } from '@/lib/text-size';

const styles = StyleSheet.create({
  // A large balance drops below the name rather than squeeze it.
  clinic: { minWidth: 180 },
  owed: { marginLeft: 'auto' },
});

function Clinic({ client: { clinicName, contactName } }: { client: ListedClient }): ReactNode {
  return (
    <Row grow gap={12} style={styles.clinic}>
      {!useIsCramped() && (
        <Column aria-hidden>
          <Avatar name={clinicName} size={36} />
        </Column>
      )}
      <Column grow gap={0}>
        <AppText variant="strong" numberOfLines={2}>
          {clinicName}
        </AppText>
        {contactName !== '' && (
          <AppText variant="caption" paint="softInk" numberOfLines={1}>
            {contactName}
          </AppText>
        )}
      </Column>
    </Row>
  );
}

function Owed({
  client: { balance, credit = noMoney, creditLimit = null },
}: {
  client: ListedClient;
}): ReactNode {
  const { money } = useFormats();
  if (balance === undefined) return null;
  const over =
    excessOverLimit(creditLimit, { balance, credit, openOrders: noMoney, thisOrder: noMoney }) !==
    null;
  return (
    <Column gap={0} style={styles.owed}>
      <AppText numeric variant="strong" paint={over ? 'alarm' : 'ink'}>
        {money(balance)}
      </AppText>
      {over && (
        <AppText numeric variant="caption" paint="alarm">
          Over limit
        </AppText>
      )}
    </Column>
  );
}

export function ClinicCard({
  client,
  onPress,
}: {
  client: ListedClient;
  onPress: () => void;
}): ReactNode {
  return (
    <Card onPress={onPress}>
      <Row wrap>
        <Clinic client={client} />
        <Owed client={client} />
      </Row>
    </Card>
  );
}

export const contactColumns: TableColumn<ListedClient>[] = [
  {
    title: 'Clinic',
    share: 2,
    cell: (client) => (
      <Row grow style={{ paddingVertical: 8 }}>
        <Clinic client={client} />
      </Row>
    ),
  },
  { title: 'Phone', width: 140, cell: (client) => client.phone },
  { title: 'E-mail', share: 1.6, cell: (client) => client.email },
];

export function moneyColumns({ money }: Formats): TableColumn<ListedClient>[] {
  return [
    {
      title: 'Credit limit',
      lesser: true,
      amountOf: (client) => client.creditLimit,
      width: 130,
      numeric: true,
      cell: ({ creditLimit }) => (creditLimit ? money(creditLimit) : '–'),
    },
    {
      title: 'Balance',
      amountOf: (client) => client.balance,
      width: 130,
      numeric: true,
      cell: (client) => <Owed client={client} />,
    },
  ];
}
