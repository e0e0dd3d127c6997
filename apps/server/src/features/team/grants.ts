import type { Db } from '@pontiva/database/connection';
import { intakeKeys } from '@pontiva/database/schema/intake-keys';
import { invites } from '@pontiva/database/schema/people';
import { and, inArray, isNull } from 'drizzle-orm';
import { outstanding } from './invites';

/** Revokes the ways into a lab that these members handed out: unused invites and intake keys. */
export async function revokeGrantsOf(db: Db, memberIds: string[], now: Date): Promise<void> {
  await db
    .update(invites)
    .set({ revokedAt: now, email: null })
    .where(and(inArray(invites.createdBy, memberIds), outstanding));
  await db
    .update(intakeKeys)
    .set({ revokedAt: now })
    .where(and(inArray(intakeKeys.createdBy, memberIds), isNull(intakeKeys.revokedAt)));
}
