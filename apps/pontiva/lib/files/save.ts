import { getIdentity } from '@pontiva/queries/auth';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { usableAccessToken } from '../login/actions';
import { apiRoot } from '../requests';

/** Fetches a file from the API, by its path and query, and offers it to other apps and the printer. */
export async function saveFromApi(path: string, name: string): Promise<void> {
  // The download goes around axios, so a call through it first renews an expired token.
  await getIdentity();
  const file = await File.downloadFileAsync(
    apiRoot() + path,
    new File(Paths.cache, name.replace(/[/\\]/g, '-')),
    {
      headers: { Authorization: `Bearer ${await usableAccessToken()}` },
      idempotent: true,
    },
  );
  await shareAsync(file.uri);
}
