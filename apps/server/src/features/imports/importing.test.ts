import { importKinds } from '@pontiva/domain/vocabulary';
import { expect, test } from 'vitest';
import { useTestServer } from '../../../test/server';
import { causes, commit, csv, preview } from '../../../test/spreadsheets';

const server = useTestServer();
const listOf = async (lab, path) => (await lab.admin.get(path)).items;

test('each template imports as it is, tells nobody, and changes nothing the second time', async () => {
  const lab = await server.newLab();
  const { socket, heard } = await (await lab.addMember('admin')).listen();
  const own = await lab.admin.listen();
  for (const kind of importKinds) {
    const file = Buffer.from((await lab.admin.send('get', `/imports/${kind}/template.csv`)).text);
    expect(await preview(lab, kind, file)).toMatchObject({ stored: false, counts: { added: 2 } });
    const twice = await Promise.all([commit(lab, kind, file), commit(lab, kind, file)]);
    expect(twice.map(({ counts }) => [counts.added, counts.unchanged]).sort()).toEqual([
      [0, 2],
      [2, 0],
    ]);
    expect(twice[0].columns.filter(({ field }) => !field)).toEqual([]);
  }
  await expect
    .poll(() => heard.map(({ event }) => event))
    .toEqual(importKinds.map(() => 'records:changed'));
  await expect.poll(() => own.heard).toContainEqual({ event: 'import:progress', share: 1 });
  expect(await server.sql('select from member_notifications where lab_id = $1', [lab.id])).toEqual(
    [],
  );
  for (const each of [socket, own.socket]) each.close();
});

test('clients keep leading zeros, and a later file changes only the columns that it has', async () => {
  const lab = await server.newLab();
  await commit(
    lab,
    'clients',
    csv('Clinic,Phone,Tax ID,Credit limit,Terms', 'Elm,0555 0103,004567,,', 'Oak,,,800,Net 15'),
  );
  const later = csv('Practice;Limit', ' ELM ;1.200,50', 'Oak;800');
  expect((await commit(lab, 'clients', later)).rows).toEqual([
    { row: 2, outcome: 'changed', title: 'Elm', detail: 'Credit limit: none → 1200.50' },
    { row: 3, outcome: 'unchanged', title: 'Oak', detail: '' },
  ]);
  expect(await listOf(lab, '/clients')).toMatchObject([
    {
      clinicName: 'Elm',
      phone: '0555 0103',
      taxId: '004567',
      creditLimit: '1200.50',
      termsDays: 30,
    },
    { clinicName: 'Oak', phone: null, creditLimit: '800.00', termsDays: 15 },
  ]);
  const faulty = csv('Clinic,Email,Terms', 'Ash,,', 'ash ,,', 'Fir,nobody,400', ',,5');
  expect(causes(await preview(lab, 'clients', faulty))).toEqual([
    'A3 Row 2 has the same clinic. Keep one of the two.',
    'B4 Enter an e-mail address such as name@example.com.',
    'C4 Enter a whole number from 0 to 365.',
    "A5 Enter the clinic's name.",
  ]);
});

test("new stages fall in where the routes put them, around the lab's own", async () => {
  const lab = await server.newLab();
  await lab.addService({ name: 'Crown', stages: ['Model', 'Quality check'] });
  const file = csv(
    'Service,Per,Price,Stages',
    'Bridge,tooth,135,model > Milling > Quality check',
    'Denture,Arch,340,"Model, Set-up, Polish, Quality check"',
    'Rush fee,item,40,',
  );
  expect((await commit(lab, 'services', file)).remarks).toEqual([
    'New stages: Milling, Set-up, Polish.',
  ]);
  const stages = await listOf(lab, '/stages');
  expect(stages.map(({ name }) => name)).toEqual([
    'Model',
    'Milling',
    'Set-up',
    'Polish',
    'Quality check',
  ]);
  await commit(lab, 'services', csv('Service,Price', 'Denture,350'));
  expect((await listOf(lab, '/services')).slice(2)).toMatchObject([
    { price: '350.00', pricedPer: 'arch', stageIds: stages.toSpliced(1, 1).map(({ id }) => id) },
    { name: 'Rush fee', leadDays: 5, stageIds: [] },
  ]);
});

