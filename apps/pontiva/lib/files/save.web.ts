import { sendRequest } from '@pontiva/queries/transport';
import { isAxiosError } from 'axios';

const linkLifeMs = 60_000;

export async function saveFromApi(path: string, name: string): Promise<void> {
  const blob = await sendRequest<Blob>({ url: path, responseType: 'blob', timeout: 0 }).catch(
    async (error: unknown) => {
      // A refusal arrives as a blob too.
      const response = isAxiosError<unknown>(error) ? error.response : undefined;
      if (response?.data instanceof Blob && response.data.type.includes('json'))
        response.data = JSON.parse(await response.data.text());
      throw error;
    },
  );
  const href = URL.createObjectURL(new Blob([blob], { type: 'application/octet-stream' }));
  Object.assign(document.createElement('a'), { href, download: name }).click();
  setTimeout(() => URL.revokeObjectURL(href), linkLifeMs);
}
