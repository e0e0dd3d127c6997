import * as api from '@pontiva/contract/operations/entries';
import { pageOrSpreadsheet } from '../core/paged-csv';
import { changeEntry, storeEntry } from '../features/ledger/entries';
import { entriesPage, entriesTotalled } from '../features/ledger/entry-lists';
import { entryById } from '../features/ledger/entry-view';
import { monthlyPage, stopMonthly } from '../features/ledger/monthly';
import { entriesSheet } from '../features/ledger/spreadsheets';
import { suggestionsFor } from '../features/ledger/suggestions';
import { makeVoid } from '../features/ledger/undoing';
import { read, write, type Route } from '../http/route';

export const routes: Route[] = [
  read(api.listEntries, (context, { query }) =>
    pageOrSpreadsheet(entriesSheet, query, (page) => entriesPage(context, page)),
  ),
  read(api.totalEntries, (context, { query }) => entriesTotalled(context, query)),
  read(api.suggestForEntry, (context, { query }) => suggestionsFor(context, query.kind)),
  read(api.readEntry, (context, { params }) =>
    context.runtime.database.inSnapshot((db) => entryById({ ...context, db }, params.id)),
  ),
  write(api.addEntry, async (context, { body }) =>
    entryById(context, (await storeEntry(context, body)).id),
  ),
  write(api.editEntry, async (context, { params, body }) => {
    await changeEntry(context, params.id, body);
    return entryById(context, params.id);
  }),
  write(api.voidEntry, async (context, { params, body }) => {
    await makeVoid(context, params.id, body);
    return entryById(context, params.id);
  }),
  read(api.listMonthlyPayables, (context, { query }) => monthlyPage(context, query)),
  write(api.stopMonthlyPayable, (context, { params }) => stopMonthly(context, params.id)),
];
