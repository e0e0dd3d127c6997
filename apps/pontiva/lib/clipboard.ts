import { setStringAsync } from 'expo-clipboard';
import { flashToast } from './feedback';

/** Copies the text, and says whether that worked: a browser may refuse. */
export async function copyAndSay(text: string, confirmation: string): Promise<void> {
  const copied = await setStringAsync(text).catch(() => false);
  flashToast({
    text: copied ? confirmation : 'Select the text and copy it yourself.',
    failed: !copied,
  });
}
