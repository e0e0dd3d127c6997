import type { BodyOf, ResultOf } from '@pontiva/contract/operation';
import * as api from '@pontiva/contract/operations/statements';
import { financeEntries } from '@pontiva/database/schema/entries';
import { settlements } from '@pontiva/database/schema/settlements';
import { statementMailings } from '@pontiva/database/schema/statement-mailings';
import { instantOn, monthsAfter, type Day } from '@pontiva/domain/calendar';
import { failedMailingStates } from '@pontiva/domain/statements';
import {
  and,
  eq,
  gt,
  gte,
  inArray,
  lt,
  ne,
  not,
  or,
  sql,
  type Column,
  type SQL,
} from 'drizzle-orm';
import type { LabContext, LabWriteContext } from '../../core/context';
import { refuse } from '../../core/refusal';
import { inScope } from '../../core/scope';
import { planJob, queueJobs } from '../../jobs/job';
import { mailNotSetUp } from '../../jobs/mail';
import { deliverStatement } from '../../jobs/statements';
import { roomOf } from '../../realtime/rooms';
import { clientById } from '../clients/clients';
import { monthEndOf, periodOfMonth } from './month-end';

type MailingOrder = BodyOf<typeof api.mailMonthEnd>;

const { id, labId, clientId, firstDay, state, changedAt } = statementMailings;

/** Sent before its month was over, and since outgrown. It counts as not yet mailed. */
function isOutgrown({ lab }: LabContext, from: Day): SQL {
  const nextMonth = monthsAfter(from, 1);
  const gainedSince = (table: typeof financeEntries | typeof settlements, date: Column): SQL =>
    sql`exists (select from ${table} where ${and(eq(table.clientId, clientId), gte(date, from), lt(date, nextMonth), gt(table.createdAt, changedAt))})`;
  return sql`(${state} = 'sent' and ${lt(changedAt, instantOn(nextMonth, lab.timeZone))}
    and (${gainedSince(financeEntries, financeEntries.issueDate)} or ${gainedSince(settlements, settlements.date)}))`;
}

export async function mailingsOf(
  context: LabContext,
  month: string,
): Promise<ResultOf<typeof api.readMailings>> {
  const { from } = periodOfMonth(context, month);
  const ofMonth = and(eq(firstDay, from), not(isOutgrown(context, from)));
  return {
    rows: await context.db
      .select({ clientId, state, changedAt })
      .from(statementMailings)
      .where(and(inScope(statementMailings, context.scope), ofMonth)),
  };
}

async function clientsToMail(context: LabContext, order: MailingOrder): Promise<string[]> {
  if (!order.clientId) {
    const { rows } = await monthEndOf(context, order.month);
    return rows.filter((row) => !row.skipped).map((row) => row.clientId);
  }
  const client = await clientById(context, order.clientId);
  if (!client.email) throw refuse.conflict('no_address', 'This client has no e-mail address.');
  return [client.id];
}

export async function queueMailings(
  context: LabWriteContext,
  order: MailingOrder,
): Promise<{ queued: number }> {
  const { db, lab, now, runtime } = context;
  const { from } = periodOfMonth(context, order.month);
  const recipients = await clientsToMail(context, order);
  if (!runtime.mailer) throw mailNotSetUp();
  if (recipients.length === 0) return { queued: 0 };

  const waiting = { state: 'queued', changedAt: now } as const;
  const mailings = await db
    .insert(statementMailings)
    .values(
      recipients.map((recipient) => ({
        labId: lab.id,
        clientId: recipient,
        firstDay: from,
        ...waiting,
      })),
    )
    .onConflictDoUpdate({
      target: [labId, firstDay, clientId],
      set: waiting,
      setWhere: order.clientId
        ? ne(state, 'queued')
        : or(inArray(state, failedMailingStates), isOutgrown(context, from)),
    })
    .returning({ id });
  await queueJobs(
    db,
    mailings.map((mailing) =>
      planJob(deliverStatement, mailing, { key: `statement:${mailing.id}`, unhurried: true }),
    ),
  );
  context.announce([roomOf.admins(lab.id)], 'records:changed', { paths: [api.readMailings.path] });
  return { queued: mailings.length };
}
