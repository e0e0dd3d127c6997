import * as api from '@pontiva/contract/operations/services';
import {
  changeService,
  eraseService,
  servicesPage,
  storeService,
} from '../features/catalogue/services';
import { storeStarterCatalogue } from '../features/catalogue/starter';
import { read, write, type Route } from '../http/route';

export const routes: Route[] = [
  read(api.listServices, (context, { query }) => servicesPage(context, query)),
  write(api.addService, (context, { body }) => storeService(context, body)),
  write(api.addStarterCatalogue, async (context) => ({
    added: await storeStarterCatalogue(context),
  })),
  write(api.editService, (context, { params, body }) => changeService(context, params.id, body)),
  write(api.dropService, (context, { params }) => eraseService(context, params.id)),
];
