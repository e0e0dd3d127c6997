import { useListOrdersInfinite } from '@pontiva/queries/orders';
import { usePathname } from 'expo-router';
import { useMemo, type ReactNode } from 'react';
import { Page } from '@/components/page/Page';
import { AddButton } from '@/components/ui/AddButton';
import { itemsOf, RecordList } from '@/components/ui/RecordList';
import { paged } from '@/lib/cache/paging';
import { useFormats } from '@/lib/format';
import { useIdentity } from '@/lib/login/state';
import { useIsRoomy, useIsWide } from '@/lib/theme';
import { useAllWithQueuedMoves } from '../offline/moves';
import { noOrdersFound, noOrdersYet } from './no-orders';
import { openOrder, startNewOrder } from './open-order';
import { orderColumns } from './order-columns';
import { OrderCard } from './OrderCard';
import { OrderFilterBar } from './OrderFilterBar';
import { OrderSearch } from './OrderSearch';
import { useOrderCounts } from './use-order-counts';
import { useOrderFilters } from './use-order-filters';

export function OrdersPage(): ReactNode {
  const [{ member }, formats, wide] = [useIdentity(), useFormats(), useIsWide()];
  const [filtering, pathname, roomy] = [useOrderFilters(), usePathname(), useIsRoomy()];
  const counts = useOrderCounts(filtering);
  const sort = filtering.sort ?? (filtering.filters.open ? 'dueDate' : '-number');
  const list = useListOrdersInfinite({ ...filtering.filters, sort }, paged);
  const orders = useAllWithQueuedMoves(useMemo(() => itemsOf(list.data), [list.data]));

  return (
    <Page
      title="Orders"
      scrolls={false}
      actions={
        wide ? (
          <OrderSearch filtering={filtering} />
        ) : (
          <AddButton label="New order" onPress={startNewOrder} />
        )
      }
    >
      <RecordList
        query={{ ...list, data: list.data && orders }}
        keyOf={(order) => order.id}
        header={<OrderFilterBar filtering={filtering} counts={counts} />}
        card={(order) => <OrderCard order={order} />}
        columns={orderColumns(member.role, formats, roomy)}
        sorting={{ value: sort, onChange: (next) => filtering.change({ sort: next }) }}
        onOpen={openOrder}
        isMarked={(order) => pathname.includes(order.id)}
        empty={counts?.everOrdered === false ? noOrdersYet : noOrdersFound(filtering)}
      />
    </Page>
  );
}
