import * as api from '@pontiva/contract/operations/clients';
import {
  changeClient,
  clientsPage,
  eraseClient,
  shownClient,
  storeClient,
} from '../features/clients/clients';
import { read, write, type Route } from '../http/route';

export const routes: Route[] = [
  read(api.listClients, (context, { query }) => clientsPage(context, query)),
  read(api.readClient, (context, { params }) => shownClient(context, params.id)),
  write(api.addClient, (context, { body }) => storeClient(context, body)),
  write(api.editClient, (context, { params, body }) => changeClient(context, params.id, body)),
  write(api.dropClient, (context, { params }) => eraseClient(context, params.id)),
];
