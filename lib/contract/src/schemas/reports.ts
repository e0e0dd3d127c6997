import { settlementKinds } from '@pontiva/domain/vocabulary';
import { z } from 'zod';
import { csvChoice } from '../inputs';
import { admins } from '../operation';
import { day, id, money, pageOf } from '../outputs';
import { periodInput } from './periods';

/** What the operations of all reports have in common. */
export const reportCall = {
  method: 'get',
  roles: admins,
  query: periodInput.safeExtend(csvChoice),
  downloads: ['text/csv'],
} as const;

const revenueShare = z
  .object({
    id: id.nullable().meta({ description: 'Null for "Other".' }),
    name: z.string(),
    amount: money,
    count: z.int().meta({ description: "A service's units, or a client's invoices." }),
  })
  .meta({ id: 'RevenueShare' });

export const revenueReport = z
  .object({ rows: z.array(revenueShare), total: money })
  .meta({ id: 'RevenueSplit' });

export const ageBand = z
  .object({ name: z.string(), amount: money, dueFrom: day.nullable(), dueTo: day.nullable() })
  .meta({ id: 'AgeBand' });

export const ageReport = z
  .object({ rows: z.array(ageBand), total: money, agedOn: day })
  .meta({ id: 'AgedDebts' });

const cashMonth = z
  .object({
    month: z.string().meta({ example: '2027-03' }),
    cashIn: money,
    cashOut: money,
    from: day,
    to: day,
  })
  .meta({ id: 'CashMonth' });

export const cashReport = z
  .object({ rows: z.array(cashMonth), cashIn: money, cashOut: money })
  .meta({ id: 'CashByMonth' });

const revenueLine = z
  .object({
    id,
    entryId: id,
    kind: z.enum(['invoice', ...settlementKinds]),
    date: day,
    number: z.int().nullable(),
    counterparty: z.string(),
    description: z.string(),
    amount: money,
  })
  .meta({ id: 'RevenueLine' });

export const revenueLinesPage = pageOf(revenueLine).extend({
  total: money.meta({ description: 'Of all pages.' }),
  subject: z
    .string()
    .nullable()
    .meta({ description: 'The name of the service or client asked for.' }),
});
