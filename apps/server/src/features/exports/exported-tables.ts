// Every table with a lab_id is in one of these two lists, and a test holds it to that.
import { attachments } from '@pontiva/database/schema/attachments';
import { stages } from '@pontiva/database/schema/catalogue';
import { orderComments } from '@pontiva/database/schema/comments';
import { entryEdits, financeEntries, monthlyPayables } from '@pontiva/database/schema/entries';
import { importMarks } from '@pontiva/database/schema/import-marks';
import { intakeKeys } from '@pontiva/database/schema/intake-keys';
import { labCounters, labs } from '@pontiva/database/schema/labs';
import { orderMaterials } from '@pontiva/database/schema/materials';
import { memberNotifications, morningRounds } from '@pontiva/database/schema/notifications';
import { orderHistory, orderLines, orders, stageEvents } from '@pontiva/database/schema/orders';
import { accounts, invites, members } from '@pontiva/database/schema/people';
import { incomingScans, scannerAccounts, scannerClinics } from '@pontiva/database/schema/scans';
import { allocations, settlements } from '@pontiva/database/schema/settlements';
import { statementMailings } from '@pontiva/database/schema/statement-mailings';
import { sql } from 'drizzle-orm';
import type { PgTable } from 'drizzle-orm/pg-core';
import { pathInZip } from './file-list';
import { importableListings } from './importable-listings';
import { listingOf, type Listing } from './listing';

/** By the name of its CSV file. */
export const exportedTables: Record<string, Listing> = {
  lab: listingOf(labs, ['logoKey', 'closedAt']),
  members: listingOf(members, ['userId'], {
    email: sql`(select ${accounts.email} from ${accounts} where ${accounts.id} = ${members.userId})`,
  }),
  invites: listingOf(invites, ['code']),
  stages: listingOf(stages),
  ...importableListings,
  'last-numbers': listingOf(labCounters),
  orders: listingOf(orders, ['beforeMove', 'version']),
  'order-lines': listingOf(orderLines),
  'order-materials': listingOf(orderMaterials),
  'stage-events': listingOf(stageEvents),
  'order-history': listingOf(orderHistory),
  comments: listingOf(orderComments, ['draftId']),
  attachments: listingOf(attachments, ['fileKey', 'thumbnailKey', 'viewingKey'], {
    path: pathInZip,
  }),
  scans: listingOf(incomingScans),
  'scanner-clinics': listingOf(scannerClinics),
  entries: listingOf(financeEntries, ['searchText']),
  'entry-edits': listingOf(entryEdits),
  'monthly-payables': listingOf(monthlyPayables),
  'payments-and-credit': listingOf(settlements),
  allocations: listingOf(allocations),
  'statement-mailings': listingOf(statementMailings),
};

export const tablesLeftOut: PgTable[] = [
  // Secrets.
  intakeKeys,
  scannerAccounts,
  // Each member's own, and only an echo of other records.
  memberNotifications,
  // The server's own bookkeeping.
  importMarks,
  morningRounds,
];
