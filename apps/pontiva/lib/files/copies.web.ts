// A picked file only points at the disk, where it may be gone by the time it is sent. These copies last.
import { createStore, del, get, set } from 'idb-keyval';
import type { FileFacts, LocalFile } from './local-file';

const store = createStore('pontiva-outbox', 'photos');
const opened = new Map<string, LocalFile[]>();

export async function keepCopies(key: string, files: LocalFile[]): Promise<void> {
  const copies = await Promise.all(files.map(({ blob }) => new Response(blob).arrayBuffer()));
  await set(key, copies, store);
}

export async function keptCopies(key: string, files: FileFacts[]): Promise<LocalFile[]> {
  const copies = opened.has(key) ? undefined : await get<ArrayBuffer[]>(key, store);
  // Another call may have opened them meanwhile.
  if (copies && !opened.has(key)) {
    const open = (file: FileFacts, place: number): LocalFile => {
      const blob = new Blob(copies.slice(place, place + 1), { type: file.mime });
      return { ...file, blob, uri: URL.createObjectURL(blob) };
    };
    opened.set(key, files.map(open));
  }
  return opened.get(key) ?? [];
}

export async function dropCopies(key: string): Promise<void> {
  for (const { uri } of opened.get(key) ?? []) URL.revokeObjectURL(uri);
  opened.delete(key);
  await del(key, store);
}
