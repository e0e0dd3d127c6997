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
  const values = useLocalSearchParams() as UrlValues<Name>;
  const navigation = useNavigation<{ setParams: (changes: UrlValues<Name>) => void }>();
  return [values, useCallback((changes) => navigation.setParams(changes), [navigation])];
}
