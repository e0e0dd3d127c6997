import { z } from 'zod';
import { paging, reference } from '../inputs';
import { admins, operation } from '../operation';
import { periodInput } from '../schemas/periods';
import {
  ageReport,
  cashReport,
  reportCall,
  revenueLinesPage,
  revenueReport,
} from '../schemas/reports';

export const reportRevenueByService = operation({
  ...reportCall,
  path: '/reports/revenue-by-service',
  summary: 'Revenue by service. Whatever has no order line is "Other"',
  result: revenueReport,
});

export const reportRevenueByClient = operation({
  ...reportCall,
  path: '/reports/revenue-by-client',
  summary: 'Revenue by client. Whatever has no client is "Other"',
  result: revenueReport,
});

export const reportReceivablesByAge = operation({
  ...reportCall,
  path: '/reports/receivables-by-age',
  summary: "What was owed on the range's last day, or today if that is earlier, by days past due",
  result: ageReport,
});

export const reportCashByMonth = operation({
  ...reportCall,
  path: '/reports/cash-by-month',
  summary: 'Cash in and out in each month of the range',
  result: cashReport,
});

const oneOrOther = z
  .union([reference(), z.literal('none')])
  .optional()
  .meta({ description: '"none" is the "Other" row.' });

export const listRevenueLines = operation({
  method: 'get',
  path: '/reports/revenue-lines',
  summary: 'The invoices, credit notes and write-offs behind a revenue figure, the latest first',
  roles: admins,
  query: periodInput.safeExtend({ serviceId: oneOrOther, clientId: oneOrOther, ...paging }),
  result: revenueLinesPage,
});
