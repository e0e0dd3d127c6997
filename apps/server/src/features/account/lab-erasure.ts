import { attachments } from '@pontiva/database/schema/attachments';
import { clients } from '@pontiva/database/schema/clients';
import { orderComments } from '@pontiva/database/schema/comments';
import { importMarks } from '@pontiva/database/schema/import-marks';
import { orderHistory, orders } from '@pontiva/database/schema/orders';
import { invites } from '@pontiva/database/schema/people';
import { incomingScans, scannerAccounts } from '@pontiva/database/schema/scans';
import { eq } from 'drizzle-orm';
import type { AccountWrite } from '../auth/turns';

async function removeFiles(
  { runtime, db, afterCommit }: AccountWrite,
  labId: string,
): Promise<void> {
  const { fileKey, thumbnailKey, viewingKey } = attachments;
  const removed = await db
    .delete(attachments)
    .where(eq(attachments.labId, labId))
    .returning({ fileKey, thumbnailKey, viewingKey });
  async function removeBytes(): Promise<void> {
    for (const key of removed.flatMap((keys) => Object.values(keys)))
      if (key) await runtime.files.remove(key);
  }
  afterCommit(
    () =>
      void removeBytes().catch((err: unknown) => runtime.log.error({ err }, 'files not removed')),
  );
}

/** Leaves a closed lab its ledger and the order lines behind it, and nothing about any person. */
export async function anonymiseLab(write: AccountWrite, labId: string): Promise<void> {
  const { db } = write;
  await removeFiles(write, labId);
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
