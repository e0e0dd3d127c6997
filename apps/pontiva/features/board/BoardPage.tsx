import { limits } from '@pontiva/contract/limits';
import { useReadBoard } from '@pontiva/queries/board';
import { useCallback, useState, type ReactNode } from 'react';
import { Page } from '@/components/page/Page';
import { AddButton } from '@/components/ui/AddButton';
import { Column } from '@/components/ui/Flex';
import { Placeholder, Unloaded } from '@/components/ui/Placeholder';
import { gutter, wideGutter } from '@/constants/tokens';
import { steadily } from '@/lib/cache/paging';
import { useIsOnline } from '@/lib/connection';
import { useIsWide } from '@/lib/theme';
import { noOrdersYet } from '../orders/no-orders';
import { startNewOrder } from '../orders/open-order';
import { OrderFilterBar } from '../orders/OrderFilterBar';
import { OrderSearch } from '../orders/OrderSearch';
import { useOrderCounts } from '../orders/use-order-counts';
import { useOrderFilters } from '../orders/use-order-filters';
import { ReadTicketButton } from '../tickets/ReadTicketButton';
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
  const unused = counts?.everOrdered === false && board.data?.items.length === 0;

  return (
    <Page
      title="Board"
      scrolls={false}
      actions={
        wide ? (
          <OrderSearch filtering={filtering} />
        ) : (
          <>
            <ReadTicketButton />
            <AddButton label="New order" onPress={startNewOrder} />
          </>
        )
      }
    >
      <Column gap={8} style={{ paddingHorizontal: wide ? wideGutter : gutter, paddingBottom: 8 }}>
        <OrderFilterBar withoutStatuses filtering={filtering} counts={counts} />
        {!board.data && <Unloaded query={board} />}
        {unused && <Placeholder {...noOrdersYet} />}
      </Column>
      {board.data && !unused && <BoardLanes board={board.data} onEndReached={deepen} />}
    </Page>
  );
}
