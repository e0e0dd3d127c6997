import { createStore, del, get, set } from 'idb-keyval';
import type { LocalFile } from '../files/local-file';
import type { QueuedPhoto } from './changes';
import { PhotosLost } from './courier';

const store = createStore('pontiva-outbox', 'photos');
const opened = new Map<string, LocalFile[]>();

export async function keepPhotos(commentId: string, photos: LocalFile[]): Promise<void> {
  // A picked file only points at the disk, where it may be gone by the time it is sent.
  const copies = await Promise.all(photos.map(({ blob }) => new Response(blob).arrayBuffer()));
  await set(commentId, copies, store);
}

export async function keptPhotos(commentId: string, photos: QueuedPhoto[]): Promise<LocalFile[]> {
  const known = opened.get(commentId);
  if (known) return known;
  const copies = await get<ArrayBuffer[]>(commentId, store);
  const files =
    opened.get(commentId) ??
    photos.map((photo, place) => {
      const bytes = copies?.[place];
      if (!bytes) throw new PhotosLost();
      const blob = new Blob([bytes], { type: photo.mime });
      return { ...photo, blob, uri: URL.createObjectURL(blob) };
    });
  opened.set(commentId, files);
  return files;
}

export async function dropPhotos(commentId: string): Promise<void> {
  for (const { uri } of opened.get(commentId) ?? []) URL.revokeObjectURL(uri);
  opened.delete(commentId);
  await del(commentId, store);
}
