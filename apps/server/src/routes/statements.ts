import * as api from '@pontiva/contract/operations/statements';
import { mailingsOf, queueMailings } from '../features/statements/mailings';
import { monthEndOf } from '../features/statements/month-end';
import { invoiceFile, monthEndFile, statementFile } from '../features/statements/printing';
import { statementOf } from '../features/statements/statements';
import { read, write, type Route } from '../http/route';

export const routes: Route[] = [
  read(api.printEntry, (context, { params }) => invoiceFile(context, params.id)),
  read(api.readStatement, (context, { params, query }) => statementOf(context, params.id, query)),
  read(api.printClientStatement, (context, { params, query }) =>
    statementFile(context, params.id, query),
  ),
  read(api.readMonthEnd, (context, { query }) => monthEndOf(context, query.month)),
  read(api.printMonthEnd, (context, { query }) => monthEndFile(context, query.month)),
  read(api.readMailings, (context, { query }) => mailingsOf(context, query.month)),
  write(api.mailMonthEnd, (context, { body }) => queueMailings(context, body)),
];
