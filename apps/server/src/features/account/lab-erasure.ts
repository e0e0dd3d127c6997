import type { Db } from '@pontiva/database/connection';
import { attachments } from '@pontiva/database/schema/attachments';
import { clients } from '@pontiva/database/schema/clients';
import { orderComments } from '@pontiva/database/schema/comments';
import { importMarks } from '@pontiva/database/schema/import-marks';
import { orderHistory, orders } from '@pontiva/database/schema/orders';
import { invites } from '@pontiva/database/schema/people';
import { incomingScans, scannerAccounts } from '@pontiva/database/schema/scans';
import { eq } from 'drizzle-orm';
import { eraseAfterCommit } from '../files/erasing';

async function removeFiles(db: Db, labId: string): Promise<void> {
  const { fileKey, thumbnailKey, viewingKey } = attachments;
  const removed = await db
    .delete(attachments)
    .where(eq(attachments.labId, labId))
    .returning({ fileKey, thumbnailKey, viewingKey });
  await eraseAfterCommit(
    db,
    removed.flatMap((keys) => Object.values(keys)),
  );
}

/** Leaves a closed lab its ledger and the order lines behind it, and nothing about any person. */
export async function anonymiseLab(db: Db, labId: string): Promise<void> {
  await removeFiles(db, labId);
  for (const table of [
    orderComments,
    orderHistory,
    incomingScans,
    scannerAccounts,
    invites,
    importMarks,
  ])
    await db.delete(table).where(eq(table.labId, labId));
  await db
    .update(orders)
    .set({ patientRef: '', notes: null, dentist: null, holdReason: null, remakeReason: null })
    .where(eq(orders.labId, labId));
  await db
    .update(clients)
    .set({ contactName: '', email: null, phone: null, preferences: null })
    .where(eq(clients.labId, labId));
}
