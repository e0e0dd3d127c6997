import type { Day } from '@pontiva/domain/calendar';
import type { ApiFile } from '@/lib/files/use-save-file';

const idsOf = (orders: { id: string }[]): object => ({ ids: orders.map(({ id }) => id).join() });

export const ticketsOf = (orders: { id: string }[]): ApiFile => ({
  path: '/selection/tickets.pdf',
  params: idsOf(orders),
  name: 'tickets.pdf',
});

export const deliveryNotesOf = (orders: { id: string }[], today: Day): ApiFile => ({
  path: '/deliveries/notes.pdf',
  params: idsOf(orders),
  name: `delivery-notes-${today}.pdf`,
});
