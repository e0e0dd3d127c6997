import { addComment } from '@pontiva/contract/operations/comments';
import { attachFile } from '@pontiva/contract/operations/files';
import { holdOrder, readOrder } from '@pontiva/contract/operations/orders';
import {
  answerTryIn,
  askForRemake,
  remakeOrder,
  sendForTryIn,
  splitOrder,
} from '@pontiva/contract/operations/rework';
import { idOf, stepOn } from '../sample-requests/fresh-records';
import type { Moment } from './agenda';
import { demoStages } from './catalogue';
import { northgate, oakStreet, riverside } from './clinics';
import { owner, type DemoLab } from './demo-lab';
import { planJourney, type Journey } from './journey';
import { crownsPicture, jawScans, shadePicture } from './pictures';

type Remark = [
  Moment,
  by: string,
  text: string,
  { picture?: () => Promise<File>; internal?: true }?,
];

const [ceramist, designer] = [demoStages.Ceramic.technician, demoStages.Design.technician];

function talk(lab: DemoLab, journey: Journey, remarks: Remark[]): void {
  for (const [moment, by, text, { picture, internal = false } = {}] of remarks)
    journey.at(moment, async (order) =>
      lab.call(by, addComment, {
        params: idOf(order),
        body: { text, internal },
        files: picture && [await picture()],
      }),
    );
}

function scanned(lab: DemoLab, journey: Journey): void {
  journey.at(journey.placedAt, async (order) => {
    for (const file of jawScans())
      await lab.call(owner, attachFile, { params: idOf(order), files: [file] });
  });
}

function lateCrowns(lab: DemoLab): void {
  const journey = planJourney(lab, {
    clinic: riverside,
    service: 'Layered zirconia crown',
    teeth: [11, 21],
    reaches: 'Ceramic',
    since: -4,
    slowness: 1.6,
    details: {
      patientRef: 'JM-2291',
      tray: 'T7',
      dueDate: lab.dueIn(-2),
      appointmentDate: lab.dueIn(2),
      notes: 'Match the translucency of the laterals. High smile line.',
    },
  });
  const { dentist } = riverside;
  scanned(lab, journey);
  talk(lab, journey, [
    [-3.6, ceramist, 'Could you send a photo with the shade tab? The laterals look warmer.'],
    [
      -1.8,
      dentist,
      'Here it is, in daylight. A little warmer at the neck.',
      { picture: shadePicture },
    ],
    [-1.2, owner, 'This one goes in the next firing, please.', { internal: true }],
    [-0.4, ceramist, 'First bake is done, with the warmer neck.', { picture: crownsPicture }],
    [-0.03, dentist, 'That looks right. Thank you!'],
  ]);
}

function lateImplant(lab: DemoLab): void {
  const journey = planJourney(lab, {
    clinic: oakStreet,
    service: 'Implant crown',
    teeth: [46],
    reaches: 'Design',
    since: -7,
    details: { dueDate: lab.dueIn(-1), tray: 'T4' },
  });
  scanned(lab, journey);
  talk(lab, journey, [
    [-6.5, designer, 'Which implant platform is this? The scan body is not one that we know.'],
    [-0.1, oakStreet.dentist, 'Sorry for the wait. It is 4.3 mm, with a conical connection.'],
  ]);
}

function rushWork(lab: DemoLab): void {
  const veneers = planJourney(lab, {
    clinic: northgate,
    service: 'Veneer',
    teeth: [12, 11, 21, 22],
    reaches: 'Ceramic',
    since: -1.9,
    details: { dueDate: lab.dueIn(0), rush: true, notes: 'Needed before a wedding.' },
  });
  talk(lab, veneers, [[-1.5, owner, 'The shade, taken at the lab.', { picture: shadePicture }]]);
  const bridge = planJourney(lab, {
    clinic: riverside,
    service: 'Bridge',
    teeth: [44, 45, 46],
    reaches: 'Milling',
    since: -0.2,
    details: { dueDate: lab.dueIn(2), rush: true },
  });
  scanned(lab, bridge);
}

function heldCrown(lab: DemoLab): void {
  const reason = 'The distal margin of 26 is hidden in the scan. Please scan it again.';
  const crown = { clinic: riverside, service: 'Zirconia crown', reaches: 'Design' } as const;
  planJourney(lab, { ...crown, teeth: [26], since: -0.9 }).at(-0.3, (order) =>
    lab.call(designer, holdOrder, stepOn(order, { reason })),
  );
}

function tryIns(lab: DemoLab): void {
  const denture = { service: 'Complete denture', reaches: 'Tooth set-up', since: -3 } as const;
  const [waiting, answered] = [
    planJourney(lab, { ...denture, clinic: riverside }),
    planJourney(lab, { ...denture, clinic: oakStreet }),
  ];
  const tryIn = { returnDate: lab.dueIn(1), note: 'Wax try-in. Please check midline and bite.' };
  for (const journey of [waiting, answered])
    journey.at(-2, (order) => lab.call(owner, sendForTryIn, stepOn(order, tryIn)));
  answered.at(-0.15, async (order) => {
    const sent = await lab.call(oakStreet.dentist, readOrder, { params: idOf(order) });
    const answer = { answer: 'needs_changes', note: 'Move the midline 1 mm to the left.' } as const;
    await lab.call(oakStreet.dentist, answerTryIn, stepOn(sent, answer));
  });
}

function splitGuard(lab: DemoLab): void {
  const work = { service: 'Zirconia crown', secondService: 'Night guard' } as const;
  planJourney(lab, { ...work, reaches: 'Design', since: -0.6 }).at(-0.5, (order) => {
    const lineIds = order.lines.slice(1).map((line) => line.id);
    return lab.call(designer, splitOrder, stepOn(order, { lineIds }));
  });
}

function returnedWork(lab: DemoLab): void {
  const crown = { service: 'Zirconia crown', reaches: 'delivered', since: -4 } as const;
  const body = { reason: 'Shade', fault: 'lab', chargePercent: 0 } as const;
  planJourney(lab, { ...crown, clinic: riverside }).at(-0.7, (order) =>
    lab.call(owner, remakeOrder, { params: idOf(order), body }),
  );
  const text = 'The mesial contact is open, and floss passes without a click.';
  planJourney(lab, { ...crown, clinic: oakStreet }).at(-0.2, (order) =>
    lab.call(oakStreet.dentist, askForRemake, { params: idOf(order), body: { text } }),
  );
}

function readyForRiverside(lab: DemoLab): void {
  planJourney(lab, { clinic: riverside, service: 'Inlay or onlay', reaches: 'ready', since: -0.1 });
}

/** The open orders that have something to tell. */
export const stories = [
  lateCrowns,
  lateImplant,
  rushWork,
  heldCrown,
  tryIns,
  splitGuard,
  returnedWork,
  readyForRiverside,
];
