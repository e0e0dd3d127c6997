import type { NotesToDraw } from '../features/deliveries/note-paper';
import type { DeviceToDraw } from '../features/materials/device-paper';
import type { InvoiceToDraw } from '../features/statements/invoice-paper';
import type { StatementsToDraw } from '../features/statements/statement-paper';
import type { TicketsToDraw } from '../features/tickets/ticket-paper';

export const tasks = {
  drawInvoice: async (invoice: InvoiceToDraw): Promise<Uint8Array> =>
    (await import('../features/statements/invoice-paper')).invoiceBooklet(invoice),
  drawStatements: async (statements: StatementsToDraw): Promise<Uint8Array> =>
    (await import('../features/statements/statement-paper')).statementBooklet(statements),
  drawTickets: async (tickets: TicketsToDraw): Promise<Uint8Array> =>
    (await import('../features/tickets/ticket-paper')).ticketBooklet(tickets),
  drawDeliveryNotes: async (notes: NotesToDraw): Promise<Uint8Array> =>
    (await import('../features/deliveries/note-paper')).noteBooklet(notes),
  drawDeviceStatement: async (device: DeviceToDraw): Promise<Uint8Array> =>
    (await import('../features/materials/device-paper')).deviceBooklet(device),
};
