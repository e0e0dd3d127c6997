import { limits } from '@pontiva/contract/limits';
import type { PhotoCopy } from '@pontiva/contract/schemas/attachments';
import { attachments } from '@pontiva/database/schema/attachments';
import type { LabContext, ReadContext } from '../../core/context';
import type { ReceivedFile } from '../../core/received-files';
import { found } from '../../core/refusal';
import { Download } from '../../http/download';
import type { AttachmentView } from './attachment-views';
import { readableFile } from './file-access';
import { keyOfCopy } from './photo-copies';
import { originalPhoto } from './photo-original';
import { photoMimeOf } from './photos';

interface FileOwner {
  orderId?: string | null;
  commentId?: string;
  scanId?: string;
}

const wellFormedMime = /^[\w.+-]{1,100}\/[\w.+-]{1,100}$/;

/** Turns bytes that are in the file store into an attachment. The caller has checked its owner. */
export async function storeAttachment(
  { db, runtime, lab, member, now }: LabContext,
  { key, name, mime, sizeBytes }: Omit<ReceivedFile, 'sha256'>,
  owner: FileOwner,
): Promise<AttachmentView> {
  const photoMime = await photoMimeOf(runtime, key);
  const file = found(
    await db
      .insert(attachments)
      .values({
        ...owner,
        labId: lab.id,
        name,
        mime: photoMime ?? (wellFormedMime.test(mime) ? mime : 'application/octet-stream'),
        sizeBytes,
        fileKey: key,
        photo: photoMime !== undefined && sizeBytes <= limits.photoBytes,
        fromClinic: member?.role === 'client',
        uploadedBy: member?.id,
        createdAt: now,
      })
      .returning(),
    'file',
  );
  return { ...file, url: `/api/files/${file.id}` };
}

export async function fileDownload(
  context: ReadContext,
  id: string,
  copy?: PhotoCopy,
): Promise<Download> {
  const { pathOf } = context.runtime.files;
  const file = await readableFile(context, id);
  if (copy)
    return new Download(`${copy}.jpg`, 'image/jpeg', {
      path: pathOf(await keyOfCopy(context, file, copy)),
    });
  const content = file.photo
    ? await originalPhoto(context.runtime, file.fileKey)
    : { path: pathOf(file.fileKey) };
  return new Download(file.name, file.mime, content);
}
