import { mkdir, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import supertest from 'supertest';
import { afterAll, expect, test } from 'vitest';
import { addCompressedCopies } from '../../../../scripts/compression';
import { useTestServer } from '../../test/server';
import { exportedWebApp } from './web-app';

const exported = [
  'index.html',
  'sw.js',
  '_expo/entry-0f.js',
  'assets/@fonts/Inter.0f.ttf',
  'assets/reader.0f.wasm',
];
const folder = await mkdtemp(path.join(tmpdir(), '.pontiva-web-'));
for (const name of exported) {
  await mkdir(path.dirname(path.join(folder, name)), { recursive: true });
  await writeFile(path.join(folder, name), `content of ${name}`);
}
await addCompressedCopies(folder);
afterAll(() => rm(folder, { recursive: true }));

const plain = useTestServer({ webApp: exportedWebApp(folder) });
const proxied = useTestServer({
  webApp: exportedWebApp(folder),
  settings: { publicUrl: 'https://lab.example', trustedProxies: ['loopback'] },
});

const ask = (server, address, encodings = 'identity') =>
  supertest(server.url).get(address).set('Accept-Encoding', encodings);

test('files go out compressed, and only those with a hash in their name are cached', async () => {
  const forever = 'public, max-age=31536000, immutable';
  for (const [address, type, lifetime] of [
    ['/', 'text/html', 'no-cache'],
    ['/orders/17?tab=files', 'text/html', 'no-cache'],
    ['/sw.js', 'javascript', 'no-cache'],
    ['/_expo/entry-0f.js', 'javascript', forever],
    ['/assets/@fonts/Inter.0f.ttf', 'font/ttf', forever],
    ['/assets/reader.0f.wasm', 'application/wasm', forever],
  ]) {
    for (const [encodings, chosen] of [
      ['gzip, deflate, br', 'br'],
      ['gzip, deflate', 'gzip'],
      [],
    ]) {
      const { status, headers } = await ask(plain, address, encodings);
      expect([status, headers['content-encoding'], headers['cache-control']]).toEqual([
        200,
        chosen,
        lifetime,
      ]);
      expect(headers['content-type']).toContain(type);
    }
  }
  expect((await ask(plain, '/orders/17', 'gzip')).text).toBe('content of index.html');
  const { status, headers } = await ask(plain, '/_expo/entry-of-an-old-release.js');
  expect([status, headers['cache-control']]).toEqual([404, undefined]);
});

test('the content policy names no other host, and only TLS brings the headers that need it', async () => {
  const [{ headers }, overTls] = [await ask(plain, '/'), (await ask(proxied, '/')).headers];
  expect(headers['content-security-policy']).toContain("default-src 'self'");
  expect(headers['content-security-policy']).not.toMatch(/https?:|\*|'unsafe-eval'|upgrade/);
  expect(overTls['content-security-policy']).toBe(headers['content-security-policy']);
  expect(headers).not.toHaveProperty('strict-transport-security');
  expect(overTls['strict-transport-security']).toBe('max-age=31536000');
  expect((await ask(plain, '/api/health')).headers).toMatchObject({
    'x-content-type-options': 'nosniff',
    'x-frame-options': 'DENY',
    'referrer-policy': 'no-referrer',
  });
});

test('limits count the address that a trusted proxy saw, and never one that the caller claims', async () => {
  const guess = async (server, forwardedFor) =>
    (
      await server.stranger
        .request('post', '/auth/sign-in')
        .set('X-Forwarded-For', forwardedFor)
        .send({ email: 'nobody@lab.example', password: 'not the password' })
    ).status;
  for (let tries = 0; tries < 10; tries++) {
    expect(await guess(plain, `192.0.2.${tries}`)).toBe(401);
    expect(await guess(proxied, `192.0.2.${tries}, 203.0.113.1`)).toBe(401);
  }
  expect(await guess(plain, '192.0.2.99')).toBe(429);
  expect(await guess(proxied, '192.0.2.99, 203.0.113.1')).toBe(429);
  expect(await guess(proxied, '203.0.113.2')).toBe(401);
});
