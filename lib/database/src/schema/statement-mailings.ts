import { mailingStates } from '@pontiva/domain/statements';
import { pgEnum, pgTable, unique, uuid } from 'drizzle-orm/pg-core';
import { dayColumn, idColumn, instantColumn, withinLab } from '../columns';
import { clients } from './clients';
import { labColumn } from './labs';

export const mailingState = pgEnum('mailing_state', mailingStates);

/** One client's statement for one month, on its way by mail. The row is what stops a second copy. */
export const statementMailings = pgTable(
  'statement_mailings',
  {
    id: idColumn(),
    labId: labColumn(),
    clientId: uuid().notNull(),
    firstDay: dayColumn().notNull(),
    state: mailingState().notNull(),
    changedAt: instantColumn().notNull(),
  },
  (mailing) => [
    unique('statement_mailings_once').on(mailing.labId, mailing.firstDay, mailing.clientId),
    withinLab('statement_mailings_client', mailing, mailing.clientId, clients),
  ],
);
