import * as materials from '@pontiva/contract/operations/materials';
import * as api from '@pontiva/contract/operations/rework';
import { daysAfter } from '@pontiva/domain/calendar';
import { freshMember, uniqueWord } from './fresh-people';
import { deliveredOrder, freshOrder, idOf, orderBody, startedOrder, stepOn } from './fresh-records';
import { callIn, sample, type CallTo, type SampleLab } from './sample';

async function tryIn(lab: SampleLab): Promise<CallTo<typeof api.sendForTryIn>> {
  return stepOn(await startedOrder(lab), { returnDate: daysAfter(lab.today, 3) });
}

const lotUsed = ({ dice, orders }: SampleLab): CallTo<typeof materials.recordMaterial> => ({
  params: idOf(dice.pick(orders)),
  body: { material: 'Zirconia disc', lot: uniqueWord() },
});

export const reworkSamples = [
  sample(api.sendForTryIn, tryIn),
  sample(api.answerTryIn, async (lab) => {
    const order = await callIn(lab, api.sendForTryIn, await tryIn(lab));
    return {
      by: await freshMember(lab, 'client', order.clientId),
      ...stepOn(order, { answer: 'approved' as const }),
    };
  }),
  sample(api.splitOrder, async (lab) => {
    const order = await freshOrder(lab, orderBody(lab, 2));
    return {
      ...stepOn(order, { lineIds: order.lines.slice(1).map(({ id }) => id) }),
      holds: ({ id, lines }) => id !== order.id && lines.length === 1,
    };
  }),
  sample(api.remakeOrder, async (lab) => {
    const { id, lines } = await deliveredOrder(lab);
    return {
      params: { id },
      body: { reason: 'Fit', chargePercent: 0, lineIds: lines.map((line) => line.id) },
      holds: ({ total }) => total === '0.00',
    };
  }),
  sample(api.chargeRemake, async (lab) => {
    const params = idOf(await deliveredOrder(lab));
    const remake = await callIn(lab, api.remakeOrder, { params, body: { reason: 'Fit' } });
    return stepOn(remake, { chargePercent: 50 });
  }),
  sample(api.askForRemake, async (lab) => {
    const { id, clientId } = await deliveredOrder(lab);
    const by = await freshMember(lab, 'client', clientId);
    return { by, params: { id }, body: { text: 'It rocks on the die.' } };
  }),
  sample(api.declineRemake, async (lab) => {
    const { id, clientId } = await deliveredOrder(lab);
    const by = await freshMember(lab, 'client', clientId);
    await callIn(lab, api.askForRemake, { by, params: { id }, body: { text: 'It is high.' } });
    return { params: { id }, body: { text: 'Adjusted at the chair.' } };
  }),

  sample(materials.recordMaterial, lotUsed),
  sample(materials.strikeMaterial, async (lab) => ({
    params: idOf(await callIn(lab, materials.recordMaterial, lotUsed(lab))),
  })),
  sample(materials.suggestMaterials),
  sample(materials.listLotUses, ({ dice }) => ({ query: { q: `L${dice.whole(1000, 1099)}` } })),
  sample(materials.printDeviceStatement, ({ dice, orders }) => ({
    params: idOf(dice.pick(orders)),
  })),
];
