import { calendarDay, priceInput } from '@pontiva/contract/inputs';
import { entryDraft } from '@pontiva/contract/schemas/ledger-inputs';
import { minus, noMoney } from '@pontiva/domain/money';
import { z } from 'zod';
import { clientField, clientName, dueField, layoutOf, ownLabel } from './layout';

/** Below zero it is the client's credit. */
const signedAmount = z
  .string()
  .transform((text) => ({ negative: text.startsWith('-'), size: text.replace('-', '') }))
  .pipe(z.object({ negative: z.boolean(), size: priceInput }))
  .transform(({ negative, size }) => (negative ? minus(noMoney, size) : size));

export const openInvoicesLayout = layoutOf({
  schema: z.object({
    number: ownLabel,
    client: clientName,
    description: entryDraft.shape.description.optional(),
    issueDate: calendarDay.optional(),
    dueDate: calendarDay.optional(),
    amount: signedAmount.optional(),
    paid: priceInput.optional(),
    left: signedAmount.optional(),
  }),
  needs: [['client'], ['amount', 'left']],
  fields: {
    number: {
      label: 'Invoice number',
      also: 'invoice, inv no, number, document number, rechnungsnummer, rechnung, fatura, factura, facture, numero',
      examples: ['2291', ''],
    },
    client: { ...clientField, also: `${clientField.also}, counterparty, debtor, contact name` },
    description: {
      label: 'Description',
      also: 'details, memo, reference, text, notes, beschreibung, descricao, descripcion, libelle',
      examples: ['January work', 'Paid in advance'],
    },
    issueDate: {
      label: 'Issued',
      also: 'issue date, issued on, date issued, invoice date, date, rechnungsdatum, datum, emissao, data, fecha',
      holds: 'day',
      examples: ['2027-01-04', ''],
    },
    dueDate: dueField,
    amount: {
      label: 'Amount',
      also: 'total, invoice amount, invoice total, total amount, gross, value, betrag, valor, importe, montant',
      holds: 'amount',
      examples: ['1250.00', '-80.00'],
    },
    paid: {
      label: 'Paid',
      also: 'amount paid, paid amount, bezahlt, pago, pagado',
      holds: 'amount',
    },
    left: {
      label: 'Still owed',
      also: 'outstanding, amount due, balance due, open balance, open amount, amount outstanding, balance, left, owed, unpaid, remaining, offen, saldo, solde',
      holds: 'amount',
      // Accountants write zero as a dash. Read as empty, it would leave the whole amount owed.
      whenNone: noMoney,
    },
  },
});
