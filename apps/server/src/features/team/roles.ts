import { accounts, members } from '@pontiva/database/schema/people';
import type { Role } from '@pontiva/domain/vocabulary';
import type { Db } from '@pontiva/database/connection';
import { and, eq, isNull, ne } from 'drizzle-orm';
import type { LabContext, MemberRecord } from '../../core/context';
import { refuse } from '../../core/refusal';
import { clientById } from '../clients/clients';

/** The client that goes with `role`: one of the lab's for a client user, and none for staff. */
export async function clientForRole(
  context: LabContext,
  role: Role,
  clientId?: string | null,
): Promise<string | null> {
  const client = clientId ? await clientById(context, clientId) : undefined;
  if (role === 'client' && !client) throw refuse.field('clientId', 'Choose a client.');
  if (role !== 'client' && client) throw refuse.field('clientId', 'Staff belong to no client.');
  return client?.id ?? null;
}

/** True when no other active admin, who is not awaiting deletion, could run the member's lab. */
export async function isOnlyAdmin(db: Db, member: MemberRecord): Promise<boolean> {
  if (member.role !== 'admin' || !member.active) return false;
  const others = await db
    .select({ id: members.id })
    .from(members)
    .innerJoin(accounts, and(eq(accounts.id, members.userId), isNull(accounts.deletionRequestedAt)))
    .where(
      and(
        eq(members.labId, member.labId),
        eq(members.role, 'admin'),
        eq(members.active, true),
        ne(members.id, member.id),
      ),
    )
    .limit(1);
  return others.length === 0;
}
