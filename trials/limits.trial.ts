import { setTimeout as pause } from 'node:timers/promises';
import sharp from 'sharp';
import { expect, onTestFinished, test } from 'vitest';
import { postScan, strayFiles, zipClaimingSize, zipOf } from '../apps/server/test/scans';
import { catchMail } from '../dev/mail-catcher';
import { millisecondsFor, printFigures } from './support/figures';
import { openSite, runProgram } from './support/site';
import { megabyte, streamFile, zeros } from './support/uploads';

const gigabyte = 1024 * megabyte;

async function cappedServer() {
  const site = await openSite();
  const server = await site.launch();
  const lab = await server.newLab();
  return { site, server, lab, admin: lab.admin, order: await lab.addOrder() };
}

/** The most that the server's resident memory grows by during `work`, in megabytes. */
async function memoryAddedBy({ pid }, work) {
  const resident = async () => (await runProgram('ps', ['-o', 'rss=', '-p', pid])).stdout / 1024;
  const samples = [await resident()];
  const finished = work().then(() => true);
  do samples.push(await resident());
  while (!(await Promise.race([finished, pause(200)])));
  return Math.round(Math.max(...samples) - samples[0]);
}

const clientsFile = (rows) =>
  Buffer.from(
    [
      'Clinic name,Contact name',
      ...Array.from({ length: rows }, (_, row) => `Clinic ${row},Desk`),
    ].join('\n'),
  );

/** A small JPEG whose header states a far larger picture. */
async function photoClaimingSide(pixels) {
  const create = { width: 16, height: 16, channels: 3, background: 'white' };
  const photo = await sharp({ create }).jpeg().toBuffer();
  const frame = photo.indexOf('ffc0', 0, 'hex');
  for (const offset of [5, 7]) photo.writeUInt16BE(pixels, frame + offset);
  return photo;
}

test('a 1 GB file goes up and comes down in under 100 MB of memory', async () => {
  const { site, server, admin, order } = await cappedServer();
  const address = `/orders/${order.id}/attachments`;
  let [sent, took, received] = [undefined, 0, 0];
  const up = await memoryAddedBy(server, async () => {
    took = await millisecondsFor(
      async () => (sent = await streamFile(server, admin, address, zeros(gigabyte), gigabyte)),
    );
  });
  expect(sent).toMatchObject({ status: 201, body: { sizeBytes: gigabyte } });

  const down = await memoryAddedBy(server, async () => {
    const { body } = await fetch(`${server.url}/api/files/${sent.body.id}`, {
      headers: { Authorization: `Bearer ${admin.accessToken}` },
    });
    for await (const chunk of body) received += chunk.length;
  });
  expect(received).toBe(gigabyte);
  printFigures({
    'The upload adds': `${up} MB, and takes ${took} ms`,
    'The download adds': `${down} MB`,
  });
  expect(Math.max(up, down)).toBeLessThan(100);

  await admin.delete(`/files/${sent.body.id}`);
  const unannounced = await streamFile(server, admin, address, zeros(gigabyte + 1));
  expect(unannounced).toMatchObject({
    status: 413,
    body: { detail: expect.stringContaining('1 GB') },
  });
  await expect.poll(() => strayFiles(site)).toEqual([]);
});

