import type { BodyOf, QueryOf, ResultOf } from '@pontiva/contract/operation';
import type * as api from '@pontiva/contract/operations/invites';
import { newRecordId } from '@pontiva/database/columns';
import { clients } from '@pontiva/database/schema/clients';
import { invites } from '@pontiva/database/schema/people';
import { inviteLifeDays } from '@pontiva/domain/accounts';
import { dayMs } from '@pontiva/domain/calendar';
import { and, eq, getTableColumns, isNull, type SQL } from 'drizzle-orm';
import type { LabContext, WriteContext } from '../../core/context';
import { byId, keyset, type Page } from '../../core/paging';
import { found, refuse } from '../../core/refusal';
import { inScope } from '../../core/scope';
import { typeableCode } from '../../core/secrets';
import { queueLetter } from '../../jobs/mail';
import { roomOf } from '../../realtime/rooms';
import { clientForRole } from './roles';

type ShownInvite = ResultOf<typeof api.issueInvite>;

/** Neither used nor revoked. */
export const outstanding = and(isNull(invites.usedBy), isNull(invites.revokedAt));

const expiryFrom = (now: Date): Date => new Date(now.getTime() + inviteLifeDays * dayMs);

async function invitesWhere(
  { db, scope, now, runtime }: LabContext,
  condition: SQL | undefined,
  { orderBy = [], rowsToFetch = 1 }: { orderBy?: SQL[]; rowsToFetch?: number } = {},
): Promise<ShownInvite[]> {
  const rows = await db
    .select({ ...getTableColumns(invites), clinicName: clients.clinicName })
    .from(invites)
    .leftJoin(clients, eq(clients.id, invites.clientId))
    .where(and(inScope(invites, scope), isNull(invites.revokedAt), condition))
    .orderBy(...orderBy)
    .limit(rowsToFetch);
  return rows.map((invite) => ({
    ...invite,
    link: `${runtime.settings.publicUrl}/join?code=${invite.code}`,
    expired: invite.expiresAt <= now,
  }));
}

export async function invitesPage(
  context: LabContext,
  query: QueryOf<typeof api.listInvites>,
): Promise<Page<ShownInvite>> {
  const page = keyset(query, [byId(invites.id)], 'desc');
  const ofClient = query.clientId ? eq(invites.clientId, query.clientId) : undefined;
  return page.toPage(
    await invitesWhere(context, and(outstanding, ofClient, page.afterCursor), page),
  );
}

async function unusedInvite(context: LabContext, id: string): Promise<ShownInvite> {
  const invite = found(await invitesWhere(context, eq(invites.id, id)), 'invite');
  if (invite.usedBy) throw refuse.conflict('invite_used', 'This invite has already been used.');
  return invite;
}

function announceInvites({ announce, lab }: WriteContext): void {
  announce([roomOf.admins(lab.id)], 'records:changed', { paths: ['/invites'] });
}

function invitation(
  { lab, member }: WriteContext,
  { role, clinicName, link, code }: ShownInvite,
): string {
  const purpose = {
    admin: `to help run ${lab.name} as an admin`,
    technician: `to work on the orders of ${lab.name}`,
    client: `where ${clinicName} can send work to ${lab.name}, follow it and see its invoices`,
  };
  return [
    `${member.displayName} invites you to Pontiva, ${purpose[role]}.`,
    `Join here:\n${link}`,
    `Your invite code is ${code}. It works once, for ${inviteLifeDays} days.`,
  ].join('\n\n');
}

async function handOut(context: WriteContext, id: string): Promise<ShownInvite> {
  const invite = await unusedInvite(context, id);
  if (invite.email)
    await queueLetter(context, {
      to: invite.email,
      subject: `${context.lab.name} invites you to Pontiva`,
      text: invitation(context, invite),
    });
  announceInvites(context);
  return invite;
}

export async function makeInvite(
  context: WriteContext,
  { role, clientId, email }: BodyOf<typeof api.issueInvite>,
): Promise<ShownInvite> {
  const { db, lab, member, now } = context;
  const id = newRecordId();
  await db.insert(invites).values({
    id,
    labId: lab.id,
    code: typeableCode(),
    role,
    clientId: await clientForRole(context, role, clientId),
    email,
    createdBy: member.id,
    expiresAt: expiryFrom(now),
  });
  return handOut(context, id);
}

export async function prolongInvite(context: WriteContext, id: string): Promise<ShownInvite> {
  await unusedInvite(context, id);
  await context.db
    .update(invites)
    .set({ expiresAt: expiryFrom(context.now) })
    .where(eq(invites.id, id));
  return handOut(context, id);
}

export async function takeBackInvite(context: WriteContext, id: string): Promise<void> {
  await unusedInvite(context, id);
  await context.db
    .update(invites)
    .set({ revokedAt: context.now, email: null })
    .where(eq(invites.id, id));
  announceInvites(context);
}
