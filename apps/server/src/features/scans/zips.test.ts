import { beforeAll, expect, test } from 'vitest';
import { postScan, strayFiles, twoJaws, zipClaimingSize, zipOf } from '../../../test/scans';
import { useTestServer } from '../../../test/server';

const server = useTestServer();
let refusing;
beforeAll(async () => void (refusing = await server.newLab()));

const stored = (files) => zipOf(files, { compress: false });
const altered = async (files, from, to) =>
  Buffer.from((await stored(files)).toString('latin1').replaceAll(from, to), 'latin1');

test('a ZIP is unpacked, and is the same scan as its files dropped loose', async () => {
  const { admin } = await server.newLab();
  const zip = await zipOf({
    'before/jaw.stl': 'lower jaw',
    'after/jaw.stl': 'upper jaw',
    'case/part.dcm': '<HPS/>',
    '__MACOSX/._jaw.stl': 'litter',
  });
  const { body: scan } = await postScan(admin, {}, { 'Case.ZIP': zip }).expect(201);
  expect(scan.files.map((file) => file.name)).toEqual([
    'before - jaw.stl',
    'after - jaw.stl',
    'part.dcm',
  ]);
  expect((await admin.request('get', `/files/${scan.fileIds[2]}`)).body.toString()).toBe('<HPS/>');

  const { body: again } = await postScan(admin, {}, { 'x.dcm': '<HPS/>', ...twoJaws });
  expect(again).toMatchObject({ id: scan.id, repeated: true });
  expect(await strayFiles(server)).toEqual([]);
});

test.each([
  [
    'too many entries',
    413,
    '500 entries',
    () => stored(Object.fromEntries(Array.from({ length: 501 }, (_, n) => [`${n}.stl`, 'x']))),
  ],
  ['too much to unpack', 413, '2 GB', () => zipClaimingSize(3 * 1024 ** 3)],
  ['an entry that is too large', 413, '1 GB', () => zipClaimingSize(1024 ** 3 + 1)],
  ['more bytes than it states', 400, 'damaged', () => zipClaimingSize(10)],
  ['a name that climbs out', 400, 'outside', () => altered({ 'up/a.stl': 'x' }, 'up/', '../')],
  ['an absolute name', 400, 'outside', () => altered({ 'up/a.stl': 'x' }, 'up/', '/x/')],
  ['a changed byte', 400, 'damaged', () => altered(twoJaws, 'lower jaw', 'lower jam')],
  ['no files', 400, 'no files', () => zipOf({})],
  ['only the name of one', 400, 'damaged', () => 'plain text'],
])('a ZIP with %s is refused, and leaves nothing behind', async (_fault, status, words, make) => {
  const { body } = await postScan(
    refusing.admin,
    {},
    { 'bite.stl': 'bite', 'case.zip': await make() },
  );
  expect(body).toMatchObject({ status, detail: expect.stringContaining(words) });
  expect((await refusing.admin.get('/scans')).items).toEqual([]);
  expect(await strayFiles(server)).toEqual([]);
});
