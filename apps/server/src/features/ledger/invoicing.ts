import { financeEntries } from '@pontiva/database/schema/entries';
import { daysAfter } from '@pontiva/domain/calendar';
import { isAboveZero, type Money } from '@pontiva/domain/money';
import type { LabWriteContext } from '../../core/context';
import { takeNumbers } from '../../core/numbering';
import { clientById } from '../clients/clients';

/** The receivable of a delivered order, due by the client's terms. Free work has none. */
export async function invoiceDelivery(
  context: LabWriteContext,
  order: { id: string; number: number; clientId: string; total: Money },
): Promise<void> {
  if (!isAboveZero(order.total)) return;
  const { db, lab, member, now, today } = context;
  const client = await clientById(context, order.clientId);
  await db.insert(financeEntries).values({
    labId: lab.id,
    kind: 'receivable',
    number: await takeNumbers(context, 'invoice'),
    counterparty: client.clinicName,
    clientId: client.id,
    orderId: order.id,
    category: 'Lab work',
    description: `Order #${order.number}`,
    amount: order.total,
    issueDate: today,
    dueDate: daysAfter(today, client.termsDays),
    createdBy: member?.id,
    createdAt: now,
  });
}
