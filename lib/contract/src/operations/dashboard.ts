import { admins, operation } from '../operation';
import { dashboardView } from '../schemas/dashboard';

export const readDashboard = operation({
  method: 'get',
  path: '/dashboard',
  summary: "The lab's indicators, stage loads, revenue and urgent orders",
  roles: admins,
  result: dashboardView,
});
