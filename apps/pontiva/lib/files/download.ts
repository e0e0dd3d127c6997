import { getIdentity } from '@pontiva/queries/auth';
import { sendRequest } from '@pontiva/queries/transport';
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
  try {
    await File.downloadFileAsync(apiRoot() + path, target, {
      ...options,
      headers,
      idempotent: true,
    });
  } catch (error) {
    // Of a refusal the download tells only the status. The same call through axios throws the reason.
    if (/status:? 4\d\d/.test(String(error))) await sendRequest({ url: path });
    throw error;
  }
}
