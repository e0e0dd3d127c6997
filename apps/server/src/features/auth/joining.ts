import type { BodyOf } from '@pontiva/contract/operation';
import type * as api from '@pontiva/contract/operations/account';
import { newRecordId } from '@pontiva/database/columns';
import { clients } from '@pontiva/database/schema/clients';
import { labs } from '@pontiva/database/schema/labs';
import { accounts, invites, members } from '@pontiva/database/schema/people';
import { and, eq, getTableColumns, gt, isNull, or } from 'drizzle-orm';
import { limitGuesses } from '../../core/attempts';
import type { MemberRecord, ReadContext } from '../../core/context';
import { found, refuse, type Refusal } from '../../core/refusal';
import { whenBreaking } from '../../core/sql-parts';
import type { Visitor } from '../../middlewares/visitor';
import { roomOf } from '../../realtime/rooms';
import { outstanding } from '../team/invites';
import { failedInviteCodes } from './limits';
import { confirmed, ownAccountIf } from './passwords';
import { holdAccount, inTurnOf, type AccountWrite } from './turns';

type Offer = typeof invites.$inferSelect & { labName: string; clinicName: string | null };

export interface Newcomer {
  userId: string;
  displayName: string;
}

const uselessCode = (): Refusal =>
  refuse.field(
    'inviteCode',
    'That invite code is wrong, used or expired. Ask the lab for a new one.',
  );

const alreadyMember = whenBreaking('members_once_per_lab', () =>
  refuse.conflict(
    'already_member',
    "This account is already a member of that lab. If it can't get in, ask the lab's admin.",
    'email',
  ),
);

/** An invite that `repeater` has used is still found, since they may be repeating a lost request. */
export async function offerBehind(
  { runtime, address }: Visitor,
  code: string,
  repeater?: string,
): Promise<Offer> {
  const usable = and(
    or(outstanding, repeater ? eq(accounts.email, repeater) : undefined),
    gt(invites.expiresAt, runtime.clock.now()),
    isNull(labs.closedAt),
  );
  const offer = await limitGuesses(runtime, failedInviteCodes, address, async () => {
    const offers = await runtime.database.db
      .select({ ...getTableColumns(invites), labName: labs.name, clinicName: clients.clinicName })
      .from(invites)
      .innerJoin(labs, eq(labs.id, invites.labId))
      .leftJoin(clients, eq(clients.id, invites.clientId))
      .leftJoin(members, eq(members.id, invites.usedBy))
      .leftJoin(accounts, eq(accounts.id, members.userId))
      .where(and(eq(invites.code, code), usable));
    return offers[0];
  });
  if (!offer) throw uselessCode();
  return offer;
}

/** Uses the invite up, and returns the new member's id. Call it in the turn of the invite's lab. */
export async function takeUpOffer(
  { db, announce }: AccountWrite,
  { id: inviteId, labId, role, clientId }: Offer,
  newcomer: Newcomer,
): Promise<string> {
  const id = newRecordId();
  await db
    .insert(members)
    .values({ ...newcomer, id, labId, role, clientId })
    .catch(alreadyMember);
  const claimed = await db
    .update(invites)
    .set({ usedBy: id, email: null })
    .where(and(eq(invites.id, inviteId), outstanding));
  if (claimed.rowCount === 0) throw uselessCode();
  announce([roomOf.staff(labId)], 'records:changed', { paths: ['/members', '/invites'] });
  return id;
}

export async function joinSignedIn(
  context: ReadContext,
  visitor: Visitor,
  body: BodyOf<typeof api.joinAnotherLab>,
): Promise<MemberRecord> {
  const account = confirmed(await ownAccountIf(context, body.password));
  const offer = await offerBehind(visitor, body.inviteCode, account.email);
  const newcomer = { userId: account.id, displayName: context.member.displayName };
  return inTurnOf(context.runtime, [offer.labId], async (write) => {
    const { db } = write;
    await holdAccount(db, account);
    const id = await visitor.once(db, account.id, body, () => takeUpOffer(write, offer, newcomer));
    return found(await db.select().from(members).where(eq(members.id, id)), 'member');
  });
}
