import { beforeEach, describe, expect, test, vi } from 'vitest';
import { useTestServer } from '../../../test/server';
import { redactingLog } from '../../core/logging';

const logged = [];
const server = useTestServer({
  parts: { log: redactingLog('error', { write: (line) => logged.push(JSON.parse(line)) }) },
});
let lab, dentist, technician, order;

const act = async (person, step, body) =>
  (order = await person.post(`/orders/${order.id}/${step}`, { version: order.version, ...body }));
const comment = (author, text = 'Private words') =>
  author.post(`/orders/${order.id}/comments`, { text });
const kindsOf = async (person) =>
  (await person.get('/notifications')).items.map(({ type }) => type).reverse();
const pushesTo = ({ member }) => server.push.sent.filter(({ memberId }) => memberId === member.id);

async function subjectsFor({ email }) {
  await server.jobsSettled();
  return server.mail
    .to(email)
    .map(({ subject }) => subject.replace('Harbour Dental Lab: ', ''))
    .sort();
}

const deliveries =
  "select id from graphile_worker.jobs where task_identifier in ('mail_notices', 'push_notice')";

/** The queue keeps PostgreSQL's time, which no test can set. */
async function skipJobDelays() {
  await server.sql(
    `select from graphile_worker.reschedule_jobs(array(${deliveries}), run_at => now(), attempts => 0)`,
  );
  await server.sql(`notify "jobs:insert", '{"count":4}'`);
}

beforeEach(async () => {
  lab = await server.newLab();
  const client = await lab.addClient();
  [dentist, technician] = await Promise.all([
    lab.addMember('client', client),
    lab.addMember('technician'),
  ]);
  order = await lab.addOrder({
    client,
    by: dentist,
    patientRef: 'Private patient',
    service: await lab.addService({ stages: ['Model'] }),
  });
  await act(lab.admin, 'assign', { assigneeId: technician.member.id });
});

test('each role hears what concerns it, and nobody of their own action', async () => {
  await dentist.put('/push-token', { token: 'ios:robin' });
  await act(technician, 'advance');
  await comment(technician);
  await act(lab.admin, 'hold', { reason: 'Private reason' });
  await act(lab.admin, 'resume');
  await act(technician, 'advance');
  await act(technician, 'deliver');

  expect(await kindsOf(lab.admin)).toEqual(['new_order', 'comment', 'ready', 'delivered']);
  expect(await kindsOf(technician)).toEqual(['assigned', 'on_hold', 'stage_changed']);
  expect(await kindsOf(dentist)).toEqual([
    'stage_changed',
    'comment',
    'on_hold',
    'stage_changed',
    'ready',
    'delivered',
  ]);

  await skipJobDelays();
  expect(await subjectsFor(dentist)).toEqual([
    'New comment on order #1',
    'Order #1 is on hold',
    'Order #1 is ready',
  ]);
  expect([await subjectsFor(lab.admin), await subjectsFor(technician)]).toEqual([[], []]);
  expect(server.mail.to(dentist.email)[0].text).toContain(`${server.url}/orders/${order.id}`);
  expect(pushesTo(dentist)).toHaveLength(6);
  expect(JSON.stringify([server.mail.to(dentist.email), pushesTo(dentist)])).not.toMatch(
    /Private|Lena|Ribeiro/,
  );
});

test('"ready" mail waits out the minute for undoing, and is not sent if the work is no longer ready', async () => {
  const { stageId } = await act(technician, 'advance');
  await act(technician, 'advance');
  expect(await subjectsFor(dentist)).toEqual([]);
  expect(await server.sql(`${deliveries} and run_at > created_at + '60 s'`)).toHaveLength(1);
  await act(technician, 'undo');
  await act(technician, 'advance');
  await act(technician, 'move', { stageId });

  await skipJobDelays();
  expect(await subjectsFor(dentist)).toEqual([]);
});

