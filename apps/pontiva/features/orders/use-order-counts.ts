import type { OrderCounts } from '@pontiva/queries/models';
import { useCountOrders } from '@pontiva/queries/orders';
import { keepPreviousData } from '@tanstack/react-query';
import type { OrderFiltering } from './use-order-filters';

/** How many orders each view's chip would show, with the other filters as they are. */
export function useOrderCounts({ filters }: OrderFiltering): OrderCounts | undefined {
  const { open, status, overdue, dueSoon, needsDetails, ...others } = filters;
  return useCountOrders(others, { query: { placeholderData: keepPreviousData } }).data;
}
