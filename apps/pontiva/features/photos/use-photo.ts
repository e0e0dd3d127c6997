import type { PhotoCopy } from '@pontiva/contract/schemas/attachments';
import { minuteMs } from '@pontiva/domain/calendar';
import { sendRequest } from '@pontiva/queries/transport';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';

function asDataUri(bytes: Blob): Promise<string> {
  return new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(reader.result as string);
    reader.onerror = () => reject(new Error('The photo could not be read.'));
    reader.readAsDataURL(bytes);
  });
}

/** An address that an image can show. An image can't renew a login, so the bytes come by axios. */
export function usePhoto(id: string, copy: PhotoCopy): UseQueryResult<string> {
  const url = `/files/${id}`;
  return useQuery({
    queryKey: [url, copy],
    queryFn: ({ signal }) =>
      sendRequest<Blob>({
        url,
        params: { copy },
        responseType: 'blob',
        timeout: 2 * minuteMs,
        signal,
      }).then(asDataUri),
    staleTime: 'static',
    gcTime: 5 * minuteMs,
    meta: { fleeting: true },
  });
}
