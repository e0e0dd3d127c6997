import { minuteMs } from '@pontiva/domain/calendar';
import { sendRequest } from '@pontiva/queries/transport';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';

function asDataUri(bytes: Blob): Promise<string> {
  return new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(reader.result as string);
    reader.onerror = () => reject(new Error('The picture could not be read.'));
    reader.readAsDataURL(bytes);
  });
}

/**
 * An address that an image can show, for a picture that never changes under the same `params`.
 * An image can't renew a login, so the bytes come by axios.
 */
export function usePicture(url: string, params: Record<string, string>): UseQueryResult<string> {
  return useQuery({
    queryKey: [url, params],
    queryFn: ({ signal }) =>
      sendRequest<Blob>({ url, params, responseType: 'blob', timeout: 2 * minuteMs, signal }).then(
        asDataUri,
      ),
    staleTime: 'static',
    gcTime: 5 * minuteMs,
    meta: { fleeting: true },
  });
}
