import { advanceOrder, cancelOrder, deliverOrder } from '@pontiva/contract/operations/orders';
import { remakeOrder } from '@pontiva/contract/operations/rework';
import { idOf, stepOn, type SampleOrder } from '../sample-requests/fresh-records';
import type { Moment } from './agenda';
import { demoServices, demoStages } from './catalogue';
import { eastfield } from './clinics';
import { owner, type DemoLab } from './demo-lab';
import { planJourney, type Station } from './journey';

const remakeCauses = [
  { reason: 'Shade', fault: 'lab', chargePercent: 0 },
  { reason: 'Margins', fault: 'clinic', chargePercent: 50 },
  { reason: 'Contacts', fault: 'lab', chargePercent: 0 },
  { reason: 'Fracture', fault: 'other', chargePercent: 50 },
] as const;

/** A crown that came back at `moment`, and was made again in the days after. */
function planRemake(lab: DemoLab, moment: Moment): void {
  const service = 'Zirconia crown';
  const body = lab.dice.pick(remakeCauses);
  let remade: SampleOrder;
  planJourney(lab, { service, reaches: 'delivered', since: moment - 2 }).at(
    moment,
    async (order) => {
      remade = await lab.call(owner, remakeOrder, { params: idOf(order), body });
    },
  );
  const hands = [
    owner,
    ...demoServices[service].route.map((stage) => demoStages[stage].technician),
  ];
  for (const [position, person] of hands.entries())
    lab.at(moment + (position + 1) * 0.45, async () => {
      remade = await lab.call(person, advanceOrder, stepOn(remade));
    });
  lab.at(moment + 4, () => lab.call(owner, deliverOrder, stepOn(remade)));
}

function planCancellation(lab: DemoLab, moment: Moment): void {
  const reason = 'The patient has put the treatment off.';
  planJourney(lab, { reaches: 'received', since: moment - 0.5 }).at(moment, (order) =>
    lab.call(owner, cancelOrder, stepOn(order, { reason })),
  );
}

/** Finished work. The lab has been growing, and about one order in twelve dragged on. */
export function planPastWork(lab: DemoLab, workingDays: number): void {
  const { dice } = lab;
  const ordersPerDay = (moment: Moment): number => 1.7 + 3.2 * Math.exp(-((-moment / 60) ** 1.4));
  for (let since = -0.2; since > -workingDays; since -= 1 / ordersPerDay(since))
    planJourney(lab, { reaches: 'delivered', since, slowness: dice.chance(0.08) ? 2.1 : 1 });
  planJourney(lab, { clinic: eastfield, service: 'Bridge', reaches: 'delivered', since: -98 });
  for (let moment = -7; moment > -workingDays; moment -= dice.between(7, 15))
    planRemake(lab, moment);
  for (let moment = -4; moment > -workingDays; moment -= dice.between(15, 30))
    planCancellation(lab, moment);
}

/** The ordinary orders at each station, as the working days in which each is due. */
const onTheBenches: [Station, dueIn: number[]][] = [
  ['received', [10, 11, 12, 12]],
  ['Model', [9, 9, 10, 10, 11, 12]],
  ['Design', [7, 8, 8, 9, 10, 10]],
  ['Milling', [7, 8, 8, 9]],
  ['Sintering', [6, 7, 8]],
  ['Ceramic', [2, 3, 4, 4, 5, 5, 6, 6, 7, 7, 8]],
  ['Tooth set-up', [5]],
  ['Glaze', [0, 0, 1, 1, 2]],
  ['Quality check', [0, 0, 1]],
  ['ready', [0, 1, 1, 2]],
];

/** They are small, or the forecast would put half of them at risk. */
export function planOpenWork(lab: DemoLab): void {
  let tray = 10;
  for (const [reaches, dueDays] of onTheBenches)
    for (const days of dueDays) {
      const details = { dueDate: lab.dueIn(days), tray: `T${++tray}` };
      const since = -lab.dice.between(0.02, reaches === 'Ceramic' ? 2.4 : 0.7);
      planJourney(lab, { reaches, since, details, teeth: 'few' });
    }
}
