import { addClient } from '@pontiva/contract/operations/clients';
import { addEntry } from '@pontiva/contract/operations/entries';
import {
  advanceOrder,
  deliverOrder,
  moveOrder,
  placeOrder,
} from '@pontiva/contract/operations/orders';
import { receiveOnAccount } from '@pontiva/contract/operations/payments';
import { addService } from '@pontiva/contract/operations/services';
import { addStage } from '@pontiva/contract/operations/stages';
import { daysAfter, monthsAfter, type Day } from '@pontiva/domain/calendar';
import { everyTooth } from '@pontiva/domain/teeth';
import { uniqueWord, type BareLab } from './fresh-people';
import { callIn, type CallTo, type ReplyTo, type SampleLab } from './sample';

export type SampleOrder = ReplyTo<typeof placeOrder>;
type OrderBody = NonNullable<CallTo<typeof placeOrder>['body']>;
type EntryBody = NonNullable<CallTo<typeof addEntry>['body']>;
type ServiceBody = NonNullable<CallTo<typeof addService>['body']>;

export const idOf = ({ id }: { id: string }): { id: string } => ({ id });

/** Twelve months that end on one of the last 30 days. */
export function someYear({ dice, today }: SampleLab): { from: Day; to: Day } {
  const to = daysAfter(today, -dice.whole(0, 29));
  return { from: daysAfter(monthsAfter(to, -12), 1), to };
}

export function freshClient(lab: BareLab): Promise<ReplyTo<typeof addClient>> {
  const body = { clinicName: `Clinic ${uniqueWord()}`, email: `${uniqueWord()}@clinic.example` };
  return callIn(lab, addClient, { body });
}

export function freshStage(lab: BareLab): Promise<ReplyTo<typeof addStage>> {
  return callIn(lab, addStage, { body: { name: `Stage ${uniqueWord()}` } });
}

export function serviceBody({ stageIds }: Pick<SampleLab, 'stageIds'>): ServiceBody {
  return { name: `Crown ${uniqueWord()}`, price: '100.00', leadDays: 5, stageIds };
}

export function freshService(
  lab: BareLab & Pick<SampleLab, 'stageIds'>,
): Promise<ReplyTo<typeof addService>> {
  return callIn(lab, addService, { body: serviceBody(lab) });
}

export function orderBody(
  { dice, clientIds, serviceIds }: SampleLab,
  lines = dice.whole(1, 2),
): OrderBody {
  return {
    clientId: dice.favouring(clientIds),
    patientRef: `PT-${uniqueWord()}`,
    lines: Array.from({ length: lines }, () => ({
      serviceId: dice.favouring(serviceIds),
      qty: 1,
      teeth: [dice.pick(everyTooth)],
      shade: 'A2',
    })),
  };
}

export function freshOrder(lab: SampleLab, fields?: Partial<OrderBody>): Promise<SampleOrder> {
  return callIn(lab, placeOrder, { body: { ...orderBody(lab), ...fields } });
}

/** The path and body of a step on the order as it was last seen. */
export function stepOn<More extends object = object>(
  { id, version }: SampleOrder,
  more?: More,
): { params: { id: string }; body: { version: number } & More } {
  return { params: { id }, body: Object.assign({ version }, more) };
}

export async function startedOrder(lab: SampleLab): Promise<SampleOrder> {
  return callIn(lab, advanceOrder, stepOn(await freshOrder(lab)));
}

export async function readyOrder(lab: SampleLab): Promise<SampleOrder> {
  const order = await freshOrder(lab);
  const inLastStage = await callIn(
    lab,
    moveOrder,
    stepOn(order, { stageId: String(order.route.at(-1)) }),
  );
  return callIn(lab, advanceOrder, stepOn(inLastStage));
}

export async function deliveredOrder(lab: SampleLab): Promise<SampleOrder> {
  return callIn(lab, deliverOrder, stepOn(await readyOrder(lab)));
}

export function invoiceBody({ dice, clientIds, today }: SampleLab): EntryBody {
  return {
    kind: 'receivable',
    clientId: dice.favouring(clientIds),
    amount: '200.00',
    dueDate: daysAfter(today, 30),
    description: 'Repair',
    category: 'Other',
  };
}

export function freshEntry(
  lab: SampleLab,
  fields?: Partial<EntryBody>,
): Promise<ReplyTo<typeof addEntry>> {
  return callIn(lab, addEntry, { body: { ...invoiceBody(lab), ...fields } });
}

/** A payment of 50.00 that is applied to nothing, so that all of it is the client's credit. */
export function freshCredit(
  lab: SampleLab,
  clientId = lab.dice.favouring(lab.clientIds),
): Promise<ReplyTo<typeof receiveOnAccount>> {
  return callIn(lab, receiveOnAccount, { body: { clientId, amount: '50.00', spread: [] } });
}
