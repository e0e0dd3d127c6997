import { useListOrdersInfinite } from '@pontiva/queries/orders';
import { usePathname } from 'expo-router';
import { useMemo, type ReactNode } from 'react';
import { Page } from '@/components/page/Page';
import { IconButton } from '@/components/ui/Button';
import { RecordList } from '@/components/ui/RecordList';
import { paged } from '@/lib/cache/paging';
import { itemsIn } from '@/lib/cache/reads';
import { useFormats } from '@/lib/format';
import { useIdentity } from '@/lib/login/state';
import { useIsPhone, useIsRoomy, useIsWide } from '@/lib/theme';
import { ImportButton } from '../imports/ImportButton';
import { useAllWithQueuedMoves } from '../offline/moves';
import { EveryOrderTick, OrderTick, SelectableCard } from '../selection/selection-ticks';
import { SelectionBar } from '../selection/SelectionBar';
import { useJointActions } from '../selection/use-joint-actions';
import { useOrderSelection } from '../selection/use-selection';
import { noOrdersFound, noOrdersYet } from './no-orders';
import { openOrder } from './open-order';
import { numberColumnWidth, orderColumns } from './order-columns';
import { OrderFilterBar } from './OrderFilterBar';
import { OrderSearch } from './OrderSearch';
import { OrderShortcuts } from './OrderShortcuts';
import { useOrderCounts } from './use-order-counts';
import { useOrderFilters } from './use-order-filters';

export function OrdersPage(): ReactNode {
  const [{ member }, formats, wide] = [useIdentity(), useFormats(), useIsWide()];
  const [filtering, pathname, roomy] = [useOrderFilters(), usePathname(), useIsRoomy()];
  const counts = useOrderCounts(filtering);
  const sort = filtering.sort ?? (filtering.filters.open ? 'dueDate' : '-number');
  const list = useListOrdersInfinite({ ...filtering.filters, sort }, paged);
  const orders = useAllWithQueuedMoves(useMemo(() => itemsIn(list.data), [list.data]));
  const selection = useOrderSelection(orders);
  const actions = useJointActions(selection.end);
  const numberWidth = numberColumnWidth(orders);
  const columns = useMemo(
    () => orderColumns(member.role, formats, roomy, numberWidth),
    [member.role, formats, roomy, numberWidth],
  );
  const isStaff = member.role !== 'client';
  const selectButton = useIsPhone() && isStaff && (
    <IconButton
      outlined
      label="Select orders"
      icon={selection.begun ? 'checkbox' : 'checkbox-outline'}
      paint={selection.begun ? 'brand' : 'softInk'}
      aria-pressed={selection.begun}
      onPress={selection.begun ? selection.end : selection.begin}
    />
  );

  return (
    <Page
      title="Orders"
      scrolls={false}
      footer={selection.begun && <SelectionBar listed={orders} {...{ selection, actions }} />}
      actions={
        wide ? (
          <>
            <ImportButton kind="open-orders" />
            <OrderSearch filtering={filtering} />
          </>
        ) : (
          <OrderShortcuts />
        )
      }
    >
      <RecordList
        query={{ ...list, data: list.data && orders }}
        keyOf={(order) => order.id}
        header={
          <OrderFilterBar filtering={filtering} counts={counts} besideSearch={selectButton} />
        }
        card={(order) => <SelectableCard order={order} selection={selection} />}
        before={isStaff ? (order) => <OrderTick order={order} selection={selection} /> : undefined}
        beforeHeadings={<EveryOrderTick listed={orders} selection={selection} />}
        columns={columns}
        sorting={{ value: sort, onChange: (next) => filtering.change({ sort: next }) }}
        onOpen={openOrder}
        isMarked={(order) => pathname.includes(order.id) || selection.has(order)}
        empty={counts?.everOrdered === false ? noOrdersYet : noOrdersFound(filtering)}
      />
      {actions.sheet}
    </Page>
  );
}
