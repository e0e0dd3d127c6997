import * as api from '@pontiva/contract/operations/services';
import { storeService } from '../features/catalogue/services';
import { write, type Route } from '../http/route';

export const routes: Route[] = [
  write(api.addService, (context, { body }) => storeService(context, body)),
];
