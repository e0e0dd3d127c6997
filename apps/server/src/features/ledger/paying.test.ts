import { expect, test } from 'vitest';
import { booksOf, newBooks } from '../../../test/ledger/books';
import { useTestServer } from '../../../test/server';

const server = useTestServer();

const statusesOfTwo = async (send) =>
  (await Promise.all([send(), send()])).map(({ status }) => status).sort();

test('an order that two people deliver at once makes one invoice, numbered within its lab', async () => {
  for (const { lab, admin, client, account } of [await newBooks(server), await newBooks(server)]) {
    const { id, version } = await lab.makeReady(await lab.addOrder({ client }));
    expect(
      await statusesOfTwo(() => admin.send('post', `/orders/${id}/deliver`, { version })),
    ).toEqual([200, 409]);
    expect((await admin.get('/finance/entries')).items).toMatchObject([
      { number: 1, amount: '200.00', orderId: id, status: 'open' },
    ]);
    expect((await account()).balance).toBe('200.00');
  }
});

test.each(['150.00', '200.00'])(
  'of two payments of %s at once on 200.00, one is refused',
  async (amount) => {
    const { admin, invoice, reread } = await newBooks(server);
    const entry = await invoice('200');
    expect(
      await statusesOfTwo(() =>
        admin.send('post', `/finance/entries/${entry.id}/payments`, { amount }),
      ),
    ).toEqual([201, 409]);
    expect((await reread(entry)).paid).toBe(amount);
  },
);

test('a bad amount or date is refused at its field, and amounts round half-up', async () => {
  const { admin, invoice } = await newBooks(server);
  expect([(await invoice('1.005')).amount, (await invoice('2.675')).amount]).toEqual([
    '1.01',
    '2.68',
  ]);
  const path = `/finance/entries/${(await invoice('200')).id}/payments`;
  for (const amount of ['0', '0.004', '-5', '1,5', '10000000000', '200.01'])
    expect((await admin.refused('post', path, { amount })).errors).toHaveProperty('amount');
  for (const date of ['2020-02-30', '2199-01-01'])
    expect((await admin.refused('post', path, { amount: '5', date })).errors).toHaveProperty(
      'date',
    );
});

test('money on account goes to the earliest due first', async () => {
  const { invoice, receive, reread, account } = await newBooks(server);
  const [later, earlier] = [await invoice('70'), await invoice('50', { dueDate: '2020-01-01' })];
  expect((await receive('20')).appliedTo).toMatchObject([{ entryId: earlier.id, amount: '20.00' }]);
  await receive('100');
  expect([(await reread(earlier)).status, (await reread(later)).status]).toEqual(['paid', 'paid']);
  expect(await account()).toMatchObject({ balance: '0.00', credit: '0.00' });
});

test('a chosen spread is kept to, and its rest is credit to apply or refund', async () => {
  const { lab, admin, client, invoice, receive, refund, account, cash } = await newBooks(server);
  const [first, second] = [await invoice('50'), await invoice('70')];
  const foreign = await (await booksOf(server, lab)).invoice('10');
  const refusal = (amount, entry, share) =>
    admin.refused('post', '/finance/payments', {
      clientId: client.id,
      amount,
      spread: [{ entryId: entry.id, amount: share }],
    });
  expect((await refusal('100', second, '70.01')).errors).toHaveProperty(['spread.0.amount']);
  expect((await refusal('60', second, '70')).code).toBe('spread_too_large');
  expect((await refusal('60', foreign, '10')).status).toBe(404);

  await receive('150', { spread: [{ entryId: second.id, amount: '70' }] });
  expect(await account()).toMatchObject({ balance: '50.00', credit: '80.00' });
  expect(await admin.post(`/finance/entries/${first.id}/apply-credit`)).toMatchObject({
    status: 'paid',
    creditAvailable: '30.00',
  });
  const refundRefusal = (body) =>
    admin.refused('post', '/finance/refunds', { clientId: client.id, ...body });
  expect((await refundRefusal({ amount: '30.01' })).errors).toHaveProperty('amount');
  expect((await refundRefusal({ amount: '30', date: '2020-01-01' })).errors).toHaveProperty('date');
  await refund('30');
  expect(await account()).toMatchObject({ balance: '0.00', credit: '0.00' });
  expect(await cash()).toEqual({ cashIn: '150.00', cashOut: '30.00' });
  expect((await admin.get(`/finance/balances/${client.id}/movements?limit=3`)).items).toMatchObject(
    [
      { kind: 'refund', amount: '30.00', runningTotal: '0.00' },
      { kind: 'payment', amount: '-150.00', runningTotal: '-30.00' },
      { kind: 'invoice', amount: '70.00', runningTotal: '120.00' },
    ],
  );
});

test('credit notes and write-offs settle an invoice and lower revenue, but are not cash', async () => {
  const { admin, invoice, pay, creditNote, account, cash, report } = await newBooks(server);
  const entry = await invoice('100');
  await pay(entry, '70');
  const [writeOffs, creditNotes] = ['write-offs', 'credit-notes'].map(
    (kind) => `/finance/entries/${entry.id}/${kind}`,
  );
  expect((await admin.refused('post', writeOffs, { amount: '31', reason: 'Gone' })).code).toBe(
    'more_than_left',
  );
  await admin.post(writeOffs, { amount: '10', reason: 'Gone' });
  expect((await creditNote(entry, '45')).unapplied).toBe('25.00');
  expect((await admin.refused('post', creditNotes, { amount: '46', reason: 'More' })).code).toBe(
    'more_than_invoiced',
  );
  expect(await account()).toMatchObject({ balance: '0.00', credit: '25.00' });
  expect((await report('revenue-by-client')).total).toBe('45.00');
  expect((await cash()).cashIn).toBe('70.00');
});

test('the database itself refuses an overpaid entry', async () => {
  const { id } = await (await newBooks(server)).invoice('20');
  await expect(
    server.sql('update finance_entries set paid = 21 where id = $1', [id]),
  ).rejects.toThrow('finance_entries_paid');
});
