import { financeEntries } from '@pontiva/database/schema/entries';
import { daysAfter } from '@pontiva/domain/calendar';
import { deliveryCategory } from '@pontiva/domain/ledger';
import { isAboveZero, type Money } from '@pontiva/domain/money';
import type { LabWriteContext } from '../../core/context';
import { takeNumbers } from '../../core/numbering';
import { found } from '../../core/refusal';
import { clientById } from '../clients/clients';
import { announceMoney } from './news';
import { madeIn, type EntryRecord } from './records';

type NewEntry = Omit<typeof financeEntries.$inferInsert, 'labId' | 'number' | 'createdAt'>;

/** Stores an entry. A receivable takes the lab's next invoice number. */
export async function issueEntry(context: LabWriteContext, entry: NewEntry): Promise<EntryRecord> {
  const number = entry.kind === 'receivable' ? await takeNumbers(context, 'invoice') : null;
  announceMoney(context, entry.clientId ?? null);
  return found(
    await context.db
      .insert(financeEntries)
      .values({ ...entry, ...madeIn(context), number })
      .returning(),
    'entry',
  );
}

/** The receivable of a delivered order, due by the client's terms. Free work has none. */
export async function invoiceDelivery(
  context: LabWriteContext,
  order: { id: string; number: number; clientId: string; total: Money },
): Promise<void> {
  if (!isAboveZero(order.total)) return;
  const client = await clientById(context, order.clientId);
  await issueEntry(context, {
    kind: 'receivable',
    counterparty: client.clinicName,
    clientId: client.id,
    orderId: order.id,
    category: deliveryCategory,
    description: `Order #${order.number}`,
    amount: order.total,
    issueDate: context.today,
    dueDate: daysAfter(context.today, client.termsDays),
  });
}
