import { Readable } from 'node:stream';
import { limits } from '@pontiva/contract/limits';
import type { LabContext, LabRecord, LabWriteContext } from '../../core/context';
import type { ReceivedFile } from '../../core/received-files';
import { refuse } from '../../core/refusal';
import { Download } from '../../http/download';
import { inThread } from '../../threads/run';
import { eraseAfterCommit } from '../files/erasing';
import { changeLab } from './lab-settings';

export function logoDownload({ lab, runtime }: LabContext): Download {
  if (!lab.logoKey) throw refuse.missing('logo');
  return new Download('logo.png', 'image/png', { path: runtime.files.pathOf(lab.logoKey) });
}

/** Only the redrawn picture is ever kept, so documents can trust it. */
export async function redrawAsLogo(
  { runtime }: LabContext,
  upload: ReceivedFile,
): Promise<Uint8Array> {
  const png = await inThread(runtime, 'redrawLogo', runtime.files.pathOf(upload.key));
  await runtime.files.remove(upload.key);
  if (png) return png;
  throw refuse.field(
    'file',
    `Choose a PNG, JPEG or WebP picture of at most ${limits.photoPixels / 1e6} megapixels.`,
  );
}

export async function keepLogo(
  context: LabWriteContext,
  png: Uint8Array | null,
): Promise<LabRecord> {
  const { db, lab, runtime } = context;
  const kept = png && (await runtime.files.write(Readable.from([png])));
  await eraseAfterCommit(db, [lab.logoKey]);
  return changeLab(context, { logoKey: kept?.key ?? null });
}
