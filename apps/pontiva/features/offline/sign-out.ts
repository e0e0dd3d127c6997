import { forgetSavedReads } from '@/lib/cache/saved';
import { askFirst } from '@/lib/feedback';
import { counted } from '@/lib/format';
import { leaveLogin } from '@/lib/login/actions';
import { useLoginState } from '@/lib/login/state';
import { forgetWorkInHand } from '@/lib/work-in-hand';
import { useTransfers } from '../files/transfers';
import { outboxOf, ownOutbox } from './member-outbox';

/** Signs out, and leaves nothing of the member on the device. */
export async function clearDevice(): Promise<void> {
  const { identity } = useLoginState.getState();
  await Promise.all([
    forgetWorkInHand(),
    leaveLogin(),
    forgetSavedReads(),
    identity && outboxOf(identity).discard(() => true),
  ]);
}

/** Like `clearDevice`, but asks first if changes would be lost. */
export async function signOutOfDevice(): Promise<void> {
  const unsent = ownOutbox().store.getState().changes.length + useTransfers.getState().all.length;
  const agreed =
    unsent === 0 ||
    (await askFirst({
      title: `Sign out and lose ${counted(unsent, 'unsent change')}?`,
      text: 'Signing out removes whatever the server has not received. Stay signed in, and it is sent when you reconnect.',
      yes: 'Sign out',
      no: 'Stay signed in',
      destructive: true,
    }));
  if (agreed) await clearDevice();
}
