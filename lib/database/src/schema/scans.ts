import { scanStates } from '@pontiva/domain/vocabulary';
import { sql } from 'drizzle-orm';
import {
  boolean,
  check,
  index,
  pgEnum,
  pgTable,
  text,
  unique,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { idColumn, instantColumn, withinLab } from '../columns';
import { clients } from './clients';
import { labColumn } from './labs';
import { orders } from './orders';

export const scanState = pgEnum('scan_state', scanStates);

export const incomingScans = pgTable(
  'incoming_scans',
  {
    id: idColumn(),
    labId: labColumn(),
    externalId: text().notNull(),
    scannerClinicId: text(),
    patientRef: text().notNull(),
    receivedAt: instantColumn().notNull(),
    state: scanState().notNull().default('pending'),
    /** Only for a scan with no clinic ID. Any other finds its client through that ID. */
    pickedClientId: uuid(),
    orderId: uuid(),
  },
  (scan) => [
    unique('incoming_scans_in_lab').on(scan.labId, scan.id),
    unique('incoming_scans_external_id').on(scan.labId, scan.externalId),
    index('incoming_scans_by_state').on(scan.labId, scan.state, scan.id),
    index('incoming_scans_by_order').on(scan.orderId),
    withinLab('incoming_scans_client', scan, scan.pickedClientId, clients),
    withinLab('incoming_scans_order', scan, scan.orderId, orders),
    check(
      'incoming_scans_converted',
      sql`(${scan.state} = 'converted') = (${scan.orderId} is not null)`,
    ),
  ],
);

/** Which client a scanner's clinic ID stands for. */
export const scannerClinics = pgTable(
  'scanner_clinics',
  {
    id: idColumn(),
    labId: labColumn(),
    scannerClinicId: text().notNull(),
    clientId: uuid().notNull(),
  },
  (clinic) => [
    unique('scanner_clinics_id').on(clinic.labId, clinic.scannerClinicId),
    withinLab('scanner_clinics_client', clinic, clinic.clientId, clients),
  ],
);

/** An account at the scanner service. The row outlives an unlinking, so no other lab can take its scans. */
export const scannerAccounts = pgTable(
  'scanner_accounts',
  {
    keyHash: text().primaryKey(),
    labId: labColumn(),
    /** In base64. Null while the account is not linked. */
    sealedKey: text(),
    /** Every scan received before this is stored whole. */
    since: instantColumn().notNull(),
    nextPollAt: instantColumn().notNull(),
    /** Someone asked for a poll, and it has not ended. */
    checking: boolean().notNull().default(false),
    lastGoodPollAt: instantColumn(),
    lastError: text(),
    lastErrorAt: instantColumn(),
  },
  (account) => [
    uniqueIndex('scanner_accounts_linked')
      .on(account.labId)
      .where(sql`${account.sealedKey} is not null`),
  ],
);
