import { getIdentity } from '@pontiva/queries/auth';
import { File, type DownloadOptions } from 'expo-file-system';
import { usableAccessToken } from '../login/actions';
import { apiRoot } from '../requests';

/** On a phone, streams a file from the API, by its path and query, into `target`. */
export async function downloadFromApi(
  path: string,
  target: File,
  options?: Pick<DownloadOptions, 'onProgress' | 'signal'>,
): Promise<void> {
  // The download goes around axios, so a call through it first renews an expired token.
  await getIdentity();
  const headers = { Authorization: `Bearer ${await usableAccessToken()}` };
  await File.downloadFileAsync(apiRoot() + path, target, { ...options, headers, idempotent: true });
}
