import type { InfiniteData, QueryKey } from '@tanstack/react-query';

/** What a cached query asked the API for. */
export interface CachedRead {
  path: string;
  params: Record<string, unknown>;
}

export function readBehind(key: QueryKey): CachedRead {
  const [path, params] = key[0] === 'infinite' ? key.slice(1) : key;
  return { path: String(path), params: typeof params === 'object' ? { ...params } : {} };
}

interface Listing<Item> {
  items: Item[];
}
export type CachedList<Item> = Listing<Item> | InfiniteData<Listing<Item>> | Item[];

export function itemsIn<Item>(list: CachedList<Item> | undefined): Item[] {
  if (!list || Array.isArray(list)) return list ?? [];
  return 'pages' in list ? list.pages.flatMap(({ items }) => items) : list.items;
}

export function withEachItem<Item>(
  list: CachedList<Item>,
  revise: (item: Item) => Item,
): CachedList<Item> {
  if (Array.isArray(list)) return list.map(revise);
  const revised = (page: Listing<Item>): Listing<Item> => ({
    ...page,
    items: page.items.map(revise),
  });
  return 'pages' in list ? { ...list, pages: list.pages.map(revised) } : revised(list);
}
