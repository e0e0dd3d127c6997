import { recordMaterial } from '@pontiva/contract/operations/materials';
import { advanceOrder, deliverOrder, placeOrder } from '@pontiva/contract/operations/orders';
import { proposedQuantity } from '@pontiva/domain/teeth';
import { idOf, stepOn, type SampleOrder } from '../sample-requests/fresh-records';
import type { CallTo } from '../sample-requests/sample';
import type { Moment } from './agenda';
import {
  demoServices,
  demoStages,
  serviceNames,
  type ServiceName,
  type StageName,
} from './catalogue';
import { demoClinics, type DemoClinic } from './clinics';
import { owner, type DemoLab } from './demo-lab';

type Draft = NonNullable<CallTo<typeof placeOrder>['body']>;
export type Station = 'received' | StageName | 'ready' | 'delivered';

interface JourneyPlan {
  /** Where the order stands in the end, and since when. */
  reaches: Station;
  since: Moment;
  clinic?: DemoClinic;
  service?: ServiceName;
  teeth?: number[] | 'few';
  /** Above 1, every stage takes longer than usual. */
  slowness?: number;
  details?: Partial<Draft>;
  secondService?: ServiceName;
}

export interface Journey {
  placedAt: Moment;
  /** Plans something more for the order, which is handed over as its last move left it. */
  at: (moment: Moment, deed: (order: SampleOrder) => Promise<unknown>) => void;
}

const commonShades = ['A2', 'A3', 'A1', 'B1', 'A3.5', 'B2', 'C2', 'D3'];
/** The lab began to record lots this many working days ago. */
const lotsSince = -15;

const stationsOf = (service: ServiceName): Station[] => [
  'received',
  ...demoServices[service].route,
  'ready',
  'delivered',
];

export function lineFor(
  lab: DemoLab,
  service: ServiceName,
  chosen?: JourneyPlan['teeth'],
): Draft['lines'][0] {
  const { pricedPer, usualTeeth, shaded } = demoServices[service].site;
  const fewest = Math.min(...usualTeeth.map(({ length }) => length));
  const fitting = usualTeeth.filter(({ length }) => chosen !== 'few' || length === fewest);
  const teeth = Array.isArray(chosen) ? chosen : lab.dice.pick(fitting);
  const shade = shaded ? lab.dice.favouring(commonShades) : null;
  return { serviceId: lab.idOf(service), qty: proposedQuantity(teeth, pricedPer), teeth, shade };
}

function place(
  lab: DemoLab,
  { clinicName, dentist }: DemoClinic,
  service: ServiceName,
  { teeth, secondService, details }: JourneyPlan,
): Promise<SampleOrder> {
  const ordersItself = lab.logins.has(dentist) && !details?.dueDate;
  const lines = [lineFor(lab, service, teeth)];
  if (secondService) lines.push(lineFor(lab, secondService));
  return lab.call(ordersItself ? dentist : owner, placeOrder, {
    body: {
      clientId: lab.idOf(clinicName),
      patientRef: `${clinicName.replace(/[^A-Z]/g, '').slice(0, 2)}-${lab.dice.whole(1000, 9999)}`,
      dentist,
      lines,
      ...details,
    },
  });
}

function noteLot(lab: DemoLab, order: SampleOrder, service: ServiceName): Promise<unknown> {
  const { material } = demoServices[service];
  const lot = `${material.slice(0, 2).toUpperCase()}-${4810 + Math.floor(order.number / 40)}`;
  return lab.call(demoStages.Milling.technician, recordMaterial, {
    params: idOf(order),
    body: { material, lot },
  });
}

/** Plans an order backwards from where it ends up, with each move made by that stage's technician. */
export function planJourney(lab: DemoLab, plan: JourneyPlan): Journey {
  const { dice } = lab;
  const { reaches, since, slowness = 1, clinic = dice.favouring(demoClinics) } = plan;
  const service =
    plan.service ??
    dice.favouring(serviceNames.filter((name) => stationsOf(name).includes(reaches)));
  const atDesk = { technician: owner, stay: 0.7 };
  const stays = [atDesk, ...demoServices[service].route.map((stage) => demoStages[stage]), atDesk]
    .slice(0, stationsOf(service).indexOf(reaches))
    .map(({ technician, stay }) => ({
      technician,
      days: stay * slowness * dice.between(0.5, 1.5),
    }));
  const placedAt = stays.reduce((moment, { days }) => moment - days, since);

  let order: SampleOrder;
  lab.at(placedAt, async () => (order = await place(lab, clinic, service, plan)));
  let moment = placedAt;
  for (const [position, { technician, days }] of stays.entries()) {
    moment += days;
    lab.at(moment, async () => {
      const step = order.status === 'ready' ? deliverOrder : advanceOrder;
      order = await lab.call(technician, step, stepOn(order));
    });
    if (position === 2 && moment > lotsSince) lab.at(moment, () => noteLot(lab, order, service));
  }
  return { placedAt, at: (when, deed) => lab.at(when, () => deed(order)) };
}
