/** A file on this device. */
export interface LocalFile {
  name: string;
  mime: string;
  sizeBytes: number;
  /** Shows it in an image, and on phones says where it is. */
  uri: string;
  /** Its bytes, on the web. */
  blob?: Blob;
}

export function fromBrowserFile(file: File): LocalFile {
  return {
    name: file.name,
    mime: file.type || 'application/octet-stream',
    sizeBytes: file.size,
    uri: URL.createObjectURL(file),
    blob: file,
  };
}
