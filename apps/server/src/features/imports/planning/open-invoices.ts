import { newRecordId } from '@pontiva/database/columns';
import { daysAfter } from '@pontiva/domain/calendar';
import { folded } from '@pontiva/domain/folding';
import { addUp, exceeds, isAboveZero, minus, noMoney, type Money } from '@pontiva/domain/money';
import type { z } from 'zod';
import type { ClientRecord } from '../../clients/clients';
import { openInvoicesLayout } from '../layouts/open-invoices';
import { dayInWords } from '../reading/conventions';
import type { Checked } from '../reading/records';
import type { NewRow, Writes } from '../storing';
import { clientFinder, joined, type Planning } from './planning';
import {
  labelToKeep,
  markOf,
  notYetImported,
  numbered,
  ownNumberIn,
  remarkOnTwins,
  seriesWrites,
  type Candidate,
} from './series';

interface Balance extends Candidate {
  line: Checked<z.output<typeof openInvoicesLayout.schema>>;
  client: ClientRecord;
  ownNumber?: number;
  /** Below zero it is credit. */
  owed: Money;
}

const openingCategory = 'Opening balance';

function balancesIn(planning: Planning): Balance[] {
  const [{ findings }, findClient] = [planning, clientFinder(planning)];
  return planning.records(openInvoicesLayout).flatMap((line) => {
    const { number, description = '', issueDate, dueDate, amount, paid, left } = line.values;
    // Whether it was paid to the client or by them, the row does not say.
    if (!left && amount && paid && exceeds(noMoney, amount) && isAboveZero(paid))
      return (
        findings.refuse(
          line,
          'paid',
          'For a credit, enter only what is left of it as the amount.',
        ) ?? []
      );
    const owed = left ?? (amount && minus(amount, paid ?? noMoney));
    if (owed === noMoney) {
      findings.note(
        line,
        'skipped',
        joined(line.values.client, number, description),
        () => 'Nothing is owed',
      );
      return [];
    }
    const client = findClient(line, line.values.client);
    if (!owed)
      findings.refuse(
        line,
        findings.table.assignment.has('amount') ? 'amount' : 'left',
        'Enter what is owed.',
      );
    if (!client || !owed) return [];
    const identity = number
      ? [folded(number), isAboveZero(owed)]
      : [client.id, folded(description), issueDate];
    const mark = markOf(identity, [client.id, issueDate, dueDate, owed]);
    const title = joined(client.clinicName, number, description);
    return [{ line, title, mark, client, owed, ownNumber: ownNumberIn(number) }];
  });
}

function madeFor(
  { memberId, now }: Planning,
  { id, clinicName }: ClientRecord,
): Pick<NewRow<'settlements'>, 'id' | 'clientId' | 'counterparty' | 'createdBy' | 'createdAt'> {
  return {
    id: newRecordId(),
    clientId: id,
    counterparty: clinicName,
    createdBy: memberId,
    createdAt: now,
  };
}

function openingInvoice(
  planning: Planning,
  { line, title, client, owed, number }: Balance & { number: number },
): NewRow<'financeEntries'> {
  const { issueDate = planning.today, dueDate = daysAfter(issueDate, client.termsDays) } =
    line.values;
  planning.findings.note(line, 'added', title, () =>
    joined(`${owed} owed`, `issued ${dayInWords(issueDate)}`, `due ${dayInWords(dueDate)}`),
  );
  return {
    ...madeFor(planning, client),
    kind: 'receivable',
    opening: true,
    number,
    category: openingCategory,
    description:
      joined(labelToKeep(line.values.number), line.values.description) || openingCategory,
    amount: owed,
    issueDate,
    dueDate,
  };
}

function openingCredit(
  planning: Planning,
  { line, title, client, owed }: Balance,
): NewRow<'settlements'> {
  const { today, findings } = planning;
  const { number, description, issueDate = today } = line.values;
  const amount = minus(noMoney, owed);
  // The client holds it now, and the books know no credit from a day still to come.
  const date = issueDate < today ? issueDate : today;
  findings.note(line, 'added', title, () => joined(`${amount} credit`, dayInWords(date)));
  return {
    ...madeFor(planning, client),
    kind: 'opening_credit',
    side: 'receivable',
    amount,
    unapplied: amount,
    date,
    reason: joined(number, description) || null,
  };
}

/** The figures to hold against the books that the lab is leaving. */
function remarkOnSums({ findings, lab }: Planning, debts: Balance[], credits: Balance[]): void {
  const sumOf = (balances: Balance[]): Money => addUp(balances.map(({ owed }) => owed));
  const sums = [
    debts.length > 0 && `${sumOf(debts)} ${lab.currency} owed`,
    credits.length > 0 && `${minus(noMoney, sumOf(credits))} ${lab.currency} of credit`,
  ].filter(Boolean);
  if (sums.length > 0) findings.remarks.push(`The rows to add come to ${sums.join(' and ')}.`);
}

export function planOpenInvoices(planning: Planning): Writes {
  const fresh = notYetImported(planning, balancesIn(planning), ({ line }) =>
    line.values.number ? 'number' : 'description',
  );
  remarkOnTwins(
    planning,
    fresh.flatMap(({ line, ownNumber }) => (ownNumber ? [] : [line])),
  );
  const debts = numbered(
    planning,
    'invoice',
    fresh.filter(({ owed }) => isAboveZero(owed)),
  );
  const credits = fresh.filter(({ owed }) => !isAboveZero(owed));
  remarkOnSums(planning, debts, credits);
  return {
    financeEntries: debts.map((debt) => openingInvoice(planning, debt)),
    settlements: credits.map((credit) => openingCredit(planning, credit)),
    ...seriesWrites(planning, 'invoice', [...debts, ...credits]),
  };
}
