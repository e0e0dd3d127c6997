import type { Db } from '@pontiva/database/connection';
import { labs } from '@pontiva/database/schema/labs';
import { dayAt } from '@pontiva/domain/calendar';
import { eq } from 'drizzle-orm';
import type {
  Effects,
  LabContext,
  LabRecord,
  LabWriteContext,
  MemberRecord,
  Runtime,
} from './context';
import { found } from './refusal';

export function contextOf<Member extends MemberRecord | null>(
  runtime: Runtime,
  db: Db,
  lab: LabRecord,
  member: Member,
): LabContext & { member: Member } {
  const now = runtime.clock.now();
  const scope = { labId: lab.id, ownClientId: member?.clientId ?? null };
  return { runtime, db, lab, member, scope, now, today: dayAt(now, lab.timeZone) };
}

/** One transaction in the turn of one lab, or of several. Its effects run once it has committed. */
export async function takeTurn<Result>(
  runtime: Runtime,
  labId: string | string[],
  work: (db: Db, effects: Effects) => Promise<Result>,
): Promise<Result> {
  const waiting: (() => void)[] = [];
  const effects: Effects = {
    afterCommit: (effect) => waiting.push(effect),
    announce: (rooms, event, payload) =>
      waiting.push(() => runtime.live.announce(rooms, event, payload)),
  };
  const result = await runtime.database.inTurn(labId, (db) => work(db, effects));
  for (const effect of waiting) effect();
  return result;
}

/** A write that no member makes, such as a job's. */
export function writeForLab<Result>(
  runtime: Runtime,
  labId: string,
  work: (context: LabWriteContext) => Promise<Result>,
): Promise<Result> {
  return takeTurn(runtime, labId, async (db, effects) => {
    const lab = found(await db.select().from(labs).where(eq(labs.id, labId)), 'lab');
    return work({ ...contextOf(runtime, db, lab, null), ...effects });
  });
}