test('open invoices are owed but are neither revenue nor cash, and stay imported once paid', async () => {
  const [lab, other] = [await server.newLab(), await server.newLab()];
  await lab.addClient({ clinicName: 'Elm' });
  const rows = [
    'Invoice #,Client,Date,Amount,Paid',
    'INV-2291,Elm,2020-10-14,1250.00,250.00',
    ',Elm,2020-11-02,60.00,',
    ',Elm,2020-11-02,60.00,',
    ',Elm,2020-12-21,-80.00,',
    '2200,Elm,2020-09-01,10.00,10.00',
  ];
  expect(await commit(lab, 'open-invoices', csv(...rows))).toMatchObject({
    counts: { added: 4, skipped: 1 },
    remarks: [
      'Row 4 repeats an earlier row. Both are added.',
      'The rows to add come to 1120.00 USD owed and 80.00 USD of credit.',
    ],
  });
  expect(await listOf(lab, '/finance/balances')).toMatchObject([
    { balance: '1120.00', credit: '80.00' },
  ]);
  const period = '?from=2020-10-01&to=2020-12-31';
  expect((await lab.admin.get(`/reports/revenue-by-client${period}`)).total).toBe('0.00');
  expect((await lab.admin.get(`/reports/cash-by-month${period}`)).rows.at(-1).cashIn).toBe('0.00');
  const entries = await listOf(lab, '/finance/entries?sort=issueDate');
  expect(entries).toMatchObject([
    { number: 2291, description: 'INV-2291', dueDate: '2020-11-13' },
    { number: 2292 },
    { number: 2293 },
  ]);

  await lab.admin.post(`/finance/entries/${entries[0].id}/payments`, { amount: '1000.00' });
  await lab.admin.patch(`/finance/entries/${entries[1].id}`, { amount: '65.00' });
  expect((await commit(lab, 'open-invoices', csv(...rows))).counts).toMatchObject({
    added: 0,
    unchanged: 4,
  });
  expect((await preview(lab, 'open-invoices', csv(...rows, rows[2]))).counts.added).toBe(1);
  const altered = csv(
    rows[0],
    rows[1].replace('1250', '1200'),
    '2292,Elm,,5,',
    '7,Elm,,5,',
    '7,Elm,,5,',
  );
  expect(causes(await preview(lab, 'open-invoices', altered))).toEqual([
    expect.stringContaining('A2 This was imported before with other details.'),
    'A3 The lab has an invoice 2292 already.',
    'A5 Row 4 has the same number. Keep one of the two.',
  ]);
  expect((await preview(other, 'open-invoices', csv(...rows))).counts.refused).toBe(4);
});

test('open orders are priced and routed like typed ones, and stay imported once moved', async () => {
  const lab = await server.newLab();
  const client = await lab.addClient({ clinicName: 'Elm', discountPercent: 10 });
  const service = await lab.addService({ name: 'Crown', price: '128.45' });
  await lab.addService({ name: 'Guard', pricedPer: 'arch', stages: ['Design', 'Polish'] });
  await commit(lab, 'client-prices', csv('Client,Service,Price', 'Elm,Guard,70'));
  const { member } = await lab.addMember('technician');
  await lab.admin.patch(`/stages/${service.stageIds[1]}`, { defaultAssigneeId: member.id });
  const headings = 'Case no,Client,Patient,Service,Teeth,Price,Stage,Status';
  const file = csv(
    headings,
    '1041,Elm,007,Crown,12-21,,,',
    '"1,041",Elm,007,Guard,upper and lower,,design,',
    ',Elm,008,Crown,36,99.50,Ready,',
    '900,Elm,009,Crown,,,Glaze,On hold',
    '800,Elm,010,Crown,,,,Delivered',
  );
  expect((await commit(lab, 'open-orders', file)).counts).toMatchObject({ added: 3, skipped: 1 });
  const [held, working, ready] = await listOf(lab, '/orders?sort=number');
  expect(await lab.admin.get(`/orders/${working.id}`)).toMatchObject({
    number: 1041,
    patientRef: '007',
    status: 'in_production',
    assigneeId: member.id,
    total: '486.83',
    lines: [
      { qty: 3, teeth: [12, 11, 21], unitPrice: '115.61' },
      { qty: 2, unitPrice: '70.00' },
    ],
    stageEvents: [{ toStageId: service.stageIds[1] }],
  });
  expect(await lab.admin.post(`/orders/${held.id}/resume`, held)).toMatchObject({
    stageId: service.stageIds[2],
  });
  expect(await lab.deliver(ready)).toMatchObject({ number: 1042, total: '99.50' });
  await lab.deliver(working);
  await lab.admin.patch(`/services/${service.id}`, { price: '200.00' });
  expect((await commit(lab, 'open-orders', file)).counts).toMatchObject({ added: 0, unchanged: 3 });
  expect((await lab.addOrder({ client, service })).number).toBe(1043);

  const faulty = csv(
    headings,
    '1,Elm,a,Crown,19,,,',
    '2,Elm,b,Crown,,,Polish,',
    '3,Elm,c,Crown,,,,',
    '3,Elm,d,Crown,,,,',
    '1043,Elm,e,Crown,,,,',
  );
  expect(causes(await preview(lab, 'open-orders', faulty))).toEqual([
    expect.stringContaining('E2 Teeth are FDI numbers'),
    'G3 The services of this order have no stage "Polish".',
    'C5 An earlier row of order 3 says otherwise.',
    'A6 The lab has an order 1043 already.',
  ]);
});

