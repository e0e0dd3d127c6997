import type { Period } from '@pontiva/domain/periods';
import type { LabContext } from '../../core/context';
import { refuse } from '../../core/refusal';
import type { Download } from '../../http/download';
import { inThread } from '../../threads/run';
import { clientById } from '../clients/clients';
import { pdfDownload, stationeryOf } from '../documents/stationery';
import { entryById } from '../ledger/entry-view';
import { wholeOrder } from '../orders/views';
import { periodOfMonth } from './month-end';
import { statementOf, statementsFor, type AddressedStatement } from './statements';

export async function invoiceFile(context: LabContext, entryId: string): Promise<Download> {
  const { runtime } = context;
  const entry = await runtime.database.inSnapshot((db) => entryById({ ...context, db }, entryId));
  if (entry.kind !== 'receivable') throw refuse.missing('invoice');
  const [client, order] = await Promise.all([
    entry.clientId ? clientById(context, entry.clientId) : { clinicName: entry.counterparty },
    entry.orderId ? wholeOrder(context, entry.orderId) : null,
  ]);
  return pdfDownload(
    `invoice-${entry.number}`,
    await inThread(runtime, 'drawInvoice', { lab: stationeryOf(context), client, entry, order }),
  );
}

export function statementsInPrint(
  context: LabContext,
  statements: AddressedStatement[],
): Promise<Uint8Array> {
  return inThread(context.runtime, 'drawStatements', { lab: stationeryOf(context), statements });
}

export async function statementFile(
  context: LabContext,
  clientId: string,
  period: Period,
): Promise<Download> {
  const statement = await statementOf(context, clientId, period);
  return pdfDownload(
    `statement-${period.from}-to-${period.to}`,
    await statementsInPrint(context, [statement]),
  );
}

export async function monthEndFile(context: LabContext, month: string): Promise<Download> {
  const statements = (await statementsFor(context, periodOfMonth(context, month))).filter(
    ({ quiet }) => !quiet,
  );
  if (statements.length === 0)
    throw refuse.conflict('nothing_to_state', 'No client has a statement for that month.');
  return pdfDownload(`statements-${month}`, await statementsInPrint(context, statements));
}
