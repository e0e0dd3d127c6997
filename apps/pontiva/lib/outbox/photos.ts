import { Directory, File, Paths } from 'expo-file-system';
import type { LocalFile } from '../files/local-file';
import type { QueuedPhoto } from './changes';
import { PhotosLost } from './courier';

// A picker leaves its files in the cache folder, which the system may empty.
const folderOf = (commentId: string): Directory =>
  new Directory(Paths.document, 'outbox', commentId);

export async function keepPhotos(commentId: string, photos: LocalFile[]): Promise<void> {
  const folder = folderOf(commentId);
  folder.create({ intermediates: true });
  for (const [place, { uri }] of photos.entries())
    await new File(uri).copy(new File(folder, String(place)));
}

export function keptPhotos(commentId: string, photos: QueuedPhoto[]): Promise<LocalFile[]> {
  const folder = folderOf(commentId);
  if (!folder.exists) return Promise.reject(new PhotosLost());
  return Promise.resolve(
    photos.map((photo, place) => ({ ...photo, uri: new File(folder, String(place)).uri })),
  );
}

export function dropPhotos(commentId: string): Promise<void> {
  const folder = folderOf(commentId);
  if (folder.exists) folder.delete();
  return Promise.resolve();
}
