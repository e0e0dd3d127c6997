import { mailingStates, reasonsToSkip } from '@pontiva/domain/statements';
import { z } from 'zod';
import { day, id, instant, money } from '../outputs';
import { movementView } from './ledger-views';
import { ageBand } from './reports';

const sums = z.object({
  opening: money,
  invoiced: money,
  settled: money.meta({ description: 'Payments, credit notes and write-offs, less refunds.' }),
  closing: money.meta({
    description: 'What is owed less credit, so negative for a client in credit.',
  }),
});

const statementLine = z
  .object({
    ...movementView.shape,
    orderNumber: z.int().nullable(),
    patientRef: z.string().nullable(),
  })
  .meta({ id: 'StatedMovement' });

export const statementView = z
  .object({
    clientId: id,
    clientName: z.string(),
    from: day,
    to: day,
    ...sums.shape,
    lines: z.array(statementLine),
    agedOn: day,
    ageing: z.array(ageBand),
    credit: money.meta({ description: 'The ageing, less this, is the closing balance.' }),
  })
  .meta({ id: 'AccountStatement' });

const monthEndRow = z
  .object({
    clientId: id,
    clientName: z.string(),
    email: z.string().nullable(),
    ...sums.shape,
    skipped: z.enum(reasonsToSkip).nullable().meta({ description: 'Why it is not mailed.' }),
  })
  .meta({ id: 'MonthEndRow' });

export const monthEndView = z
  .object({
    from: day,
    to: day,
    mailIsSetUp: z.boolean(),
    totals: sums.meta({ id: 'AccountSums' }),
    rows: z.array(monthEndRow),
  })
  .meta({ id: 'MonthEnd' });

const mailing = z
  .object({ clientId: id, state: z.enum(mailingStates), changedAt: instant })
  .meta({ id: 'StatementMailing' });

export const mailingsView = z.object({ rows: z.array(mailing) });

export type AccountStatement = z.input<typeof statementView>;
export type AccountSums = z.input<typeof sums>;
export type MonthEnd = z.input<typeof monthEndView>;
