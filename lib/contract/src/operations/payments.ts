import { z } from 'zod';
import { csvChoice, paging } from '../inputs';
import { admins, adminsAndClients, operation } from '../operation';
import { pageOf } from '../outputs';
import {
  balanceFilters,
  balanceSort,
  cashDraft,
  creditUse,
  receiptDraft,
  reductionDraft,
  refundDraft,
  reversalDraft,
  settlementFilters,
} from '../schemas/ledger-inputs';
import {
  balanceTotals,
  balanceView,
  cashTotals,
  entryView,
  movementView,
  settlementSummary,
  settlementView,
} from '../schemas/ledger-views';

const recording = { method: 'post', roles: admins, result: settlementView, creates: true } as const;

export const payEntry = operation({
  ...recording,
  path: '/finance/entries/{id}/payments',
  summary: 'Pay one entry, in part or in full',
  body: cashDraft,
});

export const giveCreditNote = operation({
  ...recording,
  path: '/finance/entries/{id}/credit-notes',
  summary: 'Lower an invoice. What goes beyond what is left becomes credit',
  body: reductionDraft,
});

export const writeEntryOff = operation({
  ...recording,
  path: '/finance/entries/{id}/write-offs',
  summary: 'Give up on some or all of what is left on an invoice',
  body: reductionDraft,
});

export const receiveOnAccount = operation({
  ...recording,
  path: '/finance/payments',
  summary: "Receive one payment for a client's invoices. The rest stays as credit",
  body: receiptDraft,
});

export const refundClientCredit = operation({
  ...recording,
  path: '/finance/refunds',
  summary: "Give a client's credit back",
  body: refundDraft,
});

export const refundUnapplied = operation({
  ...recording,
  path: '/finance/payments/{id}/refunds',
  summary: 'Give back the credit that one payment or credit note holds',
  body: cashDraft,
});

export const reverseSettlement = operation({
  method: 'post',
  path: '/finance/payments/{id}/reverse',
  summary: 'Reverse a mistaken payment, refund, credit note or write-off, whole',
  roles: admins,
  body: reversalDraft,
  result: settlementView,
});

export const payEntryFromCredit = operation({
  method: 'post',
  path: '/finance/entries/{id}/apply-credit',
  summary: "Pay as much of an entry as its counterparty's credit covers",
  roles: admins,
  result: entryView,
});

export const spendClientCredit = operation({
  method: 'post',
  path: '/finance/apply-credit',
  summary: "Apply a client's credit to their invoices",
  roles: admins,
  body: creditUse,
  result: balanceView,
});

export const listSettlements = operation({
  method: 'get',
  path: '/finance/payments',
  summary: 'Payments, refunds, credit notes and write-offs, the latest first',
  roles: adminsAndClients,
  query: settlementFilters.extend({ ...paging, ...csvChoice }),
  result: pageOf(settlementSummary),
  downloads: ['text/csv'],
});

export const totalSettlements = operation({
  method: 'get',
  path: '/finance/payments/totals',
  summary: 'Cash in and out in a list of payments',
  roles: admins,
  query: settlementFilters,
  result: cashTotals,
});

export const readSettlement = operation({
  method: 'get',
  path: '/finance/payments/{id}',
  summary: 'One payment, and where it went',
  roles: adminsAndClients,
  result: settlementView,
});

export const listBalances = operation({
  method: 'get',
  path: '/finance/balances',
  summary: "Each client's balance and credit",
  roles: adminsAndClients,
  query: balanceFilters.extend({ sort: balanceSort.optional(), ...paging, ...csvChoice }),
  result: pageOf(balanceView),
  downloads: ['text/csv'],
});

export const totalBalances = operation({
  method: 'get',
  path: '/finance/balances/totals',
  summary: 'The totals of a list of balances',
  roles: admins,
  query: balanceFilters,
  result: balanceTotals,
});

export const readBalance = operation({
  method: 'get',
  path: '/finance/balances/{clientId}',
  summary: "One client's balance and credit",
  roles: adminsAndClients,
  result: balanceView,
});

export const listMovements = operation({
  method: 'get',
  path: '/finance/balances/{clientId}/movements',
  summary: "The lines of a client's account, the latest first",
  roles: adminsAndClients,
  query: z.object(paging),
  result: pageOf(movementView),
});
