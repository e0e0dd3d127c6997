// Files that a member has chosen and the server does not have yet.
import AsyncStorage from '@react-native-async-storage/async-storage';
import { onMemberChange } from '../login/state';
import { randomKey } from '../requests';
import { parseStored } from '../stored';
import { warnBeforeClosing } from '../unsaved-work';
import { emptyPlace, placeInHand, placesInHand } from '../work-in-hand';
import { keepCopies, keptCopies } from './copies';
import { factsOf, type FileFacts, type LocalFile } from './local-file';

/** A photo for a comment that is being written, or a file on its way to an order. */
type Purpose = 'photo' | 'upload';

interface Label extends FileFacts {
  purpose: Purpose;
  orderId: string;
  /** Random, and the same after a reload. */
  key: string;
  chosenAt: number;
}

export type FileInHand = LocalFile & Label;

/** A browser holds a file in memory while it makes the copy. */
const largestCopy = 200 * 1024 ** 2;

/** The places of files that a reload would lose: too large, still being copied, or on a full device. */
const uncopied = new Set<string>();
let lastCopy: Promise<unknown> = Promise.resolve();

const placeOf = ({ purpose, orderId, key }: Label): string =>
  placeInHand(`${purpose}.${orderId}.${key}`);

async function copyTo(place: string, file: LocalFile, label: Label): Promise<void> {
  if (file.sizeBytes > largestCopy || !uncopied.has(place)) return;
  await keepCopies(place, [file]);
  await AsyncStorage.setItem(place, JSON.stringify(label));
  const stillWanted = uncopied.delete(place);
  if (!stillWanted) await emptyPlace(place);
}

/** Returns at once, and copies the files to the device one after another. */
export function takeInHand(purpose: Purpose, orderId: string, files: LocalFile[]): FileInHand[] {
  return files.map((file, index) => {
    const [key, chosenAt] = [randomKey(), Date.now() + index];
    const label = { ...factsOf(file), purpose, orderId, key, chosenAt };
    const place = placeOf(label);
    uncopied.add(place);
    lastCopy = lastCopy.then(() => copyTo(place, file, label)).catch(() => undefined);
    return { ...file, ...label };
  });
}

export function letGoOf(file: FileInHand): void {
  const place = placeOf(file);
  if (!uncopied.delete(place)) void emptyPlace(place);
}

/** What an earlier run left, of one order or of all, in the order in which it was chosen. */
export async function filesInHand(purpose: Purpose, orderId = ''): Promise<FileInHand[]> {
  const found: FileInHand[] = [];
  for (const place of await placesInHand(`${purpose}.${orderId}`)) {
    const label = parseStored<Label>(await AsyncStorage.getItem(place));
    if (!label) continue;
    const [copy] = await keptCopies(place, [label]);
    // Another member may have signed in while it was read.
    if (copy && place === placeOf(label)) found.push({ ...label, ...copy });
  }
  return found.sort((one, other) => one.chosenAt - other.chosenAt);
}

warnBeforeClosing(() => uncopied.size > 0);
onMemberChange(() => uncopied.clear());
