import type { Route } from '../http/route';
import { routes as account } from './account';
import { routes as auth } from './auth';
import { routes as board } from './board';
import { routes as clients } from './clients';
import { routes as comments } from './comments';
import { routes as dashboard } from './dashboard';
import { routes as deliveries } from './deliveries';
import { routes as drafts } from './drafts';
import { routes as entries } from './entries';
import { routes as labExports } from './exports';
import { routes as files } from './files';
import { routes as forecast } from './forecast';
import { routes as imports } from './imports';
import { routes as invites } from './invites';
import { routes as lab } from './lab';
import { routes as materials } from './materials';
import { routes as members } from './members';
import { routes as notifications } from './notifications';
import { routes as orders } from './orders';
import { routes as payments } from './payments';
import { routes as prices } from './prices';
import { routes as production } from './production';
import { routes as reports } from './reports';
import { routes as rework } from './rework';
import { routes as scanner } from './scanner';
import { routes as scans } from './scans';
import { routes as selections } from './selections';
import { routes as services } from './services';
import { routes as stages } from './stages';
import { routes as statements } from './statements';
import { routes as system } from './system';
import { routes as tickets } from './tickets';

export const everyRoute: Route[] = [
  account,
  auth,
  board,
  clients,
  comments,
  dashboard,
  deliveries,
  drafts,
  entries,
  labExports,
  files,
  forecast,
  imports,
  invites,
  lab,
  materials,
  members,
  notifications,
  orders,
  payments,
  prices,
  production,
  reports,
  rework,
  scanner,
  scans,
  selections,
  services,
  stages,
  statements,
  system,
  tickets,
].flat();
