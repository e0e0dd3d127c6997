// Records point at members by id. This finds the places where people typed the name instead.
import type { Db } from '@pontiva/database/connection';
import { attachments } from '@pontiva/database/schema/attachments';
import { clients } from '@pontiva/database/schema/clients';
import { orderComments } from '@pontiva/database/schema/comments';
import { entryEdits, financeEntries, monthlyPayables } from '@pontiva/database/schema/entries';
import { orderHistory, orders } from '@pontiva/database/schema/orders';
import { members } from '@pontiva/database/schema/people';
import { settlements } from '@pontiva/database/schema/settlements';
import { formerMemberName } from '@pontiva/domain/accounts';
import { folded } from '@pontiva/domain/folding';
import { fullNameOf, mentionEraser } from '@pontiva/domain/name-mentions';
import { and, eq, isNull, ne, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import type { AnyPgColumn, PgTable } from 'drizzle-orm/pg-core';
import type { MemberRecord } from '../../core/context';
import { bareNameOf, mentions } from '../../core/sql-parts';
import type { Seat } from '../auth/seats';
import type { AccountWrite } from '../auth/turns';
import { eraseFromReplies } from './reply-erasure';

type LabTable = PgTable &
  Record<'id' | 'labId', AnyPgColumn> &
  Partial<Record<'clientId' | 'orderId' | 'entryId', AnyPgColumn>>;
type Rewrite = (text: string) => string;

const freeText: [LabTable, ...AnyPgColumn[]][] = [
  [orders, orders.notes, orders.holdReason, orders.remakeReason],
  [orderComments, orderComments.text],
  [orderHistory, orderHistory.note],
  [attachments, attachments.name],
  [clients, clients.preferences],
  [financeEntries, financeEntries.description, financeEntries.voidReason],
  [settlements, settlements.reference, settlements.reason, settlements.reversalReason],
  [monthlyPayables, monthlyPayables.description],
];

/** These name a clinic's people, so one of the staff who is called the same is someone else. */
const clinicPeople: typeof freeText = [
  [orders, orders.dentist],
  [clients, clients.contactName],
];

/** In these fields, even a name of one word can only mean a person. */
async function eraseFromNameFields(
  db: Db,
  { labId, clientId, displayName }: MemberRecord,
): Promise<void> {
  const names = (column: SQLWrapper): SQL => sql`folded(${column}) = folded(${displayName})`;
  if (clientId) {
    await db
      .update(orders)
      .set({ dentist: formerMemberName })
      .where(and(eq(orders.clientId, clientId), names(orders.dentist)));
    await db
      .update(clients)
      .set({ contactName: formerMemberName })
      .where(and(eq(clients.id, clientId), names(clients.contactName)));
    return;
  }
  for (const table of [financeEntries, settlements, monthlyPayables])
    await db
      .update(table)
      .set({ counterparty: formerMemberName })
      .where(
        and(
          eq(table.labId, labId),
          'clientId' in table ? isNull(table.clientId) : undefined,
          names(table.counterparty),
        ),
      );
}

/** A namesake, or a clinic called after its dentist, may be who the texts mean. */
async function isBorneByAnother(
  db: Db,
  { id, labId }: MemberRecord,
  fullName: string,
): Promise<boolean> {
  const others = await db
    .select({ name: members.displayName })
    .from(members)
    .where(and(eq(members.labId, labId), ne(members.id, id)))
    .unionAll(
      db.select({ name: clients.clinicName }).from(clients).where(eq(clients.labId, labId)),
    );
  return others.some(({ name }) => fullNameOf(name) === fullName);
}

/** In another clinic's records, the name of a clinic's user is somebody else's. */
function concerning({ labId, clientId }: MemberRecord, table: LabTable): SQL {
  if (!clientId) return eq(table.labId, labId);
  if (table === clients) return eq(clients.id, clientId);
  if (table.clientId) return eq(table.clientId, clientId);
  const [link, parent] = table.orderId ? [table.orderId, orders] : [table.entryId, financeEntries];
  return link
    ? sql`${link} in (select ${parent.id} from ${parent} where ${parent.clientId} = ${clientId})`
    : sql`false`;
}

async function rewriteColumn(
  db: Db,
  table: LabTable,
  column: AnyPgColumn,
  { member, words }: { member: MemberRecord; words: string },
  rewrite: Rewrite,
): Promise<void> {
  const text = sql<string>`${column}::text`;
  const rows = await db
    .select({ id: table.id, text })
    .from(table)
    .where(and(concerning(member, table), mentions(text, words)));
  for (const row of rows)
    await db.execute(
      sql`update ${table} set ${bareNameOf(column)} = ${rewrite(row.text)} where ${table.id} = ${row.id}`,
    );
}

export async function eraseTypedName(
  write: AccountWrite,
  { account, member }: Seat,
): Promise<void> {
  const [{ db }, { labId, clientId, displayName }] = [write, member];
  await eraseFromNameFields(db, member);

  const fullName = fullNameOf(displayName);
  let inText: Rewrite = (text) => text;
  if (fullName && !(await isBorneByAnother(db, member, fullName))) {
    inText = mentionEraser(fullName);
    for (const [table, ...columns] of clientId ? [...freeText, ...clinicPeople] : freeText)
      for (const column of columns)
        await rewriteColumn(db, table, column, { member, words: fullName }, inText);
  }

  const personal = [folded(displayName), account.email];
  const inValue: Rewrite = (value) =>
    personal.includes(folded(value)) ? formerMemberName : inText(value);
  const words = JSON.stringify(fullName ?? folded(displayName)).slice(1, -1);
  function inJson(json: string): string {
    const whole = folded(json);
    if (!whole.includes(words) && !whole.includes(account.email)) return json;
    return JSON.stringify(JSON.parse(json), (_key, value: unknown) =>
      typeof value === 'string' ? inValue(value) : value,
    );
  }
  await rewriteColumn(db, entryEdits, entryEdits.changes, { member, words }, inJson);
  await eraseFromReplies(write, labId, inJson);
}
