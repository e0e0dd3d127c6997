import { operation, staff } from '../operation';
import { ordersToPrint } from '../schemas/selections';

export const printTicket = operation({
  method: 'get',
  path: '/orders/{id}/ticket.pdf',
  summary: "An order's work ticket",
  roles: staff,
  downloads: ['application/pdf'],
});

export const printTickets = operation({
  method: 'get',
  path: '/selection/tickets.pdf',
  summary: 'The work tickets of several orders, as one file',
  roles: staff,
  query: ordersToPrint,
  downloads: ['application/pdf'],
});
