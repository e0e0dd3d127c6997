// Small things that a member has begun on this device, and that a reload or a restart must not lose.
import AsyncStorage from '@react-native-async-storage/async-storage';
import { useLoginState } from './login/state';

const keyOf = (topic: string): string =>
  `pontiva.in-hand.${useLoginState.getState().identity?.member.id}.${topic}`;

/** `null` forgets it. On a full device it lasts only as long as the app stays open. */
export function keepInHand(topic: string, work: object | null): void {
  const key = keyOf(topic);
  const storing = work
    ? AsyncStorage.setItem(key, JSON.stringify(work))
    : AsyncStorage.removeItem(key);
  storing.catch(() => undefined);
}

export async function workInHand<Work>(topic: string): Promise<Work | null> {
  return JSON.parse((await AsyncStorage.getItem(keyOf(topic))) ?? 'null') as Work | null;
}

/** Call it while the member is still signed in. */
export async function forgetWorkInHand(): Promise<void> {
  const prefix = keyOf('');
  const keys = await AsyncStorage.getAllKeys();
  await AsyncStorage.multiRemove(keys.filter((key) => key.startsWith(prefix)));
}