test('toggles stop and start push and mail for one kind, while the list still fills', async () => {
  await dentist.put('/push-token', { token: 'android:robin' });
  await dentist.patch('/notification-settings', { kinds: [{ type: 'comment', mail: false }] });
  const { kinds } = await dentist.patch('/notification-settings', {
    kinds: [
      { type: 'comment', push: false },
      { type: 'stage_changed', mail: true },
    ],
  });
  expect(kinds).toContainEqual({ type: 'comment', push: false, mail: false });
  await lab.admin.patch('/notification-settings', { everyMove: true });

  await comment(technician);
  await act(technician, 'advance');
  expect(await subjectsFor(dentist)).toEqual(['Order #1 moved to Model']);
  expect(pushesTo(dentist)).toMatchObject([{ body: 'Order #1 moved to Model.' }]);
  expect(await kindsOf(dentist)).toEqual(['comment', 'stage_changed']);
  expect(await kindsOf(lab.admin)).toContain('stage_changed');
});

test('people mark only their own notifications read', async () => {
  await comment(dentist);
  const {
    items: [newest],
    nextCursor,
  } = await lab.admin.get('/notifications?limit=1');
  await technician.post('/notifications/read', { ids: [newest.id] });
  expect(await lab.admin.get('/notifications/unread')).toEqual({ count: 2 });

  await lab.admin.post('/notifications/read', { ids: [newest.id] });
  const { items: unread } = await lab.admin.get('/notifications?unread=true');
  expect(unread).toMatchObject([
    { type: 'new_order', orderId: order.id, clientName: order.clientName, read: false },
  ]);
  expect((await lab.admin.get(`/notifications?cursor=${nextCursor}`)).items).toEqual(unread);

  await lab.admin.post('/notifications/read');
  expect(await lab.admin.get('/notifications/unread')).toEqual({ count: 0 });
  expect(await technician.get('/notifications/unread')).toEqual({ count: 2 });
});

test('a member who moves to another client keeps no notice of the old one', async () => {
  await comment(technician);
  await lab.admin.patch(`/members/${dentist.member.id}`, { clientId: (await lab.addClient()).id });
  expect(await kindsOf(dentist)).toEqual([]);
});

describe('push', () => {
  test('goes to a registered device until it signs out or serves someone else', async () => {
    await technician.put('/push-token', { token: 'ios:bench' });
    await comment(dentist);
    await server.jobsSettled();
    const memberId = technician.member.id;
    expect(server.push.registered).toContainEqual({ token: 'ios:bench', memberId });
    expect(pushesTo(technician)).toEqual([
      {
        memberId,
        title: 'Harbour Dental Lab',
        body: 'New comment on order #1.',
        orderId: order.id,
        tokens: ['ios:bench'],
      },
    ]);
    expect(await kindsOf(technician)).toEqual(['assigned', 'comment']);

    await lab.admin.put('/push-token', { token: 'ios:bench' });
    await lab.admin.post('/auth/sign-out');
    await comment(dentist);
    await server.jobsSettled();
    expect([pushesTo(technician).length, pushesTo(lab.admin).length]).toEqual([1, 0]);
    expect(await server.sql("select from push_devices where token = 'ios:bench'")).toEqual([]);
  });

  test('that fails is logged and tried again, and blocks nothing', async () => {
    await technician.put('/push-token', { token: 'ios:flaky' });
    vi.spyOn(server.push, 'send').mockRejectedValueOnce(new Error('Gateway down'));
    await comment(dentist);
    await server.jobsSettled();
    expect(logged).toMatchObject([{ job: 'push_notice', err: { message: 'Gateway down' } }]);

    await skipJobDelays();
    await expect.poll(() => pushesTo(technician)).toHaveLength(1);
  });

  test('and mail can be missing, and the list and open apps still hear', async ({
    onTestFinished,
  }) => {
    const { pushSender, mailer } = server.runtime;
    Object.assign(server.runtime, { pushSender: undefined, mailer: undefined });
    const { socket, heard } = await dentist.listen();
    onTestFinished(() => {
      Object.assign(server.runtime, { pushSender, mailer });
      socket.close();
    });

    expect((await dentist.get('/notification-settings')).available).toEqual({
      push: false,
      mail: false,
    });
    expect(await dentist.refused('put', '/push-token', { token: 'x' })).toMatchObject({
      code: 'push_not_set_up',
    });
    await comment(technician);
    const [{ id, text }] = (await dentist.get('/notifications')).items;
    await expect
      .poll(() => heard)
      .toContainEqual({ event: 'notification:new', id, type: 'comment', orderId: order.id, text });
  });
});
