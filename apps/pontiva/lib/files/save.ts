import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { downloadFromApi } from './download';

/** Fetches a file from the API, by its path and query, and offers it to other apps and the printer. */
export async function saveFromApi(path: string, name: string): Promise<void> {
  // Android takes none of these in a file's address, and expo-file-system does not escape them.
  const file = new File(Paths.cache, name.replace(/[/\\[\]|^]/g, '-'));
  await downloadFromApi(path, file);
  await shareAsync(file.uri);
}
