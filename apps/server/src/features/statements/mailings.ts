import type { BodyOf, ResultOf } from '@pontiva/contract/operation';
import * as api from '@pontiva/contract/operations/statements';
import { statementMailings } from '@pontiva/database/schema/statement-mailings';
import { failedMailingStates } from '@pontiva/domain/statements';
import { and, eq, inArray, ne } from 'drizzle-orm';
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

export async function mailingsOf(
  context: LabContext,
  month: string,
): Promise<ResultOf<typeof api.readMailings>> {
  const ofMonth = eq(firstDay, periodOfMonth(context, month).from);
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
      setWhere: order.clientId ? ne(state, 'queued') : inArray(state, failedMailingStates),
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
