import { execFile } from 'node:child_process';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';
import { minuteMs } from '@pontiva/domain/calendar';
import { expect, onTestFinished, test } from 'vitest';
import { useTestServer } from '../../../test/server';

const server = useTestServer();
const ask = (email) => server.stranger.send('post', '/auth/sign-in-code', { email });
const enter = async (body) =>
  (await server.stranger.send('post', '/auth/sign-in-with-code', body)).status;
const codeIn = (text) => /is ([A-Z\d]{8})\./.exec(text)[1];

async function mailedCode(email) {
  await ask(email);
  await server.jobsSettled();
  return codeIn(server.mail.to(email).at(-1).text);
}

test('a code is stored hashed, signs in once, and leaves the password alone', async () => {
  const { admin } = await server.newLab();
  const [{ email }, code] = [admin, await mailedCode(admin.email)];
  expect(JSON.stringify(await server.sql('select * from sign_in_codes'))).not.toContain(code);
  const uses = [1, 2].map(() => enter({ email, code: code.toLowerCase(), newPassword: '' }));
  expect((await Promise.all(uses)).sort()).toEqual([200, 400]);
  await server.signInAgain(admin);
  expect((await admin.get('/me/devices')).items).toHaveLength(3);
});

test('a new password set with a code ends every other login', async () => {
  const { admin } = await server.newLab();
  const [{ email }, code] = [admin, await mailedCode(admin.email)];
  expect(await enter({ email, code, newPassword: 'short' })).toBe(400);
  expect(await enter({ email, code, newPassword: 'a new password' })).toBe(200);
  expect((await admin.refused('get', '/me')).status).toBe(401);
  await expect(server.signInAgain(admin)).rejects.toThrow('401');
  await server.signInAgain({ email, password: 'a new password' });
});

test.each([
  [4, 200],
  [5, 400],
])('after %i wrong tries the right code gets %i', async (wrongTries, status) => {
  const { email } = (await server.newLab()).admin;
  const code = await mailedCode(email);
  await Promise.all(Array.from({ length: wrongTries }, () => enter({ email, code: 'AAAAAAAA' })));
  expect(await enter({ email, code })).toBe(status);
});

test('a code ends after ten minutes, with a newer code, or with a new password', async () => {
  const { admin } = await server.newLab();
  const { email, password } = admin;
  const [replaced, expired] = [await mailedCode(email), await mailedCode(email)];
  expect(await enter({ email, code: replaced })).toBe(400);
  server.clock.advance(10 * minuteMs);
  expect(await enter({ email, code: expired })).toBe(400);
  const code = await mailedCode(email);
  await admin.post('/me/password', { password, newPassword: 'a new password' });
  expect(await enter({ email, code })).toBe(400);
});

test('no reply reveals whether an address has an account, the limit included', async () => {
  const { email: known } = (await server.newLab()).admin;
  async function repliesFor(email) {
    const replies = [];
    for (let asked = 0; asked < 6; asked++) replies.push(await ask(email));
    await server.jobsSettled();
    replies.push(
      await server.stranger.send('post', '/auth/sign-in-with-code', { email, code: 'AAAAAAAA' }),
    );
    return replies.map(({ status, text }) => ({ status, text }));
  }
  const replies = await repliesFor(known);
  expect(replies.map(({ status }) => status)).toEqual([204, 204, 204, 204, 204, 429, 400]);
  expect(await repliesFor('nobody@lab.example')).toEqual(replies);
  expect([server.mail.to(known).length, server.mail.to('nobody@lab.example').length]).toEqual([
    5, 0,
  ]);
});

test("without mail the server says so, and the operator's command issues the code", async () => {
  const { admin } = await server.newLab();
  const { mailer, settings } = server.runtime;
  server.runtime.mailer = undefined;
  onTestFinished(() => void (server.runtime.mailer = mailer));
  expect((await server.stranger.get('/server')).sendsMail).toBe(false);
  expect((await ask(admin.email)).body.code).toBe('mail_not_set_up');
  expect((await admin.refused('post', '/me/test-mail')).code).toBe('mail_not_set_up');

  const command = fileURLToPath(new URL('../../sign-in-code.ts', import.meta.url));
  const { stdout } = await promisify(execFile)(
    process.execPath,
    ['--import', 'tsx', command, admin.email.toUpperCase()],
    {
      env: {
        ...process.env,
        DATABASE_URL: settings.databaseUrl,
        TOKEN_SECRET: settings.tokenSecret,
        FILES_DIR: server.filesFolder,
        PUBLIC_URL: server.url,
        SMTP_URL: '',
      },
    },
  );
  expect(await enter({ email: admin.email, code: codeIn(stdout) })).toBe(200);
});
