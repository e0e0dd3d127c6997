import { payEntry } from '@pontiva/contract/operations/payments';
import { dayAt } from '@pontiva/domain/calendar';
import { seededDice } from '../dice';
import { freshLab, freshMember } from './fresh-people';
import {
  freshClient,
  freshEntry,
  freshService,
  freshStage,
  idOf,
  startedOrder,
} from './fresh-records';
import { callIn, type Person, type SampleLab, type SampleServer } from './sample';

/** The smallest lab that every sample can run in. Its records belong to the dentist's client. */
export async function smallSampleLab(
  server: SampleServer,
  seed = 1,
): Promise<SampleLab & { dentist: Person }> {
  const bare = await freshLab(server);
  const client = await freshClient(bare);
  const stageIds = [(await freshStage(bare)).id, (await freshStage(bare)).id];
  const lab: SampleLab = {
    ...bare,
    dice: seededDice(seed),
    today: dayAt(new Date(), 'UTC'),
    technician: await freshMember(bare),
    clientIds: [client.id],
    serviceIds: [(await freshService({ ...bare, stageIds })).id],
    stageIds,
    orders: [],
    invoiceIds: [],
    paymentIds: [],
  };
  const invoice = await freshEntry(lab);
  const payment = await callIn(lab, payEntry, { params: idOf(invoice), body: { amount: '20.00' } });
  return {
    ...lab,
    orders: [await startedOrder(lab)],
    invoiceIds: [invoice.id],
    paymentIds: [payment.id],
    dentist: await freshMember(bare, 'client', client.id),
  };
}
