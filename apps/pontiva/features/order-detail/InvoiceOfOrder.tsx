import { useListEntries } from '@pontiva/queries/entries';
import type { ReactNode } from 'react';
import { Card } from '@/components/ui/Card';
import { ItemRow } from '@/components/ui/Rows';
import { dotted, useFormats } from '@/lib/format';
import { EntryStatusBadge } from '../finance/EntryStatusBadge';
import { useOpenEntry } from '../finance/use-open-entry';
import { entryTitle } from '../finance/words';

/** The invoice that an order's delivery made. Free work has none. */
export function InvoiceOfOrder({ orderId }: { orderId: string }): ReactNode {
  const [{ money, day }, openEntry] = [useFormats(), useOpenEntry()];
  const invoice = useListEntries({ orderId, status: ['all'] }).data?.items[0];
  if (!invoice) return null;
  return (
    <Card flush>
      <ItemRow
        icon="receipt-outline"
        title={entryTitle(invoice)}
        caption={dotted(money(invoice.amount), `due ${day(invoice.dueDate)}`)}
        trailing={<EntryStatusBadge status={invoice.status} />}
        onPress={() => openEntry(invoice)}
      />
    </Card>
  );
}
