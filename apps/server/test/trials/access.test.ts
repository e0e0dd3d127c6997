import { randomUUID } from 'node:crypto';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { signedIn } from '../../../../dev/sample-requests/fresh-people';
import { callIn } from '../../../../dev/sample-requests/sample';
import { sampleOfEachOperation } from '../../../../dev/sample-requests/samples';
import { actorAt } from '../actor';
import { api, send, variantsOf, wordsIn } from './calls';
import { fieldsOf, withValue } from './fields';
import { intendedRoles } from './intended-roles';
import {
  kindOf,
  payableAmount,
  plantedClient,
  plantedLab,
  rowsHolding,
  staffMark,
} from './planted-lab';
import { useTrialServer } from './trial-server';

const server = useTrialServer();
let ours, theirs, neighbour, insiders, outsiders, listeners, strangeIds, rowsAtFirst;

const ofOtherLab = /OTHERLAB|613\.57/;
const withheldFrom = {
  admin: [ofOtherLab],
  technician: [
    ofOtherLab,
    /["\s,]-?\d[\d,]*\.\d\d\b/,
    /"\w*(price|total|amount|balance|paid|percent|overBy)"|"credit\w*"/i,
  ],
  client: [
    ofOtherLab,
    /NEIGHBOUR|429\.31/,
    new RegExp(`${staffMark}|${payableAmount.replace('.', '\\.')}`),
    /"(history|remakeFault|assignee\w+|byName|listPrice|payable)"|"internal":true/,
  ],
};

// The role may make the call, but not on the records or with the fields of the sample.
const narrowed = {
  dismissDevice: { technician: 404, client: 404 },
  detachFile: { technician: 403, client: 403 },
  remakeOrder: { technician: 403 },
};

// A new order's lines continue none, and marking notifications read skips other people's.
const unusedIds = [
  'placeOrder body.lines.0.id',
  'confirmScan body.lines.0.id',
  'reviewOrderDraft body.lines.0.id',
  'markSeen body.ids.0',
];

const idsIn = (text) => text.match(/[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}/g) ?? [];
const idFieldsOf = (stated) => fieldsOf(stated).filter(({ isId }) => isId);

/** All of the other lab's rows, and the neighbour's but for what our staff have been told. */
async function rowsOfOthers() {
  const ofNeighbour = await rowsHolding(server, Object.values(neighbour.ids));
  return [
    ...(await rowsHolding(server, Object.values(theirs.ids))),
    ...ofNeighbour.filter((row) => !row.startsWith('member_notifications')),
  ];
}

async function callersWithoutAccess() {
  const { worker, admin } = ours;
  const { key } = await callIn(ours, api.addIntakeKey, { by: worker, body: { name: 'Old' } });
  await callIn(ours, api.editMember, { params: { id: worker.memberId }, body: { active: false } });
  const signedOut = await signedIn(server, admin);
  await callIn(ours, api.signOut, { by: signedOut });
  const [header, claims] = admin.accessToken.split('.');
  return {
    nobody: null,
    'a forger': { accessToken: [header, claims, theirs.admin.accessToken.split('.')[2]].join('.') },
    'a signed-out admin': signedOut,
    'a deactivated admin': worker,
    "a deactivated admin's intake key": { accessToken: key },
    'an intake key': ours.intakeKey,
  };
}

beforeAll(async () => {
  [ours, theirs] = await Promise.all([
    plantedLab(server, 'OURS', '350.00'),
    plantedLab(server, 'OTHERLAB', '613.57'),
  ]);
  neighbour = await plantedClient(ours, 'NEIGHBOUR', '429.31');
  insiders = { client: ours.dentist, technician: ours.technician, admin: ours.admin };
  outsiders = await callersWithoutAccess();

  listeners = {};
  const listening = { ...insiders, neighbour: neighbour.dentist, otherLab: theirs.admin };
  for (const [who, person] of Object.entries(listening))
    listeners[who] = await actorAt(server.url, await signedIn(server, person)).listen();

  const theirIds = idsIn(String(await rowsHolding(server, [theirs.ids.lab])));
  const staffIds = [ours.worker.memberId, ours.ids.internalPhoto, ours.ids.payable];
  strangeIds = {
    admin: new Set(theirIds),
    technician: new Set(theirIds),
    client: new Set([...theirIds, ...Object.values(neighbour.ids), ...staffIds]),
  };
  rowsAtFirst = await rowsOfOthers();
});

afterAll(() => Object.values(listeners).forEach(({ socket }) => socket.close()));

function expectNoLeak(role, words, label) {
  const leaks = [
    ...withheldFrom[role].flatMap((pattern) => pattern.exec(words)?.[0] ?? []),
    ...idsIn(words).filter((id) => strangeIds[role].has(id)),
  ];
  expect(leaks, label).toEqual([]);
}

async function expectStatus(stated, parts, status, label) {
  const reply = await send(server, stated, parts);
  expect(reply.status, `${label}: ${reply.json?.detail}`).toBe(status);
}

async function tryWrongCallers(stated, parts, roles) {
  for (const [who, by] of Object.entries(outsiders)) {
    const isIntake = by === ours.intakeKey && stated === api.sendScan;
    await expectStatus(stated, { ...parts, by }, isIntake ? 201 : 401, who);
  }
  for (const [role, by] of Object.entries(insiders))
    if (!roles.includes(role)) await expectStatus(stated, { ...parts, by }, 403, role);

  if (idsIn(JSON.stringify([parts.params, parts.body])).length === 0) return;
  const isOneClients = roles.includes('client') && stated !== api.switchLab;
  const strangers = isOneClients ? [neighbour.dentist, theirs.dentist] : [];
  for (const by of roles.includes('admin') ? [...strangers, theirs.admin] : strangers)
    await expectStatus(stated, { ...parts, by }, 404, 'another lab or client');
}

/** A foreign id gets 404, except in a filter, which treats it as it does an id that never was. */
async function tryForeignId({ name, stated }, parts, field, id) {
  const reply = await send(server, stated, withValue(parts, field, id));
  if (field.path[0] === 'query')
    expect(reply, field.name).toEqual(
      await send(server, stated, withValue(parts, field, randomUUID())),
    );
  else if (unusedIds.includes(`${name} ${field.name}`))
    expect(await wordsIn(reply)).not.toContain(id);
  else expect(reply.status, field.name).toBe(404);
  return reply;
}

function idsHiddenFromClient(kind) {
  const { payable, supplierPayment, internalPhoto, scanFile } = ours.ids;
  const ofStaff = { entry: [payable], payment: [supplierPayment], file: [internalPhoto, scanFile] };
  return [neighbour.ids[kind] ?? [], ofStaff[kind] ?? []].flat();
}

test.for(sampleOfEachOperation())('$name', async (sample) => {
  const { name, stated, prepare } = sample;
  const roles = intendedRoles(stated);
  expect(stated.roles).toEqual(roles);
  let parts = await prepare(ours);
  if (roles === 'public') {
    const reply = await send(server, stated, parts);
    expect(reply.status).toBeLessThan(300);
    return expectNoLeak('admin', await wordsIn(reply));
  }
  const isUsedUp = ({ status }) => status < 300 && stated.method !== 'get';

  await tryWrongCallers(stated, parts, roles);

  for (const field of idFieldsOf(stated)) {
    const kind = kindOf(stated, field);
    expect(theirs.ids, `the other lab needs a record for ${field.name}`).toHaveProperty(kind);
    const asClient = roles.includes('client') ? idsHiddenFromClient(kind) : [];
    for (const [id, by] of [[theirs.ids[kind]], ...asClient.map((id) => [id, ours.dentist])]) {
      const reply = await tryForeignId(sample, { ...parts, by: by ?? parts.by }, field, id);
      if (isUsedUp(reply)) parts = await prepare(ours);
    }
  }

  // That the call now succeeds shows that each refusal above was owed to its caller or its id.
  const actsAsOwnPerson = parts.by !== ours.admin;
  for (const role of actsAsOwnPerson ? roles.slice(0, 1) : roles.toReversed()) {
    const by = actsAsOwnPerson ? parts.by : insiders[role];
    for (const call of variantsOf(stated, { ...parts, by })) {
      const reply = await send(server, stated, call);
      const refusal = narrowed[name]?.[role];
      expect(reply.status, `${role}: ${reply.json?.detail}`).toBeOneOf(
        refusal ? [refusal] : [200, 201, 204],
      );
      expectNoLeak(role, await wordsIn(reply), role);
      if (isUsedUp(reply) && role !== roles[0]) parts = await prepare(ours);
    }
  }
});

test('no socket opens without access', async () => {
  for (const [who, login] of Object.entries(outsiders))
    await expect(actorAt(server.url, { ...login }).listen(), who).rejects.toThrow('signed_out');
});

test('through all of that, each socket heard only what its member may know', () => {
  for (const role of Object.keys(insiders)) {
    const { heard } = listeners[role];
    expect(heard.map(({ event }) => event)).toEqual(
      expect.arrayContaining(['order:stage', 'comment:new', 'notification:new']),
    );
    expectNoLeak(role, JSON.stringify(heard), role);
  }
  expect(idsIn(JSON.stringify(listeners.neighbour.heard))).toEqual([]);
  expect(listeners.otherLab.heard).toEqual([]);
});

test('and no row of the other lab or client changed, nor came to be named by one of ours', async () => {
  expect(rowsAtFirst.length).toBeGreaterThan(100);
  expect(await rowsOfOthers()).toEqual(rowsAtFirst);
});
