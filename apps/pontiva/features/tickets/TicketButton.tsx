import type { OrderSummary } from '@pontiva/queries/models';
import type { ReactNode } from 'react';
import { SaveFileButton } from '@/components/ui/SaveFileButton';

export function TicketButton({ order }: { order: OrderSummary }): ReactNode {
  const file = { path: `/orders/${order.id}/ticket.pdf`, name: `ticket-${order.number}.pdf` };
  return <SaveFileButton label="Ticket" icon="print-outline" iconOnPhones="plain" file={file} />;
}
