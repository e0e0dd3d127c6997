import { randomBytes } from 'node:crypto';
import { readdir, rename, rm, writeFile } from 'node:fs/promises';
import { request } from 'node:http';
import { json } from 'node:stream/consumers';
import { crc32 } from 'node:zlib';
import { limits } from '@pontiva/contract/limits';
import sharp from 'sharp';
import { beforeAll, expect, onTestFinished, test, vi } from 'vitest';
import { heicPhoto, phonePhoto, tellsPlace } from '../../../test/photos';
import { useTestServer } from '../../../test/server';
import { redactingLog } from '../../core/logging';
import { wipeLocation } from './location';

const server = useTestServer({ parts: { log: redactingLog('silent') } });
let lab, dentist, order;

beforeAll(async () => {
  lab = await server.newLab();
  const client = await lab.addClient();
  dentist = await lab.addMember('client', client);
  order = await lab.addOrder({ client });
});

const attach = (bytes, filename, { by = lab.admin, to = order } = {}) =>
  by.request('post', `/orders/${to.id}/attachments`).attach('file', Buffer.from(bytes), filename);
const download = (file, query = '') =>
  dentist.request('get', `/files/${file.id}${query}`).responseType('blob');
const attachedIds = async () =>
  (await dentist.get(`/orders/${order.id}`)).attachments.map(({ id }) => id);
const storedCount = async () =>
  (await readdir(server.filesFolder, { recursive: true, withFileTypes: true })).filter((entry) =>
    entry.isFile(),
  ).length;

/** Announces an upload of `length` bytes, and sends only its start. */
function beginUpload(length) {
  const upload = request(`${server.url}/api/orders/${order.id}/attachments`, {
    method: 'POST',
    headers: {
      authorization: `Bearer ${lab.admin.accessToken}`,
      'content-type': 'multipart/form-data; boundary=edge',
      'content-length': length,
    },
  }).on('error', () => undefined);
  upload.write('--edge\r\nContent-Disposition: form-data; name="file"; filename="a.stl"\r\n\r\n');
  upload.write(randomBytes(1000));
  return upload;
}

test('a 60 MB scan comes back byte for byte, under its own name', async () => {
  const scan = Buffer.alloc(60 * 1024 ** 2, randomBytes(1021));
  const { body: file } = await attach(scan, 'João 上.stl').expect(201);
  expect(file).toMatchObject({
    orderId: order.id,
    name: 'João 上.stl',
    sizeBytes: scan.length,
    url: `/api/files/${file.id}`,
    photo: false,
  });
  expect(await attachedIds()).toContain(file.id);

  const { body, headers } = await download(file).expect(200);
  expect(body.equals(scan)).toBe(true);
  expect(headers['content-disposition']).toContain(`UTF-8''${encodeURIComponent('João 上.stl')}`);
});

test('a file over the limit is refused before it is sent', async () => {
  const upload = beginUpload(2 * limits.fileBytes);
  const response = await new Promise((resolve) => upload.once('response', resolve));
  expect(await json(response)).toMatchObject({
    status: 413,
    detail: 'A file can be at most 1 GB.',
  });
  upload.destroy();
});

test('an upload that is cut halfway leaves nothing behind', async () => {
  const [stored, attached] = [await storedCount(), await attachedIds()];
  const upload = beginUpload(2000);
  await expect.poll(storedCount).toBe(stored + 1);
  upload.destroy();
  await expect.poll(storedCount).toBe(stored);
  expect(await attachedIds()).toEqual(attached);
});

test('a retry after a lost reply attaches and stores the file once', async () => {
  const stored = await storedCount();
  const send = () => attach('solid', 'bite.stl').set('Idempotency-Key', 'bite').expect(201);
  const [first, second] = await Promise.all([send(), send()]);
  expect(second.body).toEqual(first.body);
  expect(await storedCount()).toBe(stored + 1);
});

test('storage that cannot be written gives an error and no attachment', async ({
  onTestFinished,
}) => {
  const [attached, aside] = [await attachedIds(), `${server.filesFolder}-aside`];
  await rename(server.filesFolder, aside);
  await writeFile(server.filesFolder, 'A file where the folder was');
  onTestFinished(() => rm(server.filesFolder).then(() => rename(aside, server.filesFolder)));

  const { body } = await attach(randomBytes(3_000_000), 'upper.stl');
  expect(body).toMatchObject({ status: 503, code: 'storage_failed' });
  expect(await attachedIds()).toEqual(attached);
});

test('malformed uploads are refused at their field, and store nothing', async () => {
  const stored = await storedCount();
  const post = () => lab.admin.request('post', `/orders/${order.id}/attachments`);
  const malformed = [
    post().send({ file: 'text' }),
    post().attach('other', Buffer.from('x'), 'a.stl'),
    attach('x', 'a.stl').attach('file', Buffer.from('y'), 'b.stl'),
    post().type('multipart/form-data').send('no boundary'),
    post()
      .type('multipart/form-data; boundary=edge')
      .send('--edge\r\nContent-Disposition: form-data; name="file"; filename="a"\r\n\r\nno end'),
  ];
  for (const sent of malformed)
    expect((await sent).body).toMatchObject({ status: 400, errors: { file: expect.any(String) } });
  await expect.poll(storedCount).toBe(stored);
});

