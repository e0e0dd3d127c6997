import { labs } from '@pontiva/database/schema/labs';
import { memberNotifications, pushDevices } from '@pontiva/database/schema/notifications';
import { logins } from '@pontiva/database/schema/people';
import { and, eq, gt, or } from 'drizzle-orm';
import type { WriteContext } from '../../core/context';
import { withinTime } from '../../core/patience';
import { refuse } from '../../core/refusal';
import { queueJob, type Job } from '../../jobs/job';

/** A sender that never answers would hold a job worker for good. */
const unlessSilent = (call: Promise<void> | undefined): Promise<void> =>
  withinTime(call, 20_000, () => new Error('The PushSender did not answer in time.'));

/** Goes out only if the notice still stands, and only to devices that are still signed in. */
export const pushNotice: Job<{ id: string; text: string; orderId: string | null }> = {
  name: 'push_notice',
  async run({ database, clock, pushSender }, { id, text, orderId }) {
    const { memberId } = memberNotifications;
    const devices = await database.db
      .select({ memberId, labName: labs.name, token: pushDevices.token })
      .from(memberNotifications)
      .innerJoin(labs, eq(labs.id, memberNotifications.labId))
      .innerJoin(logins, and(eq(logins.memberId, memberId), gt(logins.expiresAt, clock.now())))
      .innerJoin(pushDevices, eq(pushDevices.loginId, logins.id))
      .where(eq(memberNotifications.id, id));
    const [first] = devices;
    if (!first) return;
    const tokens = devices.map(({ token }) => token);
    await unlessSilent(pushSender?.send(first.memberId, first.labName, text, orderId, tokens));
  },
};

/** The token stays out of the queue, so that nothing of it outlives its login. */
export const handTokenToSender: Job<{ loginId: string }> = {
  name: 'hand_token_to_sender',
  async run({ database, pushSender }, { loginId }) {
    const [device] = await database.db
      .select({ token: pushDevices.token, memberId: logins.memberId })
      .from(pushDevices)
      .innerJoin(logins, eq(logins.id, pushDevices.loginId))
      .where(eq(logins.id, loginId));
    if (device) await unlessSilent(pushSender?.register(device.token, device.memberId));
  },
};

export async function keepPushToken(
  { db, runtime, loginId }: WriteContext,
  token: string,
): Promise<void> {
  if (!runtime.pushSender)
    throw refuse.conflict('push_not_set_up', 'Push is not set up on this server.');
  if (!loginId) throw refuse.signedOut();
  // A device serves one login at a time, also when the one before never signed out.
  await db
    .delete(pushDevices)
    .where(or(eq(pushDevices.loginId, loginId), eq(pushDevices.token, token)));
  await db.insert(pushDevices).values({ loginId, token }).onConflictDoNothing();
  await queueJob(db, handTokenToSender, { loginId });
}
