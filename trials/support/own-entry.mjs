// An entry file such as an operator writes, for a push and scanner service at VENDOR_URL.
import { Readable } from 'node:stream';
import { startPontiva } from '../../apps/server/dist/start.js';

async function call(path, body) {
  const response = await fetch(process.env.VENDOR_URL + path, {
    method: 'POST',
    body: JSON.stringify(body),
  });
  if (!response.ok) throw new Error(`The vendor answered ${response.status}.`);
  return response;
}

await startPontiva({
  pushSender: {
    register: (token) => call('/register', { token }),
    send: (_memberId, title, body, orderId, tokens) =>
      call('/push', { title, body, orderId, tokens }),
  },
  scannerSourceFor: (accountKey) => ({
    async listNew(since) {
      const scans = await (await call('/scans', { accountKey, since })).json();
      const open = async () => Readable.fromWeb((await call('/file', { accountKey })).body);
      return scans.map((scan) => ({
        ...scan,
        receivedAt: new Date(scan.receivedAt),
        files: [{ name: 'upper.stl', open }],
      }));
    },
  }),
});
