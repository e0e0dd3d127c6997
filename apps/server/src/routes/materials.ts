import * as api from '@pontiva/contract/operations/materials';
import { pageOrSpreadsheet } from '../core/paged-csv';
import { deviceStatementFile } from '../features/materials/device-statement';
import { record, strike } from '../features/materials/recording';
import { lotUsesPage, lotUsesSheet, recentLots } from '../features/materials/tracing';
import { read, write, type Route } from '../http/route';

export const routes: Route[] = [
  write(api.recordMaterial, (context, { params, body }) => record(context, params.id, body)),
  write(api.strikeMaterial, (context, { params }) => strike(context, params.id)),
  read(api.suggestMaterials, (context, { query }) => recentLots(context, query.q)),
  read(api.listLotUses, (context, { query }) =>
    pageOrSpreadsheet(lotUsesSheet(context), query, (page) => lotUsesPage(context, page)),
  ),
  read(api.printDeviceStatement, (context, { params }) => deviceStatementFile(context, params.id)),
];
