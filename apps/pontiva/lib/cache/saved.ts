import { checkHealth } from '@pontiva/queries/system';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import type { Query } from '@tanstack/react-query';
import {
  persistQueryClient,
  persistQueryClientSave,
  type PersistedClient,
  type Persister,
} from '@tanstack/react-query-persist-client';
import { AppState } from 'react-native';
import { reachOf, useLoginState } from '../login/state';
import { isWithdrawn } from '../problems';
import { runningRelease } from '../release';
import { queryCache } from './client';
import { roomForReads, trimmedJson } from './trimming';

// One key for whoever is signed in, so that a shared device stays within the cap too.
const savedReadsName = 'pontiva.reads';

export const forgetSavedReads = (): Promise<void> => AsyncStorage.removeItem(savedReadsName);

useLoginState.subscribe(({ identity, signOutOwed }, before) => {
  if (reachOf(identity) === reachOf(before.identity)) return;
  queryCache.clear();
  // Every tab does this, since one may have saved again after another signed out.
  if (!identity && signOutOwed) void forgetSavedReads();
});

function worthSaving({ state, meta }: Query): boolean {
  return state.data !== undefined && !isWithdrawn(state) && !meta?.fleeting;
}

type SavedReads = PersistedClient & { release: string };

function toSaved(client: PersistedClient): string {
  const saved: SavedReads = { ...client, release: runningRelease };
  return trimmedJson(saved, roomForReads);
}

/** What another release read may lack fields, so it is used only when the server is out of reach. */
async function fromSaved(json: string): Promise<PersistedClient> {
  const saved = JSON.parse(json) as SavedReads;
  if (saved.release === runningRelease) return saved;
  return checkHealth({ timeout: 2000 }).then(
    () => ({ ...saved, clientState: { queries: [], mutations: [] } }),
    () => saved,
  );
}

function persisterFor(reach: string | undefined): Persister {
  const isCurrent = (): boolean => reach === reachOf(useLoginState.getState().identity);
  return createAsyncStoragePersister({
    key: savedReadsName,
    serialize: toSaved,
    // Saving and restoring take a while, and the member may have left by then.
    deserialize: async (json) => {
      const saved = await fromSaved(json);
      if (!isCurrent()) throw new Error('The member left while their cache was being restored.');
      return saved;
    },
    storage: {
      getItem: (key) => AsyncStorage.getItem(key),
      setItem: (key, json) => isCurrent() && AsyncStorage.setItem(key, json),
      removeItem: forgetSavedReads,
    },
  });
}

/** Restores the member's cache and keeps saving it. Anybody else's is removed. */
export function keepReadsSaved(): [stop: () => void, restored: Promise<void>] {
  const reach = reachOf(useLoginState.getState().identity);
  const options = {
    queryClient: queryCache,
    buster: reach,
    maxAge: Infinity,
    dehydrateOptions: { shouldDehydrateQuery: worthSaving },
  };
  const [stopSaving, restored] = persistQueryClient({ ...options, persister: persisterFor(reach) });
  // A persister saves once a second at most, and a closing app doesn't have that long.
  const appState = AppState.addEventListener('change', (state) => {
    if (state !== 'active')
      void persistQueryClientSave({ ...options, persister: persisterFor(reach) });
  });
  const stop = (): void => {
    stopSaving();
    appState.remove();
  };
  return [stop, restored];
}
