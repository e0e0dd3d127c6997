import type { Query } from '@tanstack/react-query';
import { queryCache } from './client';
import { readBehind, type CachedRead } from './reads';

/** How long a read may wait, in milliseconds. Changes that come meanwhile share its one refetch. */
export const patience = { none: 40, inBurst: 400, forAverages: 500 };

const waiting = new Map<Query, { dueAt: number; timer: ReturnType<typeof setTimeout> }>();
const refetchedAt = new WeakMap<Query, number>();

function refetchIn(query: Query, delay: number): void {
  const dueAt = Math.max(Date.now() + delay, (refetchedAt.get(query) ?? 0) + patience.inBurst);
  const planned = waiting.get(query);
  if (planned && planned.dueAt <= dueAt) return;
  clearTimeout(planned?.timer);
  waiting.set(query, { dueAt, timer: setTimeout(() => refetchNow(query), dueAt - Date.now()) });
}

function refetchNow(query: Query): void {
  waiting.delete(query);
  // A read under way may be from before the change. Cancelling it could starve a slow connection.
  if (query.state.fetchStatus === 'fetching') return refetchIn(query, patience.none);
  refetchedAt.set(query, Date.now());
  void queryCache.invalidateQueries({ predicate: (other) => other === query });
}

/** Reads again those of the `affected` that are on screen. The others wait until they are. */
export function markStale(
  affected: (read: CachedRead, data: unknown) => boolean = () => true,
  delay = patience.none,
): void {
  for (const query of queryCache.getQueryCache().getAll()) {
    if (!affected(readBehind(query.queryKey), query.state.data)) continue;
    if (query.isActive() || query.state.fetchStatus === 'fetching') refetchIn(query, delay);
    else query.invalidate();
  }
}
