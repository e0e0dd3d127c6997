import { exceeds, isAboveZero, minus, noMoney } from '@pontiva/domain/money';
import { statedInWords } from '@pontiva/domain/statements';
import { drawBooklet, makeRoom } from '../documents/booklet';
import { drawCaption, drawRemark, drawSums, type Sum } from '../documents/closing-blocks';
import { drawAddressee, drawLetterhead } from '../documents/letterhead';
import type { Pdf } from '../documents/lettering';
import type { Stationery } from '../documents/stationery';
import { drawGrid } from '../documents/tables';
import { printedAmount, printedDay, printedMoney, printedPeriod } from '../documents/wording';
import type { AddressedStatement } from './statements';

export interface StatementsToDraw {
  lab: Stationery;
  statements: AddressedStatement[];
}

/** They share a page, so that the total never stands alone on the last one. */
const ageingAndOutcomeHeight = 112;

function drawMovements(pdf: Pdf, { from, to, opening, closing, lines }: AddressedStatement): void {
  drawGrid(
    pdf,
    [
      { title: 'Date' },
      { title: 'Item' },
      { title: 'Details', stretches: true },
      { title: 'Amount', numeric: true },
      { title: 'Balance', numeric: true },
    ],
    [
      {
        lettering: 'strong',
        cells: [printedDay(from), 'Opening balance', '', '', printedAmount(opening)],
      },
      ...lines.map((line) => {
        const { title, details } = statedInWords(line);
        return {
          cells: [
            printedDay(line.date),
            title,
            details,
            printedAmount(line.amount),
            printedAmount(line.runningTotal),
          ],
        };
      }),
      {
        lettering: 'strong',
        cells: [printedDay(to), 'Closing balance', '', '', printedAmount(closing)],
      },
    ],
  );
}

function drawAgeing(pdf: Pdf, { agedOn, ageing }: AddressedStatement): void {
  drawCaption(pdf, `Unpaid invoices by days past due, on ${printedDay(agedOn)}`);
  drawGrid(
    pdf,
    ageing.map(({ name }) => ({ title: name, numeric: true, stretches: true })),
    [{ cells: ageing.map(({ amount }) => printedAmount(amount)) }],
  );
}

function drawOutcome(
  pdf: Pdf,
  { currency }: Stationery,
  { closing, credit }: AddressedStatement,
): void {
  const lessCredit = minus(noMoney, credit);
  const withCredit: Sum[] = [
    ['Unpaid invoices', printedAmount(minus(closing, lessCredit))],
    ['Your credit', printedAmount(lessCredit)],
  ];
  drawSums(
    pdf,
    isAboveZero(credit) ? withCredit : [],
    exceeds(noMoney, closing)
      ? ['In your favour', printedMoney(minus(noMoney, closing), currency)]
      : ['Total owed', printedMoney(closing, currency)],
  );
}

function drawStatementOn(pdf: Pdf, lab: Stationery, statement: AddressedStatement): void {
  const { client, opening, invoiced, settled, closing } = statement;
  drawLetterhead(pdf, lab, 'Statement', [['body', printedPeriod(statement)]]);
  drawAddressee(pdf, 'Account of', client, [
    ['Opening balance', printedAmount(opening)],
    ['Invoiced', printedAmount(invoiced)],
    ['Paid and credited', printedAmount(minus(noMoney, settled))],
    ['Closing balance', printedMoney(closing, lab.currency)],
  ]);
  drawMovements(pdf, statement);
  makeRoom(pdf, ageingAndOutcomeHeight);
  drawAgeing(pdf, statement);
  drawOutcome(pdf, lab, statement);
  if (isAboveZero(closing)) drawRemark(pdf, 'How to pay', lab.paymentInstructions);
  drawRemark(pdf, 'Tax note', lab.taxNote);
}

export function statementBooklet({ lab, statements }: StatementsToDraw): Promise<Uint8Array> {
  return drawBooklet(
    lab,
    statements.length === 1 ? 'Statement' : 'Statements',
    statements.map((statement) => ({
      footer: `Statement, ${printedPeriod(statement)} · ${statement.clientName}`,
      draw: (pdf) => drawStatementOn(pdf, lab, statement),
    })),
  );
}
