import { expect, test } from 'vitest';
import { newBooks } from '../../../test/ledger/books';
import { useTestServer } from '../../../test/server';
import { writeForLab } from '../../core/lab-write';
import { storeSettlement } from './allocating';
import { issueEntry } from './invoicing';
import { partyOfClient } from './records';

const server = useTestServer();

test("a delivery and payment late on 31 March are in March by the lab's calendar", async () => {
  server.clock.set('2027-03-31T22:30:00-03:00');
  const { lab, client, receive, report } = await newBooks(server, {
    timeZone: 'America/Sao_Paulo',
  });
  await lab.deliver(await lab.addOrder({ client }));
  await receive('200');
  expect((await report('revenue-by-client', '2027-03-01', '2027-03-31')).total).toBe('200.00');
  expect((await report('cash-by-month', '2027-03-01', '2027-04-30')).rows).toMatchObject([
    { month: '2027-03', cashIn: '200.00' },
    { month: '2027-04', cashIn: '0.00' },
  ]);
});

test('a void invoice is in no total, and cannot be paid', async () => {
  const { admin, invoice, makeVoid, account, report, today } = await newBooks(server);
  await invoice('200');
  const { id } = await makeVoid(await invoice('80'));
  expect(
    (await admin.refused('post', `/finance/entries/${id}/payments`, { amount: '80' })).code,
  ).toBe('entry_void');
  expect([
    (await account()).balance,
    (await report('receivables-by-age')).total,
    (await report('revenue-by-client')).total,
    (await admin.get('/dashboard')).revenueLast30Days,
    (await admin.get('/dashboard')).receivablesDueThisMonth,
    (await admin.get('/finance/entries/totals')).amount,
  ]).toEqual(Array(6).fill('200.00'));
  const { text } = await admin.send('get', '/finance/entries?format=csv');
  expect(
    text
      .trim()
      .split('\r\n')
      .map((line) => line.split(',').slice(-5).join()),
  ).toEqual(['Status,Amount,Paid,Left,Voided', 'Void,,,0.00,80.00', 'Open,200.00,0.00,200.00,']);
  const ageing = `/reports/receivables-by-age?from=${today()}&to=${today()}&format=csv`;
  expect((await admin.send('get', ageing)).text).toContain('0–30 days,200.00');
});

test('ageing counts days past due, and a later payment does not change a past day', async () => {
  server.clock.set('2027-03-31T12:00:00Z');
  const { invoice, receive, report } = await newBooks(server);
  const dueDates = { 100: '2027-04-10', 200: '2027-03-01', 300: '2027-02-28', 400: '2026-12-30' };
  for (const [amount, dueDate] of Object.entries(dueDates)) await invoice(amount, { dueDate });
  const ageing = async () =>
    (await report('receivables-by-age', '2027-03-01', '2027-03-31')).rows.map((row) => row.amount);
  const expected = ['100.00', '200.00', '300.00', '0.00', '400.00'];
  expect(await ageing()).toEqual(expected);
  server.clock.set('2027-04-02T12:00:00Z');
  await receive('550');
  expect(await ageing()).toEqual(expected);
});

test("March's statement opens with February's invoice", async () => {
  server.clock.set('2027-04-02T12:00:00Z');
  const { admin, client, invoice, receive } = await newBooks(server);
  await invoice('400', { issueDate: '2027-02-10' });
  await invoice('250', { issueDate: '2027-03-05' });
  await receive('300', { date: '2027-03-20' });
  expect(
    await admin.get(`/clients/${client.id}/statement?from=2027-03-01&to=2027-03-31`),
  ).toMatchObject({
    opening: '400.00',
    closing: '350.00',
  });
});

test('opening balances are owed and aged, and neither they nor opening credit are revenue or cash', async () => {
  const { lab, client, today, creditNote, account, cash, report } = await newBooks(server);
  const opening = await writeForLab(server.runtime, lab.id, async (context) => {
    const party = await partyOfClient(context, client.id);
    await storeSettlement(context, party, { kind: 'opening_credit', amount: '40.00' });
    const wording = { category: 'Opening balance', description: 'Brought forward' };
    return issueEntry(context, {
      ...party,
      ...wording,
      kind: 'receivable',
      opening: true,
      amount: '300.00',
      issueDate: today(),
      dueDate: today(),
    });
  });
  await creditNote(opening, '10');
  expect(await account()).toMatchObject({ balance: '290.00', credit: '40.00' });
  expect((await report('receivables-by-age')).total).toBe('290.00');
  expect((await report('revenue-by-client')).total).toBe('0.00');
  expect(await cash()).toEqual({ cashIn: '0.00', cashOut: '0.00' });
});

test('a renamed and archived client keeps its orders, balance and report row, under the new name', async () => {
  const { lab, admin, client, report } = await newBooks(server);
  await lab.deliver(await lab.addOrder({ client }));
  await admin.patch(`/clients/${client.id}`, { clinicName: 'North Dental', archived: true });
  expect((await admin.get(`/orders?clientId=${client.id}`)).items).toHaveLength(1);
  expect((await admin.get('/finance/balances')).items).toMatchObject([
    { clinicName: 'North Dental', balance: '200.00' },
  ]);
  expect((await admin.get('/finance/entries?q=north')).items).toMatchObject([
    { counterparty: 'North Dental' },
  ]);
  expect((await report('revenue-by-client')).rows).toMatchObject([
    { name: 'North Dental', amount: '200.00' },
  ]);
  expect(
    (await admin.refused('post', '/clients', { clinicName: ' north dental ' })).errors,
  ).toHaveProperty('clinicName');
});
