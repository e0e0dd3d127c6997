import * as api from '@pontiva/contract/operations/imports';
import { found } from '../core/refusal';
import { prepareImport } from '../features/imports/importing';
import { continueNumbers, nextNumbers } from '../features/imports/next-numbers';
import { templateFor } from '../features/imports/templates';
import { preparedWrite, read, write, type Route } from '../http/route';

export const routes: Route[] = [
  preparedWrite(api.importSpreadsheet, (reader, { params, query, body, files }) =>
    prepareImport(reader, found(files, 'file'), { ...params, ...query, choices: body }),
  ),
  read(api.fetchImportTemplate, (_context, { params }) => templateFor(params.kind)),
  read(api.readNextNumbers, nextNumbers),
  write(api.setNextNumbers, (context, { body }) => continueNumbers(context, body)),
];
