import { beforeAll, expect, test } from 'vitest';
import { useTestServer } from '../server';

// Programs outside this project rely on these paths and fields, so nothing here uses the contract.

const server = useTestServer();
let admin, technician, stage, service, client;

const fieldsOf = {
  lab: 'id name currency workingDays createdAt',
  member: 'id labId userId role clientId displayName active',
  invite: 'code labId role clientId expiresAt usedBy',
  client: 'id labId clinicName contactName taxId creditLimit scannerClinicId archived',
  service: 'id labId name price leadDays stageIds',
  stage: 'id labId name order',
  order: `id labId number clientId patientRef status stageId assigneeId dueDate total source
    createdBy createdAt updatedAt version overdue lines`,
  line: 'id orderId serviceId qty teeth shade unitPrice',
  stageEvent: 'id orderId fromStageId toStageId byMemberId at',
  comment: 'id orderId authorId text photoUrls createdAt',
  attachment: 'id orderId scanId name mime sizeBytes url',
  scan: 'id labId externalId scannerClinicId patientRef receivedAt fileIds state orderId',
  entry:
    'id labId kind counterparty clientId orderId category amount paid dueDate status createdAt',
  notification: 'id memberId orderId type text read createdAt',
};

function whole(kind, record) {
  expect(Object.keys(record), kind).toEqual(expect.arrayContaining(fieldsOf[kind].split(/\s+/)));
  return record;
}

async function call(by, request, body, status = body ? 201 : 200) {
  const [method, path] = request.split(' ');
  const isJson = !(body instanceof FormData);
  const response = await fetch(`${server.url}/api${path}`, {
    method,
    headers: {
      ...(by && { Authorization: `Bearer ${by.accessToken}` }),
      ...(isJson && { 'Content-Type': 'application/json' }),
    },
    body: isJson ? JSON.stringify(body) : body,
  });
  const text = await response.text();
  expect(response.status, `${request} ${text.slice(0, 200)}`).toBe(status);
  return response.headers.get('content-type')?.includes('json') ? JSON.parse(text) : text;
}

function form(fields) {
  const data = new FormData();
  for (const [name, value] of Object.entries(fields)) data.append(name, value);
  return data;
}

const firstIn = async (path, by = admin) => (await call(by, `GET ${path}`)).items[0];
const person = (name) => ({
  email: `${name}@lab.example`,
  password: 'a long password',
  displayName: name,
});
const line = () => ({ serviceId: service.id, qty: 2, teeth: [14, 15] });
const draft = (lines = [line()]) => ({ clientId: client.id, patientRef: 'PT-1', lines });

beforeAll(async () => {
  const lab = { name: 'Quay', currency: 'EUR', workingDays: [1, 2, 3, 4, 5], timeZone: 'UTC' };
  admin = await call(null, 'POST /auth/sign-up', { ...person('ana'), lab });
  const { code } = whole('invite', await call(admin, 'POST /invites', { role: 'technician' }));
  technician = await call(null, 'POST /auth/sign-up', { ...person('lena'), inviteCode: code });
  stage = await call(admin, 'POST /stages', { name: 'Model' });
  service = await call(admin, 'POST /services', {
    name: 'Crown',
    price: '100',
    leadDays: 5,
    stageIds: [stage.id],
  });
  client = await call(admin, 'POST /clients', { clinicName: 'North', contactName: 'Robin' });
});

test('setting up', async () => {
  await call(null, 'GET /health');
  expect((await call(null, 'GET /openapi.json')).paths).toHaveProperty('/orders/{id}');
  whole('lab', await call(admin, 'PATCH /lab', { closedDates: ['2027-03-26'] }, 200));
  whole('member', await firstIn('/members'));
  whole(
    'member',
    await call(admin, `PATCH /members/${technician.member.id}`, { active: true }, 200),
  );
  for (const [kind, record] of Object.entries({ stage, service, client })) {
    const listed = await call(admin, `GET /${kind}s`);
    expect(listed).toMatchObject({ items: [whole(kind, record)], nextCursor: null });
    expect(await call(admin, `PATCH /${kind}s/${record.id}`, record, 200)).toEqual(record);
  }
  const spare = await call(admin, 'POST /stages', { name: 'Spare' });
  await call(admin, `DELETE /stages/${spare.id}`, undefined, 204);
});

test('a client who owes nothing has a balance, also when archived and asked for', async () => {
  const { id } = await call(admin, 'POST /clients', { clinicName: 'Abbey', contactName: 'Sam' });
  const nothing = { clientId: id, balance: '0.00', credit: '0.00' };
  expect(await firstIn('/finance/balances')).toMatchObject(nothing);
  await call(admin, `PATCH /clients/${id}`, { archived: true }, 200);
  expect(await firstIn(`/finance/balances?clientId=${id}`)).toMatchObject(nothing);
});

