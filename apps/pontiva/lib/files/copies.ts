// A picker leaves its files in the cache folder, which the system may empty. These copies last.
import { Directory, File, Paths } from 'expo-file-system';
import type { FileFacts, LocalFile } from './local-file';

const folderOf = (key: string): Directory => new Directory(Paths.document, 'outbox', key);

export async function keepCopies(key: string, files: LocalFile[]): Promise<void> {
  const folder = folderOf(key);
  folder.create({ intermediates: true });
  for (const [place, { uri }] of files.entries())
    await new File(uri).copy(new File(folder, String(place)));
}

/** Empty if the device no longer has them. */
export function keptCopies(key: string, files: FileFacts[]): Promise<LocalFile[]> {
  const folder = folderOf(key);
  return Promise.resolve(
    folder.exists
      ? files.map((file, place) => ({ ...file, uri: new File(folder, String(place)).uri }))
      : [],
  );
}

export function dropCopies(key: string): Promise<void> {
  const folder = folderOf(key);
  if (folder.exists) folder.delete();
  return Promise.resolve();
}
