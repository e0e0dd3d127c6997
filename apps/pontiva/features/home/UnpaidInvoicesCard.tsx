import { useListEntries } from '@pontiva/queries/entries';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Loaded } from '@/components/ui/Placeholder';
import { ItemRow } from '@/components/ui/Rows';
import { dotted, useFormats } from '@/lib/format';
import { entryTitle } from '../finance/words';

/** The invoices that a clinic has to pay first. */
export function UnpaidInvoicesCard(): ReactNode {
  const { money, day } = useFormats();
  const unpaid = useListEntries({ status: ['unpaid'], sort: 'dueDate', limit: 5 });
  return (
    <Card flush title="Open invoices">
      <Loaded query={unpaid}>
        {({ items, nextCursor }) => (
          <>
            {items.map(({ id, number, patientRef, dueDate, overdue, left }) => (
              <ItemRow
                key={id}
                title={entryTitle({ number })}
                caption={dotted(`${overdue ? 'Was due' : 'Due'} ${day(dueDate)}`, patientRef)}
                trailing={
                  <AppText variant="strong" paint={overdue ? 'alarm' : 'ink'} numeric>
                    {money(left)}
                  </AppText>
                }
                onPress={() => router.push(`/invoices/${id}`)}
              />
            ))}
            {nextCursor !== null && (
              <ItemRow title="More open invoices" onPress={() => router.push('/invoices')} />
            )}
            {items.length === 0 && (
              <ItemRow
                icon="checkmark"
                title="Nothing to pay"
                caption="Work is invoiced on delivery."
              />
            )}
          </>
        )}
      </Loaded>
    </Card>
  );
}
