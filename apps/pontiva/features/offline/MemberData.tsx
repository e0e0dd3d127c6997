import { useEffect, useState, type ReactNode } from 'react';
import { keepReadsSaved } from '@/lib/cache/saved';
import { useLiveCache } from '@/lib/live/use-live-cache';
import { useIdentity } from '@/lib/login/state';
import { useStages } from '../catalogue/use-catalogue';
import { resumeTransfers } from '../files/transfers';
import { keepDispatching } from './dispatch';
import { outboxOf } from './member-outbox';
import { keepReadingAhead } from './reading-ahead';
import { useNewReleaseBetweenScreens } from './use-release';

/** Shows its children once the member's cache and outbox are restored, and keeps both going. */
export function MemberData({ children }: { children: ReactNode }): ReactNode {
  const identity = useIdentity();
  const [outbox, { id, role }] = [outboxOf(identity), identity.member];
  const [restored, setRestored] = useState(false);
  useLiveCache();
  useNewReleaseBetweenScreens();
  // Any order needs the stages' names, so they are read before the signal can go.
  useStages();
  useEffect(() => keepDispatching(outbox), [outbox]);
  useEffect(() => void resumeTransfers(), []);
  useEffect(() => (role === 'technician' ? keepReadingAhead(id) : undefined), [id, role]);
  useEffect(() => {
    const [stopSaving, restoring] = keepReadsSaved();
    // Without what was saved, the app still works from the server.
    void Promise.allSettled([restoring, outbox.reload()]).then(() => setRestored(true));
    return stopSaving;
  }, [outbox]);
  return restored ? children : null;
}
