import { index, pgTable, text } from 'drizzle-orm/pg-core';
import { idColumn } from '../columns';
import { labColumn } from './labs';

/**
 * Digests of the invoices or orders that one import added, as its file gave them. By these a
 * second import knows them, whatever has become of the records since.
 */
export const importMarks = pgTable(
  'import_marks',
  {
    id: idColumn(),
    labId: labColumn(),
    series: text({ enum: ['order', 'invoice'] }).notNull(),
    marks: text().array().notNull(),
  },
  (row) => [index('import_marks_by_lab').on(row.labId, row.series)],
);
