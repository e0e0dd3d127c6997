import { Readable } from 'node:stream';
import { limits } from '@pontiva/contract/limits';
import type { LabContext, LabRecord, LabWriteContext } from '../../core/context';
import { refuse } from '../../core/refusal';
import { Download } from '../../http/download';
import type { ReceivedFile } from '../../middlewares/uploads';
import { inThread } from '../../threads/run';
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
  const { files, log } = context.runtime;
  const former = context.lab.logoKey;
  const kept = png && (await files.write(Readable.from([png])));
  if (former)
    context.afterCommit(() => {
      files
        .remove(former)
        .catch((err: unknown) => log.warn({ err }, 'An old logo was left behind'));
    });
  return changeLab(context, { logoKey: kept?.key ?? null });
}
