import { once } from 'node:events';
import { request as httpRequest } from 'node:http';
import { Readable } from 'node:stream';
import { json } from 'node:stream/consumers';

export const megabyte = 1024 ** 2;

export function* zeros(bytes) {
  const chunk = Buffer.alloc(megabyte);
  for (let left = bytes; left > 0; left -= megabyte) yield chunk.subarray(0, left);
}

/** Streams one file. With `statedBytes` the request says its length beforehand, as a browser's does. */
export async function streamFile(server, { accessToken }, address, chunks, statedBytes) {
  const opening =
    '--cut\r\nContent-Disposition: form-data; name="file"; filename="case.bin"\r\n\r\n';
  const closing = '\r\n--cut--\r\n';
  const request = httpRequest(`${server.url}/api${address}`, {
    method: 'POST',
    headers: {
      Authorization: `Bearer ${accessToken}`,
      'Content-Type': 'multipart/form-data; boundary=cut',
      ...(statedBytes && { 'Content-Length': opening.length + statedBytes + closing.length }),
    },
  });
  async function* form() {
    yield opening;
    yield* chunks;
    yield closing;
  }
  Readable.from(form()).pipe(request);
  const [response] = await once(request, 'response');
  const body = await json(response);
  request.on('error', () => undefined).destroy();
  return { status: response.statusCode, body };
}
