import { dayMs, minuteMs } from '@pontiva/domain/calendar';
import { expect, test } from 'vitest';
import { actorAt } from '../../../test/actor';
import { useTestServer } from '../../../test/server';

const server = useTestServer();
const post = (path, body) => server.stranger.request('post', `/auth/${path}`).send(body);

test('a wrong password and an unknown address read the same', async () => {
  const { email } = (await server.newLab()).admin;
  const wrong = await post('sign-in', { email, password: 'not the one' });
  const unknown = await post('sign-in', { email: 'nobody@lab.example', password: 'not the one' });
  expect([wrong.status, wrong.body]).toEqual([401, unknown.body]);
});

test('only failed sign-ins count, and only against that account', async () => {
  const lab = await server.newLab();
  const [{ email, password }, colleague] = [lab.admin, await lab.addMember('technician')];
  const burst = async (body) =>
    (await Promise.all(Array.from({ length: 11 }, () => post('sign-in', body))))
      .map(({ status }) => status)
      .sort();

  expect(await burst({ email, password })).toEqual(Array(11).fill(200));
  expect(await burst({ email, password: 'wrong' })).toEqual([...Array(10).fill(401), 429]);
  expect((await post('sign-in', { email, password })).status).toBe(429);
  expect((await server.signInAgain(colleague)).member).toEqual(colleague.member);
});

test('two tabs may trade in one refresh token, and a later use of it ends the login', async () => {
  const { refreshToken } = (await server.newLab()).admin;
  const [first, second] = await Promise.all([1, 2].map(() => post('refresh', { refreshToken })));
  expect(first.body.refreshToken).not.toBe(refreshToken);
  expect(second.body.refreshToken).toBe(first.body.refreshToken);

  await actorAt(server.url, first.body).get('/me');
  server.clock.advance(4 * minuteMs);
  expect((await post('refresh', { refreshToken })).status).toBe(200);
  server.clock.advance(2 * minuteMs);
  expect((await post('refresh', { refreshToken })).status).toBe(401);
  expect((await post('refresh', first.body)).status).toBe(401);
});

test('a device that never got the reply to its refresh stays signed in, however long it is away', async () => {
  const { admin } = await server.newLab();
  await admin.refresh();
  await post('refresh', { refreshToken: admin.refreshToken }).expect(200);
  await admin.request('get', '/me').expect(200);
  server.clock.advance(3 * dayMs);
  expect((await admin.get('/me')).member).toEqual(admin.member);
});

test("a thief who has traded a token in many times is signed out by the owner's next try", async () => {
  const { admin: owner } = await server.newLab();
  const thief = actorAt(server.url, { refreshToken: owner.refreshToken });
  const [{ id }] = (await owner.get('/me/devices')).items;
  await post('refresh', { refreshToken: `${id}.made.up` }).expect(401);
  expect([await thief.refresh(), await thief.refresh()]).toEqual([true, true]);
  expect([await owner.refresh(), await thief.refresh()]).toEqual([false, false]);
});

test('an access token lasts 15 minutes, and an unused login 60 days', async () => {
  const { admin } = await server.newLab();
  server.clock.advance(16 * minuteMs);
  expect((await admin.request('get', '/me')).status).toBe(401);
  expect(await admin.refresh()).toBe(true);
  server.clock.advance(61 * dayMs);
  expect(await admin.refresh()).toBe(false);
});

test("a browser's refresh token is an HttpOnly cookie that reaches only the auth calls", async () => {
  const { email, password } = (await server.newLab()).admin;
  const { body, headers } = await post('sign-in', { email, password, refreshCookie: true });
  const [cookie, ...rules] = headers['set-cookie'][0].split('; ');
  expect(body).not.toHaveProperty('refreshToken');
  expect(rules).toEqual(expect.arrayContaining(['Path=/api/auth', 'HttpOnly', 'SameSite=Strict']));

  const renewed = await post('refresh').set('Cookie', cookie);
  expect(Object.keys(renewed.body)).toEqual(['accessToken', 'member', 'lab', 'account']);
  expect((await post('sign-out').set('Cookie', cookie)).status).toBe(204);
  expect((await post('refresh').set('Cookie', cookie)).status).toBe(401);
});

test('signing out ends that login and its socket, and no other', async () => {
  const { admin } = await server.newLab();
  const [elsewhere, { socket }] = [await server.signInAgain(admin), await admin.listen()];
  await admin.post('/auth/sign-out');
  await expect.poll(() => socket.connected).toBe(false);
  expect((await admin.refused('get', '/me')).status).toBe(401);
  expect((await elsewhere.get('/me')).member).toEqual(admin.member);
});

test('one login moves between two labs, with nothing of one in the other', async () => {
  const [north, south, foreign] = [
    await server.newLab({ name: 'North' }),
    await server.newLab({ name: 'South' }),
    await server.newLab(),
  ];
  const client = await north.addClient();
  const [dentist, order] = [
    await north.addMember('client', client),
    await north.addOrder({ client }),
  ];
  const invite = await south.admin.post('/invites', {
    role: 'client',
    clientId: (await south.addClient()).id,
  });
  const joining = { inviteCode: invite.code, password: dentist.password };
  expect(
    (await dentist.refused('post', '/me/labs', { ...joining, password: 'wrong' })).errors,
  ).toHaveProperty('password');
  await dentist.post('/me/labs', joining);
  expect((await dentist.get('/me/labs')).items.map(({ name }) => name)).toEqual(['North', 'South']);
  expect((await dentist.refused('put', '/auth/lab', { labId: foreign.id })).status).toBe(404);

  const { socket } = await dentist.listen();
  await dentist.put('/auth/lab', { labId: south.id });
  await expect.poll(() => socket.connected).toBe(false);
  expect((await dentist.request('get', '/orders')).status).toBe(401);
  expect((await dentist.get('/orders')).items).toEqual([]);
  expect((await dentist.refused('get', `/orders/${order.id}`)).status).toBe(404);
  expect((await server.signInAgain(dentist)).lab.id).toBe(south.id);

  await south.admin.patch(`/members/${dentist.member.id}`, { active: false });
  expect((await server.signInAgain(dentist)).lab.id).toBe(north.id);
});
