import type { PersistedClient } from '@tanstack/react-query-persist-client';

/**
 * In characters. Safari stores 2.5 million for a site, which leaves the outbox a million, and
 * Android reads at most 2 MB under one key.
 */
export const roomForReads = 1_500_000;

/** The cache as JSON within `room`. What was read longest ago is left out first. */
export function trimmedJson({ clientState, ...stamp }: PersistedClient, room: number): string {
  const newestFirst = [...clientState.queries].sort(
    (one, other) => other.state.dataUpdatedAt - one.state.dataUpdatedAt,
  );
  const wrapped = (queries: typeof newestFirst): string =>
    JSON.stringify({ ...stamp, clientState: { queries, mutations: [] } });
  let left = room - wrapped([]).length;
  return wrapped(
    newestFirst.flatMap(({ promise, ...query }) => {
      // A failed refetch leaves good data beside an error, and the error holds the access token.
      const state = {
        ...query.state,
        status: 'success' as const,
        error: null,
        fetchFailureReason: null,
      };
      const size = JSON.stringify({ ...query, state }).length + 1;
      if (size > left) return [];
      left -= size;
      return [{ ...query, state }];
    }),
  );
}
