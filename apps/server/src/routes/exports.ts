import * as api from '@pontiva/contract/operations/exports';
import { wholeLabDownload } from '../features/exports/whole-lab';
import { read, type Route } from '../http/route';
import { bearerOf } from '../middlewares/access';
import { grantPass } from '../middlewares/download-pass';

export const routes: Route[] = [
  read(api.exportWholeLab, wholeLabDownload),
  read(api.grantExportPass, (_context, _input, visit) =>
    grantPass(visit, bearerOf(visit.request), api.exportWholeLab.path),
  ),
];
