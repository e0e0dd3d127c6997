import { limits } from '@pontiva/contract/limits';
import { useReadBoard } from '@pontiva/queries/board';
import { useCallback, useState, type ReactNode } from 'react';
import { Page } from '@/components/page/Page';
import { Column } from '@/components/ui/Flex';
import { Placeholder, Unloaded } from '@/components/ui/Placeholder';
import { gutter, wideGutter } from '@/constants/tokens';
import { steadily } from '@/lib/cache/paging';
import { useIsOnline } from '@/lib/connection';
import { useIsWide } from '@/lib/theme';
import { noOrdersFound, noOrdersYet } from '../orders/no-orders';
import { OrderFilterBar } from '../orders/OrderFilterBar';
import { OrderSearch } from '../orders/OrderSearch';
import { OrderShortcuts } from '../orders/OrderShortcuts';
import { useOrderCounts } from '../orders/use-order-counts';
import { useOrderFilters } from '../orders/use-order-filters';
import { BoardLanes } from './BoardLanes';

const [firstDepth, deepening] = [20, 3];

export function BoardPage(): ReactNode {
  const [wide, online, filtering] = [useIsWide(), useIsOnline(), useOrderFilters()];
  const counts = useOrderCounts(filtering);
  const [depth, setDepth] = useState(firstDepth);
  const board = useReadBoard({ ...filtering.filters, depth }, steadily);
  const mayDeepen = online && !board.isPlaceholderData;
  const deepen = useCallback(() => {
    if (mayDeepen) setDepth(Math.min(depth * deepening, limits.boardDepth));
  }, [mayDeepen, depth]);
  // The lanes start afresh with each filter's answer, whose cards may all be out of view.
  const asked = JSON.stringify(filtering.filters);
  const [answered, setAnswered] = useState(asked);
  if (answered !== asked && !board.isPlaceholderData) setAnswered(asked);
  const whyEmpty =
    counts?.everOrdered === false ? noOrdersYet : filtering.narrowed && noOrdersFound(filtering);
  const nothing = board.data?.items.length === 0 && whyEmpty;

  return (
    <Page
      title="Board"
      scrolls={false}
      actions={wide ? <OrderSearch filtering={filtering} /> : <OrderShortcuts />}
    >
      <Column
        gap={8}
        style={{ paddingHorizontal: wide ? wideGutter : gutter, paddingTop: 4, paddingBottom: 8 }}
      >
        <OrderFilterBar withoutStatuses filtering={filtering} counts={counts} />
        {!board.data && <Unloaded query={board} />}
        {nothing && <Placeholder {...nothing} />}
      </Column>
      {board.data && !nothing && (
        <BoardLanes key={answered} board={board.data} onEndReached={deepen} />
      )}
    </Page>
  );
}