test.each([
  ['page.html', '<script>alert(1)</script>'],
  ['drawing.svg', '<svg xmlns="http://www.w3.org/2000/svg" onload="alert(1)"/>'],
  ['disguised.png', '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>'],
  ['empty.jpg', ''],
])('%s is only ever a download', async (name, content) => {
  const { body: file } = await attach(content, name).expect(201);
  expect(file.photo).toBe(false);
  expect((await download(file).expect(200)).headers).toMatchObject({
    'content-disposition': expect.stringMatching(/^attachment/),
    'content-security-policy': expect.stringContaining('sandbox'),
    'x-content-type-options': 'nosniff',
  });
  await download(file, '?copy=thumbnail').expect(404);
});

test("a photo's copies are upright, carry no location, and are made once", async () => {
  const photo = await phonePhoto();
  const { body: file } = await attach(photo, 'IMG_1');
  expect(file).toMatchObject({ photo: true, mime: 'image/jpeg' });
  const stored = await storedCount();

  const [thumbnail, viewing] = await Promise.all(
    ['thumbnail', 'viewing', 'viewing'].map(async (copy) =>
      sharp((await download(file, `?copy=${copy}`)).body).metadata(),
    ),
  );
  expect(thumbnail).toMatchObject({ width: 213, height: 320 });
  expect(viewing).toMatchObject({ width: 600, height: 900 });
  expect([thumbnail.exif, viewing.exif]).toEqual([undefined, undefined]);
  expect(await storedCount()).toBe(stored + 2);
});

test("a photo's original comes back with its picture untouched, and without its location", async () => {
  const photo = await phonePhoto();
  const { body } = await download((await attach(photo, 'IMG_3.jpg')).body);
  expect([tellsPlace(photo), tellsPlace(body)]).toEqual([true, false]);
  const pictureOf = (jpeg) => jpeg.subarray(jpeg.indexOf('ICC_PROFILE'));
  expect(pictureOf(body)).toEqual(pictureOf(photo));
});

test('a long photo comes back whole and wiped, on a full disk too', async () => {
  // As in a motion photo, a second place stands far into the file.
  const photo = Buffer.concat([await phonePhoto(), randomBytes(200_000), await phonePhoto()]);
  const { body: file } = await attach(photo, 'IMG_4.jpg');
  const full = vi.spyOn(server.runtime.files, 'write').mockRejectedValue(new Error('ENOSPC'));
  onTestFinished(() => full.mockRestore());
  const { body } = await download(file).expect(200);
  expect([tellsPlace(body), body.equals(wipeLocation(photo))]).toEqual([false, true]);
});

test('a HEIC photo is shown as a JPEG, and a damaged one can still be downloaded', async () => {
  const { body: file } = await attach(heicPhoto, 'IMG_2.HEIC');
  const { body } = await download(file, '?copy=viewing').expect('Content-Type', 'image/jpeg');
  expect(await sharp(body).metadata()).toMatchObject({ format: 'jpeg', width: 96, height: 64 });

  const { body: damaged } = await attach((await phonePhoto()).subarray(0, 40), 'cut.jpg');
  await download(damaged, '?copy=viewing').expect(409);
  await download(damaged).expect(200);
});

test('a photo over 50 MB or 200 megapixels is refused with the limit named', async () => {
  const heavy = Buffer.concat([await phonePhoto()], limits.photoBytes + 1);
  expect((await attach(heavy, 'heavy.jpg')).body).toMatchObject({
    status: 413,
    detail: 'A photo can be at most 50 MB.',
  });

  // A PNG's header holds its width and height, then their checksum.
  const vast = await sharp(await phonePhoto())
    .png()
    .toBuffer();
  vast.writeUInt32BE(15_000, 16);
  vast.writeUInt32BE(15_000, 20);
  vast.writeUInt32BE(crc32(vast.subarray(12, 29)), 29);
  expect((await attach(vast, 'vast.png')).body).toMatchObject({
    status: 413,
    detail: 'A photo can have at most 200 megapixels.',
  });
});

test("a clinic's photo is refused to strangers, and shown to it after its token has expired", async () => {
  const { body: file } = await attach(await phonePhoto(), 'shade.jpg', { by: dentist });
  const outsiders = [
    await lab.addMember('client', await lab.addClient()),
    (await server.newLab()).admin,
  ];
  for (const path of [`/files/${file.id}`, `/files/${file.id}?copy=thumbnail`]) {
    await server.stranger.request('get', path).expect(401);
    for (const outsider of outsiders) await outsider.request('get', path).expect(404);
  }
  for (const by of outsiders) {
    await attach('x', 'a.stl', { by }).expect(404);
    await by.request('delete', `/files/${file.id}`).expect(404);
  }

  const returning = await lab.addMember('client', { id: order.clientId });
  server.clock.advance(2 * 3_600_000);
  await returning.request('get', `/files/${file.id}`).expect(401);
  expect((await returning.send('get', `/files/${file.id}?copy=thumbnail`)).status).toBe(200);
});

test('a wrong file is removed with its copies, by those who may', async () => {
  const [to, stored] = [
    await lab.addOrder({ client: { id: order.clientId } }),
    await storedCount(),
  ];
  const { body: own } = await attach(await phonePhoto(), 'wrong.jpg', { by: dentist, to });
  await download(own, '?copy=thumbnail').expect(200);
  await dentist.delete(`/files/${own.id}`);
  await download(own).expect(404);
  await expect.poll(storedCount).toBe(stored);

  const { body: design } = await attach('x', 'design.stl', { to });
  const { body: scan } = await attach('x', 'scan.stl', { by: dentist, to });
  await dentist.request('delete', `/files/${design.id}`).expect(403);
  await lab.deliver(to);
  await dentist.request('delete', `/files/${scan.id}`).expect(403);
  await lab.admin.request('delete', `/files/${scan.id}`).expect(204);
});
