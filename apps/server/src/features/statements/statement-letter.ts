import { members } from '@pontiva/database/schema/people';
import { exceeds, isAboveZero, minus, noMoney } from '@pontiva/domain/money';
import { and, eq } from 'drizzle-orm';
import type { LabContext } from '../../core/context';
import { inScope } from '../../core/scope';
import type { Letter } from '../../ports/mailer';
import { printedDay, printedMoney, printedMonth } from '../documents/wording';
import { statementsInPrint } from './printing';
import type { AddressedStatement } from './statements';

/** Typed descriptions and payment references go too, since either may name a patient. */
function withoutPatients(statement: AddressedStatement): AddressedStatement {
  const withheld = { patientRef: null, description: null, reference: null };
  return { ...statement, lines: statement.lines.map((line) => ({ ...line, ...withheld })) };
}

function standingInWords({ closing, to }: AddressedStatement, currency: string): string {
  return exceeds(noMoney, closing)
    ? `On ${printedDay(to)} you were ${printedMoney(minus(noMoney, closing), currency)} in credit.`
    : `Your balance on ${printedDay(to)} was ${printedMoney(closing, currency)}.`;
}

export async function statementLetter(
  context: LabContext,
  statement: AddressedStatement,
): Promise<Omit<Letter, 'to'>> {
  const { db, lab, scope, runtime } = context;
  const [month, yearAndMonth] = [printedMonth(statement.from), statement.from.slice(0, 7)];
  const readers = await db.$count(
    members,
    and(inScope(members, scope), eq(members.clientId, statement.clientId), members.active),
  );
  const paragraphs = [
    `Here is the ${month} statement for ${statement.clientName}, as a PDF.`,
    standingInWords(statement, lab.currency),
    isAboveZero(statement.closing) &&
      lab.paymentInstructions &&
      `How to pay:\n${lab.paymentInstructions}`,
    readers > 0 &&
      `Sign in to see each invoice with its patient reference:\n${runtime.settings.publicUrl}/invoices?tab=statements&month=${yearAndMonth}`,
    lab.name,
  ];
  const pdf = await statementsInPrint(context, [withoutPatients(statement)]);
  return {
    subject: `Your ${month} statement from ${lab.name}`,
    text: paragraphs.filter(Boolean).join('\n\n'),
    attachments: [{ filename: `statement-${yearAndMonth}.pdf`, content: Buffer.from(pdf) }],
  };
}
