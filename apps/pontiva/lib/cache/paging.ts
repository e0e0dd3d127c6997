import { limits } from '@pontiva/contract/limits';
import {
  keepPreviousData,
  onlineManager,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';

type PageReader<Item> = (paging: {
  cursor?: string;
  limit: number;
}) => Promise<{ items: Item[]; nextCursor: string | null }>;

/** A whole list, for pickers. `key` starts with the list's API path, as generated keys do. */
export function useEveryPage<Item>(
  key: readonly [path: string, ...filters: unknown[]],
  readPage: PageReader<Item>,
  enabled = true,
): UseQueryResult<Item[]> {
  return useQuery({
    queryKey: [...key, 'every page'],
    enabled,
    queryFn: async () => {
      const items: Item[] = [];
      let cursor: string | undefined;
      do {
        const page = await readPage({ cursor, limit: limits.pageSize });
        items.push(...page.items);
        cursor = page.nextCursor ?? undefined;
      } while (cursor);
      return items;
    },
  });
}

/**
 * Options for a generated hook: the old figures stay in view while a new filter loads. Offline
 * nothing would replace them, and they would pass for the answer.
 */
export const steadily = {
  query: {
    get placeholderData(): typeof keepPreviousData | undefined {
      return onlineManager.isOnline() ? keepPreviousData : undefined;
    },
  },
};

/** Options for a generated infinite hook whose rows belong to one record, such as an order's comments. */
export const pagedAfresh = {
  query: {
    initialPageParam: undefined,
    getNextPageParam: (page: { nextCursor: string | null }): string | null => page.nextCursor,
  },
};

/** Options for a generated infinite hook with filters, whose rows change `steadily`. */
export const paged = {
  query: {
    ...pagedAfresh.query,
    get placeholderData(): typeof keepPreviousData | undefined {
      return steadily.query.placeholderData;
    },
  },
};
