import { entryKinds, entryStatuses, waysToPay } from '@pontiva/domain/vocabulary';
import { z } from 'zod';
import {
  allDifferent,
  amountInput,
  calendarDay,
  optionalNote,
  priceInput,
  queryList,
  reference,
  requiredText,
  searchWords,
  textUpTo,
} from '../inputs';

export const entryKindInput = z.enum(entryKinds, 'Choose receivable or payable.');

const entryFields = z.object({
  amount: amountInput,
  dueDate: calendarDay,
  issueDate: calendarDay.optional(),
  description: requiredText(400, 'Say what it is for.'),
  counterparty: textUpTo(120).optional().meta({ description: 'Needed unless there is a client.' }),
  category: requiredText(60, 'Choose a category, or type a new one.'),
  clientId: reference().nullish(),
});

export const entryDraft = entryFields.extend({
  kind: entryKindInput,
  monthly: z.boolean().optional().meta({ description: 'Repeats a payable every month.' }),
});

export const entryChanges = entryFields.partial().extend({
  laterMonthsToo: z.boolean().optional().meta({
    description: 'For a monthly payable: the months still to come take its amount and wording.',
  }),
});

export const voiding = z.object({
  reason: optionalNote(400),
  paidMoney: z.enum(['kept', 'returned']).optional().meta({
    description: 'What became of the money paid on it. Left out, it is kept as credit.',
  }),
});

export const cashDraft = z.object({
  amount: amountInput,
  date: calendarDay.optional(),
  method: z.enum(waysToPay, 'Choose how it was paid.').optional(),
  reference: optionalNote(120),
});

const spread = z
  .array(z.object({ entryId: reference(), amount: priceInput.nullable() }))
  .refine((shares) => allDifferent(shares.map((share) => share.entryId)), 'Name each invoice once.')
  .optional()
  .meta({ description: 'How much goes to which invoice. Left out, the earliest due come first.' });

export const creditUse = z.object({ clientId: reference('Choose a client.'), spread });
export const refundDraft = cashDraft.extend({ clientId: creditUse.shape.clientId });
export const receiptDraft = cashDraft.extend(creditUse.shape);

const reason = requiredText(400, 'Say why, for the record.');
export const reductionDraft = z.object({
  amount: amountInput,
  date: calendarDay.optional(),
  reason,
});
export const reversalDraft = z.object({ reason });

export const entryFilters = z.object({
  kind: entryKindInput.optional(),
  status: queryList(z.enum([...entryStatuses, 'unpaid', 'overdue', 'all'])).optional(),
  q: searchWords.optional(),
  clientId: reference().optional(),
  orderId: reference().optional(),
  category: textUpTo(60).optional(),
  dueFrom: calendarDay.optional(),
  dueTo: calendarDay.optional(),
  issuedFrom: calendarDay.optional(),
  issuedTo: calendarDay.optional(),
  owedOn: calendarDay.optional().meta({
    description: 'Invoices that were owed at the end of that day, with `left` as it was then.',
  }),
});

export const entrySort = z.enum([
  'dueDate',
  '-dueDate',
  'issueDate',
  '-issueDate',
  'amount',
  '-amount',
]);

export const settlementFilters = z.object({
  show: z.enum(['cash', 'in', 'out', 'reductions', 'reversed', 'all']).optional(),
  q: searchWords.optional(),
  clientId: reference().optional(),
  from: calendarDay.optional(),
  to: calendarDay.optional(),
});

export const balanceFilters = z.object({
  show: z.enum(['owing', 'overdue', 'over_limit', 'credit', 'all']).optional(),
  q: searchWords.optional(),
  clientId: reference().optional(),
});

export const balanceSort = z.enum(['name', '-name', 'balance', '-balance', 'overdue', '-overdue']);
