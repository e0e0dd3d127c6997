import { dayMs } from '@pontiva/domain/calendar';
import { beforeEach, expect, onTestFinished, test } from 'vitest';
import { useTestServer } from '../../../test/server';

const server = useTestServer();
beforeEach(() => server.sql('delete from attempt_counts'));

let people = 0;
const newLab = { name: 'Quay Lab', currency: 'EUR', workingDays: [1, 2], timeZone: 'UTC' };
const person = (fields) => ({
  email: `person${++people}@lab.example`,
  password: 'long enough',
  displayName: 'Sam Ito',
  ...fields,
});
const signUp = (body) => server.stranger.request('post', '/auth/sign-up').send(body);
const statusesOf = async (requests) =>
  (await Promise.all(requests)).map(({ status }) => status).sort();

test('the invite decides the role, in any letter case, and only once', async () => {
  const lab = await server.newLab();
  const { code } = await lab.admin.post('/invites', { role: 'technician' });
  expect(code).toMatch(/^[A-HJKMNP-Z2-9]{8}$/);
  const inviteCode = ` ${code.slice(0, 4)}-${code.slice(4)}`.toLowerCase();
  expect(await server.stranger.post('/auth/invite-offer', { inviteCode })).toEqual({
    labName: lab.name,
    role: 'technician',
    clinicName: null,
    email: null,
  });

  const rivals = [1, 2, 3].map(() => signUp(person({ inviteCode, role: 'admin' })));
  expect(await statusesOf(rivals)).toEqual([201, 400, 400]);
  const { items } = await lab.admin.get('/members');
  expect(items.map(({ role }) => role)).toEqual(['admin', 'technician']);
});

test('an invite works for seven days', async () => {
  const { code: inviteCode } = await (
    await server.newLab()
  ).admin.post('/invites', { role: 'admin' });
  server.clock.advance(7 * dayMs - 60_000);
  await server.stranger.post('/auth/invite-offer', { inviteCode });
  server.clock.advance(60_000);
  expect((await signUp(person({ inviteCode }))).body.errors).toHaveProperty('inviteCode');
});

test('sign-up never changes an existing account, and adds a lab only with its password', async () => {
  const [{ admin }, other] = [await server.newLab(), await server.newLab()];
  const { code: inviteCode } = await other.admin.post('/invites', { role: 'technician' });
  const email = admin.email.toUpperCase();
  expect((await signUp(person({ email, inviteCode }))).status).toBe(409);
  expect((await signUp(person({ email, lab: newLab }))).status).toBe(409);

  const { body } = await signUp(person({ email, password: admin.password, inviteCode }));
  expect(body.member).toMatchObject({ labId: other.id, userId: admin.member.userId });
  expect((await admin.get('/me')).member).toEqual(admin.member);
  expect(body.account).toEqual({ email: admin.email, deletionRequestedAt: null });
});

test('a repeated sign-up makes one lab, and one member', async () => {
  const { code } = await (await server.newLab()).admin.post('/invites', { role: 'technician' });
  for (const body of [person({ lab: newLab }), person({ inviteCode: code })]) {
    const send = () => signUp(body).set('Idempotency-Key', 'first-try');
    const replies = [...(await Promise.all([send(), send()])), await send()];
    expect(new Set(replies.map((reply) => reply.body.member.id)).size).toBe(1);
  }
});

test('failed invite codes are limited per address, whatever e-mail comes with them', async () => {
  const { code } = await (await server.newLab()).admin.post('/invites', { role: 'technician' });
  const guesses = Array.from({ length: 12 }, () => signUp(person({ inviteCode: 'AAAAAAAA' })));
  expect(await statusesOf(guesses)).toEqual([...Array(10).fill(400), 429, 429]);
  const { status, headers } = await server.stranger.send('post', '/auth/invite-offer', {
    inviteCode: code,
  });
  expect([status, Number(headers['retry-after']) > 0]).toEqual([429, true]);
});

test('a whole team can join at once, up to 60 sign-ups an hour', async () => {
  const lab = await server.newLab();
  await Promise.all(Array.from({ length: 12 }, () => lab.addMember('technician')));
  await server.sql("update attempt_counts set points = 59 where key like 'sign-up:%'");
  const last = [1, 2].map(() => signUp(person({ lab: newLab })));
  expect(await statusesOf(last)).toEqual([201, 429]);
});

test('a server that is closed to new labs still honours invites', async () => {
  const lab = await server.newLab();
  server.runtime.settings.closedToNewLabs = true;
  onTestFinished(() => void (server.runtime.settings.closedToNewLabs = false));
  expect(await server.stranger.get('/server')).toEqual({ sendsMail: true, takesNewLabs: false });
  expect((await signUp(person({ lab: newLab }))).status).toBe(403);
  expect((await lab.addMember('technician')).member.labId).toBe(lab.id);
});

test.each([
  ['password', { password: '1234567', lab: newLab }],
  ['password', { password: 'x'.repeat(129), lab: newLab }],
  ['inviteCode', {}],
  ['inviteCode', { inviteCode: '--' }],
  ['lab.timeZone', { lab: { ...newLab, timeZone: 'Mars/Olympus' } }],
])('a bad %s is refused at its field', async (field, fields) => {
  expect(Object.keys((await signUp(person(fields))).body.errors)).toEqual([field]);
});
