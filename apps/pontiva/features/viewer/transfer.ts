// How bytes cross between the app and the canvas. On a phone the canvas is a WebView, which holds
// no login and is sent only text: a file is downloaded here, and handed over in base64 pieces.
import { File, Paths } from 'expo-file-system';
import { readAsStringAsync } from 'expo-file-system/legacy';
import { downloadFromApi } from '@/lib/files/download';
import type { LocalFile } from '@/lib/files/local-file';
import { randomKey } from '@/lib/requests';
import type { PieceReader } from './scene/pieces';

export interface MeshFetching {
  /** Ends the download, and lets go of what it fetched. */
  signal: AbortSignal;
  onBytes: (received: number) => void;
}

const pieceBytes = 1024 * 1024;

export async function fetchMesh(
  fileId: string,
  { signal, onBytes }: MeshFetching,
): Promise<PieceReader> {
  const copy = new File(Paths.cache, `mesh-${randomKey()}`);
  signal.addEventListener('abort', () => copy.exists && copy.delete());
  await downloadFromApi(`/files/${fileId}`, copy, {
    onProgress: ({ bytesWritten }) => onBytes(bytesWritten),
    signal,
  });
  return (position) =>
    readAsStringAsync(copy.uri, { encoding: 'base64', position, length: pieceBytes });
}

export function photoFrom(base64: string, name: string): LocalFile {
  const photo = new File(Paths.cache, `${randomKey()}.jpg`);
  photo.write(base64, { encoding: 'base64' });
  return { name, mime: 'image/jpeg', sizeBytes: photo.size, uri: photo.uri };
}
