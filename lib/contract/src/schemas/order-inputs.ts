import { everyTooth } from '@pontiva/domain/teeth';
import { orderSources, orderStatuses } from '@pontiva/domain/vocabulary';
import { z } from 'zod';
import {
  allDifferent,
  calendarDay,
  optionalNote,
  priceInput,
  queryFlag,
  queryList,
  reference,
  requiredText,
  searchWords,
  wholeNumber,
} from '../inputs';
import { limits, pastLimit } from '../limits';

export const lineDraft = z.object({
  id: reference()
    .optional()
    .meta({ description: 'When editing: the line that this one continues.' }),
  serviceId: reference('Choose a service.'),
  qty: wholeNumber(1, 32),
  teeth: z
    .array(z.int())
    .refine(
      (teeth) => teeth.every((tooth) => everyTooth.includes(tooth)),
      'Teeth are FDI numbers: 11–18, 21–28, 31–38 and 41–48.',
    )
    .refine(allDifferent, 'List each tooth once.')
    .default([]),
  shade: optionalNote(40),
  unitPrice: priceInput.nullish().meta({ description: 'Only an admin may set it.' }),
});

export const orderDraft = z.object({
  clientId: reference('Choose a client.')
    .optional()
    .meta({ description: "A client user's own, if they leave it out." }),
  patientRef: requiredText(
    limits.patientRefLength,
    "Enter a reference for the patient, not the patient's name.",
  ),
  dueDate: calendarDay.optional(),
  notes: optionalNote(4000),
  rush: z.boolean().optional(),
  dentist: optionalNote(120),
  tray: optionalNote(20),
  appointmentDate: calendarDay.nullish(),
  lines: z
    .array(lineDraft)
    .min(1, 'Add at least one service.')
    .max(limits.orderLines, pastLimit.orderLines),
});

export const seenVersion = {
  version: wholeNumber(0, 2 ** 31 - 1).meta({
    description: 'The version that the caller saw. A stale one gets 409.',
  }),
};

export const orderFilters = z.object({
  q: searchWords
    .optional()
    .meta({ description: 'An order number, a tray, or part of a patient reference.' }),
  exact: queryFlag
    .optional()
    .meta({ description: 'Makes `q` match a patient reference only as a whole.' }),
  status: queryList(z.enum(orderStatuses)).optional(),
  open: queryFlag.optional(),
  stageId: reference().optional(),
  clientId: reference().optional(),
  assigneeId: z.union([reference(), z.literal('none')]).optional(),
  source: z.enum(orderSources).optional(),
  overdue: queryFlag.optional(),
  dueSoon: queryFlag.optional(),
  atRisk: queryFlag.optional().meta({ description: 'As GET /forecast has it, so for staff only.' }),
  needsAttention: queryFlag.optional().meta({ description: 'Overdue, due soon or at risk.' }),
  needsDetails: queryFlag.optional(),
  needsCharge: queryFlag
    .optional()
    .meta({ description: 'An open remake whose charge is not set. For staff only.' }),
  awaitsAnswer: queryFlag
    .optional()
    .meta({ description: 'Out for a try-in that the clinic has not answered.' }),
  dueFrom: calendarDay.optional(),
  dueTo: calendarDay.optional(),
});

export const orderSort = z.enum(
  (['number', 'dueDate', 'clientName', 'patientRef', 'total'] as const).flatMap((field) => [
    field,
    `-${field}` as const,
  ]),
);
