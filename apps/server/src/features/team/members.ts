import { textUpTo } from '@pontiva/contract/inputs';
import type { BodyOf, QueryOf, ResultOf } from '@pontiva/contract/operation';
import type * as api from '@pontiva/contract/operations/members';
import { clients } from '@pontiva/database/schema/clients';
import { accounts, logins, members } from '@pontiva/database/schema/people';
import { and, eq, getTableColumns, inArray, isNotNull, or, type SQL } from 'drizzle-orm';
import type { LabContext, LabWriteContext } from '../../core/context';
import { byId, keyset, type Page } from '../../core/paging';
import { found, refuse } from '../../core/refusal';
import { idInScope, inScope } from '../../core/scope';
import { mentions } from '../../core/sql-parts';
import { roomOf } from '../../realtime/rooms';
import { forgetNoticesOf } from '../notifications/own-list';
import { revokeGrantsOf } from './grants';
import { clientForRole, isOnlyAdmin } from './roles';

type ListedMember = ResultOf<typeof api.editMember>;

function membersWhere(
  { db, scope }: LabContext,
  condition: SQL | undefined,
  { orderBy = [], rowsToFetch = 1 }: { orderBy?: SQL[]; rowsToFetch?: number } = {},
): Promise<ListedMember[]> {
  return db
    .select({
      ...getTableColumns(members),
      clinicName: clients.clinicName,
      email: accounts.email,
      awaitingDeletion: isNotNull(accounts.deletionRequestedAt).mapWith(Boolean),
    })
    .from(members)
    .leftJoin(accounts, eq(accounts.id, members.userId))
    .leftJoin(clients, eq(clients.id, members.clientId))
    .where(and(inScope(members, scope), condition))
    .orderBy(...orderBy)
    .limit(rowsToFetch);
}

export async function membersPage(
  context: LabContext,
  query: QueryOf<typeof api.listMembers>,
): Promise<Page<ListedMember>> {
  const { q, role, clientId, active } = query;
  const page = keyset<ListedMember>(query, [
    {
      column: members.displayName,
      folded: true,
      valueOf: (member) => member.displayName,
      schema: textUpTo(80),
    },
    byId(members.id),
  ]);
  const matching = and(
    q ? or(mentions(members.displayName, q), mentions(clients.clinicName, q)) : undefined,
    role && inArray(members.role, role),
    clientId ? eq(members.clientId, clientId) : undefined,
    active === undefined ? undefined : eq(members.active, active),
    page.afterCursor,
  );
  return page.toPage(await membersWhere(context, matching, page));
}

async function memberById(context: LabContext, id: string): Promise<ListedMember> {
  return found(await membersWhere(context, eq(members.id, id)), 'member');
}

export async function changeMember(
  context: LabWriteContext,
  id: string,
  changes: BodyOf<typeof api.editMember>,
): Promise<ListedMember> {
  const { db, lab, scope, now, runtime, announce, afterCommit } = context;
  const before = await memberById(context, id);
  if (!before.userId) throw refuse.conflict('account_erased', 'This account has been deleted.');
  const { role = before.role, active = before.active } = changes;
  const keptClientId = role === 'client' ? before.clientId : null;
  const clientId = await clientForRole(context, role, changes.clientId ?? keptClientId);
  const sameReach = role === before.role && clientId === before.clientId;
  if (sameReach && active === before.active) return before;

  if (role !== 'admin' || !active) {
    if (await isOnlyAdmin(db, before))
      throw refuse.conflict(
        'last_admin',
        'A lab needs an admin. Make someone else an admin first.',
      );
    await revokeGrantsOf(db, id, now);
  }
  await db
    .update(members)
    .set({ role, clientId, active })
    .where(idInScope(members, scope, id));
  if (!sameReach) await forgetNoticesOf(db, id);
  // A deactivated member's logins stay only to tell their devices why, and never work again.
  if (!before.active) await db.delete(logins).where(eq(logins.memberId, id));

  afterCommit(() => runtime.live.disconnect([roomOf.member(id)]));
  announce([roomOf.staff(lab.id)], 'records:changed', { paths: ['/members', '/invites'] });
  return memberById(context, id);
}
