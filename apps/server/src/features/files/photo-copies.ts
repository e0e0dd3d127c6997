import { Readable } from 'node:stream';
import type { PhotoCopy } from '@pontiva/contract/schemas/attachments';
import { attachments } from '@pontiva/database/schema/attachments';
import { eq, sql } from 'drizzle-orm';
import type { LabContext } from '../../core/context';
import { found, refuse } from '../../core/refusal';
import { inThread } from '../../threads/run';
import type { FileRecord } from './file-access';

type CopyKeys = Record<PhotoCopy, string>;

/** Everyone with the order open asks for a new photo at the same moment. */
const underWay = new Map<string, Promise<CopyKeys>>();

async function makeCopies(
  { db, runtime }: LabContext,
  { fileKey, mime }: FileRecord,
): Promise<CopyKeys> {
  const { files, log } = runtime;
  const made = await inThread(runtime, 'copyPhoto', { path: files.pathOf(fileKey), mime }).catch(
    (error: unknown) => {
      log.warn({ err: error }, 'photo could not be decoded');
      throw refuse.conflict('photo_unreadable', 'This photo cannot be shown. Download it instead.');
    },
  );
  const keep = async (bytes: Uint8Array): Promise<string> =>
    (await files.write(Readable.from([bytes]))).key;
  const [thumbnail, viewing] = await Promise.all([keep(made.thumbnail), keep(made.viewing)]);

  // Another server may have been quicker. Then its copies stay, and these go.
  const kept = await db
    .update(attachments)
    .set({
      thumbnailKey: sql`coalesce(${attachments.thumbnailKey}, ${thumbnail})`,
      viewingKey: sql`coalesce(${attachments.viewingKey}, ${viewing})`,
    })
    .where(eq(attachments.fileKey, fileKey))
    .returning({
      thumbnail: sql<string>`${attachments.thumbnailKey}`,
      viewing: sql<string>`${attachments.viewingKey}`,
    });
  if (!kept.some((keys) => keys.viewing === viewing))
    await Promise.all([thumbnail, viewing].map(files.remove));
  return found(kept, 'file');
}

export async function keyOfCopy(
  context: LabContext,
  file: FileRecord,
  copy: PhotoCopy,
): Promise<string> {
  if (!file.photo) throw refuse.missing('photo');
  const ready = file[`${copy}Key`];
  if (ready) return ready;
  const making =
    underWay.get(file.fileKey) ??
    makeCopies(context, file).finally(() => underWay.delete(file.fileKey));
  underWay.set(file.fileKey, making);
  return (await making)[copy];
}
