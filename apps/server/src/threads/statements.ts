import type { InvoiceToDraw, StatementsToDraw } from '../features/statements/printing';

export const tasks = {
  drawInvoice: async (invoice: InvoiceToDraw): Promise<Uint8Array> =>
    (await import('../features/statements/invoice-paper')).invoiceBooklet(invoice),
  drawStatements: async (statements: StatementsToDraw): Promise<Uint8Array> =>
    (await import('../features/statements/statement-paper')).statementBooklet(statements),
};
