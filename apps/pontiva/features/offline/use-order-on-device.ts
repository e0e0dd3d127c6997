import type { Order, OrderSummary } from '@pontiva/queries/models';
import { useReadOrder } from '@pontiva/queries/orders';
import { useMemo } from 'react';
import type { Reading } from '@/components/ui/Placeholder';
import { listedOrder } from '@/lib/cache/orders';
import { useIsOnline } from '@/lib/connection';

function fromRow(row: OrderSummary): Order {
  return {
    ...row,
    lines: row.lines.map((line, place) => ({
      ...line,
      id: String(place),
      orderId: row.id,
      serviceId: '',
    })),
    notes: null,
    dentist: null,
    appointmentDate: null,
    holdReason: null,
    clientPreferences: null,
    readyAt: null,
    deliveredAt: null,
    stageEvents: [],
    attachments: [],
    materials: [],
    linkedOrders: [],
    remakeRequest: null,
  };
}

/** Reads an order. Offline, one that was never opened is `partial`: only what its row in a list has. */
export function useOrderOnDevice(orderId: string): Reading<Order> & { partial: boolean } {
  const { data, error, isPaused, refetch } = useReadOrder(orderId);
  const missing = !useIsOnline() && data === undefined;
  const outline = useMemo(() => {
    const row = missing ? listedOrder(orderId) : undefined;
    return row && fromRow(row);
  }, [missing, orderId]);
  return { data: data ?? outline, partial: outline !== undefined, error, isPaused, refetch };
}