test('an order, its invoice and the reports', async () => {
  let order = whole('order', await call(admin, 'POST /orders', draft()));
  const at = `/orders/${order.id}`;
  const steps = {
    move: { stageId: stage.id },
    hold: { reason: 'Shade' },
    resume: {},
    advance: {},
    deliver: {},
  };
  for (const [step, body] of Object.entries(steps))
    order = await call(technician, `POST ${at}/${step}`, { version: order.version, ...body }, 200);
  whole('comment', await call(technician, `POST ${at}/comments`, { text: 'Done' }));
  whole('comment', await firstIn(`${at}/comments`));
  whole('notification', await firstIn('/notifications'));
  whole('order', await firstIn('/orders'));
  await call(admin, `POST ${at}/attachments`, form({ file: new File(['jaw'], 'upper.stl') }));
  const { lines, stageEvents, attachments } = await call(admin, `GET ${at}`);
  whole('line', lines[0]);
  whole('stageEvent', stageEvents[0]);
  expect(await call(admin, `GET /files/${whole('attachment', attachments[0]).id}`)).toBe('jaw');
  const remake = await call(admin, `POST ${at}/remake`, { reason: 'Fit', chargePercent: 50 });
  expect(remake).toMatchObject({ status: 'received', total: '100.00' });
  await call(admin, `POST /orders/${remake.id}/cancel`, { version: remake.version + 1 }, 409);
  await call(admin, `POST /orders/${remake.id}/cancel`, { version: remake.version }, 200);

  const { id, issueDate: date } = whole('entry', await firstIn('/finance/entries'));
  const entry = `/finance/entries/${id}`;
  await call(admin, `POST ${entry}/payments`, { amount: '50.00', date });
  await call(admin, `POST ${entry}/payments`, { amount: '300.00' }, 409);
  const payment = await call(admin, 'POST /finance/payments', {
    clientId: client.id,
    amount: '170',
  });
  expect(await firstIn('/finance/balances')).toMatchObject({ balance: '0.00', credit: '20.00' });
  await call(admin, `POST /finance/payments/${payment.id}/reverse`, { reason: 'Bounced' }, 200);
  expect(await call(admin, `GET ${entry}`)).toMatchObject({ paid: '50.00', status: 'partial' });

  const range = `from=${date}&to=${date}`;
  const reports = {
    'revenue-by-service': { rows: [{ name: 'Crown', amount: '200.00' }], total: '200.00' },
    'revenue-by-client': { rows: [{ name: 'North', amount: '200.00' }], total: '200.00' },
    'receivables-by-age': { rows: [{ amount: '150.00' }, {}, {}, {}, {}], total: '150.00' },
    'cash-by-month': { rows: [{ month: date.slice(0, 7), cashIn: '50.00', cashOut: '0.00' }] },
  };
  for (const [name, figures] of Object.entries(reports)) {
    expect(await call(admin, `GET /reports/${name}?${range}`)).toMatchObject(figures);
    expect(await call(admin, `GET /reports/${name}?${range}&format=csv`)).toMatch(
      /,(200|1?50)\.00/,
    );
  }
  for (const paper of [
    `${at}/ticket.pdf`,
    `${entry}/invoice.pdf`,
    `/clients/${client.id}/statement.pdf?${range}`,
  ])
    expect(await call(admin, `GET ${paper}`)).toMatch(/^%PDF/);
  expect(await call(admin, 'GET /dashboard')).toMatchObject({
    openOrders: 0,
    overdueOrders: 0,
    dueSoonOrders: 0,
    receivablesDueThisMonth: expect.toBeOneOf(['0.00', '150.00']),
    payablesDueThisMonth: '0.00',
    revenueLast30Days: '200.00',
    revenuePrevious30Days: '0.00',
    stages: [{ stageId: stage.id, orders: 0, averageHours: expect.any(Number), bottleneck: false }],
  });
  expect(await call(admin, `POST ${entry}/void`)).toMatchObject({ status: 'void' });
});

test('scans and imports', async () => {
  const files = new File(['jaw'], 'upper.stl');
  const post = (externalId) =>
    call(
      admin,
      'POST /scans',
      form({ externalId, scannerClinicId: 'C-1', patientRef: 'P', files }),
    );
  const [kept, dropped] = [await post('S-1'), await post('S-2')];
  whole('scan', await firstIn('/scans'));
  await call(admin, `POST /scans/${kept.id}/match`, { clientId: client.id }, 200);
  expect(await call(admin, `POST /scans/${kept.id}/confirm`)).toMatchObject({
    state: 'converted',
    orderId: expect.any(String),
  });
  expect((await call(admin, `POST /scans/${dropped.id}/discard`)).state).toBe('discarded');
  expect((await call(admin, `GET /clients/${client.id}`)).scannerClinicId).toBe('C-1');

  const list = (price) =>
    form({ file: new File([`Name,Price,Lead days\nInlay,${price},3`], 'a.csv') });
  await call(admin, 'POST /imports/services', list('much'), 200);
  await call(admin, 'POST /imports/services?commit=true', list('much'), 400);
  await call(admin, 'POST /imports/services?commit=true', list('90'), 200);
});

test('the limits on a request name themselves', async () => {
  const excesses = [
    ['1 MB', 413, 'POST /stages', { name: 'x'.repeat(2 ** 20) }],
    ['50 lines', 400, 'POST /orders', draft(Array(51).fill(line()))],
    ['200 items', 400, 'GET /orders?limit=201'],
    ['9,999,999,999.99', 400, `PATCH /services/${service.id}`, { price: '9'.repeat(30) }],
    ['10 years', 400, 'GET /reports/cash-by-month?from=2000-01-01&to=2010-01-02'],
    ['16 kB', 413, `GET /orders?q=${'x'.repeat(20_000)}`],
  ];
  for (const [limit, status, request, body] of excesses)
    expect((await call(admin, request, body, status)).detail).toContain(limit);
  await call(admin, 'POST /orders', draft(Array(50).fill(line())));
  await call(admin, 'GET /orders?limit=200');
});

test('signing in, out and leaving', async () => {
  const { refreshToken } = await call(null, 'POST /auth/sign-in', person('lena'), 200);
  const login = await call(null, 'POST /auth/refresh', { refreshToken }, 200);
  whole('member', login.member);
  whole('lab', login.lab);
  await call(login, 'POST /auth/sign-out', undefined, 204);
  await call(login, 'GET /orders', undefined, 401);
  await call(technician, 'POST /auth/deletion-request', { password: person('lena').password }, 200);
});
