import type { OrderCounts } from '@pontiva/queries/models';
import { useCountOrders } from '@pontiva/queries/orders';
import { steadily } from '@/lib/cache/paging';
import { useAtRiskCount } from '../forecast/use-risk';
import type { OrderFiltering } from './use-order-filters';

export interface ViewCounts extends OrderCounts {
  anyAtRisk: boolean;
  /** The forecast counts the whole lab, so there is no figure under other filters. */
  atRisk?: number;
  /** Counted only while it is the chosen view, since it needs the forecast. */
  needsAttention?: number;
}

/** How many orders each view's chip would show, with the other filters as they are. */
export function useOrderCounts({ filters }: OrderFiltering): ViewCounts | undefined {
  const { open, status, overdue, dueSoon, atRisk, needsAttention, needsDetails, ...others } =
    filters;
  const counts = useCountOrders(others, steadily).data;
  const pressing = useCountOrders(
    { ...others, needsAttention: true },
    { query: { enabled: Boolean(needsAttention) } },
  ).data;
  const risks = useAtRiskCount();
  const wholeLab = Object.values(others).every((value) => value === undefined);
  return (
    counts && {
      ...counts,
      anyAtRisk: Boolean(risks),
      atRisk: wholeLab ? risks : undefined,
      needsAttention: needsAttention ? pressing?.open : undefined,
    }
  );
}
