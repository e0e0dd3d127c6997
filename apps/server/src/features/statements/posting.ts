import { labs } from '@pontiva/database/schema/labs';
import { statementMailings } from '@pontiva/database/schema/statement-mailings';
import { statedPeriod, type MailingState } from '@pontiva/domain/statements';
import { and, eq, inArray, isNull } from 'drizzle-orm';
import { z } from 'zod';
import type { LabContext, Runtime } from '../../core/context';
import { contextOf } from '../../core/lab-write';
import { mailNotSetUp } from '../../jobs/mail';
import { statementLetter } from './statement-letter';
import { statementOf } from './statements';

type Mailing = typeof statementMailings.$inferSelect;

/** SMTP's answers from 500 up mean that trying again will not help. */
const finalRefusal = z.object({ responseCode: z.number().min(500) });

async function tryToSend(
  context: LabContext,
  { clientId, firstDay }: Mailing,
): Promise<MailingState> {
  const { mailer, log } = context.runtime;
  try {
    if (!mailer) throw mailNotSetUp();
    const statement = await statementOf(
      context,
      clientId,
      statedPeriod(firstDay.slice(0, 7), context.today),
    );
    const to = statement.client.email;
    if (!to) return 'refused';
    await mailer.send({ to, ...(await statementLetter(context, statement)) });
    return 'sent';
  } catch (error) {
    log.warn({ err: error, clientId }, 'A statement was not mailed');
    return finalRefusal.safeParse(error).success ? 'refused' : 'delayed';
  }
}

/**
 * Mails a waiting statement and records how that went. It takes the mailing's own turn, not the
 * lab's, so two jobs can't both send it and a slow mail server holds nobody up.
 */
export function postStatement(runtime: Runtime, id: string): Promise<MailingState | undefined> {
  return runtime.database.inTurn(id, async (db) => {
    const isTheOne = eq(statementMailings.id, id);
    const [waiting] = await db
      .select({ mailing: statementMailings, lab: labs })
      .from(statementMailings)
      .innerJoin(labs, and(eq(labs.id, statementMailings.labId), isNull(labs.closedAt)))
      .where(and(isTheOne, inArray(statementMailings.state, ['queued', 'delayed'])));
    if (!waiting) return undefined;
    const state = await tryToSend(contextOf(runtime, db, waiting.lab, null), waiting.mailing);
    await db
      .update(statementMailings)
      .set({ state, changedAt: runtime.clock.now() })
      .where(isTheOne);
    return state;
  });
}
