import { settlementNames } from '@pontiva/domain/ledger';
import { isAboveZero } from '@pontiva/domain/money';
import type { Movement } from '@pontiva/queries/models';
import { useListMovementsInfinite } from '@pontiva/queries/payments';
import { useState, type ReactNode } from 'react';
import { Amount } from '@/components/ui/Amount';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Column } from '@/components/ui/Flex';
import { NextPageButton } from '@/components/ui/NextPageButton';
import { Placeholder, Unloaded } from '@/components/ui/Placeholder';
import { ItemRow } from '@/components/ui/Rows';
import { pagedAfresh } from '@/lib/cache/paging';
import { itemsIn } from '@/lib/cache/reads';
import { dotted, useFormats } from '@/lib/format';
import { SettlementSheet } from './sheets/SettlementSheet';
import { useOpenEntry } from './use-open-entry';
import { entryTitle, howItWasPaid } from './words';

const linesAtOnce = 12;

function MovementLine({
  movement,
  onPress,
}: {
  movement: Movement;
  onPress: () => void;
}): ReactNode {
  const { day, money } = useFormats();
  const { kind, amount, runningTotal } = movement;
  const standing = runningTotal.startsWith('-')
    ? `${money(runningTotal.slice(1))} credit`
    : `${money(runningTotal)} owed`;
  return (
    <ItemRow
      title={kind === 'invoice' ? entryTitle(movement) : settlementNames[kind]}
      caption={dotted(day(movement.date), movement.description, howItWasPaid(movement))}
      onPress={onPress}
      trailing={
        <Column gap={0}>
          <Amount value={amount} paint={isAboveZero(amount) ? 'ink' : 'done'} />
          <AppText numeric variant="caption" paint="softInk">
            {standing}
          </AppText>
        </Column>
      }
    />
  );
}

/** The lines of a client's account, the latest first, each with where the account then stood. */
export function MovementsCard({
  clientId,
  action,
}: {
  clientId: string;
  action?: ReactNode;
}): ReactNode {
  const openEntry = useOpenEntry();
  const [openId, setOpenId] = useState<string>();
  const query = useListMovementsInfinite(clientId, { limit: linesAtOnce }, pagedAfresh);
  const movements = itemsIn(query.data);
  return (
    <Card flush title="Ledger" action={action}>
      {!query.data && <Unloaded query={query} />}
      {query.data && movements.length === 0 && (
        <Placeholder
          icon="receipt-outline"
          title="Nothing on this account yet"
          text="Invoices and payments will be listed here."
        />
      )}
      {movements.map((movement) => (
        <MovementLine
          key={movement.id}
          movement={movement}
          onPress={() =>
            movement.kind === 'invoice' ? openEntry(movement) : setOpenId(movement.id)
          }
        />
      ))}
      <NextPageButton label="Show earlier" query={query} />
      {openId && <SettlementSheet id={openId} onClose={() => setOpenId(undefined)} />}
    </Card>
  );
}
