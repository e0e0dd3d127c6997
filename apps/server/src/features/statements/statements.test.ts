import { getDocumentProxy } from 'unpdf';
import { beforeEach, expect, test } from 'vitest';
import { billingOf } from '../../../test/billing';
import { pagesAt } from '../../../test/papers';
import { useTestServer } from '../../../test/server';

const server = useTestServer();
const march = 'from=2027-03-01&to=2027-03-31';
const invoiceOf = async (lab, order) =>
  (await lab.admin.get(`/finance/entries?orderId=${order.id}`)).items[0];

beforeEach(() => void server.clock.set('2027-03-31T12:00:00Z'));

test("a statement opens with the month before's balance, and its ageing less credit is its closing balance", async () => {
  const lab = await server.newLab();
  const [client, { invoice, receive }] = [await lab.addClient(), billingOf(lab)];
  await invoice(client, '400.00', '2027-02-10');
  await invoice(client, '250.00', '2027-03-05', { dueDate: '2027-04-04' });
  await receive(client, '300.00', '2027-03-20');
  await invoice(await lab.addClient(), '999.00', '2027-03-06');

  const statement = await lab.admin.get(`/clients/${client.id}/statement?${march}`);
  expect(statement).toMatchObject({
    opening: '400.00',
    invoiced: '250.00',
    settled: '300.00',
    closing: '350.00',
    credit: '0.00',
  });
  expect(statement.lines.map((line) => [line.kind, line.amount, line.runningTotal])).toEqual([
    ['invoice', '250.00', '650.00'],
    ['payment', '-300.00', '350.00'],
  ]);
  expect(statement.ageing.map(({ amount }) => amount)).toEqual([
    '250.00',
    '0.00',
    '100.00',
    '0.00',
    '0.00',
  ]);
  const [page] = await pagesAt(lab.admin, `/clients/${client.id}/statement.pdf?${march}`);
  expect(page).toMatch(/1 Mar 2027 Opening balance 400\.00.*31 Mar 2027 Closing balance 350\.00/);

  await receive(client, '500.00', '2027-03-31');
  expect(await lab.admin.get(`/clients/${client.id}/statement?${march}`)).toMatchObject({
    closing: '-150.00',
    credit: '150.00',
  });
  expect(await pagesAt(lab.admin, `/clients/${client.id}/statement.pdf?${march}`)).toEqual([
    expect.stringContaining('In your favour USD 150.00'),
  ]);
  const february = await lab.admin.get(
    `/clients/${client.id}/statement?from=2027-02-01&to=2027-02-28`,
  );
  expect(february).toMatchObject({ opening: '0.00', closing: '400.00', credit: '0.00' });
});

test("an invoice carries the lab's details, its work and what is still due, on the lab's paper", async () => {
  const lab = await server.newLab({ name: 'Laboratório Žižka', currency: 'EUR' });
  const details = {
    address: 'Rua do Ouro 12',
    taxId: 'PT509',
    taxNote: 'Exempt from VAT',
    paymentInstructions: 'IBAN PT50 0002',
  };
  await lab.admin.patch('/lab', { ...details, paperSize: 'LETTER' });
  const client = await lab.addClient({ clinicName: 'Clínica São João, Łódź', taxId: 'PL777' });
  const service = await lab.addService({ name: 'Zirconia crown', stages: [] });
  const entry = await invoiceOf(
    lab,
    await lab.deliver(await lab.addOrder({ client, service, patientRef: 'JM-2291' })),
  );
  await billingOf(lab).pay(entry, '50.00');

  const path = `/finance/entries/${entry.id}/invoice.pdf`;
  const [page] = await pagesAt(lab.admin, path);
  for (const text of [
    ...Object.values(details),
    'Laboratório Žižka',
    'Clínica São João, Łódź',
    'Invoice #1',
    'JM-2291',
    'Due 30 Apr 2027',
    'Zirconia crown 14, 15 · A2 2 100.00 200.00',
    'Payment, 31 Mar 2027 -50.00',
    'Amount due EUR 150.00',
    'Page 1 of 1',
  ])
    expect(page).toContain(text);
  const pdf = await getDocumentProxy(new Uint8Array(await lab.admin.get(path)));
  expect((await pdf.getPage(1)).view).toEqual([0, 0, 612, 792]);

  await billingOf(lab).voidEntry(entry);
  expect((await pagesAt(lab.admin, path))[0]).toMatch(/VOID.*Amount due EUR 0\.00/);
});

test('a long table runs over pages, with its headings and a page number on each', async () => {
  const lab = await server.newLab();
  const service = await lab.addService({ name: 'Crown', price: '1999999.99', stages: [] });
  const lines = Array.from({ length: 50 }, (_, line) => ({
    serviceId: service.id,
    qty: 32,
    shade: `S${line}`,
  }));
  const entry = await invoiceOf(lab, await lab.deliver(await lab.addOrder({ lines })));

  const pages = await pagesAt(lab.admin, `/finance/entries/${entry.id}/invoice.pdf`);
  expect(pages.length).toBeGreaterThan(1);
  pages.forEach((page, index) => {
    expect(page).toContain(`Page ${index + 1} of ${pages.length}`);
    expect(page.includes('Service Teeth and shade Qty')).toBe(page.includes('Crown'));
  });
  expect(pages.join().match(/Crown S\d+ 32 1,999,999\.99 63,999,999\.68/g)).toHaveLength(50);
  expect(pages.at(-1)).toContain('USD 3,199,999,984.00');
});

test("documents go to admins and the client's own users only", async () => {
  const lab = await server.newLab();
  const [own, other, { invoice, bill }] = [
    await lab.addClient(),
    await lab.addClient(),
    billingOf(lab),
  ];
  const entry = await invoice(own, '10.00', '2027-03-01');
  const callers = [
    await lab.addMember('client', own),
    await lab.addMember('client', other),
    await lab.addMember('technician'),
    (await server.newLab()).admin,
  ];
  for (const path of [
    `/finance/entries/${entry.id}/invoice.pdf`,
    `/clients/${own.id}/statement.pdf?${march}`,
    `/clients/${own.id}/statement?${march}`,
  ]) {
    const answers = await Promise.all(callers.map((caller) => caller.send('get', path)));
    expect(answers.map(({ status }) => status)).toEqual([200, 404, 403, 404]);
  }
  const payable = await bill('5.00', '2027-03-01');
  expect(
    (await lab.admin.refused('get', `/finance/entries/${payable.id}/invoice.pdf`)).status,
  ).toBe(404);
});
