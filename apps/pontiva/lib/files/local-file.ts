import { limitInWords, limits } from '@pontiva/contract/limits';
import { flashToast } from '../feedback';

export interface FileFacts {
  name: string;
  mime: string;
  sizeBytes: number;
}

/** A file on this device. */
export interface LocalFile extends FileFacts {
  /** Shows it in an image, and on phones says where it is. */
  uri: string;
  /** Its bytes, on the web. */
  blob?: Blob;
}

export const factsOf = ({ name, mime, sizeBytes }: FileFacts): FileFacts => ({
  name,
  mime,
  sizeBytes,
});

export function fromBrowserFile(file: File): LocalFile {
  return {
    name: file.name,
    mime: file.type || 'application/octet-stream',
    sizeBytes: file.size,
    uri: URL.createObjectURL(file),
    blob: file,
  };
}

/** The server has the last word. Some systems give a HEIC file no type, so its name counts too. */
export const looksLikePhoto = ({ name, mime }: FileFacts): boolean =>
  /^image\/(jpeg|png|gif|webp|avif|hei[cf])$/.test(mime) || /\.hei[cf]$/i.test(name);

/** Leaves out, with a toast, what the server would refuse only after a long upload. */
export function withinLimits(files: LocalFile[]): LocalFile[] {
  return files.filter((file) => {
    const kind = looksLikePhoto(file) ? 'photo' : 'file';
    const most = limits[`${kind}Bytes`];
    if (file.sizeBytes <= most) return true;
    flashToast({
      text: `${file.name} is too large. A ${kind} can be at most ${limitInWords(most)}.`,
      failed: true,
    });
    return false;
  });
}
