import { byUrgency } from '@pontiva/domain/board';
import { isUnfinished } from '@pontiva/domain/deadlines';
import { unfinishedStatuses } from '@pontiva/domain/vocabulary';
import type { ListOrdersParams, OrderSummary } from '@pontiva/queries/models';
import { listOrders, useListOrdersInfinite } from '@pontiva/queries/orders';
import { useMemo } from 'react';
import type { ListReading } from '@/components/ui/RecordList';
import { paged, useEveryPage } from '@/lib/cache/paging';
import { itemsIn } from '@/lib/cache/reads';
import { useIdentity } from '@/lib/login/state';
import { useAllWithQueuedMoves } from '../offline/moves';

export interface BenchOrders {
  reading: ListReading<OrderSummary>;
  /** The most urgent first, and last those on hold, which can't be worked on. */
  orders: OrderSummary[];
}

const held = ({ status }: OrderSummary): number => Number(status === 'on_hold');

function useByUrgency(reading: BenchOrders['reading']): BenchOrders {
  const orders = useAllWithQueuedMoves(useMemo(() => itemsIn(reading.data), [reading.data]))
    .filter(({ status }) => isUnfinished(status))
    .sort((one, other) => held(one) - held(other) || byUrgency(one, other));
  return { reading, orders };
}

export function useOwnOrders(): BenchOrders {
  const filters: ListOrdersParams = {
    open: true,
    status: [...unfinishedStatuses],
    assigneeId: useIdentity().member.id,
    sort: 'dueDate',
  };
  return useByUrgency(
    useEveryPage(['/orders', filters], (paging) => listOrders({ ...filters, ...paging })),
  );
}

const freeToTake: ListOrdersParams = {
  open: true,
  status: ['received', 'in_production'],
  assigneeId: 'none',
  needsDetails: false,
  sort: 'dueDate',
};

export function useOrdersToTake(): BenchOrders {
  return useByUrgency(useListOrdersInfinite(freeToTake, paged));
}
