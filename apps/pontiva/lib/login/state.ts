import type { Identity } from '@pontiva/queries/models';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { createContext, use } from 'react';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import { onOtherTabWrite } from '../other-tabs';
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

export const useLoginState = create(
  persist<LoginState>(() => ({ serverUrl: knownServer, identity: null, signOutOwed: false }), {
    name: storageName,
    storage: createJSONStorage(() => AsyncStorage),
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
