import type { NotesToDraw } from '../features/deliveries/notes';
import type { DeviceToDraw } from '../features/materials/device-statement';
import type { InvoiceToDraw, StatementsToDraw } from '../features/statements/printing';
import type { TicketsToDraw } from '../features/tickets/tickets';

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
