import { minuteMs } from '@pontiva/domain/calendar';
import { isUnfinished } from '@pontiva/domain/deadlines';
import { useGetForecast } from '@pontiva/queries/forecast';
import type { Forecast, OrderSummary, Risk } from '@pontiva/queries/models';
import { useCallback } from 'react';
import { useFormats } from '@/lib/format';
import { useIdentity } from '@/lib/login/state';

export type DatedOrder = Pick<OrderSummary, 'id' | 'status' | 'dueDate'>;

/** Time alone puts an order at risk, and no event says so. */
const goodForMs = 10 * minuteMs;

/** Why the order is expected to be late, if it is. Clients are never told. */
export function useRisk({ id, status, dueDate }: DatedOrder): Risk | undefined {
  const [{ member }, { today }] = [useIdentity(), useFormats()];
  const { data: risk } = useGetForecast({
    query: {
      enabled: member.role !== 'client',
      staleTime: goodForMs,
      refetchInterval: goodForMs,
      select: useCallback(
        ({ atRisk }: Forecast) => atRisk.find(({ orderId }) => orderId === id),
        [id],
      ),
    },
  });
  // The order may have been finished, or given more time, since the forecast was read.
  const stillHolds = risk && isUnfinished(status) && today <= dueDate && dueDate < risk.finishDate;
  return stillHolds ? risk : undefined;
}

export function useAtRiskCount(): number | undefined {
  return useGetForecast({
    query: {
      enabled: useIdentity().member.role !== 'client',
      refetchInterval: goodForMs,
      select: ({ atRisk }) => atRisk.length,
    },
  }).data;
}
