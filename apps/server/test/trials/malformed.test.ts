import { gzipSync } from 'node:zlib';
import { beforeAll, expect, test } from 'vitest';
import { smallSampleLab } from '../../../../dev/sample-requests/sample-lab';
import { sampleOfEachOperation } from '../../../../dev/sample-requests/samples';
import { encodeCall } from '../../../../dev/sample-requests/wire';
import { actorAt } from '../actor';
import { useTestServer } from '../server';
import { api, faultIn, send, sendEncoded } from './calls';

const server = useTestServer();
const samples = sampleOfEachOperation();
let lab;

beforeAll(async () => {
  lab = await smallSampleLab(server);
});

const samplesWhere = (wanted) => samples.filter(({ stated }) => wanted(stated));
const validCall = async (stated) =>
  encodeCall(stated, await samples.find((sample) => sample.stated === stated).prepare(lab));

/** The status of a call that was altered on the wire, whose reply must be sound. */
async function statusOf(call, { headers, ...changes }, label) {
  const altered = { ...call, ...changes, headers: { ...call.headers, ...headers } };
  const reply = await sendEncoded(server, altered);
  expect.soft(faultIn(reply), `${call.path} ${label}`).toBeUndefined();
  return reply.status;
}

const unreadableBodies = {
  'cut short': { content: '{"name": "Qu' },
  'not an object': { content: '"Quay"' },
  'a list': { content: '[]' },
  'not text': { content: Buffer.from([0xff, 0xfe, 0, 0x80]) },
  'nested 100,000 deep': { content: `{"text":${'['.repeat(1e5)}${']'.repeat(1e5)}}` },
  'in an unknown charset': { headers: { 'Content-Type': 'application/json; charset=koi9' } },
  'sent as a form': { headers: { 'Content-Type': 'application/x-www-form-urlencoded' } },
  'of a broken media type': { headers: { 'Content-Type': ';;=' } },
  'falsely called gzip': { headers: { 'Content-Encoding': 'gzip' } },
  'a gzip bomb': {
    headers: { 'Content-Encoding': 'gzip' },
    content: gzipSync(Buffer.alloc(2e7, ' ')),
  },
};

test.for(Object.entries(unreadableBodies))(
  'a body that is %s is refused',
  async ([what, changes]) => {
    // The last two need no field, so they would succeed if the body were passed over.
    for (const stated of [api.signIn, api.addComment, api.editLab, api.voidEntry])
      expect
        .soft(await statusOf(await validCall(stated), changes, what), stated.path)
        .toBeOneOf([400, 413]);
  },
);

test('a list of 300,000 wrong items is refused without a look at each', async () => {
  const body = { lab: { workingDays: Array(300_000).fill('') } };
  const { json } = await send(server, api.signUp, { body });
  expect(json).toMatchObject({ status: 400, detail: 'A body holds at most 30,000 values.' });
});

test('a path that is badly percent-encoded finds nothing', async () => {
  const breakages = ['%', '%zz', '%00', '%C0%AF', '%ED%A0%80', '..%2F..%2Flab'];
  for (const [index, { stated }] of samplesWhere(({ path }) => path.includes('{')).entries()) {
    const path = `/api${stated.path.replace(/\{\w+\}/g, breakages[index % breakages.length])}`;
    const call = await encodeCall(stated, { by: lab.admin });
    expect(await statusOf(call, { path }, path)).toBeOneOf([400, 403, 404]);
  }
});

test('a query may be repeated, nested or badly percent-encoded', async () => {
  const breakages = [
    (key) => `${key}=1&${key}=2`,
    (key) => `${key}=%ED%A0%80%zz%&${key}[a][]=1&__proto__[${key}]=1`,
  ];
  for (const { stated } of samplesWhere(({ query }) => query)) {
    const call = await validCall(stated);
    for (const broken of breakages) {
      const more = Object.keys(stated.query.shape).map(broken).join('&');
      await statusOf(
        call,
        { path: `${call.path}${call.path.includes('?') ? '&' : '?'}${more}` },
        more,
      );
    }
  }
});

const part = (disposition, content = 'x') =>
  `--B\r\nContent-Disposition: form-data; ${disposition}\r\n\r\n${content}\r\n`;

test.for(samplesWhere(({ upload }) => upload))('broken multipart to $name', async ({ stated }) => {
  const call = await validCall(stated);
  const file = (name, content) => part(`name="${stated.upload.field}"; ${name}`, content);
  const sound = file('filename="a.stl"');
  const sent = (content, mediaType = 'multipart/form-data; boundary=B') =>
    statusOf(
      call,
      {
        content: Buffer.from(content, 'latin1'),
        headers: { 'Content-Type': mediaType, 'Idempotency-Key': '' },
      },
      JSON.stringify(content.slice(0, 120)),
    );

  expect(await sent(`${sound}--B--`, 'multipart/form-data')).toBe(400);
  for (const content of [
    '',
    sound,
    '--B\r\n no header\r\n\r\nx\r\n--B--',
    `${part('name="other"; filename="a.stl"')}--B--`,
    `${part('name=""')}${sound}--B--`,
    `${sound.repeat(stated.upload.maxFiles + 1)}--B--`,
    `${part('name="a"').repeat(60)}${sound}--B--`,
    `${part('name="headingRow[99999999]"')}${sound}--B--`,
    `${part(`name="a${'[a]'.repeat(3000)}"`)}${sound}--B--`,
  ])
    expect.soft(await sent(content), content.slice(0, 80)).toBe(400);

  for (const odd of [
    file('filename="../../etc/passwd"'),
    file("filename*=utf-8''%00%0d%0a%ED%A0%80"),
    file(`filename="${'\xff'.repeat(5000)}.zip"`, 'PK\x03\x04'),
    file('filename="empty.xlsx"', ''),
    file('filename="a.png"\r\nContent-Type: x/"', '\x89PNG\r\n\x1a\n\0\0'),
  ])
    await sent(`${odd}--B--`);
});

test('odd headers are served or plainly refused', async () => {
  const oddHeaders = [
    { Authorization: 'Bearer' },
    { Authorization: 'Bearer \xff.\xfe.\xfd' },
    { Authorization: '', Cookie: 'pontiva_refresh=j:{"a":1}; pontiva_pass=j:[]; =%zz' },
    { 'Idempotency-Key': '\xff'.repeat(200) },
    { 'Idempotency-Key': 'k'.repeat(201) },
    { 'User-Agent': '\xff('.repeat(3000), 'X-Forwarded-For': 'not an address' },
    { Range: 'bytes=999999999-' },
    { 'If-Match': '"another"' },
    { Padding: 'x'.repeat(20_000) },
  ];
  for (const stated of [api.signIn, api.addComment, api.fetchStoredFile]) {
    const call = await validCall(stated);
    for (const headers of oddHeaders) await statusOf(call, { headers }, Object.keys(headers));
  }
  for (const stated of [api.refreshLogin, api.exportWholeLab]) {
    const call = await encodeCall(stated, { by: null });
    expect(await statusOf(call, { headers: oddHeaders[2] })).toBe(401);
  }
});

test('a socket with an odd token is turned away', async () => {
  for (const accessToken of [null, 5, [], { toString: 1 }, 'a\0b'])
    await expect(actorAt(server.url, { accessToken }).listen()).rejects.toThrow('signed_out');
});
