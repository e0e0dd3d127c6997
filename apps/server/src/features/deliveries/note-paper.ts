import type { Day } from '@pontiva/domain/calendar';
import { addUp, noMoney } from '@pontiva/domain/money';
import { teethInWords } from '@pontiva/domain/teeth';
import { drawBooklet } from '../documents/booklet';
import { drawSignatureLines, drawSums } from '../documents/closing-blocks';
import { drawAddressee, drawLetterhead } from '../documents/letterhead';
import type { Pdf } from '../documents/lettering';
import type { Addressee, Stationery } from '../documents/stationery';
import { drawGrid, type PrintedColumn } from '../documents/tables';
import { printedAmount, printedDay, printedMoney } from '../documents/wording';
import type { OrderSummaryView } from '../orders/views';

interface ClinicNote {
  client: Addressee;
  orders: OrderSummaryView[];
}

export interface NotesToDraw {
  lab: Stationery;
  date: Day;
  withAmounts: boolean;
  notes: ClinicNote[];
}

const columns: PrintedColumn[] = [
  { title: 'Order' },
  { title: 'Patient reference', stretches: true },
  { title: 'Work', stretches: true },
];

function cellsOf({ number, patientRef, lines }: OrderSummaryView): string[] {
  const work = lines.map(({ serviceName, qty, teeth, pricedPer, shade }) =>
    [`${serviceName} × ${qty}`, teethInWords(teeth, pricedPer), shade].filter(Boolean).join(' · '),
  );
  return [`#${number}`, patientRef, work.join('; ')];
}

function drawWithAmounts(pdf: Pdf, orders: OrderSummaryView[], currency: string): void {
  drawGrid(
    pdf,
    [...columns, { title: 'Amount', numeric: true }],
    orders.map((order) => ({ cells: [...cellsOf(order), printedAmount(order.total ?? noMoney)] })),
  );
  const sum = addUp(orders.map(({ total = noMoney }) => total));
  drawSums(pdf, [], ['Total', printedMoney(sum, currency)]);
}

function drawNoteOn(
  pdf: Pdf,
  { lab, date, withAmounts }: NotesToDraw,
  { client, orders }: ClinicNote,
): void {
  drawLetterhead(pdf, lab, 'Delivery note', [['soft', 'This is not an invoice']]);
  drawAddressee(pdf, 'Deliver to', client, [
    ['Date', printedDay(date)],
    ['Orders', String(orders.length)],
  ]);
  if (withAmounts) drawWithAmounts(pdf, orders, lab.currency);
  else
    drawGrid(
      pdf,
      columns,
      orders.map((order) => ({ cells: cellsOf(order) })),
    );
  drawSignatureLines(pdf, ['Received by', 'Signature', 'Date']);
}

export function noteBooklet(round: NotesToDraw): Promise<Uint8Array> {
  return drawBooklet(
    round.lab,
    `Delivery notes, ${printedDay(round.date)}`,
    round.notes.map((note) => ({
      footer: `Delivery note for ${note.client.clinicName} · ${round.lab.name}`,
      draw: (pdf) => drawNoteOn(pdf, round, note),
    })),
  );
}
