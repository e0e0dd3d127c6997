import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { Button, type ButtonOptions } from './Button';

interface NextPageButtonOptions extends ButtonOptions {
  query: UseInfiniteQueryResult<unknown, unknown>;
}

/** For a paged list inside a card or a page, where scrolling loads nothing by itself. */
export function NextPageButton({ query, ...button }: NextPageButtonOptions): ReactNode {
  if (!query.hasNextPage) return null;
  return (
    <Button
      kind="plain"
      {...button}
      busy={query.isFetchingNextPage}
      onPress={() => void query.fetchNextPage()}
    />
  );
}
