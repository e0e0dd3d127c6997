import { z } from 'zod';
import { reference } from './inputs';
import { pathPlaceholder, type Operation } from './operation';
import * as account from './operations/account';
import * as auth from './operations/auth';
import * as board from './operations/board';
import * as clients from './operations/clients';
import * as comments from './operations/comments';
import * as dashboard from './operations/dashboard';
import * as deliveries from './operations/deliveries';
import * as drafts from './operations/drafts';
import * as entries from './operations/entries';
import * as labExports from './operations/exports';
import * as files from './operations/files';
import * as forecast from './operations/forecast';
import * as imports from './operations/imports';
import * as invites from './operations/invites';
import * as lab from './operations/lab';
import * as materials from './operations/materials';
import * as members from './operations/members';
import * as notifications from './operations/notifications';
import * as orders from './operations/orders';
import * as payments from './operations/payments';
import * as prices from './operations/prices';
import * as production from './operations/production';
import * as reports from './operations/reports';
import * as rework from './operations/rework';
import * as scanner from './operations/scanner';
import * as scans from './operations/scans';
import * as selections from './operations/selections';
import * as services from './operations/services';
import * as stages from './operations/stages';
import * as statements from './operations/statements';
import * as system from './operations/system';
import * as tickets from './operations/tickets';

const resources: Record<string, Record<string, Operation>> = {
  account,
  auth,
  board,
  clients,
  comments,
  dashboard,
  deliveries,
  drafts,
  entries,
  exports: labExports,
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
};

export interface ListedOperation {
  /** The name it is exported under, which also names its generated hook. */
  name: string;
  resource: string;
  stated: Operation;
}

export const listedOperations: ListedOperation[] = Object.entries(resources).flatMap(
  ([resource, exported]) =>
    Object.entries(exported).map(([name, stated]) => ({ name, resource, stated })),
);

export function paramsSchemaOf({ params, path }: Operation): z.ZodObject {
  const names = Array.from(path.matchAll(pathPlaceholder), ([, name = '']) => name);
  return params ?? z.object(Object.fromEntries(names.map((name) => [name, reference()])));
}