test('a dash for what is still owed is zero, and a credit that says paid is not doubled', async () => {
  const lab = await server.newLab();
  await lab.addClient({ clinicName: 'Elm' });
  const file = csv('Client,Amount,Paid,Balance', 'Elm,500,,-', 'Elm,70,-,', 'Elm,-80,80,');
  const read = await preview(lab, 'open-invoices', file);
  expect(read.rows).toMatchObject([
    { outcome: 'skipped' },
    { outcome: 'added', detail: expect.stringContaining('70.00 owed') },
  ]);
  expect(causes(read)).toEqual([expect.stringContaining('C4 For a credit')]);
});

test('an order that only one of its rows calls delivered is skipped whole', async () => {
  const lab = await server.newLab();
  await lab.addClient({ clinicName: 'Elm' });
  await lab.addService({ name: 'Crown' });
  const file = csv(
    'Order,Client,Patient,Service,Status',
    ...['Delivered', ''].map((status) => `1,Elm,a,Crown,${status}`),
    ...['Received', 'Cancelled', ''].map((status) => `2,Elm,b,Crown,${status}`),
  );
  expect((await commit(lab, 'open-orders', file)).counts).toMatchObject({ added: 1, skipped: 3 });
  expect(await listOf(lab, '/orders')).toMatchObject([{ number: 2, lines: [{}, {}] }]);
});

test('a lab continues its own numbers, but never into ones that it has used', async () => {
  const lab = await server.newLab();
  expect(await lab.admin.get('/next-numbers')).toEqual({ order: 1, invoice: 1 });
  await lab.admin.patch('/next-numbers', { order: 5000, invoice: 2400 });
  expect((await lab.deliver(await lab.addOrder())).number).toBe(5000);
  expect(await listOf(lab, '/finance/entries')).toMatchObject([{ number: 2400 }]);
  expect(
    (await lab.admin.refused('patch', '/next-numbers', { order: 6000, invoice: 2400 })).errors,
  ).toEqual({
    invoice: 'There is an invoice 2400 already. Enter a higher number.',
  });
  expect(await lab.admin.get('/next-numbers')).toEqual({ order: 5001, invoice: 2401 });
});

test('a long file is stored whole, or not at all when its last rows fail', async () => {
  const lab = await server.newLab();
  const file = csv('Clinic', ...Array.from({ length: 2500 }, (_, index) => `Clinic ${index + 1}`));
  const stored = () => server.sql('select from clients where lab_id = $1', [lab.id]);
  await server.sql(
    "alter table clients add constraint failing check (clinic_name <> 'Clinic 2500')",
  );
  expect((await commit(lab, 'clients', file)).status).toBe(500);
  expect(await stored()).toHaveLength(0);
  await server.sql('alter table clients drop constraint failing');
  expect((await commit(lab, 'clients', file)).rows).toHaveLength(200);
  expect(await stored()).toHaveLength(2500);
});
