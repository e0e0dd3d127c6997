import { listRoundStops, printDeliveryNotes } from '@pontiva/contract/operations/deliveries';
import * as api from '@pontiva/contract/operations/selections';
import { printTicket, printTickets } from '@pontiva/contract/operations/tickets';
import { freshOrder, idOf, readyOrder, startedOrder, type SampleOrder } from './fresh-records';
import { hasItems, sample, type SampleLab } from './sample';

const selectionSize = 3;

async function selected(
  lab: SampleLab,
  make: (lab: SampleLab) => Promise<SampleOrder>,
): Promise<{ id: string; version: number }[]> {
  const orders = await Promise.all(Array.from({ length: selectionSize }, () => make(lab)));
  return orders.map(({ id, version }) => ({ id, version }));
}

const holds = ({ done }: { done: unknown[] }): boolean => done.length === selectionSize;

export const selectionSamples = [
  sample(printTicket, ({ dice, orders }) => ({ params: idOf(dice.pick(orders)) })),
  sample(printTickets, ({ dice, orders }) => ({
    query: { ids: [...new Set(Array.from({ length: 10 }, () => dice.pick(orders).id))] },
  })),
  sample(api.assignSelection, async (lab) => ({
    body: { orders: await selected(lab, freshOrder), assigneeId: lab.technician.memberId },
    holds,
  })),
  sample(api.moveSelection, async (lab) => ({
    body: { orders: await selected(lab, freshOrder), stageId: lab.stageIds[0] },
    holds,
  })),
  sample(api.undoSelectionMove, async (lab) => ({
    body: { orders: await selected(lab, startedOrder) },
    holds,
  })),
  sample(api.deliverSelection, async (lab) => ({
    body: { orders: await selected(lab, readyOrder) },
    holds,
  })),
  sample(listRoundStops, async (lab) => {
    await readyOrder(lab);
    return { holds: hasItems };
  }),
  sample(printDeliveryNotes, async (lab) => ({ query: { ids: [(await readyOrder(lab)).id] } })),
];
