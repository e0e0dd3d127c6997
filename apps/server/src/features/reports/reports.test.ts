import { beforeEach, expect, test } from 'vitest';
import { billingOf } from '../../../test/billing';
import { useTestServer } from '../../../test/server';

const server = useTestServer();
const march = 'from=2027-03-01&to=2027-03-31';
const namesAndAmounts = ({ rows }) => rows.map(({ name, amount }) => [name, amount]);
const amountsOf = ({ rows }) => rows.map(({ amount }) => amount);

beforeEach(() => void server.clock.set('2027-03-31T12:00:00Z'));

test('with no data every report shows zeros', async () => {
  const { admin } = await server.newLab();
  for (const name of ['service', 'client'])
    expect(await admin.get(`/reports/revenue-by-${name}?${march}`)).toEqual({
      rows: [],
      total: '0.00',
    });
  expect(amountsOf(await admin.get(`/reports/receivables-by-age?${march}`))).toEqual(
    Array(5).fill('0.00'),
  );
  expect(
    (await admin.get('/reports/cash-by-month?from=2026-12-31&to=2027-02-01')).rows,
  ).toMatchObject(
    ['2026-12', '2027-01', '2027-02'].map((month) => ({ month, cashIn: '0.00', cashOut: '0.00' })),
  );
});

test('revenue by service and by client have one total, and each row equals the lines behind it', async () => {
  const lab = await server.newLab();
  const { invoice, creditNote, voidEntry } = billingOf(lab);
  const [north, south] = [
    await lab.addClient({ clinicName: 'North' }),
    await lab.addClient({ clinicName: 'South' }),
  ];
  const crown = await lab.addService({ name: 'Crown', stages: [] });
  const guard = await lab.addService({ name: 'Guard', price: '45.50', stages: [] });
  const lines = [
    [crown, 2],
    [guard, 1],
    [crown, 1],
  ].map(([{ id }, qty]) => ({ serviceId: id, qty }));
  const order = await lab.deliver(await lab.addOrder({ client: north, lines }));
  await creditNote((await lab.admin.get(`/finance/entries?orderId=${order.id}`)).items[0], '5.50');
  await creditNote(await invoice(south, '90.00', '2027-02-10'), '10.00', '2027-03-05');
  await invoice(null, '60.00', '2027-03-01');
  await voidEntry(await invoice(south, '80.00', '2027-03-09'));
  await lab.admin.patch(`/clients/${north.id}`, { clinicName: 'Northgate', archived: true });

  const byService = await lab.admin.get(`/reports/revenue-by-service?${march}`);
  const byClient = await lab.admin.get(`/reports/revenue-by-client?${march}`);
  expect(namesAndAmounts(byService)).toEqual([
    ['Crown', '300.00'],
    ['Guard', '45.50'],
    ['Other', '44.50'],
  ]);
  expect(namesAndAmounts(byClient)).toEqual([
    ['Northgate', '340.00'],
    ['South', '-10.00'],
    ['Other', '60.00'],
  ]);
  expect([byService.total, byClient.total]).toEqual(['390.00', '390.00']);
  expect([byService.rows[0].count, byClient.rows[0].count]).toEqual([3, 1]);

  const behind = (query) => lab.admin.get(`/reports/revenue-lines?${march}&${query}`);
  for (const [filter, { rows }] of [
    ['serviceId', byService],
    ['clientId', byClient],
  ])
    for (const { id, name, amount } of rows)
      expect(await behind(`${filter}=${id ?? 'none'}`)).toMatchObject({
        total: amount,
        subject: name,
      });

  const first = await behind('limit=1');
  const rest = await behind(`cursor=${first.nextCursor}`);
  expect(
    [...first.items, ...rest.items].map((line) => [line.kind, line.counterparty, line.amount]),
  ).toEqual([
    ['credit_note', 'Northgate', '-5.50'],
    ['invoice', 'Northgate', '345.50'],
    ['credit_note', 'South', '-10.00'],
    ['invoice', 'Walk-in', '60.00'],
  ]);
  const stranger = (await server.newLab()).admin;
  expect(await stranger.get(`/reports/revenue-lines?${march}&clientId=${north.id}`)).toMatchObject({
    items: [],
    total: '0.00',
    subject: null,
  });
});

