import { expect, onTestFinished, test } from 'vitest';
import { postScan, strayFiles, zipOf } from '../apps/server/test/scans';
import { catchMail } from '../dev/mail-catcher';
import { millisecondsFor, printFigures } from './support/figures';
import { openSite } from './support/site';
import { megabyte, streamFile, zeros } from './support/uploads';
import { labWithPhone, openSiteWithVendor } from './support/vendor';

const failedJobs = (server) => server.logged('job failed').map(({ job }) => job);
const waitingJobs = (site, name) =>
  site.sql('select from graphile_worker.jobs where task_identifier = $1', [name]);

test('with SMTP down work goes on, and the mail goes out once when it is back', async () => {
  const gone = await catchMail();
  const site = await openSite({ SMTP_URL: gone.url, MAIL_FROM: 'pontiva@lab.example' });
  const server = await site.launch();
  const lab = await server.newLab();
  await gone.stop();

  const email = 'technician@lab.example';
  const { code } = await lab.admin.post('/invites', { role: 'technician', email });
  await expect.poll(() => failedJobs(server)).toContain('deliver_letter');
  expect(await lab.deliver(await lab.addOrder())).toMatchObject({ status: 'delivered' });

  const mail = await catchMail(Number(new URL(gone.url).port));
  onTestFinished(mail.stop);
  const delay = await millisecondsFor(() =>
    expect.poll(() => waitingJobs(site, 'deliver_letter')).toEqual([]),
  );
  expect(mail.to(email)).toMatchObject([{ text: expect.stringContaining(code) }]);
  printFigures({ 'The mail arrives after SMTP is back within': `${delay} ms` });
});

test('a full disk refuses files clearly, keeps no part of them, and stops nothing else', async () => {
  const site = await openSite();
  // The system fails every write past 1 or 2 MB of a file, depending on the shell's block size.
  const server = await site.launch({}, { mostBlocks: 2048 });
  const lab = await server.newLab();
  const order = await lab.addOrder();
  const attach = (bytes) =>
    streamFile(server, lab.admin, `/orders/${order.id}/attachments`, zeros(bytes), bytes);
  const files = { 'upper.stl': 'small enough', 'lower.stl': Buffer.alloc(3 * megabyte) };

  for (const { status, body } of [
    await attach(20 * megabyte),
    await postScan(lab.admin, {}, files),
    await postScan(lab.admin, {}, { 'case.zip': await zipOf(files) }),
  ])
    expect([status, body.code]).toEqual([503, 'storage_failed']);
  expect(await site.sql('select id from attachments union select id from incoming_scans')).toEqual(
    [],
  );
  await expect.poll(() => strayFiles(site)).toEqual([]);

  expect(await attach(1000)).toMatchObject({ status: 201 });
  expect(await lab.deliver(order)).toMatchObject({ status: 'delivered' });
});

test('a stalled scanner and a throwing PushSender hold nothing up, and both catch up', async () => {
  const { site, vendor } = await openSiteWithVendor();
  const scan = {
    externalId: 'S-1',
    scannerClinicId: 'C-1',
    patientRef: 'P-1',
    receivedAt: new Date(),
  };
  vendor.answers = {
    '/scans': (response) => response.end(JSON.stringify([scan])),
    '/file': (response) => response.write('upper'),
    '/push': (response) => response.writeHead(500).end(),
  };
  const server = await site.launch();
  const lab = await labWithPhone(server);
  const inbox = async () => (await lab.admin.get('/scans')).items;
  await lab.admin.put('/scanner', { accountKey: 'key-of-the-lab' });
  await expect.poll(() => vendor.callsTo('/file')).not.toEqual([]);

  await lab.comment();
  expect((await lab.admin.get('/notifications')).items).toMatchObject([{ type: 'comment' }]);
  await expect.poll(() => failedJobs(server)).toContain('push_notice');
  delete vendor.answers['/push'];
  await expect.poll(() => waitingJobs(site, 'push_notice')).toEqual([]);
  expect(vendor.callsTo('/push').at(-1)).toMatchObject({
    orderId: lab.order.id,
    tokens: [`android:${lab.id}`],
  });
  expect(await inbox()).toEqual([]);

  vendor.answers['/file'] = (response) => response.end('upper jaw');
  await expect
    .poll(async () => (await lab.admin.get('/scanner')).account.lastError)
    .toContain('did not answer in time');
  await lab.admin.post('/scanner/check');
  await expect.poll(inbox).toMatchObject([{ externalId: 'S-1', files: [{ sizeBytes: 9 }] }]);
});

test("another server takes over a killed server's job, but never a living one's", async () => {
  const { site, vendor } = await openSiteWithVendor();
  const pushesFor = ({ order }) =>
    vendor.callsTo('/push').filter(({ orderId }) => orderId === order.id);
  vendor.answers['/push'] = () => undefined;
  const doomed = await site.launch();
  const stranded = await labWithPhone(doomed);
  await stranded.comment();
  await expect.poll(() => pushesFor(stranded)).toHaveLength(1);
  // Frozen, it keeps its connections and its job, and takes no other.
  process.kill(doomed.pid, 'SIGSTOP');

  const [living] = await Promise.all([site.launch(), site.launch()]);
  const slow = await labWithPhone(living);
  await slow.comment();
  await expect.poll(() => pushesFor(slow)).toHaveLength(1);

  await doomed.signal('SIGKILL');
  const delay = await millisecondsFor(() => expect.poll(() => pushesFor(stranded)).toHaveLength(2));
  const givenUpOn = () =>
    site.servers
      .flatMap((server) => server.logged('stranded jobs'))
      .flatMap(({ runners }) => runners);
  await expect.poll(() => new Set(givenUpOn()).size).toBe(1);
  expect(pushesFor(slow)).toHaveLength(1);
  printFigures({ 'The job runs again after': `${delay} ms` });
});
