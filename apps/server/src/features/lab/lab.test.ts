import { existsSync } from 'node:fs';
import { labDraft } from '@pontiva/contract/schemas/lab';
import sharp from 'sharp';
import { expect, test } from 'vitest';
import { useTestServer } from '../../../test/server';

const server = useTestServer();

test('closed dates are kept once each, in order, and an edit leaves other settings alone', async () => {
  const { admin } = await server.newLab();
  await admin.patch('/lab', {
    closedDates: ['2027-03-29', '2027-03-26', '2027-03-29'],
    taxId: 'PT 1',
  });
  await admin.patch('/lab', { paperSize: 'LETTER' });
  expect(await admin.get('/lab')).toMatchObject({
    closedDates: ['2027-03-26', '2027-03-29'],
    taxId: 'PT 1',
    paperSize: 'LETTER',
  });
  const { errors } = await admin.refused('patch', '/lab', {
    workingDays: [],
    timeZone: 'Mars/Olympus',
    closedDates: ['2027-02-30'],
  });
  expect(Object.keys(errors)).toEqual(['workingDays', 'timeZone', 'closedDates.0']);
});

test.each([
  ['an invoice', async (lab) => lab.deliver(await lab.addOrder())],
  [
    'a prepayment',
    async (lab) =>
      lab.admin.post('/finance/payments', { clientId: (await lab.addClient()).id, amount: '5' }),
  ],
])('%s fixes the currency', async (_, recordMoney) => {
  const lab = await server.newLab();
  await lab.admin.patch('/lab', { currency: 'eur' });
  await recordMoney(lab);
  await lab.admin.patch('/lab', { currency: 'EUR', name: 'Quay Lab' });
  expect((await lab.admin.refused('patch', '/lab', { currency: 'USD' })).code).toBe(
    'currency_fixed',
  );
  expect(await lab.admin.get('/lab')).toMatchObject({ currency: 'EUR', currencyFixed: true });
});

test("a logo is redrawn as a small PNG, and served only to the lab's members", async () => {
  const lab = await server.newLab();
  const upload = (bytes) =>
    lab.admin.request('post', '/lab/logo').attach('file', bytes, 'logo.png');
  const photo = sharp({ create: { width: 1800, height: 600, channels: 3, background: 'navy' } });
  const { logoKey } = (await upload(await photo.jpeg().toBuffer())).body;

  for (const text of [
    'not a picture',
    '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>',
  ])
    expect((await upload(Buffer.from(text))).body.errors.file).toContain('PNG, JPEG or WebP');
  const served = await (await lab.addMember('technician')).get('/lab/logo');
  expect(await sharp(served).metadata()).toMatchObject({ format: 'png', width: 900, height: 300 });
  expect((await server.stranger.refused('get', '/lab/logo')).status).toBe(401);

  await lab.admin.delete('/lab/logo');
  expect((await lab.admin.refused('get', '/lab/logo')).status).toBe(404);
  await expect.poll(() => existsSync(server.runtime.files.pathOf(logoKey))).toBe(false);
});

test('every currency and time zone on offer is one that a lab may have', async () => {
  const { currencies, timeZones } = await server.stranger.get('/regions');
  expect(currencies).toContainEqual({ code: 'BRL', name: 'Brazilian Real' });
  expect(timeZones).toEqual(expect.arrayContaining(['America/Sao_Paulo', 'Asia/Kolkata', 'UTC']));
  expect(timeZones.filter((zone) => !labDraft.shape.timeZone.safeParse(zone).success)).toEqual([]);
  expect(currencies.filter(({ code }) => !labDraft.shape.currency.safeParse(code).success)).toEqual(
    [],
  );
});
