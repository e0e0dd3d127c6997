import type { ListSettlementsParams, SettlementSummary } from '@pontiva/queries/models';
import { useListSettlementsInfinite } from '@pontiva/queries/payments';
import { useState, type ReactNode } from 'react';
import { Amount } from '@/components/ui/Amount';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import type { PlaceholderOptions } from '@/components/ui/Placeholder';
import { RecordList } from '@/components/ui/RecordList';
import { ItemRow } from '@/components/ui/Rows';
import type { TableColumn } from '@/components/ui/Table';
import { paged } from '@/lib/cache/paging';
import { dotted, useFormats } from '@/lib/format';
import { useIdentity } from '@/lib/login/state';
import { SettlementSheet } from '../sheets/SettlementSheet';
import { howItWasPaid, settlementTitle } from '../words';

interface SettlementListOptions {
  filters: ListSettlementsParams;
  header: ReactNode;
  empty: PlaceholderOptions;
}

const whoColumn: TableColumn<SettlementSummary> = {
  title: 'From or to',
  share: 1.5,
  cell: (row) => (
    <AppText variant="medium" numberOfLines={1}>
      {row.counterparty}
    </AppText>
  ),
};

export function SettlementList({ filters, header, empty }: SettlementListOptions): ReactNode {
  const { day } = useFormats();
  const forLab = useIdentity().member.role === 'admin';
  const [openId, setOpenId] = useState<string>();
  const query = useListSettlementsInfinite(filters, paged);
  const signedAmount = ({ amount, cash, reversedAt }: SettlementSummary): ReactNode => (
    <Amount
      value={forLab && cash === 'out' ? `-${amount}` : amount}
      paint={forLab && cash === 'in' ? 'done' : 'ink'}
      struck={Boolean(reversedAt)}
    />
  );
  return (
    <>
      <RecordList
        query={query}
        header={header}
        empty={empty}
        keyOf={(row) => row.id}
        onOpen={(row) => setOpenId(row.id)}
        columns={[
          { title: 'Date', width: 104, cell: (row) => day(row.date) },
          ...(forLab ? [whoColumn] : []),
          { title: 'What', cell: settlementTitle },
          { title: 'How', cell: howItWasPaid },
          {
            title: 'Amount',
            amountOf: (row) => row.amount,
            width: 140,
            numeric: true,
            cell: signedAmount,
          },
        ]}
        card={(row) => (
          <Card flush>
            <ItemRow
              title={forLab ? row.counterparty : settlementTitle(row)}
              caption={dotted(
                day(row.date),
                forLab && (row.kind !== 'payment' || row.reversedAt) && settlementTitle(row),
                howItWasPaid(row),
              )}
              trailing={signedAmount(row)}
              onPress={() => setOpenId(row.id)}
            />
          </Card>
        )}
      />
      {openId && <SettlementSheet id={openId} onClose={() => setOpenId(undefined)} />}
    </>
  );
}
