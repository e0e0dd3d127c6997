import { z } from 'zod';
import { id } from '../outputs';

const punctuality = { finished: z.int(), onTime: z.int(), onTimePercent: z.number() };

const onTimeMonth = z
  .object({ month: z.string().meta({ example: '2027-03' }), ...punctuality })
  .meta({ id: 'OnTimeMonth' });

export const onTimeReport = z
  .object({ rows: z.array(onTimeMonth), ...punctuality })
  .meta({ id: 'OnTimeByMonth' });

const serviceTurnaround = z
  .object({ id, name: z.string(), leadDays: z.int(), averageDays: z.number(), ...punctuality })
  .meta({ id: 'ServiceTurnaround' });

export const turnaroundReport = z
  .object({
    rows: z.array(serviceTurnaround),
    finished: z.int().meta({ description: 'An order with several services counts once here.' }),
    averageDays: z.number(),
  })
  .meta({ id: 'TurnaroundByService' });

const unitsFinished = z
  .object({
    memberId: id,
    memberName: z.string(),
    stageId: id,
    stageName: z.string(),
    units: z.int(),
  })
  .meta({ id: 'UnitsFinished' });

export const unitsReport = z
  .object({ rows: z.array(unitsFinished), units: z.int() })
  .meta({ id: 'UnitsByTechnician' });

const remakeCounts = { remakes: z.int(), labFault: z.int(), clinicFault: z.int() };

const remakeTally = z
  .object({ clientId: id, clientName: z.string(), reason: z.string(), ...remakeCounts })
  .meta({ id: 'RemakeTally' });

export const remakesReport = z
  .object({
    rows: z.array(remakeTally),
    ...remakeCounts,
    remakePercent: z
      .number()
      .meta({ description: 'Of the orders that became ready in the range.' }),
  })
  .meta({ id: 'RemakesByClient' });
