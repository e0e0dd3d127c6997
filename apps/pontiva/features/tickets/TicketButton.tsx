import type { OrderSummary } from '@pontiva/queries/models';
import type { ReactNode } from 'react';
import { IconButton } from '@/components/ui/Button';
import { SaveFileButton } from '@/components/ui/SaveFileButton';
import { useIsOnline } from '@/lib/connection';
import { useSaveFile } from '@/lib/files/use-save-file';
import { useIsWide } from '@/lib/theme';

export function TicketButton({ order }: { order: OrderSummary }): ReactNode {
  const [wide, online, saving] = [useIsWide(), useIsOnline(), useSaveFile()];
  const file = { path: `/orders/${order.id}/ticket.pdf`, name: `ticket-${order.number}.pdf` };
  const look = { label: 'Ticket', icon: 'print-outline' } as const;
  return wide ? (
    <SaveFileButton {...look} file={file} />
  ) : (
    <IconButton
      {...look}
      disabled={!online || saving.isPending}
      onPress={() => saving.mutate(file)}
    />
  );
}
