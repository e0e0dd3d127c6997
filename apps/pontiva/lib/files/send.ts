import { sendRequest } from '@pontiva/queries/transport';
import type { AxiosRequestConfig } from 'axios';
import type { LocalFile } from './local-file';

interface FileSending extends Pick<
  AxiosRequestConfig<unknown>,
  'signal' | 'headers' | 'onBehalfOf'
> {
  /** Under /api, with any query. */
  path: string;
  field: string;
  files: LocalFile[];
  fields?: Record<string, string | undefined>;
  /** From 0 to 1. */
  onProgress?: (share: number) => void;
}

/** Posts files as multipart, with progress. */
export function sendFiles<Result>({
  path,
  field,
  files,
  fields = {},
  onProgress,
  ...options
}: FileSending): Promise<Result> {
  const form = new FormData();
  for (const [name, value] of Object.entries(fields))
    if (value !== undefined) form.append(name, value);
  for (const { blob, uri, name, mime } of files) {
    // React Native's FormData takes a file's address in place of its bytes.
    form.append(field, blob ?? ({ uri, name, type: mime } as unknown as Blob), name);
  }
  return sendRequest<Result>(
    {
      url: path,
      method: 'POST',
      data: form,
      headers: { 'Content-Type': 'multipart/form-data' },
      timeout: 0,
      onUploadProgress: ({ progress = 0 }) => onProgress?.(progress),
    },
    options,
  );
}
