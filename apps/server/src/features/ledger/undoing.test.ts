import { expect, test } from 'vitest';
import { newBooks } from '../../../test/ledger/books';
import { useTestServer } from '../../../test/server';

const server = useTestServer();

test('a reversed payment and a void invoice leave nothing but their records', async () => {
  const { admin, invoice, receive, reverse, makeVoid, account, report } = await newBooks(server);
  const entry = await invoice('20');
  const payment = await receive('50');
  expect(await reverse(payment)).toMatchObject({
    reversedByName: 'Ana Ribeiro',
    reversalReason: 'Cheque bounced',
  });
  expect(
    (await admin.refused('post', `/finance/payments/${payment.id}/reverse`, { reason: 'Again' }))
      .status,
  ).toBe(409);
  const { history } = await makeVoid(entry);
  expect(history.map(({ what }) => what)).toEqual(['created', 'recorded', 'reversed', 'voided']);
  expect(new Set(history.map(({ byName }) => byName))).toEqual(new Set(['Ana Ribeiro']));
  expect(await account()).toMatchObject({ balance: '0.00', credit: '0.00' });
  expect((await report('cash-by-month')).rows).toMatchObject([{ cashIn: '0.00', cashOut: '0.00' }]);
});

test('reversing a payment reopens what its credit paid, and asks for its refund back', async () => {
  const books = await newBooks(server);
  const payment = await books.receive('100');
  const entry = await books.invoice('60');
  await books.admin.post('/finance/apply-credit', { clientId: books.client.id });
  const refund = await books.refund('30');
  await books.reverse(payment);
  expect((await books.reread(entry)).status).toBe('open');
  expect(await books.account()).toMatchObject({ balance: '90.00', credit: '0.00' });
  expect(await books.cash()).toEqual({ cashIn: '0.00', cashOut: '30.00' });
  expect((await books.report('revenue-by-client')).total).toBe('60.00');

  await books.reverse(refund);
  expect(await books.account()).toMatchObject({ balance: '60.00', credit: '0.00' });
});

test.each([
  ['kept', '50.00', '0.00'],
  ['returned', '0.00', '50.00'],
])(
  'money on a void invoice can be %s, and the other invoice that it paid stays paid',
  async (paidMoney, credit, cashOut) => {
    const { invoice, receive, makeVoid, reread, account, cash } = await newBooks(server);
    const [mistaken, other] = [await invoice('50'), await invoice('70')];
    await receive('120');
    expect(await makeVoid(mistaken, { paidMoney })).toMatchObject({
      status: 'void',
      paid: '0.00',
      left: '0.00',
    });
    expect((await reread(other)).status).toBe('paid');
    expect(await account()).toMatchObject({ balance: '0.00', credit });
    expect(await cash()).toEqual({ cashIn: '120.00', cashOut });
  },
);

test("voiding an invoice never gives its credit note's money twice", async () => {
  const { invoice, pay, creditNote, refund, makeVoid, account, cash } = await newBooks(server);
  const entry = await invoice('100');
  await pay(entry, '100');
  await creditNote(entry, '30');
  await refund('30');
  await makeVoid(entry, { paidMoney: 'returned' });
  expect(await account()).toMatchObject({ balance: '0.00', credit: '0.00' });
  expect(await cash()).toEqual({ cashIn: '100.00', cashOut: '100.00' });
});

test('what a supplier keeps of a void payable pays their next one, or comes back as cash', async () => {
  const { admin, bill, pay, makeVoid, cash } = await newBooks(server);
  const mistaken = await bill('500');
  const payment = await pay(mistaken, '500');
  await makeVoid(mistaken, { paidMoney: 'kept' });
  expect((await bill('10', { counterparty: 'Someone else' })).creditAvailable).toBe('0.00');
  const next = await bill('450', { counterparty: 'quay estates' });
  expect((await admin.post(`/finance/entries/${next.id}/apply-credit`)).status).toBe('paid');
  await admin.post(`/finance/payments/${payment.id}/refunds`, { amount: '50' });
  expect(await cash()).toEqual({ cashIn: '50.00', cashOut: '500.00' });
  expect(
    (await admin.refused('post', `/finance/payments/${payment.id}/reverse`, { reason: 'Typo' }))
      .code,
  ).toBe('refunded');
});
