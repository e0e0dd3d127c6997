import * as api from '@pontiva/contract/operations/materials';
import { deviceStatementFile } from '../features/materials/device-statement';
import { record, strike } from '../features/materials/recording';
import { lotUsesFile, lotUsesPage, recentLots } from '../features/materials/tracing';
import { read, write, type Route } from '../http/route';

export const routes: Route[] = [
  write(api.recordMaterial, (context, { params, body }) => record(context, params.id, body)),
  write(api.strikeMaterial, (context, { params }) => strike(context, params.id)),
  read(api.suggestMaterials, (context, { query }) => recentLots(context, query.q)),
  read(api.listLotUses, (context, { query }) =>
    query.format === 'csv' ? lotUsesFile(context, query.q) : lotUsesPage(context, query),
  ),
  read(api.printDeviceStatement, (context, { params }) => deviceStatementFile(context, params.id)),
];
