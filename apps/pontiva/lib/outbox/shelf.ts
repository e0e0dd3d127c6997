import { parseStored } from '../stored';
import type { QueuedChange } from './changes';

/** The part of AsyncStorage that the outbox uses. */
interface KeyedStorage {
  getAllKeys: () => Promise<readonly string[]>;
  getItem: (key: string) => Promise<string | null>;
  setItem: (key: string, value: string) => Promise<void>;
  removeItem: (key: string) => Promise<void>;
}

export interface Shelf {
  /** The oldest first. */
  list: () => Promise<QueuedChange[]>;
  put: (change: QueuedChange) => Promise<void>;
  remove: (id: string) => Promise<void>;
}

export const shelfPrefix = 'pontiva.outbox.';

const isWhole = (change: QueuedChange): boolean =>
  Boolean(change.id) && Array.isArray(change.kind === 'move' ? change.buildsOn : change.photos);

/** A member's stored changes. Each has its own key, so two tabs never write over each other. */
export function shelfOf(memberId: string, storage: KeyedStorage): Shelf {
  const prefix = `${shelfPrefix}${memberId}.`;
  return {
    list: async () => {
      const keys = (await storage.getAllKeys()).filter((key) => key.startsWith(prefix));
      const stored = await Promise.all(keys.map((key) => storage.getItem(key)));
      return stored
        .flatMap((json) => parseStored(json, isWhole) ?? [])
        .sort((one, other) => one.queuedAt - other.queuedAt || one.id.localeCompare(other.id));
    },
    put: (change) => storage.setItem(prefix + change.id, JSON.stringify(change)),
    remove: (id) => storage.removeItem(prefix + id),
  };
}
