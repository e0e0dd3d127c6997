import { encodedNamesHeader } from '@pontiva/contract/operation';
import * as SecureStore from 'expo-secure-store';
import { Platform } from 'react-native';

const tokenName = 'pontiva.refresh-token';
// A refresh may end after the screen has locked, and a backup must not carry the login to another phone.
const keeping = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

/** A build may come with its server's address. Otherwise the person gives it once. */
export const knownServer: string | null = process.env.EXPO_PUBLIC_SERVER_URL ?? null;
export const choosesServer: boolean = true;
export const refreshCookie: boolean = false;

export const deviceHeaders: Record<string, string> = {
  [encodedNamesHeader]: 'true',
  // Names this phone in the list of signed-in devices.
  'User-Agent': `Pontiva/1 (${Platform.OS === 'ios' ? 'iPhone' : 'Android'})`,
};

export async function heldRefreshToken(): Promise<string | undefined> {
  return (await SecureStore.getItemAsync(tokenName)) ?? undefined;
}

export function holdRefreshToken(token: string | undefined): Promise<void> {
  return token
    ? SecureStore.setItemAsync(tokenName, token, keeping)
    : SecureStore.deleteItemAsync(tokenName);
}
