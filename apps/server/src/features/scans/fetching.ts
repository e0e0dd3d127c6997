import type { Readable } from 'node:stream';
import { requiredText } from '@pontiva/contract/inputs';
import { limits } from '@pontiva/contract/limits';
import { longestScannerId, scanDraft } from '@pontiva/contract/schemas/scans';
import { incomingScans } from '@pontiva/database/schema/scans';
import { and, eq } from 'drizzle-orm';
import { z } from 'zod';
import type { Runtime } from '../../core/context';
import { writeForLab } from '../../core/lab-write';
import { withinTime } from '../../core/patience';
import { fileTooLarge, keepFile, removeFiles, type ReceivedFile } from '../../core/received-files';
import { Refusal } from '../../core/refusal';
import { checked } from '../../middlewares/validation';
import type { FileStore } from '../../ports/file-store';
import type { OfferedScan, OfferedScanFile } from '../../ports/scanner-source';
import { takeScanIn } from './arrival';
import { unpackZips } from './zips';

// Nobody can correct what a source offers, so a long reference is cut where a form would refuse it.
const cutToFit = (reference: unknown): unknown =>
  typeof reference === 'string'
    ? reference.slice(0, limits.patientRefLength).replace(/\p{Surrogate}$/u, '')
    : reference;

const soundOffer = z.object({
  externalId: requiredText(longestScannerId, 'It has no ID.'),
  scannerClinicId: scanDraft.shape.scannerClinicId,
  patientRef: z.preprocess(cutToFit, scanDraft.shape.patientRef),
  receivedAt: z.date('It has no date.'),
  files: z.array(z.object({ name: z.string('A file has no name.') })).min(1, 'It has no files.'),
});

export function unlessStalled<Result>(
  work: Result | Promise<Result>,
  patienceMs: number,
): Promise<Result> {
  return withinTime(
    work,
    patienceMs,
    () => new Refusal(503, 'scanner_slow', 'The scanner service did not answer in time.'),
  );
}

/** A download may take any time, as long as its bytes keep coming. */
async function* chunksOf(file: OfferedScanFile, patienceMs: number): AsyncGenerator<Buffer> {
  const stream = await unlessStalled<Readable>(file.open(), patienceMs);
  const chunks: AsyncIterator<Buffer, unknown> = stream[Symbol.asyncIterator]();
  try {
    for (let received = 0; received <= limits.fileBytes;) {
      const next = await unlessStalled(chunks.next(), patienceMs);
      if (next.done) return;
      received += next.value.length;
      yield next.value;
    }
    throw fileTooLarge();
  } finally {
    stream.destroy();
  }
}

async function downloadFiles(
  store: FileStore,
  offer: OfferedScan,
  patienceMs: number,
): Promise<ReceivedFile[]> {
  const files: ReceivedFile[] = [];
  try {
    for (const file of offer.files)
      files.push(await keepFile(store, file.name, chunksOf(file, patienceMs)));
  } catch (error) {
    await removeFiles(store, files);
    throw error;
  }
  return unpackZips(store, files);
}

/** All files reach the disk before any row is written, so a scan is stored whole or not at all. */
export async function storeOffer(
  runtime: Runtime,
  labId: string,
  offer: OfferedScan,
  patienceMs: number,
): Promise<void> {
  const draft = checked(soundOffer, offer);
  const stored = and(
    eq(incomingScans.labId, labId),
    eq(incomingScans.externalId, draft.externalId),
  );
  if ((await runtime.database.db.$count(incomingScans, stored)) > 0) return;
  const files = await downloadFiles(runtime.files, offer, patienceMs);
  await writeForLab(runtime, labId, (context) =>
    takeScanIn(context, draft, files, draft.receivedAt),
  );
}
