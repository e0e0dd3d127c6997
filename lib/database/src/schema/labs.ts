import { paperSizes } from '@pontiva/domain/vocabulary';
import { sql } from 'drizzle-orm';
import { check, integer, pgEnum, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { dayColumn, idColumn, instantColumn } from '../columns';

export const paperSize = pgEnum('paper_size', paperSizes);

export const labs = pgTable(
  'labs',
  {
    id: idColumn(),
    name: text().notNull(),
    currency: text().notNull(),
    workingDays: integer().array().notNull(),
    timeZone: text().notNull(),
    closedDates: dayColumn().array().notNull().default([]),
    address: text(),
    taxId: text(),
    taxNote: text(),
    paymentInstructions: text(),
    deviceStatement: text(),
    paperSize: paperSize().notNull().default('A4'),
    logoKey: text(),
    closedAt: instantColumn(),
    createdAt: instantColumn().notNull(),
  },
  (lab) => [check('labs_work_some_day', sql`cardinality(${lab.workingDays}) > 0`)],
);

export const labColumn = () =>
  uuid()
    .notNull()
    .references(() => labs.id);

/** The last number that a lab gave to an order or an invoice. */
export const labCounters = pgTable(
  'lab_counters',
  {
    labId: labColumn(),
    series: text({ enum: ['order', 'invoice'] }).notNull(),
    last: integer().notNull(),
  },
  (counter) => [primaryKey({ columns: [counter.labId, counter.series] })],
);
