import { entryStatusNames, settlementNames, wayToPayNames } from '@pontiva/domain/ledger';
import { minus } from '@pontiva/domain/money';
import type { Spreadsheet } from '../../core/paged-csv';
import type { BalanceView } from './balances';
import type { EntrySummaryView } from './entry-lists';
import type { SettlementSummaryView } from './settlement-views';

// What is void or reversed has a column of its own, so that adding up any column gives a true total.
export const entriesSheet: Spreadsheet<EntrySummaryView> = {
  name: 'entries.csv',
  cells: {
    Kind: (entry) => entry.kind,
    Invoice: (entry) => entry.number,
    Counterparty: (entry) => entry.counterparty,
    Description: (entry) => entry.description,
    Category: (entry) => entry.category,
    Issued: (entry) => entry.issueDate,
    Due: (entry) => entry.dueDate,
    Status: (entry) => entryStatusNames[entry.status],
    Amount: (entry) => (entry.status === 'void' ? null : entry.amount),
    Paid: (entry) => (entry.status === 'void' ? null : minus(entry.amount, entry.left)),
    Left: (entry) => entry.left,
    Voided: (entry) => (entry.status === 'void' ? entry.amount : null),
  },
};

export const settlementsSheet: Spreadsheet<SettlementSummaryView> = {
  name: 'payments.csv',
  cells: {
    Date: (row) => row.date,
    Kind: (row) => settlementNames[row.kind],
    Counterparty: (row) => row.counterparty,
    Method: (row) => row.method && wayToPayNames[row.method],
    Reference: (row) => row.reference,
    'Cash in': (row) => (row.cash === 'in' ? row.amount : null),
    'Cash out': (row) => (row.cash === 'out' ? row.amount : null),
    'Not cash': (row) => (row.cash || row.reversedAt ? null : row.amount),
    Reversed: (row) => (row.reversedAt ? row.amount : null),
  },
};

export const balancesSheet: Spreadsheet<BalanceView> = {
  name: 'balances.csv',
  cells: {
    Client: (row) => row.clinicName,
    'Unpaid invoices': (row) => row.unpaidInvoices,
    Balance: (row) => row.balance,
    Overdue: (row) => row.overdue,
    Credit: (row) => row.credit,
    'Credit limit': (row) => row.creditLimit,
  },
};
