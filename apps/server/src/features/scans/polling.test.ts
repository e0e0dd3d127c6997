import { PassThrough, Readable } from 'node:stream';
import { minuteMs } from '@pontiva/domain/calendar';
import { expect, test, vi } from 'vitest';
import { linkStandIn, postScan, strayFiles } from '../../../test/scans';
import { useTestServer } from '../../../test/server';
import { pollEveryLab, pollLab } from './polling';

const server = useTestServer();

const fileOf = (name) => ({ name, open: vi.fn(() => Readable.from(Buffer.from(name))) });
const minutesAgo = (minutes) => new Date(Date.now() - minutes * minuteMs);
const scansOf = async (lab) => (await lab.admin.get('/scans')).items;
const accountOf = async (lab) => (await lab.admin.get('/scanner')).account;

function halfSent() {
  const stream = new PassThrough();
  stream.write('half of a file');
  return stream;
}

test('linking fetches the fixed scans, and the key can never be another lab’s', async () => {
  const [lab, other] = [await server.newLab(), await server.newLab()];
  const link = { accountKey: 'a-secret-key' };
  expect(await lab.admin.put('/scanner', link)).toMatchObject({ account: { checking: true } });
  await server.jobsSettled();
  expect(await scansOf(lab)).toHaveLength(3);
  expect(await accountOf(lab)).toEqual({
    checking: false,
    lastGoodPollAt: expect.any(String),
    lastError: null,
    lastErrorAt: null,
  });
  expect(JSON.stringify(await server.sql('select * from scanner_accounts'))).not.toContain(
    link.accountKey,
  );

  const taken = { status: 409, errors: { accountKey: expect.stringContaining('another lab') } };
  expect(await other.admin.refused('put', '/scanner', link)).toMatchObject(taken);
  await lab.admin.delete('/scanner');
  expect(await accountOf(lab)).toBeNull();
  expect(await lab.admin.refused('post', '/scanner/check')).toMatchObject({
    code: 'scanner_not_linked',
  });
  expect(await other.admin.refused('put', '/scanner', link)).toMatchObject(taken);

  await lab.admin.put('/scanner', link);
  await server.jobsSettled();
  expect(await scansOf(lab)).toHaveLength(3);
  expect(await scansOf(other)).toEqual([]);
});

test('rounds on two servers give each linked lab its own scans, downloaded once', async () => {
  const [lab, other, unlinked] = [
    await server.newLab(),
    await server.newLab(),
    await server.newLab(),
  ];
  const file = fileOf('upper.stl');
  for (const each of [lab, other, unlinked]) {
    const account = await linkStandIn(server, each);
    account.repeat(account.add({ externalId: each.id, files: [file] }));
  }
  await unlinked.admin.delete('/scanner');

  server.clock.advance(minuteMs);
  await Promise.all([pollEveryLab(server.runtime), pollEveryLab(server.runtime)]);
  expect(await scansOf(lab)).toMatchObject([{ externalId: lab.id }]);
  expect(await scansOf(other)).toMatchObject([{ externalId: other.id }]);
  expect(await scansOf(unlinked)).toEqual([]);
  expect(file.open).toHaveBeenCalledTimes(2);
});

test.each([
  ['stall', 'did not answer'],
  ['refuse', 'refused'],
])('a source told to %s leaves the inbox as it was, and is tried again', async (manner, words) => {
  const lab = await server.newLab();
  const account = await linkStandIn(server, lab);
  const { lastGoodPollAt } = await accountOf(lab);
  account.add({ files: [fileOf('upper.stl')] });
  account.behave(manner);
  await pollLab(server.runtime, lab.id, 20);
  expect(await scansOf(lab)).toEqual([]);
  expect(await accountOf(lab)).toMatchObject({
    lastGoodPollAt,
    lastError: expect.stringContaining(words),
  });

  account.behave('answer');
  server.clock.advance(minuteMs);
  await pollEveryLab(server.runtime);
  expect(await scansOf(lab)).toHaveLength(1);
});

test('a bad scan holds back none of the rest, and `since` waits for it', async () => {
  const lab = await server.newLab();
  const account = await linkStandIn(server, lab);
  const stalling = fileOf('lower.stl');
  stalling.open.mockImplementationOnce(halfSent);
  const early = account.add({
    receivedAt: minutesAgo(30),
    files: [fileOf('a.stl')],
    patientRef: 'x'.repeat(60),
  });
  const bad = account.add({ receivedAt: minutesAgo(20), files: [fileOf('upper.stl'), stalling] });
  const late = account.add({ receivedAt: minutesAgo(10), files: [fileOf('b.stl')] });

  await pollLab(server.runtime, lab.id, 100);
  expect(await scansOf(lab)).toMatchObject([
    { externalId: late.externalId },
    { patientRef: 'x'.repeat(40) },
  ]);
  expect((await accountOf(lab)).lastError).toContain('One scan could not be stored');
  expect(await strayFiles(server)).toEqual([]);

  await pollLab(server.runtime, lab.id);
  expect(account.asked.at(-1)).toEqual(early.receivedAt);
  expect((await scansOf(lab))[0]).toMatchObject({
    externalId: bad.externalId,
    files: { length: 2 },
  });

  account.add({ files: [] });
  await pollLab(server.runtime, lab.id);
  expect(account.asked.at(-1)).toEqual(late.receivedAt);
  expect((await accountOf(lab)).lastError).toContain('It has no files');
});

test('a poll that stops halfway leaves nothing, and the next makes one order with all its files', async () => {
  const lab = await server.newLab();
  const account = await linkStandIn(server, lab);
  const { body: seed } = await postScan(lab.admin, { scannerClinicId: 'C1' });
  await lab.admin.post(`/scans/${seed.id}/match`, { clientId: (await lab.addClient()).id });
  const [second, frozen] = [fileOf('lower.stl'), halfSent()];
  second.open.mockImplementationOnce(() => frozen);
  account.add({ scannerClinicId: 'C1', files: [fileOf('upper.stl'), second] });

  // Until the stream ends this round gets no further, like one whose server has died.
  server.clock.advance(minuteMs);
  const stopped = pollEveryLab(server.runtime);
  await expect.poll(() => second.open).toHaveBeenCalled();
  expect(await scansOf(lab)).toMatchObject([{ id: seed.id }]);

  server.clock.advance(11 * minuteMs);
  await pollEveryLab(server.runtime);
  const [scan] = await scansOf(lab);
  frozen.end();
  await stopped;
  expect(await scansOf(lab)).toHaveLength(2);
  expect((await lab.admin.get('/orders')).items).toHaveLength(1);
  expect((await lab.admin.get(`/orders/${scan.orderId}`)).attachments).toMatchObject([
    { name: 'upper.stl', sizeBytes: 9 },
    { name: 'lower.stl', sizeBytes: 9 },
  ]);
});
