import * as api from '@pontiva/contract/operations/dashboard';
import { labOverview } from '../features/dashboard/overview';
import { read, type Route } from '../http/route';

export const routes: Route[] = [read(api.readDashboard, labOverview)];
