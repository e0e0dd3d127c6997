// What a member has begun on this device, and a reload or a restart must not lose.
import AsyncStorage from '@react-native-async-storage/async-storage';
import { dropCopies } from './files/copies';
import { signedInMemberId } from './login/state';
import { parseStored } from './stored';

/** Where the signed-in member's work on `topic` is stored, and any copy of a file that goes with it. */
export const placeInHand = (topic: string): string =>
  `pontiva.in-hand.${signedInMemberId()}.${topic}`;

export async function placesInHand(topicStart: string): Promise<string[]> {
  const prefix = placeInHand(topicStart);
  return (await AsyncStorage.getAllKeys()).filter((place) => place.startsWith(prefix));
}

export async function emptyPlace(place: string): Promise<void> {
  await AsyncStorage.removeItem(place);
  await dropCopies(place);
}

/** `null` forgets it. On a full device it lasts only as long as the app stays open. */
export function keepInHand(topic: string, work: object | null): void {
  const place = placeInHand(topic);
  const storing = work
    ? AsyncStorage.setItem(place, JSON.stringify(work))
    : AsyncStorage.removeItem(place);
  storing.catch(() => undefined);
}

export async function workInHand<Work>(topic: string): Promise<Work | null> {
  return parseStored(await AsyncStorage.getItem(placeInHand(topic)));
}

/** Call it while the member is still signed in. */
export async function forgetWorkInHand(): Promise<void> {
  await Promise.all((await placesInHand('')).map(emptyPlace));
}
