import * as api from '@pontiva/contract/operations/reports';
import { minus } from '@pontiva/domain/money';
import { receivablesPerAge } from '../features/reports/ageing';
import { cashPerMonth } from '../features/reports/cash';
import { jsonOrCsv } from '../features/reports/json-or-csv';
import { revenuePerClient, revenuePerService } from '../features/reports/revenue';
import { revenueLines } from '../features/reports/revenue-lines';
import { read, type Route } from '../http/route';

export const routes: Route[] = [
  read(
    api.reportRevenueByService,
    jsonOrCsv('revenue-by-service', revenuePerService, {
      Service: (row) => row.name,
      Revenue: (row) => row.amount,
      Units: (row) => row.count,
    }),
  ),
  read(
    api.reportRevenueByClient,
    jsonOrCsv('revenue-by-client', revenuePerClient, {
      Client: (row) => row.name,
      Revenue: (row) => row.amount,
      Invoices: (row) => row.count,
    }),
  ),
  read(
    api.reportReceivablesByAge,
    jsonOrCsv('receivables-by-age', receivablesPerAge, {
      Age: (row) => row.name,
      Owed: (row) => row.amount,
    }),
  ),
  read(
    api.reportCashByMonth,
    jsonOrCsv('cash-by-month', cashPerMonth, {
      Month: (row) => row.month,
      'Cash in': (row) => row.cashIn,
      'Cash out': (row) => row.cashOut,
      Net: (row) => minus(row.cashIn, row.cashOut),
    }),
  ),
  read(api.listRevenueLines, (context, { query }) => revenueLines(context, query)),
];
