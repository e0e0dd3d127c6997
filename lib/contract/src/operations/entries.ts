import { z } from 'zod';
import { csvChoice, paging } from '../inputs';
import { admins, adminsAndClients, operation } from '../operation';
import { pageOf } from '../outputs';
import {
  entryChanges,
  entryDraft,
  entryFilters,
  entryKindInput,
  entrySort,
  voiding,
} from '../schemas/ledger-inputs';
import { entrySummary, entryTotals, entryView, monthlyView } from '../schemas/ledger-views';

export const listEntries = operation({
  method: 'get',
  path: '/finance/entries',
  summary: 'Receivables and payables, the latest issued first',
  roles: adminsAndClients,
  query: entryFilters.extend({ sort: entrySort.optional(), ...paging, ...csvChoice }),
  result: pageOf(entrySummary),
  downloads: ['text/csv'],
});

export const totalEntries = operation({
  method: 'get',
  path: '/finance/entries/totals',
  summary: 'The totals of a list of entries, without the void ones',
  roles: adminsAndClients,
  query: entryFilters,
  result: entryTotals,
});

export const suggestForEntry = operation({
  method: 'get',
  path: '/finance/entries/suggestions',
  summary: 'Categories and counterparties of earlier entries, the latest used first',
  roles: admins,
  query: z.object({ kind: entryKindInput }),
  result: z.object({
    categories: z.array(z.string()),
    counterparties: z.array(z.object({ name: z.string(), category: z.string() })),
  }),
});

export const readEntry = operation({
  method: 'get',
  path: '/finance/entries/{id}',
  summary: 'One entry, with its payments and who did what',
  roles: adminsAndClients,
  result: entryView,
});

export const addEntry = operation({
  method: 'post',
  path: '/finance/entries',
  summary: 'Add a receivable or a payable',
  roles: admins,
  body: entryDraft,
  result: entryView,
  creates: true,
});

export const editEntry = operation({
  method: 'patch',
  path: '/finance/entries/{id}',
  summary: "Change an entry. A delivery's invoice keeps its amount and client",
  roles: admins,
  body: entryChanges,
  result: entryView,
});

export const voidEntry = operation({
  method: 'post',
  path: '/finance/entries/{id}/void',
  summary: 'Leave an entry out of every total',
  roles: admins,
  body: voiding,
  result: entryView,
});

export const listMonthlyPayables = operation({
  method: 'get',
  path: '/finance/monthly-payables',
  summary: 'The payables that still repeat',
  roles: admins,
  query: z.object(paging),
  result: pageOf(monthlyView),
});

export const stopMonthlyPayable = operation({
  method: 'post',
  path: '/finance/monthly-payables/{id}/stop',
  summary: 'Stop repeating a payable. The months already made stay',
  roles: admins,
  result: monthlyView,
});
