import type { OrderHistoryKind } from '@pontiva/domain/vocabulary';
import type { OrderHappening } from '@pontiva/queries/models';
import { useState, type ReactNode } from 'react';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Column } from '@/components/ui/Flex';
import { dotted, useFormats } from '@/lib/format';

const happenings: Record<OrderHistoryKind, string> = {
  created: 'Order placed',
  edited: 'Edited',
  assigned: 'Unassigned',
  held: 'Put on hold',
  resumed: 'Resumed',
  ready: 'Marked ready',
  delivered: 'Marked delivered',
  cancelled: 'Order cancelled',
  try_in_answered: 'Try-in answered',
  split: 'Split off',
  remade: 'Remake opened',
  material_removed: 'Material removed',
};

function happeningInWords({ kind, note, aboutName }: OrderHappening): string {
  if (kind === 'assigned' && aboutName) return `Assigned to ${aboutName}`;
  return note ? `${happenings[kind]}: ${note}` : happenings[kind];
}

const shownAtFirst = 4;

export function HistoryCard({ history }: { history: OrderHappening[] }): ReactNode {
  const { moment } = useFormats();
  const [whole, setWhole] = useState(false);
  const newestFirst = history.slice(whole ? 0 : -shownAtFirst).reverse();
  return (
    <Card
      title="History"
      action={
        history.length > shownAtFirst && (
          <Button
            kind="plain"
            label={whole ? 'Show fewer' : `Show all ${history.length}`}
            onPress={() => setWhole(!whole)}
          />
        )
      }
    >
      <Column role="list" gap={8}>
        {newestFirst.map((happening) => (
          <Column key={happening.id} role="listitem" gap={0}>
            <AppText>{happeningInWords(happening)}</AppText>
            <AppText variant="caption" paint="softInk">
              {dotted(moment(happening.at), happening.byName)}
            </AppText>
          </Column>
        ))}
      </Column>
    </Card>
  );
}
