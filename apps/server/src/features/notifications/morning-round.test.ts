import { expect, test } from 'vitest';
import { launchLocalServer } from '../../../../../dev/local-server';
import { useTestServer } from '../../../test/server';
import { morningRound } from './morning-round';

const server = useTestServer();

async function remindersOf(person) {
  const { items } = await person.get('/notifications');
  return items
    .filter(({ type }) => /due/.test(type))
    .map(({ text }) => text)
    .reverse();
}

async function roundAt(instant) {
  server.clock.set(instant);
  await morningRound.run(server.runtime);
}

test("two servers make one round in the lab's own morning, with one digest for each person", async ({
  onTestFinished,
}) => {
  server.clock.set('2027-03-24T15:00-03:00');
  const lab = await server.newLab({ timeZone: 'America/Sao_Paulo' });
  await lab.admin.patch('/lab', { closedDates: ['2027-03-26', '2027-03-29'] });
  const [client, service] = [await lab.addClient(), await lab.addService({ stages: ['Model'] })];
  const [technician, dentist] = [
    await lab.addMember('technician'),
    await lab.addMember('client', client),
  ];
  const due = (day) => lab.addOrder({ client, service, dueDate: `2027-03-${day}` });
  const [late, , , , cancelled, ready] = [
    await due(24),
    await due(25),
    await due(30),
    await due(31),
    await due(20),
    await due(20),
  ];
  await lab.admin.post(`/orders/${late.id}/assign`, {
    version: 1,
    assigneeId: technician.member.id,
  });
  await lab.admin.post(`/orders/${cancelled.id}/cancel`, { version: 1 });
  await lab.makeReady(ready);
  await lab.admin.put('/push-token', { token: 'ios:owner' });

  await roundAt('2027-03-25T06:45-03:00');
  expect(await remindersOf(lab.admin)).toEqual([]);

  const { settings, clock, mailer, pushSender } = server.runtime;
  const second = await launchLocalServer({
    settings,
    filesFolder: server.filesFolder,
    parts: { clock, mailer, pushSender },
  });
  onTestFinished(second.stop);
  await Promise.all([roundAt('2027-03-25T07:00-03:00'), morningRound.run(second.runtime)]);
  await roundAt('2027-03-25T07:15-03:00');
  await server.jobsSettled();

  const overdue = 'Order #1 is overdue. It was due on 24 March.';
  expect(await remindersOf(lab.admin)).toEqual([
    overdue,
    'Order #2 is due on 25 March.',
    'Order #3 is due on 30 March.',
  ]);
  expect(await remindersOf(technician)).toEqual([overdue]);
  expect(await remindersOf(dentist)).toEqual([]);
  expect(server.mail.to(lab.admin.email)).toMatchObject([
    {
      subject: 'Harbour Dental Lab: 1 order overdue and 2 orders due soon',
      text: expect.stringContaining(`${overdue}\n${server.url}/orders/${late.id}`),
    },
  ]);
  expect(server.mail.to(technician.email)).toHaveLength(1);
  expect(server.push.sent).toMatchObject([
    { body: '1 order overdue and 2 orders due soon.', orderId: null },
  ]);

  await lab.admin.post(`/orders/${late.id}/cancel`, { version: 2 });
  await roundAt('2027-03-26T11:00-03:00');
  expect(await remindersOf(lab.admin)).toEqual([
    'Order #2 is overdue. It was due on 25 March.',
    'Order #3 is due on 30 March.',
  ]);
});

test('admins and the clinic concerned hear of a payment as it comes near, and on its day', async () => {
  server.clock.set('2027-06-07T05:00Z');
  const lab = await server.newLab();
  const [north, south] = [await lab.addClient(), await lab.addClient()];
  const [northDentist, southDentist] = [
    await lab.addMember('client', north),
    await lab.addMember('client', south),
  ];
  const addEntry = (entry) =>
    lab.admin.post('/finance/entries', {
      kind: 'receivable',
      amount: '80.00',
      dueDate: '2027-06-09',
      description: 'Work',
      counterparty: 'Someone',
      category: 'Other',
      ...entry,
    });
  const invoice = await addEntry({ clientId: north.id });
  const paid = await addEntry({ clientId: south.id });
  await lab.admin.post(`/finance/entries/${paid.id}/payments`, { amount: '80.00' });
  await addEntry({ clientId: south.id, dueDate: '2027-06-30' });
  await addEntry({ kind: 'payable', dueDate: '2027-06-07' });

  for (const day of ['07', '08', '09', '10']) await roundAt(`2027-06-${day}T07:00Z`);
  await server.jobsSettled();

  const falling = 'Invoice #1 falls due on 9 June.';
  expect(await remindersOf(lab.admin)).toEqual([
    'A payable falls due on 7 June.',
    falling,
    falling,
  ]);
  expect(await remindersOf(northDentist)).toEqual([falling, falling]);
  expect(await remindersOf(southDentist)).toEqual([]);
  expect(server.mail.to(northDentist.email)[0].text).toContain(`/invoices/${invoice.id}`);
});
