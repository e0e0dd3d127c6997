import { dayMs } from '@pontiva/domain/calendar';
import { MutationCache, QueryClient } from '@tanstack/react-query';
import { flashToast } from '../feedback';
import { explain, problemOf, wentUnanswered } from '../problems';

/**
 * After any write, what is on screen is read again and the rest is marked stale, so no screen
 * has to know what a write touches. A refused write shows a toast. A mutation opts out of either
 * with `meta: { updatesCache: true }` or `meta: { showsErrors: true }`.
 */
export const queryCache: QueryClient = new QueryClient({
  defaultOptions: {
    queries: {
      retry: (failures, error) => failures < 2 && wentUnanswered(error),
      // What leaves memory also leaves the device's saved copy.
      gcTime: 7 * dayMs,
    },
    // A write fails at once when offline. Only the outbox holds writes back.
    mutations: { networkMode: 'always' },
  },
  mutationCache: new MutationCache({
    onSuccess: (_result, _variables, _context, { meta }) => {
      if (!meta?.updatesCache) void queryCache.invalidateQueries();
    },
    onError: (error, _variables, _context, { meta }) => {
      if (problemOf(error)?.status === 409) void queryCache.invalidateQueries();
      if (!meta?.showsErrors) flashToast({ text: explain(error), failed: true });
    },
  }),
});
