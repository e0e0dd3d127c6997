import { z } from 'zod';
import { day, id, money } from '../outputs';

const stageLoad = z
  .object({
    stageId: id,
    name: z.string(),
    orders: z.int(),
    averageHours: z.number().meta({ description: 'Zero if no stay ended in the last 30 days.' }),
    bottleneck: z.boolean(),
  })
  .meta({ id: 'DashboardStage' });

const runningRevenue = z.object({ date: day, last: money, previous: money }).meta({
  id: 'RunningRevenue',
  description: 'Revenue so far, and as far into the previous 30 days.',
});

const firstSteps = z
  .object({ service: z.boolean(), client: z.boolean(), team: z.boolean(), order: z.boolean() })
  .meta({ id: 'FirstSteps', description: 'What a new lab has already added.' });

export const dashboardView = z
  .object({
    today: day,
    openOrders: z.int(),
    receivedOrders: z.int(),
    readyOrders: z.int(),
    overdueOrders: z.int(),
    oldestOverdueDate: day.nullable(),
    dueSoonOrders: z.int(),
    dueTodayOrders: z.int(),
    receivablesDueThisMonth: money,
    receivablesFromEarlierMonths: money,
    payablesDueThisMonth: money,
    payablesFromEarlierMonths: money,
    nextPayableDate: day.nullable(),
    revenueLast30Days: money,
    revenuePrevious30Days: money,
    runningRevenue: z.array(runningRevenue),
    stages: z.array(stageLoad),
    firstSteps,
  })
  .meta({ id: 'LabOverview' });

export type Overview = z.input<typeof dashboardView>;
