import { z } from 'zod';
import { reference } from '../inputs';
import { admins, adminsAndClients, operation } from '../operation';
import { calendarMonth, periodInput } from '../schemas/periods';
import { mailingsView, monthEndView, statementView } from '../schemas/statements';

const ofMonth = z.object({ month: calendarMonth });

export const printEntry = operation({
  method: 'get',
  path: '/finance/entries/{id}/invoice.pdf',
  summary: "A receivable's invoice",
  roles: adminsAndClients,
  downloads: ['application/pdf'],
});

export const readStatement = operation({
  method: 'get',
  path: '/clients/{id}/statement',
  summary: "The figures of a client's statement",
  roles: adminsAndClients,
  query: periodInput,
  result: statementView,
});

export const printClientStatement = operation({
  method: 'get',
  path: '/clients/{id}/statement.pdf',
  summary: "A client's statement",
  roles: adminsAndClients,
  query: periodInput,
  downloads: ['application/pdf'],
});

export const readMonthEnd = operation({
  method: 'get',
  path: '/finance/month-end',
  summary: "The sums of every client's statement for a month",
  roles: admins,
  query: ofMonth,
  result: monthEndView,
});

export const printMonthEnd = operation({
  method: 'get',
  path: '/finance/month-end/statements.pdf',
  summary: "A month's statements as one file, without those that have nothing to state",
  roles: admins,
  query: ofMonth,
  downloads: ['application/pdf'],
});

export const readMailings = operation({
  method: 'get',
  path: '/finance/month-end/mailings',
  summary: "How far the mailing of a month's statements has come",
  roles: admins,
  query: ofMonth,
  result: mailingsView,
});

export const mailMonthEnd = operation({
  method: 'post',
  path: '/finance/month-end/mailings',
  summary: "Mail a month's statements to the clients that have not had theirs",
  roles: admins,
  body: ofMonth.extend({
    clientId: reference()
      .optional()
      .meta({ description: 'Mails only this client, even if they have had theirs.' }),
  }),
  result: z.object({ queued: z.int() }),
});
