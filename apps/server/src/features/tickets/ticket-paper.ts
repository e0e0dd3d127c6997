import type { Day } from '@pontiva/domain/calendar';
import { teethInWords } from '@pontiva/domain/teeth';
import { drawBooklet, makeRoom, pageMargin, widthWithinMargins } from '../documents/booklet';
import { drawCaption } from '../documents/closing-blocks';
import {
  heightOfParagraphs,
  inks,
  writeParagraphs,
  type Paragraph,
  type Pdf,
} from '../documents/lettering';
import type { Stationery } from '../documents/stationery';
import { printedDay, printedWeekday } from '../documents/wording';
import type { OrderSummaryView } from '../orders/views';
import { drawArches, drawQrCode, drawTickBox } from './ticket-pictures';

export interface WorkTicket extends Omit<OrderSummaryView, 'total'> {
  code: string;
  steps: { name: string; done: boolean }[];
  notes?: string | null;
  dentist?: string | null;
  appointmentDate?: Day | null;
  preferences?: string | null;
}

export interface TicketsToDraw {
  lab: Stationery;
  tickets: WorkTicket[];
}

const [codeWidth, chartWidth, gap, inset] = [112, 170, 20, 12];

function drawHead(pdf: Pdf, ticket: WorkTicket): void {
  const { number, clientName, patientRef, dentist, status, parentLink } = ticket;
  const bottom = writeParagraphs(
    pdf,
    [
      ['placard', `#${number}`],
      ['name', `${clientName} · ${patientRef}`],
      ['instruction', dentist],
      ['warning', parentLink === 'remake' ? 'REMAKE' : null],
      ['warning', status === 'cancelled' ? 'CANCELLED' : null],
    ],
    { x: pageMargin, width: widthWithinMargins(pdf) - codeWidth - gap },
    pageMargin - 14,
  );
  pdf.y = Math.max(bottom, pageMargin + codeWidth) + gap;
}

function drawDueBand(pdf: Pdf, { dueDate, rush, tray, appointmentDate }: WorkTicket): void {
  const [top, width, trayWidth] = [pdf.y, widthWithinMargins(pdf), 150];
  const dueColumn = { x: pageMargin + inset, width: width - 2 * inset - trayWidth };
  const due: Paragraph[] = [
    ['label', 'Due'],
    [rush ? 'urgent' : 'title', `${printedWeekday(dueDate)}${rush ? ' · RUSH' : ''}`],
    ['body', appointmentDate && `The patient's appointment is on ${printedDay(appointmentDate)}`],
  ];
  const where: Paragraph[] = [
    ['label', tray && 'Tray'],
    ['title', tray],
  ];
  const height =
    2 * inset +
    Math.max(
      heightOfParagraphs(pdf, due, dueColumn.width),
      heightOfParagraphs(pdf, where, trayWidth),
    );
  pdf.roundedRect(pageMargin, top, width, height, 6).fill(inks.wash);
  writeParagraphs(pdf, due, dueColumn, top + inset);
  const x = dueColumn.x + dueColumn.width;
  writeParagraphs(pdf, where, { x, width: trayWidth, align: 'right' }, top + inset);
  pdf.y = top + height + gap;
}

function instructionsOf({ lines, notes, preferences }: WorkTicket): Paragraph[][] {
  const work = lines.map(({ serviceName, qty, teeth, pricedPer, shade }): Paragraph[] => [
    ['name', `${serviceName} × ${qty}`],
    ['instruction', teeth.length > 0 ? `Teeth: ${teethInWords(teeth, pricedPer)}` : null],
    ['instruction', shade && `Shade: ${shade}`],
  ]);
  if (work.length === 0) work.push([['warning', 'Needs details']]);
  const remarks = Object.entries({ Notes: notes, "The clinic's preferences": preferences })
    .filter(([, text]) => text)
    .map(([label, text]): Paragraph[] => [
      ['label', label],
      ['instruction', text],
    ]);
  return [...work, ...remarks];
}

/** The chart, and beside it what to make, which may run on over further pages. */
function drawWork(pdf: Pdf, ticket: WorkTicket): void {
  const [top, chartPage, beside] = [pdf.y, pdf.page, chartWidth + 2 * gap];
  const teeth = ticket.lines.flatMap((line) => line.teeth);
  const chartEnd = drawArches(pdf, teeth, { x: pageMargin, y: top }, chartWidth);
  const column = { x: pageMargin + beside, width: widthWithinMargins(pdf) - beside };
  pdf.y = top;
  for (const paragraphs of instructionsOf(ticket)) {
    makeRoom(pdf, 48);
    pdf.y = writeParagraphs(pdf, paragraphs, column, pdf.y) + inset;
  }
  if (pdf.page === chartPage) pdf.y = Math.max(pdf.y, chartEnd + inset);
}

/** A box to tick for each stage, with a line for initials. */
function drawRoute(pdf: Pdf, { steps }: WorkTicket): void {
  const abreast = 3;
  const stride = (widthWithinMargins(pdf) + gap) / abreast;
  if (steps.length > 0) drawCaption(pdf, 'Route');
  for (let first = 0; first < steps.length; first += abreast) {
    makeRoom(pdf, 32);
    const y = pdf.y + 6;
    const ends = steps.slice(first, first + abreast).map(({ name, done }, place) => {
      const x = pageMargin + place * stride;
      drawTickBox(pdf, { x, y }, done);
      const words: Paragraph = ['instruction', `${first + place + 1}. ${name}`];
      const end = 6 + writeParagraphs(pdf, [words], { x: x + gap, width: stride - 2 * gap }, y);
      pdf
        .moveTo(x, end)
        .lineTo(x + stride - gap, end)
        .lineWidth(0.5)
        .stroke(inks.line);
      return end;
    });
    pdf.y = Math.max(...ends);
  }
}

async function drawTicketOn(pdf: Pdf, ticket: WorkTicket): Promise<void> {
  const corner = { x: pdf.page.width - pageMargin - codeWidth, y: pageMargin };
  await drawQrCode(pdf, ticket.code, corner, codeWidth);
  drawHead(pdf, ticket);
  drawDueBand(pdf, ticket);
  drawWork(pdf, ticket);
  drawRoute(pdf, ticket);
}

export function ticketBooklet({ lab, tickets }: TicketsToDraw): Promise<Uint8Array> {
  return drawBooklet(
    lab,
    'Work tickets',
    tickets.map((ticket) => ({
      footer: `Work ticket #${ticket.number} · ${lab.name}`,
      draw: (pdf) => drawTicketOn(pdf, ticket),
    })),
  );
}
