import { readBoard } from '@pontiva/contract/operations/board';
import { readDashboard } from '@pontiva/contract/operations/dashboard';
import { readUnitsDue, reviewOrderDraft } from '@pontiva/contract/operations/drafts';
import { getForecast } from '@pontiva/contract/operations/forecast';
import * as api from '@pontiva/contract/operations/orders';
import { freshOrder, orderBody, readyOrder, startedOrder, stepOn } from './fresh-records';
import { callIn, hasItems, sample } from './sample';

export const orderSamples = [
  sample(api.listOrders, () => ({
    query: { open: 'true', sort: 'dueDate' as const },
    holds: hasItems,
  })),
  sample(api.countOrders, () => ({ holds: ({ open }) => open > 0 })),
  sample(api.readOrder, ({ dice, orders }) => {
    const { id, number } = dice.pick(orders);
    return { params: { id }, holds: (order) => order.number === number && order.lines.length > 0 };
  }),
  sample(api.placeOrder, (lab) => ({
    body: orderBody(lab),
    holds: ({ status, units }) => status === 'received' && units > 0,
  })),
  sample(api.editOrder, async (lab) => ({
    ...stepOn(await freshOrder(lab), { notes: 'Light contacts', lines: orderBody(lab).lines }),
    holds: ({ notes }) => notes === 'Light contacts',
  })),
  sample(api.advanceOrder, async (lab) => {
    const order = await startedOrder(lab);
    return { ...stepOn(order), holds: ({ stageId }) => stageId === order.route[1] };
  }),
  sample(api.moveOrder, async (lab) => {
    const order = await startedOrder(lab);
    const stageId = lab.dice.pick(order.route.slice(1));
    return { ...stepOn(order, { stageId }), holds: (moved) => moved.stageId === stageId };
  }),
  sample(api.undoOrderMove, async (lab) => ({
    ...stepOn(await startedOrder(lab)),
    holds: ({ status }) => status === 'received',
  })),
  sample(api.assignOrder, async (lab) => ({
    ...stepOn(await freshOrder(lab), { assigneeId: lab.technician.memberId }),
    holds: ({ assigneeId }) => assigneeId === lab.technician.memberId,
  })),
  sample(api.holdOrder, async (lab) => ({
    ...stepOn(await freshOrder(lab), { reason: 'Waiting for the shade' }),
    holds: ({ status }) => status === 'on_hold',
  })),
  sample(api.resumeOrder, async (lab) => ({
    ...stepOn(await callIn(lab, api.holdOrder, stepOn(await freshOrder(lab), { reason: 'Shade' }))),
    holds: ({ status }) => status === 'received',
  })),
  sample(api.cancelOrder, async (lab) => ({
    ...stepOn(await freshOrder(lab), { reason: 'Sent twice' }),
    holds: ({ status }) => status === 'cancelled',
  })),
  sample(api.deliverOrder, async (lab) => ({
    ...stepOn(await readyOrder(lab)),
    holds: ({ status }) => status === 'delivered',
  })),
  sample(readUnitsDue),
  sample(reviewOrderDraft, (lab) => ({ body: { ...orderBody(lab), tray: 'T12' } })),
  sample(readBoard, () => ({ holds: hasItems })),
  sample(readDashboard, () => ({
    holds: ({ openOrders, stages }) => openOrders > 0 && stages.length > 0,
  })),
  sample(getForecast),
];
