import { minuteMs } from '@pontiva/domain/calendar';
import { expect, test, vi } from 'vitest';
import { useTestServer } from '../../../test/server';

const server = useTestServer();

test.each([
  ['password', { newPassword: 'a new password' }, { password: 'a new password' }],
  ['email', { email: 'Moved@Lab.example' }, { email: 'moved@lab.example' }],
])('a new %s needs the password, and ends all other logins', async (what, change, signsInWith) => {
  const { admin } = await server.newLab();
  const elsewhere = await server.signInAgain(admin);
  const { socket } = await elsewhere.listen();
  expect(
    await admin.refused('post', `/me/${what}`, { ...change, password: 'wrong' }),
  ).toMatchObject({ status: 400, errors: { password: expect.any(String) } });

  const send = () =>
    admin
      .request('post', `/me/${what}`)
      .set('Idempotency-Key', 'once')
      .send({ ...change, password: admin.password });
  expect([(await send()).status, (await send()).status]).toEqual([204, 204]);
  await expect.poll(() => socket.connected).toBe(false);
  expect((await elsewhere.refused('get', '/me')).status).toBe(401);
  expect((await admin.get('/me')).member).toEqual(admin.member);
  await expect(server.signInAgain(admin)).rejects.toThrow('401');
  await server.signInAgain({ ...admin, ...signsInWith });
});

test('a new address is confirmed by the code that it was mailed, and the old one is told', async () => {
  const { admin } = await server.newLab();
  const change = { email: 'new@lab.example', password: admin.password };
  async function mailedCode() {
    await admin.post('/me/email-code', change);
    await server.jobsSettled();
    return /code is (\w{8})/.exec(server.mail.to(change.email).at(-1).text)[1];
  }
  const refusedFields = async (more) =>
    Object.keys((await admin.refused('post', '/me/email', { ...change, ...more })).errors);

  const stale = await mailedCode();
  server.clock.advance(21 * minuteMs);
  expect(await refusedFields({ code: stale })).toEqual(['code']);
  const code = await mailedCode();
  expect(await refusedFields({ code, email: 'nwe@lab.example' })).toEqual(['code']);
  expect((await admin.get('/me')).account.email).toBe(admin.email);

  server.clock.advance(9 * minuteMs);
  await admin.post('/me/email', { ...change, code });
  expect((await admin.get('/me')).account.email).toBe(change.email);
  await server.jobsSettled();
  expect(server.mail.to(admin.email).at(-1).text).toContain(`now uses ${change.email}`);
});

test("another account's address is refused at its field", async () => {
  const [{ admin }, other] = [await server.newLab(), await server.newLab()];
  const change = { email: other.admin.email, password: admin.password };
  expect(await admin.refused('post', '/me/email', change)).toMatchObject({
    status: 409,
    errors: { email: expect.any(String) },
  });
});

test('devices are named, and only their owner signs them out', async () => {
  const lab = await server.newLab();
  const technician = await lab.addMember('technician');
  const { email, password } = technician;
  for (const userAgent of [
    'Mozilla/5.0 (Windows NT 10.0; Win64; x64; rv:140.0) Gecko/20100101 Firefox/140.0',
    'Pontiva/1 (iPhone)',
    'Pontiva/1 (Android)',
  ])
    await server.stranger
      .request('post', '/auth/sign-in')
      .set('User-Agent', userAgent)
      .send({ email, password });
  const { items } = await technician.get('/me/devices');
  expect(items.map(({ name }) => name)).toEqual([
    'Pontiva on Android',
    'Pontiva on iOS',
    'Firefox on Windows',
    'Unknown device',
  ]);

  expect((await lab.admin.refused('delete', `/me/devices/${items[0].id}`)).status).toBe(404);
  await technician.delete(`/me/devices/${items[0].id}`);
  expect((await technician.get('/me/devices')).items).toEqual(items.slice(1));
  await technician.delete('/me/other-devices');
  expect((await technician.get('/me/devices')).items).toMatchObject([{ current: true }]);
});

test('the test mail arrives, or the admin is told that it did not', async () => {
  const { admin } = await server.newLab();
  vi.spyOn(server.runtime.mailer, 'send').mockRejectedValueOnce(new Error('Invalid login'));
  expect((await admin.refused('post', '/me/test-mail')).code).toBe('mail_failed');
  await Promise.all(
    [1, 2].map(() =>
      admin.request('post', '/me/test-mail').set('Idempotency-Key', 'once').expect(204),
    ),
  );
  expect(server.mail.to(admin.email)).toMatchObject([{ subject: 'A test from Pontiva' }]);
});

test("a person's download holds what they did, and nothing of patients, prices or colleagues", async () => {
  const lab = await server.newLab();
  const [technician, order] = [await lab.addMember('technician'), await lab.addOrder()];
  await technician.patch('/me', { displayName: 'Lena Okafor' });
  await technician.post(`/orders/${order.id}/advance`, { version: order.version });
  await technician.post(`/orders/${order.id}/comments`, { text: 'Margin is unclear' });
  await lab.admin.post(`/orders/${order.id}/comments`, { text: 'I will phone them' });

  const { body, text } = await technician.request('get', '/me/data');
  expect(body).toMatchObject({
    email: technician.email,
    labs: [
      {
        lab: lab.name,
        displayName: 'Lena Okafor',
        comments: [{ orderNumber: 1, text: 'Margin is unclear' }],
        stageMoves: [{ orderNumber: 1 }],
      },
    ],
  });
  for (const secret of [order.patientRef, '200.00', 'argon2', 'Ribeiro'])
    expect(text).not.toContain(secret);
});
