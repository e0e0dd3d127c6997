import { pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { idColumn, instantColumn, withinLab } from '../columns';
import { labColumn } from './labs';
import { members } from './people';

/** Lets a program post scans, and nothing else. */
export const intakeKeys = pgTable(
  'intake_keys',
  {
    id: idColumn(),
    labId: labColumn(),
    name: text().notNull(),
    keyHash: text().notNull().unique('intake_keys_hash'),
    createdBy: uuid().notNull(),
    createdAt: instantColumn().notNull(),
    revokedAt: instantColumn(),
  },
  (key) => [withinLab('intake_keys_maker', key, key.createdBy, members)],
);
