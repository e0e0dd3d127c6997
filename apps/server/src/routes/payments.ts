import * as api from '@pontiva/contract/operations/payments';
import { pageOrSpreadsheet } from '../core/paged-csv';
import {
  balanceOfClient,
  balancesPage,
  balancesTotalled,
  movementsPage,
} from '../features/ledger/balances';
import {
  refundFromAccount,
  refundFromSettlement,
  spendCreditOnAccount,
  spendCreditOnEntry,
} from '../features/ledger/credit';
import { entryById } from '../features/ledger/entry-view';
import { payOneEntry, reduceInvoice, takeOnAccount } from '../features/ledger/paying';
import { cashTotalled, settlementById, settlementsPage } from '../features/ledger/settlement-views';
import { balancesSheet, settlementsSheet } from '../features/ledger/spreadsheets';
import { reverseWhole } from '../features/ledger/undoing';
import { read, write, type Route } from '../http/route';

export const routes: Route[] = [
  write(api.payEntry, (context, { params, body }) => payOneEntry(context, params.id, body)),
  write(api.giveCreditNote, (context, { params, body }) =>
    reduceInvoice(context, params.id, 'credit_note', body),
  ),
  write(api.writeEntryOff, (context, { params, body }) =>
    reduceInvoice(context, params.id, 'write_off', body),
  ),
  write(api.receiveOnAccount, (context, { body }) => takeOnAccount(context, body)),
  write(api.refundClientCredit, (context, { body }) => refundFromAccount(context, body)),
  write(api.refundUnapplied, (context, { params, body }) =>
    refundFromSettlement(context, params.id, body),
  ),
  write(api.reverseSettlement, async (context, { params, body }) => {
    await reverseWhole(context, params.id, body.reason);
    return settlementById(context, params.id);
  }),
  write(api.payEntryFromCredit, async (context, { params }) => {
    await spendCreditOnEntry(context, params.id);
    return entryById(context, params.id);
  }),
  write(api.spendClientCredit, async (context, { body }) => {
    await spendCreditOnAccount(context, body);
    return balanceOfClient(context, body.clientId);
  }),
  read(api.listSettlements, (context, { query }) =>
    pageOrSpreadsheet(settlementsSheet, query, (page) => settlementsPage(context, page)),
  ),
  read(api.totalSettlements, (context, { query }) => cashTotalled(context, query)),
  read(api.readSettlement, (context, { params }) => settlementById(context, params.id)),
  read(api.listBalances, (context, { query }) =>
    pageOrSpreadsheet(balancesSheet, query, (page) => balancesPage(context, page)),
  ),
  read(api.totalBalances, (context, { query }) => balancesTotalled(context, query)),
  read(api.readBalance, (context, { params }) => balanceOfClient(context, params.clientId)),
  read(api.listMovements, (context, { params, query }) =>
    movementsPage(context, params.clientId, query),
  ),
];
