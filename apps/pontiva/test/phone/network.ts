// Jest has no network stack of React Native's, so the app's requests leave through Node's.
import { transport } from '@pontiva/queries/transport';
import { AxiosError } from 'axios';
import { File } from 'expo-file-system';
import { transmit } from '../../../../dev/sample-requests/wire';

export const serverUrl = process.env.LAB_SERVER_URL;
/** `behindPortal`: a Wi-Fi sign-in page answers everything. `lapsedToken`: the server no longer takes it. */
export const network = {};
export const mendNetwork = () =>
  Object.assign(network, { up: true, behindPortal: false, lapsedToken: undefined, sent: [] });

const boundary = 'next-part';

function multipartOf(form) {
  const parts = form
    .getParts()
    .flatMap(({ headers, string, uri }) => [
      `--${boundary}\r\n`,
      ...Object.entries(headers).map(([name, value]) => `${name}: ${value}\r\n`),
      '\r\n',
      string ?? new File(uri).bytesSync(),
      '\r\n',
    ]);
  return Buffer.concat([...parts, `--${boundary}--`].map((part) => Buffer.from(part)));
}

/** No other server is ever called. */
async function exchange(address, { method = 'get', headers, data }) {
  network.sent.push({ address, data });
  if (!network.up || !address.startsWith(`${serverUrl}/`)) return undefined;
  if (network.behindPortal) return { status: 200, content: '<h1>Guest Wi-Fi</h1>' };
  if (headers.Authorization === `Bearer ${network.lapsedToken}`) headers.Authorization += 'x';
  const call = { method, path: address.slice(serverUrl.length), headers, content: data };
  if (data instanceof FormData) {
    headers['Content-Type'] = `multipart/form-data; boundary=${boundary}`;
    call.content = multipartOf(data);
  }
  return transmit(serverUrl, call);
}

transport.defaults.adapter = async (config) => {
  const reply = await exchange(transport.getUri(config), {
    ...config,
    headers: config.headers.toJSON(),
  });
  if (!reply) throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
  const body = reply.mediaType?.startsWith('image/')
    ? { headers: { 'content-disposition': 'attachment' }, data: reply }
    : { headers: {}, data: reply.content.toString() };
  const response = { status: reply.status, config, ...body };
  if (reply.status >= 300) throw new AxiosError('Refused', undefined, config, {}, response);
  return response;
};

File.downloadFileAsync = async (address, target, { headers }) => {
  const reply = await exchange(address, { headers });
  if (reply?.status !== 200) throw new Error(`response has status: ${reply?.status}`);
  target.write(new Uint8Array(reply.content));
};

globalThis.FileReader = class {
  readAsDataURL({ mediaType, content }) {
    this.result = `data:${mediaType};base64,${content.toString('base64')}`;
    this.onload();
  }
};
