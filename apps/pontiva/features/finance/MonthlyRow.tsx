import { useStopMonthlyPayable } from '@pontiva/queries/entries';
import type { MonthlyPayable } from '@pontiva/queries/models';
import type { ReactNode } from 'react';
import { Button } from '@/components/ui/Button';
import { ItemRow } from '@/components/ui/Rows';
import { useIsOnline } from '@/lib/connection';
import { askFirst } from '@/lib/feedback';
import { dotted, useFormats } from '@/lib/format';

export function MonthlyRow({
  monthly,
  title,
}: {
  monthly: MonthlyPayable;
  title: string;
}): ReactNode {
  const [{ money, day }, online, stopping] = [useFormats(), useIsOnline(), useStopMonthlyPayable()];
  async function stop(): Promise<void> {
    const text = `No more payables to ${monthly.counterparty} will be made. Those already made stay.`;
    if (
      await askFirst({ title: 'Stop repeating?', text, yes: 'Stop repeating', destructive: true })
    )
      stopping.mutate({ id: monthly.id });
  }
  return (
    <ItemRow
      icon="repeat-outline"
      title={title}
      caption={dotted(
        monthly.description,
        money(monthly.amount),
        `next due ${day(monthly.nextDueDate)}`,
      )}
      trailing={
        <Button
          kind="plain"
          label="Stop"
          busy={stopping.isPending}
          disabled={!online}
          onPress={() => void stop()}
        />
      }
    />
  );
}
