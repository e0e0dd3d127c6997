import { settlementNames } from '@pontiva/domain/ledger';
import { isAboveZero, minus, noMoney, times } from '@pontiva/domain/money';
import { teethInWords } from '@pontiva/domain/teeth';
import { drawBooklet } from '../documents/booklet';
import { drawRemark, drawSums, type Sum } from '../documents/closing-blocks';
import { drawAddressee, drawLetterhead } from '../documents/letterhead';
import type { Paragraph, Pdf } from '../documents/lettering';
import type { Addressee, Stationery } from '../documents/stationery';
import { drawGrid } from '../documents/tables';
import { printedAmount, printedDay, printedMoney } from '../documents/wording';
import type { EntryView } from '../ledger/entry-view';
import type { OrderView } from '../orders/views';

export interface InvoiceToDraw {
  lab: Stationery;
  client: Addressee;
  entry: EntryView;
  order: OrderView | null;
}

function drawWork(pdf: Pdf, { lines }: OrderView): void {
  drawGrid(
    pdf,
    [
      { title: 'Service', stretches: true },
      { title: 'Teeth and shade', stretches: true },
      { title: 'Qty', numeric: true },
      { title: 'Unit price', numeric: true },
      { title: 'Amount', numeric: true },
    ],
    lines.map(({ serviceName, teeth, pricedPer, shade, qty, unitPrice = noMoney }) => ({
      cells: [
        serviceName,
        [teethInWords(teeth, pricedPer), shade].filter(Boolean).join(' · '),
        String(qty),
        printedAmount(unitPrice),
        printedAmount(times(unitPrice, qty)),
      ],
    })),
  );
}

function drawCharge(pdf: Pdf, { description, category, amount }: InvoiceToDraw['entry']): void {
  drawGrid(
    pdf,
    [
      { title: 'Description', stretches: true },
      { title: 'Amount', numeric: true },
    ],
    [{ cells: [description || category, printedAmount(amount)] }],
  );
}

function deductionsOf({ payments }: InvoiceToDraw['entry']): Sum[] {
  return payments
    .filter(({ applied }) => isAboveZero(applied))
    .toSorted((first, second) => first.date.localeCompare(second.date))
    .map(({ kind, date, applied }) => [
      `${settlementNames[kind]}, ${printedDay(date)}`,
      printedAmount(minus(noMoney, applied)),
    ]);
}

const stamps: Partial<Record<InvoiceToDraw['entry']['status'], Paragraph[]>> = {
  paid: [['soft', 'Paid in full']],
  void: [['warning', 'VOID']],
};

function drawInvoiceOn(pdf: Pdf, { lab, entry, order, client }: InvoiceToDraw): void {
  drawLetterhead(pdf, lab, `Invoice #${entry.number}`, stamps[entry.status] ?? []);
  drawAddressee(pdf, 'Bill to', client, [
    ['Issued', printedDay(entry.issueDate)],
    ['Due', printedDay(entry.dueDate)],
    ['Order', order && `#${order.number}`],
    ['Patient reference', order?.patientRef],
    ['Dentist', order?.dentist],
  ]);
  if (order) drawWork(pdf, order);
  else drawCharge(pdf, entry);
  drawSums(
    pdf,
    [['Total', printedAmount(entry.amount)], ...deductionsOf(entry)],
    ['Amount due', printedMoney(entry.left, lab.currency)],
  );
  if (isAboveZero(entry.left)) drawRemark(pdf, 'How to pay', lab.paymentInstructions);
  drawRemark(pdf, 'Tax note', lab.taxNote);
}

export function invoiceBooklet(invoice: InvoiceToDraw): Promise<Uint8Array> {
  const title = `Invoice #${invoice.entry.number}`;
  return drawBooklet(invoice.lab, title, [
    { footer: `${title} · ${invoice.lab.name}`, draw: (pdf) => drawInvoiceOn(pdf, invoice) },
  ]);
}
