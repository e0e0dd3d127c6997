import { once } from 'node:events';
import { createServer } from 'node:http';
import { json } from 'node:stream/consumers';
import { onTestFinished } from 'vitest';
import { openSite } from './site';

/** A site whose servers start from an operator's own entry file, and the service that it calls. */
export async function openSiteWithVendor() {
  const vendor = {
    calls: [],
    callsTo: (path) => vendor.calls.filter((call) => call.path === path),
    /** How each path answers. Any other succeeds at once. */
    answers: {},
  };
  const http = createServer(async (request, response) => {
    vendor.calls.push({ path: request.url, ...(await json(request)) });
    (vendor.answers[request.url] ?? (() => response.end()))(response);
  });
  await once(http.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => http.close().closeAllConnections());

  const site = await openSite({ VENDOR_URL: `http://127.0.0.1:${http.address().port}` });
  const launch = (settings) =>
    site.launch(settings, { command: 'node trials/support/own-entry.mjs' });
  return { site: { ...site, launch }, vendor };
}

/** A lab whose admin has a phone, and a way for its dentist to cause a push to that phone. */
export async function labWithPhone(server) {
  const lab = await server.newLab();
  const client = await lab.addClient();
  const [dentist, order] = [await lab.addMember('client', client), await lab.addOrder({ client })];
  await lab.admin.put('/push-token', { token: `android:${lab.id}` });
  const comment = () => dentist.post(`/orders/${order.id}/comments`, { text: 'Which shade?' });
  return { ...lab, order, comment };
}
