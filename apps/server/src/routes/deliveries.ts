import * as api from '@pontiva/contract/operations/deliveries';
import { deliveryNotesFile } from '../features/deliveries/notes';
import { roundStopsPage } from '../features/deliveries/round';
import { read, type Route } from '../http/route';

export const routes: Route[] = [
  read(api.listRoundStops, (context, { query }) => roundStopsPage(context, query)),
  read(api.printDeliveryNotes, (context, { query }) => deliveryNotesFile(context, query.ids)),
];
