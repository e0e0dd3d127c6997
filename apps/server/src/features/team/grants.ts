import type { Db } from '@pontiva/database/connection';
import { intakeKeys } from '@pontiva/database/schema/intake-keys';
import { invites } from '@pontiva/database/schema/people';
import { and, eq, isNull } from 'drizzle-orm';
import { outstanding } from './invites';

/** Revokes the ways into a lab that this member handed out: unused invites and intake keys. */
export async function revokeGrantsOf(db: Db, memberId: string, now: Date): Promise<void> {
  await db
    .update(invites)
    .set({ revokedAt: now, email: null })
    .where(and(eq(invites.createdBy, memberId), outstanding));
  await db
    .update(intakeKeys)
    .set({ revokedAt: now })
    .where(and(eq(intakeKeys.createdBy, memberId), isNull(intakeKeys.revokedAt)));
}
