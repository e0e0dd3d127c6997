import { expect, onTestFinished, test } from 'vitest';
import { launchLocalServer } from '../../../../../dev/local-server';
import { booksOf, newBooks } from '../../../test/ledger/books';
import { useTestServer } from '../../../test/server';
import { repeatPayables } from '../../jobs/ledger';

const server = useTestServer();

test('an edit is on record, and cannot undercut what was paid or move it to another client', async () => {
  const { lab, admin, invoice, pay } = await newBooks(server);
  const entry = await invoice('200');
  const path = `/finance/entries/${entry.id}`;
  await pay(entry, '50');
  expect((await admin.refused('patch', path, { amount: '49.99' })).errors).toHaveProperty('amount');
  expect(
    (await admin.refused('patch', path, { clientId: (await lab.addClient()).id })).errors,
  ).toHaveProperty('clientId');
  const edited = await admin.patch(path, { amount: '50' });
  expect(edited.status).toBe('paid');
  expect(edited.history.at(-1)).toMatchObject({
    byName: 'Ana Ribeiro',
    changes: [{ field: 'amount', from: '200.00', to: '50.00' }],
  });
});

test("a delivery's invoice keeps its amount and client", async () => {
  const { lab, admin, client } = await newBooks(server);
  await lab.deliver(await lab.addOrder({ client, patientRef: 'JM-2291' }));
  const path = `/finance/entries/${(await admin.get('/finance/entries?q=jm-22')).items[0].id}`;
  for (const change of [{ amount: '150' }, { clientId: null }])
    expect((await admin.refused('patch', path, change)).code).toBe('delivery_invoice');
  expect((await admin.patch(path, { amount: '200', dueDate: '2030-01-01' })).dueDate).toBe(
    '2030-01-01',
  );
});

test('lists filter, sort, page, total and suggest', async () => {
  const { admin, invoice, bill, pay } = await newBooks(server);
  await pay(await invoice('30', { dueDate: '2020-01-01', description: 'Prótese 100%' }), '5');
  await pay(await invoice('20'), '20');
  await invoice('100');
  await bill('900', { counterparty: '=Zircon Supply', category: 'Discs' });
  const amounts = async (query) =>
    (await admin.get(`/finance/entries?${query}`)).items.map((entry) => entry.amount);

  expect(await amounts('kind=receivable&status=open,partial&sort=dueDate')).toEqual([
    '30.00',
    '100.00',
  ]);
  expect(await amounts('status=overdue')).toEqual(['30.00']);
  expect([await amounts('q=protese'), await amounts('q=%25'), await amounts('q=%232')]).toEqual([
    ['30.00'],
    ['30.00'],
    ['20.00'],
  ]);
  const { nextCursor } = await admin.get('/finance/entries?sort=-amount&limit=2');
  expect(await amounts(`sort=-amount&cursor=${nextCursor}`)).toEqual(['30.00', '20.00']);
  expect(await admin.get('/finance/entries/totals?kind=receivable')).toEqual({
    count: 3,
    amount: '150.00',
    paid: '25.00',
    left: '125.00',
    overdue: '25.00',
  });
  expect((await admin.send('get', '/finance/entries?category=Discs&format=csv')).text).toContain(
    "'=Zircon Supply",
  );
  const { categories, counterparties } = await admin.get(
    '/finance/entries/suggestions?kind=payable',
  );
  expect([categories[0], counterparties]).toEqual([
    'Discs',
    [{ name: '=Zircon Supply', category: 'Discs' }],
  ]);
});

test('balances page by size, and credit counts against the limit', async () => {
  const lab = await server.newLab();
  const ash = await booksOf(server, lab, { clinicName: 'Ash', creditLimit: '50' });
  const elm = await booksOf(server, lab, { clinicName: 'Elm', creditLimit: '50' });
  await ash.receive('60');
  await Promise.all([ash.invoice('100'), elm.invoice('90')]);
  const names = async (query) =>
    (await lab.admin.get(`/finance/balances?${query}`)).items.map((row) => row.clinicName);
  const { nextCursor } = await lab.admin.get('/finance/balances?sort=-balance&limit=1');
  expect([
    await names(`sort=-balance&cursor=${nextCursor}`),
    await names('show=over_limit'),
    await names('show=credit'),
  ]).toEqual([['Elm'], ['Elm'], ['Ash']]);
  expect(await lab.admin.get('/finance/balances/totals')).toEqual({
    balance: '190.00',
    overdue: '0.00',
    credit: '60.00',
  });
  expect((await lab.admin.send('get', '/finance/balances?format=csv')).text).toContain(
    'Ash,1,100.00,0.00,60.00,50.00',
  );
});

