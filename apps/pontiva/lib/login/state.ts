import type { Identity } from '@pontiva/queries/models';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { createContext, use } from 'react';
import { create } from 'zustand';
import { persist, type PersistStorage, type StorageValue } from 'zustand/middleware';
import { onOtherTabWrite } from '../other-tabs';
import { parseStored } from '../stored';
import { knownServer } from './device';

interface LoginState {
  /** Such as https://lab.example.com. Null until a phone has been told. */
  serverUrl: string | null;
  /** Kept on the device, so that the app opens without a network. */
  identity: Identity | null;
  /** The person signed out, and the server has yet to hear of it. */
  signOutOwed: boolean;
}

const storageName = 'pontiva.login';

/** Has what the first screen needs, before the server has confirmed any of it. */
const isWhole = ({ state: { identity } }: StorageValue<LoginState>): boolean =>
  identity === null || Boolean(identity.member.role && identity.lab.timeZone && identity.account);

// With zustand's own JSON storage, a damaged value would keep the app on its splash screen for good.
const storage: PersistStorage<LoginState> = {
  getItem: async (name) => parseStored(await AsyncStorage.getItem(name), isWhole),
  setItem: (name, value) => AsyncStorage.setItem(name, JSON.stringify(value)),
  removeItem: (name) => AsyncStorage.removeItem(name),
};

export const useLoginState = create(
  persist<LoginState>(() => ({ serverUrl: knownServer, identity: null, signOutOwed: false }), {
    name: storageName,
    storage,
  }),
);

// A browser's tabs share one login.
onOtherTabWrite(storageName, () => void useLoginState.persist.rehydrate());

export const signedInMemberId = (): string | undefined =>
  useLoginState.getState().identity?.member.id;

/** Names what a member may see of a lab. It changes with the member, their role and their client. */
export const reachOf = (identity: Identity | null): string | undefined =>
  identity
    ? [identity.member.id, identity.member.role, identity.member.clientId].join()
    : undefined;

/** For state outside React that the next member on this device must not inherit. */
export function onMemberChange(forget: () => void): void {
  useLoginState.subscribe(({ identity }, before) => {
    if (identity?.member.id !== before.identity?.member.id) forget();
  });
}

export const IdentityContext = createContext<Identity | null>(null);

/** The signed-in member and their lab. Only for screens behind sign-in. */
export function useIdentity(): Identity {
  const identity = use(IdentityContext);
  if (!identity) throw new Error('This screen needs a signed-in member.');
  return identity;
}
