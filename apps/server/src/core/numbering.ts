import { statement } from '@pontiva/database/connection';
import { labCounters } from '@pontiva/database/schema/labs';
import { sql } from 'drizzle-orm';
import type { LabWriteContext } from './context';
import { found } from './refusal';

const advanceCounter = statement('advance_counter', (db) =>
  db
    .insert(labCounters)
    .values({
      labId: sql.placeholder('labId'),
      series: sql.placeholder('series'),
      last: sql.placeholder('count'),
    })
    .onConflictDoUpdate({
      target: [labCounters.labId, labCounters.series],
      set: { last: sql`${labCounters.last} + excluded.last` },
    })
    .returning({ last: labCounters.last }),
);

/** Takes the lab's next `count` numbers and returns the first. A rollback gives them back. */
export async function takeNumbers(
  { db, lab }: LabWriteContext,
  series: 'order' | 'invoice',
  count = 1,
): Promise<number> {
  const { last } = found(await advanceCounter(db).execute({ labId: lab.id, series, count }), 'lab');
  return last - count + 1;
}
