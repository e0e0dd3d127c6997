import { listEntries } from '@pontiva/queries/entries';
import type { EntrySummary, ListEntriesParams } from '@pontiva/queries/models';
import type { UseQueryResult } from '@tanstack/react-query';
import { useEveryPage } from '@/lib/cache/paging';

/** All that a client has yet to pay, in the order in which a payment covers it. */
export function useUnpaidInvoices(clientId: string): UseQueryResult<EntrySummary[]> {
  const filters: ListEntriesParams = { clientId, status: ['unpaid'], sort: 'dueDate' };
  return useEveryPage(
    ['/finance/entries', filters],
    (paging) => listEntries({ ...filters, ...paging }),
    Boolean(clientId),
  );
}
