import * as api from '@pontiva/contract/operations/forecast';
import { ordersAtRisk } from '../features/forecast/risks';
import { read, type Route } from '../http/route';

export const routes: Route[] = [
  read(api.getForecast, async (context) => ({ atRisk: await ordersAtRisk(context) })),
];
