import type { BodyOf } from '@pontiva/contract/operation';
import type * as api from '@pontiva/contract/operations/entries';
import { entryEdits, financeEntries } from '@pontiva/database/schema/entries';
import { settlements } from '@pontiva/database/schema/settlements';
import { exceeds, isAboveZero } from '@pontiva/domain/money';
import type { EntryKind } from '@pontiva/domain/vocabulary';
import { and, eq, isNull } from 'drizzle-orm';
import type { LabContext, LabWriteContext } from '../../core/context';
import { refuse } from '../../core/refusal';
import { printedMoney } from '../documents/wording';
import { issueEntry } from './invoicing';
import { rewordMonthly, startMonthly } from './monthly';
import { announceMoney } from './news';
import { reducedBy } from './paying';
import { entryToChange, madeIn, partyOfClient, type EntryRecord } from './records';

type Named = Pick<EntryRecord, 'clientId' | 'counterparty'>;

const fieldsOnRecord = [
  'amount',
  'counterparty',
  'description',
  'category',
  'issueDate',
  'dueDate',
] as const;

async function whoItNames(
  context: LabContext,
  { kind, clientId, counterparty }: Partial<Named> & { kind: EntryKind },
): Promise<Named> {
  const client = clientId ? await partyOfClient(context, clientId) : undefined;
  if (client && kind === 'receivable')
    return { clientId: client.clientId, counterparty: client.counterparty };
  // A payable to a clinic only takes its name: it is no part of the account that the clinic sees.
  const name = counterparty || client?.counterparty;
  if (!name)
    throw refuse.field(
      'counterparty',
      kind === 'payable' ? 'Say who is to be paid.' : 'Choose a client, or type a name.',
    );
  return { clientId: null, counterparty: name };
}

export async function storeEntry(
  context: LabWriteContext,
  { monthly, issueDate = context.today, ...draft }: BodyOf<typeof api.addEntry>,
): Promise<EntryRecord> {
  if (monthly && draft.kind !== 'payable')
    throw refuse.field('monthly', 'Only a payable can repeat monthly.');
  const entry = { ...draft, ...(await whoItNames(context, draft)), issueDate };
  return monthly ? startMonthly(context, entry) : issueEntry(context, entry);
}

async function refuseUnsoundChange(
  context: LabContext,
  before: EntryRecord,
  after: EntryRecord,
): Promise<void> {
  const [movesClient, changesAmount] = [
    after.clientId !== before.clientId,
    after.amount !== before.amount,
  ];
  if (!movesClient && !changesAmount) return;
  if (before.orderId)
    throw refuse.conflict(
      'delivery_invoice',
      "A delivery's invoice keeps its amount and client. Correct it with a credit note or a further entry.",
      changesAmount ? 'amount' : 'clientId',
    );
  const reduced = await reducedBy(context, before);
  const settled = exceeds(reduced, before.paid) ? reduced : before.paid;
  if (movesClient && isAboveZero(settled))
    throw refuse.conflict(
      'has_payments',
      'It has payments or credit notes, so its client stays. Void it and add another.',
      'clientId',
    );
  if (exceeds(settled, after.amount))
    throw refuse.conflict(
      'less_than_paid',
      `It can't be less than the ${printedMoney(settled, context.lab.currency)} already settled.`,
      'amount',
    );
}

export async function changeEntry(
  context: LabWriteContext,
  id: string,
  { laterMonthsToo, ...wanted }: BodyOf<typeof api.editEntry>,
): Promise<void> {
  const { db } = context;
  const stored = await entryToChange(context, id);
  const before = { ...stored, ...(await whoItNames(context, stored)) };
  const named = await whoItNames(context, { ...before, ...wanted });
  const after = { ...before, ...wanted, ...named };
  await refuseUnsoundChange(context, before, after);

  await db
    .update(financeEntries)
    .set({ ...wanted, ...named })
    .where(eq(financeEntries.id, id));
  if (after.counterparty !== before.counterparty)
    await db
      .update(settlements)
      .set({ counterparty: after.counterparty })
      .where(and(eq(settlements.entryId, id), isNull(settlements.clientId)));
  if (laterMonthsToo && after.monthlyId) await rewordMonthly(context, after.monthlyId, after);

  const changes = fieldsOnRecord
    .map((field) => ({ field, from: before[field], to: after[field] }))
    .filter(({ from, to }) => from !== to);
  if (changes.length > 0)
    await db.insert(entryEdits).values({ ...madeIn(context), entryId: id, changes });
  for (const clientId of new Set([before.clientId, after.clientId]))
    announceMoney(context, clientId);
}
