import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { billingOf } from '../../../test/billing';
import { pagesAt, pagesOf } from '../../../test/papers';
import { useTestServer } from '../../../test/server';

const server = useTestServer();
const month = '2027-03';

beforeEach(() => void server.clock.set('2027-03-31T12:00:00Z'));
afterEach(() => void vi.restoreAllMocks());

async function mailMonth({ admin }, fields) {
  const { queued } = await admin.post('/finance/month-end/mailings', { month, ...fields });
  await server.jobsSettled();
  return queued;
}

const statesOf = async ({ admin }) =>
  (await admin.get(`/finance/month-end/mailings?month=${month}`)).rows.map(({ state }) => state);

async function labOwedBy(email) {
  const lab = await server.newLab();
  await billingOf(lab).invoice(await lab.addClient({ email }), '10.00', '2027-03-01');
  return lab;
}

test('a month is previewed, printed as one file, and mailed once without patient references', async () => {
  const lab = await server.newLab();
  const { invoice, receive } = billingOf(lab);
  const ash = await lab.addClient({ clinicName: 'Ash', email: 'ash@clinic.example' });
  const birch = await lab.addClient({ clinicName: 'Birch', email: 'birch@clinic.example' });
  const cedar = await lab.addClient({ clinicName: 'Cedar' });
  await lab.addClient({ clinicName: 'Dormant', email: 'dormant@clinic.example' });
  await lab.admin.patch(`/clients/${(await lab.addClient()).id}`, { archived: true });
  await lab.addMember('client', ash);
  await lab.deliver(await lab.addOrder({ client: ash, patientRef: 'JM-2291' }));
  await invoice(ash, '15.00', '2027-03-02', { description: 'Repair for JM-2291' });
  await receive(ash, '15.00', '2027-03-03', { reference: 'Re JM-2291' });
  await invoice(birch, '400.00', '2027-02-10');
  await invoice(cedar, '70.00', '2027-03-10');
  await lab.admin.patch(`/clients/${birch.id}`, { archived: true });

  const preview = await lab.admin.get(`/finance/month-end?month=${month}`);
  expect(preview.totals).toEqual({
    opening: '400.00',
    invoiced: '285.00',
    settled: '15.00',
    closing: '670.00',
  });
  expect(preview.rows.map((row) => [row.clientName, row.closing, row.skipped])).toEqual([
    ['Ash', '200.00', null],
    ['Birch', '400.00', null],
    ['Cedar', '70.00', 'no_address'],
    ['Dormant', '0.00', 'nothing_to_state'],
  ]);
  expect(await pagesAt(lab.admin, `/finance/month-end/statements.pdf?month=${month}`)).toEqual([
    expect.stringMatching(/Ash.*Order #1 · JM-2291.*Page 1 of 1/),
    expect.stringMatching(/Birch.*USD 400\.00.*Page 1 of 1/),
    expect.stringMatching(/Cedar.*USD 70\.00.*Page 1 of 1/),
  ]);

  expect((await Promise.all([mailMonth(lab), mailMonth(lab)])).sort()).toEqual([0, 2]);
  expect(await mailMonth(lab)).toBe(0);
  expect(await statesOf(lab)).toEqual(['sent', 'sent']);
  const lettersTo = (name) => server.mail.to(`${name}@clinic.example`);
  const counts = () => ['ash', 'birch', 'cedar', 'dormant'].map((name) => lettersTo(name).length);
  expect(counts()).toEqual([1, 1, 0, 0]);

  const [letter] = lettersTo('ash');
  const [attached] = await pagesOf(letter.attachments[0].content);
  expect(letter.subject).toBe('Your March 2027 statement from Harbour Dental Lab');
  expect(attached).toMatch(/Order #1 200\.00.*Total owed USD 200\.00/);
  expect(attached + letter.text).not.toContain('JM-2291');
  expect(letter.text).toContain(`${server.url}/invoices`);
  expect(lettersTo('birch')[0].text).not.toContain('http');

  await lab.admin.patch(`/clients/${cedar.id}`, { email: 'cedar@clinic.example' });
  await mailMonth(lab);
  await mailMonth(lab, { clientId: birch.id });
  expect(counts()).toEqual([1, 2, 1, 0]);
});

test('a statement mailed before its month was over is mailed again if the month gained a line', async () => {
  const lab = await labOwedBy('early@clinic.example');
  const [client] = (await lab.admin.get('/clients')).items;
  expect([await mailMonth(lab), await mailMonth(lab)]).toEqual([1, 0]);

  server.clock.set('2027-04-01T09:00:00Z');
  await billingOf(lab).invoice(client, '20.00', '2027-04-01');
  expect(await statesOf(lab)).toEqual(['sent']);
  await billingOf(lab).receive(client, '5.00', '2027-03-31');
  expect([await statesOf(lab), await mailMonth(lab)]).toEqual([[], 1]);
  await billingOf(lab).invoice(client, '30.00', '2027-03-31');
  expect([await statesOf(lab), await mailMonth(lab)]).toEqual([['sent'], 0]);
});

test('a statement that the mail server could not take is tried again, and arrives once', async () => {
  const lab = await labOwedBy('later@clinic.example');
  vi.spyOn(server.runtime.log, 'error').mockReturnValue();
  vi.spyOn(server.runtime.mailer, 'send').mockRejectedValueOnce(new Error('Connection refused'));
  await mailMonth(lab);
  expect(await statesOf(lab)).toEqual(['delayed']);
  expect(
    await server.sql(
      "select from graphile_worker.jobs where task_identifier = 'deliver_statement'",
    ),
  ).toHaveLength(1);

  await mailMonth(lab);
  expect(await statesOf(lab)).toEqual(['sent']);
  expect(server.mail.to('later@clinic.example')).toHaveLength(1);
});

test('an address that is refused for good is reported, and not tried again', async () => {
  const lab = await labOwedBy('nobody@clinic.example');
  vi.spyOn(server.runtime.mailer, 'send').mockRejectedValueOnce(
    Object.assign(new Error('No such user'), { responseCode: 550 }),
  );
  await mailMonth(lab);
  expect(await statesOf(lab)).toEqual(['refused']);
  expect(
    await server.sql(
      "select from graphile_worker.jobs where task_identifier = 'deliver_statement'",
    ),
  ).toEqual([]);
});

test('without SMTP it says that mail is not set up', async () => {
  const { admin } = await labOwedBy('unsent@clinic.example');
  vi.spyOn(server.runtime, 'mailer', 'get').mockReturnValue(undefined);
  expect((await admin.get(`/finance/month-end?month=${month}`)).mailIsSetUp).toBe(false);
  expect(await admin.refused('post', '/finance/month-end/mailings', { month })).toMatchObject({
    status: 409,
    code: 'mail_not_set_up',
  });
});

test("a month to come, an empty month and another lab's client are refused", async () => {
  const { admin } = await server.newLab();
  const foreign = await (await server.newLab()).addClient({ email: 'foreign@clinic.example' });
  for (const asked of ['2027-04', '2027-13'])
    expect((await admin.refused('get', `/finance/month-end?month=${asked}`)).errors).toHaveProperty(
      'month',
    );
  expect(
    (await admin.refused('get', `/finance/month-end/statements.pdf?month=${month}`)).code,
  ).toBe('nothing_to_state');
  expect(
    (await admin.refused('post', '/finance/month-end/mailings', { month, clientId: foreign.id }))
      .status,
  ).toBe(404);
});
