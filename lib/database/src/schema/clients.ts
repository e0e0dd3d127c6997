import { sql } from 'drizzle-orm';
import {
  boolean,
  check,
  integer,
  numeric,
  pgTable,
  text,
  unique,
  uniqueIndex,
} from 'drizzle-orm/pg-core';
import { idColumn, moneyColumn } from '../columns';
import { labColumn } from './labs';

export const clients = pgTable(
  'clients',
  {
    id: idColumn(),
    labId: labColumn(),
    clinicName: text().notNull(),
    contactName: text().notNull().default(''),
    email: text(),
    phone: text(),
    address: text(),
    taxId: text(),
    preferences: text(),
    creditLimit: moneyColumn(),
    termsDays: integer().notNull().default(30),
    discountPercent: numeric({ precision: 5, scale: 2, mode: 'number' }).notNull().default(0),
    archived: boolean().notNull().default(false),
  },
  (client) => [
    unique('clients_in_lab').on(client.labId, client.id),
    uniqueIndex('clients_name').on(client.labId, sql`folded(${client.clinicName})`),
    check('clients_discount', sql`${client.discountPercent} between 0 and 100`),
  ],
);
