import { expect, test } from 'vitest';
import {
  idOf,
  invoiceBody,
  orderBody,
  stepOn,
} from '../../../../dev/sample-requests/fresh-records';
import { callIn } from '../../../../dev/sample-requests/sample';
import { smallSampleLab } from '../../../../dev/sample-requests/sample-lab';
import { sampleOfEachOperation } from '../../../../dev/sample-requests/samples';
import { useTestServer } from '../server';
import { api, send, variantsOf } from './calls';
import { fieldsOf, fitsContract, withValue } from './fields';
import { awkwardText, filling } from './odd-values';

const server = useTestServer();

const largest = '9999999999.99';
const [firstDay, lastDay] = ['1900-01-01', '2199-12-31'];

/** The call with every field of free text filled to its limit. */
const filledWith = (text, stated, parts) =>
  fieldsOf(stated)
    .filter(({ rules }) => rules.maxLength)
    .reduce((filled, field) => {
      const fuller = withValue(filled, field, filling(text, field.rules.maxLength));
      return fitsContract(stated, fuller, field) ? fuller : filled;
    }, parts);

async function awkwardLab(text, timeZone) {
  const lab = await smallSampleLab(server);
  const store = (name, parts) => callIn(lab, api[name], filledWith(text, api[name], parts));
  await store('editLab', {
    body: { timeZone, workingDays: [0], closedDates: [firstDay, lastDay] },
  });
  await store('editOwnName', { body: {} });
  await store('editClient', { params: { id: lab.clientIds[0] }, body: { creditLimit: largest } });
  await store('editService', { params: { id: lab.serviceIds[0] }, body: { leadDays: 60 } });
  await store('editStage', { params: { id: lab.stageIds[0] }, body: {} });

  let order;
  for (const dueDate of [lastDay, firstDay, firstDay]) {
    const body = { ...orderBody(lab, 1), dueDate, appointmentDate: dueDate };
    body.lines[0].unitPrice = largest;
    if (order) await store('sendForTryIn', stepOn(order, { returnDate: lastDay }));
    order = await store('advanceOrder', stepOn(await store('placeOrder', { body })));
    await store('addEntry', {
      body: { ...invoiceBody(lab), amount: largest, dueDate, issueDate: dueDate },
    });
  }
  for (const step of ['advanceOrder', 'advanceOrder', 'deliverOrder'])
    order = await store(step, stepOn(order));
  const params = idOf(order);
  await store('addComment', { params, body: { text: filling(text, 2000) } });
  await store('attachFile', {
    params,
    files: [new File([text], filling(text.replace(/\p{Cc}/gu, ''), 300))],
  });
  await store('recordMaterial', { params, body: { material: 'Wax', lot: '1' } });
  await store('remakeOrder', { params, body: { reason: 'Fit' } });

  const [invoice] = (await callIn(lab, api.listEntries, { query: { orderId: order.id } })).items;
  const payment = await store('receiveOnAccount', {
    body: { clientId: order.clientId, amount: largest, date: firstDay },
  });
  await store('payEntry', { params: idOf(invoice), body: { amount: '0.01' } });
  await store('giveCreditNote', { params: idOf(invoice), body: { amount: largest } });
  return { ...lab, orders: [order], invoiceIds: [invoice.id], paymentIds: [payment.id] };
}

async function readEach(wanted, text, timeZone) {
  const lab = await awkwardLab(text, timeZone);
  expect(lab.orders[0].notes).toBe(filling(text, 4000));
  const year = Number(lab.today.slice(0, 4));
  const aroundToday = { from: `${year - 1}-01-01`, to: `${year + 1}-12-31` };
  for (const { name, stated, prepare } of sampleOfEachOperation()) {
    if (!wanted(stated)) continue;
    const parts = await prepare(lab);
    const { from, ids } = parts.query ?? {};
    const query = {
      ...parts.query,
      ...(from && aroundToday),
      ...(ids && { ids: [lab.orders[0].id] }),
    };
    for (const call of variantsOf(stated, { ...parts, query }))
      expect((await send(server, stated, call)).status, name).toBe(200);
  }
}

const isRead = ({ method }) => method === 'get';
const prints = ({ downloads }) => downloads?.includes('application/pdf');

test('every read works in a lab of odd characters, and extreme dates and amounts', () =>
  readEach(isRead, awkwardText, 'Pacific/Kiritimati'));

test('every document prints when each text is one long word', () =>
  readEach(prints, 'W', 'etc/gmt+12'));

test('every document prints when each text is full of line breaks', () =>
  readEach(prints, 'x\n', 'Asia/Calcutta'));
