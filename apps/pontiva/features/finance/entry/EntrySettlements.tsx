import { isAboveZero } from '@pontiva/domain/money';
import type { Entry } from '@pontiva/queries/models';
import { useState, type ReactNode } from 'react';
import { Amount } from '@/components/ui/Amount';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { ItemRow } from '@/components/ui/Rows';
import { dotted, useFormats } from '@/lib/format';
import { SettlementSheet } from '../sheets/SettlementSheet';
import { howItWasPaid, settlementTitle } from '../words';

export function EntrySettlements({ entry: { payments, status } }: { entry: Entry }): ReactNode {
  const { day, money } = useFormats();
  const [openId, setOpenId] = useState<string>();
  return (
    <Card flush={payments.length > 0} title="Payments">
      {payments.length === 0 && <AppText paint="softInk">Nothing has been paid on it.</AppText>}
      {payments.map((row) => {
        const isPart = isAboveZero(row.applied) && row.applied !== row.amount;
        const setFree = status === 'void' && row.kind !== 'refund' && !row.reversedAt;
        return (
          <ItemRow
            key={row.id}
            title={settlementTitle(row)}
            caption={dotted(
              day(row.date),
              howItWasPaid(row),
              isPart && `part of ${money(row.amount)}`,
              setFree && 'no longer applied here',
            )}
            trailing={
              <Amount value={isPart ? row.applied : row.amount} struck={Boolean(row.reversedAt)} />
            }
            onPress={() => setOpenId(row.id)}
          />
        );
      })}
      {openId && <SettlementSheet id={openId} onClose={() => setOpenId(undefined)} />}
    </Card>
  );
}
