import * as api from '@pontiva/contract/operations/tickets';
import { ticketsFile } from '../features/tickets/tickets';
import { read, type Route } from '../http/route';

export const routes: Route[] = [
  read(api.printTicket, (context, { params }) => ticketsFile(context, [params.id])),
  read(api.printTickets, (context, { query }) => ticketsFile(context, query.ids)),
];
