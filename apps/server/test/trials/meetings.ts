import { uniqueWord } from '../../../../dev/sample-requests/fresh-people';
import * as fresh from '../../../../dev/sample-requests/fresh-records';
import { callIn } from '../../../../dev/sample-requests/sample';
import { api } from './calls';

const { idOf, stepOn } = fresh;

const scanOf = (scannerClinicId, externalId = uniqueWord()) => ({
  body: { externalId, scannerClinicId },
  files: [new File(['upper jaw'], 'upper.stl')],
});

/**
 * Where writes meet. Each scene makes fresh records, and gives a call of each operation that would
 * succeed on them alone. Of two calls that are named in one list of `rivals`, exactly one wins.
 */
export const meetings = [
  {
    place: 'an order in production',
    rivals: [
      'advanceOrder moveOrder undoOrderMove editOrder assignOrder holdOrder sendForTryIn splitOrder cancelOrder',
      'dropStage moveOrder',
    ],
    async scene(lab) {
      const next = await fresh.freshStage(lab);
      const service = await fresh.freshService({ ...lab, stageIds: [lab.stageIds[0], next.id] });
      const draft = fresh.orderBody({ ...lab, serviceIds: [service.id] }, 2);
      const order = await callIn(lab, api.advanceOrder, stepOn(await fresh.freshOrder(lab, draft)));
      return {
        advanceOrder: stepOn(order),
        moveOrder: stepOn(order, { stageId: next.id }),
        undoOrderMove: stepOn(order),
        editOrder: stepOn(order, { lines: [{ serviceId: service.id, qty: 3 }] }),
        assignOrder: stepOn(order, { assigneeId: lab.technician.memberId }),
        holdOrder: stepOn(order, { reason: 'Shade' }),
        sendForTryIn: stepOn(order, { returnDate: '2199-01-01' }),
        splitOrder: stepOn(order, { lineIds: [order.lines[0].id] }),
        cancelOrder: stepOn(order),
        dropStage: { params: idOf(next) },
      };
    },
  },
  {
    place: 'a received order',
    rivals: ['advanceOrder cancelOrder editOrder'],
    async scene(lab) {
      const [order, other] = [await fresh.freshOrder(lab), await fresh.freshClient(lab)];
      return {
        advanceOrder: { by: lab.technician, ...stepOn(order) },
        cancelOrder: { by: lab.dentist, ...stepOn(order) },
        editOrder: stepOn(order, { clientId: other.id }),
        addComment: { by: lab.dentist, params: idOf(order), body: { text: 'Is it A2?' } },
        dropClient: { params: idOf(other) },
      };
    },
  },
  {
    place: 'a ready order',
    rivals: ['deliverOrder undoOrderMove editOrder cancelOrder'],
    async scene(lab) {
      const order = await fresh.readyOrder(lab);
      return {
        deliverOrder: stepOn(order),
        deliverSelection: { body: { orders: [{ id: order.id, version: order.version }] } },
        undoOrderMove: stepOn(order),
        editOrder: stepOn(order, { lines: [{ serviceId: lab.serviceIds[0], qty: 5 }] }),
        cancelOrder: stepOn(order),
      };
    },
  },
  {
    place: 'an invoice with 150.00 left, of a client with 50.00 of credit',
    rivals: [
      'payEntry writeEntryOff receiveOnAccount',
      'payEntryFromCredit refundClientCredit',
      'voidEntry',
      'reverseSettlement',
    ],
    async scene(lab) {
      const { id: clientId } = await fresh.freshClient(lab);
      const params = idOf(await fresh.freshEntry(lab, { clientId }));
      const receipt = (amount, applied) => ({
        body: { clientId, amount, spread: [{ entryId: params.id, amount: applied }] },
      });
      const payment = await callIn(lab, api.receiveOnAccount, receipt('100.00', '50.00'));
      const reason = 'Agreed';
      return {
        payEntry: { params, body: { amount: '150.00' } },
        writeEntryOff: { params, body: { amount: '120.00', reason } },
        giveCreditNote: { params, body: { amount: '180.00', reason } },
        receiveOnAccount: receipt('110.00', '110.00'),
        payEntryFromCredit: { params },
        refundClientCredit: { body: { clientId, amount: '50.00' } },
        reverseSettlement: { params: idOf(payment), body: { reason } },
        editEntry: { params, body: { amount: '60.00' } },
        voidEntry: { params, body: { paidMoney: 'returned' } },
      };
    },
  },
  {
    place: 'a waiting scan',
    rivals: ['confirmScan discardScan', 'attachScan discardScan'],
    async scene(lab) {
      const clinicId = uniqueWord();
      const params = idOf(await callIn(lab, api.sendScan, scanOf(clinicId)));
      await callIn(lab, api.matchScan, { params, body: { clientId: lab.clientIds[0] } });
      return {
        confirmScan: { params, body: {} },
        attachScan: { params, body: { orderId: lab.orders[0].id } },
        discardScan: { params },
        matchScan: { params, body: { clientId: (await fresh.freshClient(lab)).id } },
        sendScan: scanOf(clinicId),
      };
    },
  },
  {
    place: 'an unused client and service',
    rivals: ['addClient', 'dropClient', 'dropService'],
    async scene(lab) {
      const [client, service] = [await fresh.freshClient(lab), await fresh.freshService(lab)];
      const using = { ...lab, clientIds: [client.id], serviceIds: [service.id] };
      return {
        placeOrder: { body: fresh.orderBody(using) },
        addEntry: { body: fresh.invoiceBody(using) },
        setOwnPrice: { params: { id: client.id, serviceId: service.id }, body: { price: '9.00' } },
        dropClient: { params: idOf(client) },
        dropService: { params: idOf(service) },
        addClient: { body: { clinicName: uniqueWord() } },
      };
    },
  },
];