test("receivables are aged on the range's last day, or today if that is earlier", async () => {
  const lab = await server.newLab();
  const [client, { invoice, pay, voidEntry }] = [await lab.addClient(), billingOf(lab)];
  await invoice(client, '100.00', '2027-03-11', { dueDate: '2027-04-10' });
  await invoice(client, '200.00', '2027-03-01');
  await invoice(client, '300.00', '2027-02-28');
  await invoice(client, '400.00', '2026-12-30');
  await voidEntry(await invoice(client, '80.00', '2027-03-31'));
  await pay(await invoice(client, '50.00', '2027-02-01'), '50.00', '2027-03-02');

  const aged = (to) => lab.admin.get(`/reports/receivables-by-age?from=2027-02-20&to=${to}`);
  expect(amountsOf(await aged('2027-03-31'))).toEqual([
    '100.00',
    '200.00',
    '300.00',
    '0.00',
    '400.00',
  ]);
  expect(await aged('2027-12-31')).toEqual({ ...(await aged('2027-03-31')), total: '1000.00' });
  expect(amountsOf(await aged('2027-02-28'))).toEqual(['0.00', '350.00', '400.00', '0.00', '0.00']);
});

test("work delivered and paid late on a month's last evening is that month's revenue and cash", async () => {
  server.clock.set('2027-04-01T01:30:00Z');
  const lab = await server.newLab({ timeZone: 'America/Sao_Paulo' });
  const [client, { receive, bill, pay }] = [await lab.addClient(), billingOf(lab)];
  await lab.deliver(await lab.addOrder({ client }));
  await receive(client, '150.00');
  await pay(await bill('70.00', '2027-01-05'), '30.00', '2027-02-01');
  await lab.admin.post(`/finance/payments/${(await receive(client, '9.00')).id}/reverse`, {
    reason: 'Typed twice',
  });

  expect((await lab.admin.get(`/reports/revenue-by-client?${march}`)).total).toBe('200.00');
  expect(await lab.admin.get('/reports/cash-by-month?from=2027-02-01&to=2027-04-30')).toMatchObject(
    {
      rows: [
        { month: '2027-02', cashIn: '0.00', cashOut: '30.00' },
        { month: '2027-03', cashIn: '150.00', cashOut: '0.00' },
        { month: '2027-04', cashIn: '0.00', cashOut: '0.00' },
      ],
      cashIn: '150.00',
      cashOut: '30.00',
    },
  );
});

test("CSV keeps accents, numbers as numbers and users' text as text", async () => {
  const lab = await server.newLab();
  const { invoice, creditNote } = billingOf(lab);
  await invoice(
    await lab.addClient({ clinicName: 'Clínica "São João", Lda' }),
    '1200.00',
    '2027-03-01',
  );
  await creditNote(
    await invoice(await lab.addClient({ clinicName: '=SUM(A1:A9)' }), '20.00', '2027-02-01'),
    '12.50',
  );

  const response = await lab.admin.send('get', `/reports/revenue-by-client?${march}&format=csv`);
  expect(response.headers['content-type']).toBe('text/csv; charset=utf-8');
  expect(response.text.split('\r\n')).toEqual([
    '\uFEFFClient,Revenue,Invoices',
    '"Clínica ""São João"", Lda",1200.00,1',
    `"'=SUM(A1:A9)",-12.50,0`,
    '',
  ]);
  const csvOf = async (name) =>
    (await lab.admin.send('get', `/reports/${name}?${march}&format=csv`)).text;
  expect(await csvOf('revenue-by-service')).toContain('Other,1187.50');
  expect(await csvOf('receivables-by-age')).toContain('0–30 days,1200.00\r\n31–60 days,7.50');
  expect(await csvOf('cash-by-month')).toContain('2027-03,0.00,0.00,0.00');
});

test('a range that is too long, backwards or no date is refused at its field', async () => {
  const { admin } = await server.newLab();
  const refusal = (query) => admin.refused('get', `/reports/cash-by-month?${query}`);
  expect(
    (await admin.get('/reports/cash-by-month?from=2017-01-01&to=2026-12-31')).rows,
  ).toHaveLength(120);
  expect(await refusal('from=2017-01-01&to=2027-01-02')).toMatchObject({
    status: 400,
    errors: { to: 'A range covers at most 10 years.' },
  });
  expect((await refusal('from=2027-03-02&to=2027-03-01')).errors).toHaveProperty('to');
  expect((await refusal('from=2027-02-30&to=2027-03-01')).errors).toEqual({
    from: 'Enter a real date.',
  });
  expect(Object.keys((await refusal('')).errors)).toEqual(['from', 'to']);
});