test('past each limit comes a quick refusal that names it', async () => {
  const { site, server, admin, order } = await cappedServer();
  const line = { serviceId: order.lines[0].serviceId, qty: 1, teeth: [11] };
  const entry = {
    kind: 'payable',
    dueDate: '2030-01-01',
    description: 'Mill',
    counterparty: 'Depot',
    category: 'Machines',
  };
  const comment = (photo) =>
    admin.request('post', `/orders/${order.id}/comments`).attach('photos', photo, 'photo.jpg');
  const importing = (file) =>
    admin.request('post', '/imports/clients').attach('file', file, 'clients.csv');
  const scan = (zip) => postScan(admin, {}, { 'case.zip': zip });
  const [smallPhoto, vastPhoto] = [await photoClaimingSide(16), await photoClaimingSide(14_200)];
  const crowdedZip = await zipOf(
    Object.fromEntries(Array.from({ length: 501 }, (_, name) => [`${name}.stl`, 'x'])),
  );
  const vastZip = await zipClaimingSize(2 * gigabyte + 1);

  const excesses = {
    '1 MB': () => admin.send('post', '/clients', { preferences: 'x'.repeat(megabyte) }),
    '50 lines': () =>
      admin.send('post', '/orders', {
        clientId: order.clientId,
        patientRef: 'P-1',
        lines: Array(51).fill(line),
      }),
    '200 items': () => admin.send('get', '/orders?limit=201'),
    '9,999,999,999.99': () =>
      admin.send('post', '/finance/entries', { ...entry, amount: '10000000000.00' }),
    '1 GB': () =>
      streamFile(
        server,
        admin,
        `/orders/${order.id}/attachments`,
        zeros(2 * gigabyte),
        2 * gigabyte,
      ),
    '50 MB': () => comment(Buffer.concat([smallPhoto], 50 * megabyte + 1)),
    '200 megapixels': () => comment(vastPhoto),
    '500 entries': () => scan(crowdedZip),
    '2 GB': () => scan(vastZip),
    '10 MB': () => importing(Buffer.alloc(10 * megabyte + 1, 'x')),
    '20,000 rows': () => importing(clientsFile(20_001)),
    '10 years': () => admin.send('get', '/reports/cash-by-month?from=2010-01-01&to=2020-01-02'),
  };
  const figures = {};
  for (const [limit, exceed] of Object.entries(excesses)) {
    const took = await millisecondsFor(async () => {
      const { status, body } = await exceed();
      expect(status, limit).toBeOneOf([400, 413]);
      expect(body.detail).toContain(limit);
    });
    expect(took, limit).toBeLessThan(15_000);
    figures[`Past ${limit}, refused in`] = `${took} ms`;
  }
  await expect.poll(() => strayFiles(site)).toEqual([]);
  printFigures(figures);
});

test('the largest import and photo that are allowed fit in the heap', async () => {
  const { server, admin, order } = await cappedServer();
  const importing = (file) =>
    admin.request('post', '/imports/clients?commit=true').attach('file', file, 'clients.csv');
  const create = { width: 14_100, height: 14_100, channels: 3, background: 'white' };
  const photo = await sharp({ create }).jpeg({ optimiseCoding: false }).toBuffer();

  const added = await memoryAddedBy(server, async () => {
    const attaching = admin.request('post', `/orders/${order.id}/attachments`);
    const { body } = await attaching.attach('file', photo, 'photo.jpg');
    await admin.get(`/files/${body.id}?copy=thumbnail`);
    await importing(clientsFile(20_000)).expect(200);
    for (const cell of ['x,', 'x\n'])
      await importing(Buffer.alloc(10 * megabyte, cell)).expect(413);
  });
  expect(await admin.get('/health')).toEqual({ status: 'ok' });
  printFigures({ 'One after another they add': `${added} MB` });
});

test('guesses, mailed codes and sign-ups are refused past their rates', async () => {
  const mail = await catchMail();
  onTestFinished(mail.stop);
  const server = await (
    await openSite({ SMTP_URL: mail.url, MAIL_FROM: 'pontiva@lab.example' })
  ).launch();
  const person = (count) => ({
    email: `${count}@lab.example`,
    password: 'long enough',
    displayName: 'Sam',
  });
  const lab = { name: 'Lab', currency: 'EUR', workingDays: [1], timeZone: 'UTC' };

  for (const [address, bodyFor, allowed] of [
    ['/auth/sign-in', () => person(0), 10],
    ['/auth/invite-offer', () => ({ inviteCode: 'AAAAAAAA' }), 10],
    ['/auth/sign-in-code', () => ({ email: person(0).email }), 5],
    ['/auth/sign-up', (count) => ({ ...person(count), lab }), 60],
  ]) {
    const send = (count) => server.as({}).send('post', address, bodyFor(count));
    for (let count = 0; count < allowed; count++)
      expect((await send(count)).status, address).toBeLessThan(429);
    expect((await send(allowed)).body).toMatchObject({
      status: 429,
      detail: expect.stringContaining(` ${allowed} `),
    });
  }
});
