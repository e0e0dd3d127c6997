import { router, useLocalSearchParams, useNavigation, type Href } from 'expo-router';
import { useCallback } from 'react';

/** Goes back, or to `parent` when the screen was opened by a link. */
export function goBackOr(parent: Href): void {
  if (router.canGoBack()) router.back();
  else router.replace(parent);
}

type UrlValues<Name extends string> = Partial<Record<Name, string>>;

/** State that lives in the screen's address, so that reload, Back and a pasted link keep it. */
export function useUrlValues<Name extends string>(): [
  UrlValues<Name>,
  (changes: UrlValues<Name>) => void,
] {
  // A name that a link repeats arrives as a list, which the API also takes with commas.
  const values = Object.fromEntries(
    Object.entries(useLocalSearchParams()).map(([name, value]) => [
      name,
      Array.isArray(value) ? value.join() : value,
    ]),
  ) as UrlValues<Name>;
  const navigation = useNavigation<{ setParams: (changes: UrlValues<Name>) => void }>();
  return [values, useCallback((changes) => navigation.setParams(changes), [navigation])];
}

const noSuchId = '00000000-0000-0000-0000-000000000000';

/** Other words could name another call, as in /orders/counts, so they become an id that no record has. */
export const asRecordId = (written: string): string =>
  /^[\da-f-]{36}$/i.test(written) ? written.toLowerCase() : noSuchId;

/** The `[id]` in the screen's address. */
export function useRecordId(): string {
  return asRecordId(useLocalSearchParams<{ id: string }>().id);
}