test('monthly rent from 31 January comes once a month, however often the job runs, until stopped', async () => {
  server.clock.set('2027-01-20T12:00:00Z');
  const { admin, bill } = await newBooks(server);
  const first = await bill('900', { dueDate: '2027-01-31', monthly: true });
  async function runJobOn(day) {
    server.clock.set(`${day}T12:00:00Z`);
    await Promise.all([repeatPayables.run(server.runtime), repeatPayables.run(server.runtime)]);
    Object.assign(
      admin,
      await server.stranger.post('/auth/sign-in', { email: admin.email, password: admin.password }),
    );
  }
  await runJobOn('2027-02-28');
  const { runtime, filesFolder } = server;
  const restarted = await launchLocalServer({ settings: runtime.settings, filesFolder });
  onTestFinished(restarted.stop);
  restarted.clock.set('2027-02-28T13:00:00Z');
  await repeatPayables.run(restarted.runtime);
  await admin.patch(`/finance/entries/${first.id}`, { amount: '950', laterMonthsToo: true });
  await runJobOn('2027-04-01');
  await admin.post(`/finance/monthly-payables/${first.monthlyId}/stop`);
  await runJobOn('2027-05-01');
  expect(
    (await admin.get('/finance/entries?sort=dueDate')).items.map((entry) => [
      entry.dueDate,
      entry.amount,
    ]),
  ).toEqual([
    ['2027-01-31', '950.00'],
    ['2027-02-28', '900.00'],
    ['2027-03-31', '950.00'],
    ['2027-04-30', '950.00'],
  ]);
  expect((await admin.get('/finance/monthly-payables')).items).toEqual([]);
});

test("a clinic reads only its own money, without the staff's notes, and hears when it changes", async () => {
  const own = await newBooks(server);
  const { lab, client } = own;
  const other = await booksOf(server, lab);
  const [dentist, technician] = [
    await lab.addMember('client', client),
    await lab.addMember('technician'),
  ];
  const hidden = [await other.invoice('70'), await own.bill('30', { clientId: client.id })];
  const hiddenPayments = await Promise.all(hidden.map((entry) => own.pay(entry, '5')));
  const entry = await own.invoice('100');
  const { socket, heard } = await dentist.listen();
  const note = await own.creditNote(entry, '10');
  await expect
    .poll(() => heard)
    .toContainEqual({ event: 'records:changed', paths: expect.arrayContaining(['/finance']) });
  socket.close();

  for (const list of ['entries', 'payments', 'balances']) {
    expect((await dentist.get(`/finance/${list}`)).items).toMatchObject([{ clientId: client.id }]);
    expect((await dentist.get(`/finance/${list}?clientId=${other.client.id}`)).items).toEqual([]);
    expect((await technician.refused('get', `/finance/${list}`)).status).toBe(403);
  }
  for (const path of [`entries/${entry.id}`, `payments/${note.id}`, 'payments?format=csv'])
    expect(await dentist.send('get', `/finance/${path}`)).toMatchObject({
      status: 200,
      text: expect.not.stringMatching(/Ana Ribeiro|Shade was off|history/),
    });
  const unseen = [
    ...hidden.map(({ id }) => `entries/${id}`),
    ...hiddenPayments.map(({ id }) => `payments/${id}`),
    `balances/${other.client.id}`,
    `balances/${other.client.id}/movements`,
  ];
  for (const path of unseen)
    expect((await dentist.refused('get', `/finance/${path}`)).status).toBe(404);
  expect(
    (await dentist.refused('post', `/finance/entries/${entry.id}/payments`, { amount: '1' }))
      .status,
  ).toBe(403);
  expect(
    (await (await server.newLab()).admin.refused('post', `/finance/entries/${entry.id}/void`))
      .status,
  ).toBe(404);
});
