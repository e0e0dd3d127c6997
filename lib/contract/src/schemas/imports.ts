import { dateOrders, decimalMarks, importKinds, percentScales } from '@pontiva/domain/vocabulary';
import { z } from 'zod';
import { textUpTo, wholeNumber } from '../inputs';
import { limits } from '../limits';

export const importChoices = z.object({
  sheet: textUpTo(100).optional(),
  headingRow: z.coerce
    .number<number>()
    .pipe(wholeNumber(0, limits.importRows))
    .optional()
    .meta({ description: '0 for a file without headings.' }),
  columns: textUpTo(4000).optional().meta({
    description: 'The field of each column, between commas. An empty place leaves a column out.',
    example: 'clinicName,,email',
  }),
  dateOrder: z.enum(dateOrders).optional(),
  decimalMark: z.enum(decimalMarks).optional(),
  percentScale: z.enum(percentScales).optional(),
});

const cellPlace = {
  row: z.int().meta({ description: 'As a spreadsheet numbers it.' }),
  column: z.string().meta({ description: 'Its heading.' }),
  letter: z.string(),
  value: z.string(),
};

const importQuestion = z
  .object({
    ...cellPlace,
    name: z.enum(['dateOrder', 'decimalMark', 'percentScale']),
    text: z.string(),
    choices: z.array(z.object({ value: z.string(), label: z.string() })),
    answer: z.string().nullable(),
  })
  .meta({ id: 'ImportQuestion' });

const outcome = z.enum(['added', 'changed', 'unchanged', 'skipped']);
const listed = { description: `The first ${limits.pageSize} of each outcome.` };

export const importPreview = z
  .object({
    kind: z.enum(importKinds),
    stored: z.boolean(),
    obstacle: z.string().nullable().meta({ description: 'Why it cannot be stored yet.' }),
    sheet: z.string(),
    sheets: z.array(z.string()),
    headingRow: z.int(),
    fields: z.array(z.object({ name: z.string(), label: z.string(), missing: z.boolean() })),
    columns: z.array(
      z.object({
        letter: z.string(),
        heading: z.string(),
        example: z.string(),
        field: z.string().nullable(),
      }),
    ),
    questions: z.array(importQuestion),
    counts: z.object({
      added: z.int(),
      changed: z.int(),
      unchanged: z.int(),
      skipped: z.int(),
      refused: z.int(),
    }),
    rows: z
      .array(z.object({ row: z.int(), outcome, title: z.string(), detail: z.string() }))
      .meta(listed),
    refusals: z.array(z.object({ ...cellPlace, cause: z.string() })).meta(listed),
    remarks: z.array(z.string()),
  })
  .meta({ id: 'ImportPreview' });

const nextNumber = wholeNumber(1, limits.ownNumber);
export const nextNumbersDraft = z.object({ order: nextNumber, invoice: nextNumber }).partial();
export const nextNumbersView = z
  .object({ order: z.int(), invoice: z.int() })
  .meta({ id: 'NextNumbers' });
