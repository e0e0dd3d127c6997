// In a browser the canvas is part of the page, so a file is handed over whole.
import { sendRequest } from '@pontiva/queries/transport';
import { fromBrowserFile, type LocalFile } from '@/lib/files/local-file';
import { bytesOfBase64, type PieceReader } from './scene/pieces';
import type { MeshFetching } from './transfer';

export async function fetchMesh(
  fileId: string,
  { signal, onBytes }: MeshFetching,
): Promise<PieceReader> {
  const whole = await sendRequest<ArrayBuffer>({
    url: `/files/${fileId}`,
    responseType: 'arraybuffer',
    timeout: 0,
    onDownloadProgress: ({ loaded }) => onBytes(loaded),
    signal,
  });
  return () => Promise.resolve(whole);
}

export function photoFrom(base64: string, name: string): LocalFile {
  return fromBrowserFile(new File([bytesOfBase64(base64)], name, { type: 'image/jpeg' }));
}
