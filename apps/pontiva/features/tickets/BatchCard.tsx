import type { ReactNode } from 'react';
import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { ItemRow } from '@/components/ui/Rows';
import { useIsOnline } from '@/lib/connection';
import { dotted } from '@/lib/format';
import type { Placing } from '@/lib/outbox/changes';
import { useOutbox } from '../offline/member-outbox';
import { orderTitle, statusNames } from '../orders/order-words';
import type { Batch, TicketInBatch } from './use-batch';

const marks = {
  moved: { name: 'checkmark-circle', paint: 'done' },
  undone: { name: 'arrow-undo-circle', paint: 'softInk' },
  refused: { name: 'alert-circle', paint: 'alarm' },
} as const;

const placeInWords = ({ stageName, status }: Placing): string => stageName ?? statusNames[status];

function outcomeInWords({ state, move, refusal }: TicketInBatch): string {
  if (!move) return `Not moved. ${refusal}`;
  if (state === 'undone') return `Undone, back in ${placeInWords(move.from)}`;
  return dotted(`${placeInWords(move.from)} → ${placeInWords(move.to)}`, refusal);
}

function TicketLine({ ticket, undo }: { ticket: TicketInBatch; undo: Batch['undo'] }): ReactNode {
  const { order, state, move, settled } = ticket;
  const online = useIsOnline();
  const unsent = useOutbox(({ changes }) => changes.some(({ id }) => id === move?.id));
  return (
    <ItemRow
      leading={<Icon {...marks[state]} size={24} />}
      title={orderTitle(order)}
      caption={outcomeInWords(ticket)}
      trailing={
        <>
          {unsent && !online && <Badge icon="time-outline" label="Queued" />}
          {move && state === 'moved' && (unsent || !settled) && (
            <Button
              kind="plain"
              label="Undo"
              aria-label={`Undo #${order.number}`}
              onPress={() => undo(move)}
            />
          )}
        </>
      }
    />
  );
}

export function BatchCard({ tickets, undo, restart }: Batch): ReactNode {
  const moved = tickets.filter(({ state }) => state === 'moved').length;
  return (
    <Card
      flush
      title={dotted('This batch', tickets.length > 0 && `${moved} moved`)}
      action={tickets.length > 0 && <Button kind="plain" label="New batch" onPress={restart} />}
    >
      {tickets.map((ticket) => (
        <TicketLine key={ticket.order.id} ticket={ticket} undo={undo} />
      ))}
      {tickets.length === 0 && (
        <ItemRow
          icon="qr-code-outline"
          title="Read the first ticket"
          caption="Each order moves once, however often it is read. None is ever delivered from here."
        />
      )}
    </Card>
  );
}
