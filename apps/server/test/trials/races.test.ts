import { beforeAll, describe, expect, test } from 'vitest';
import {
  freshInvite,
  freshLab,
  freshMember,
  newcomer,
  signedIn,
  uniqueWord,
} from '../../../../dev/sample-requests/fresh-people';
import { orderBody } from '../../../../dev/sample-requests/fresh-records';
import { callIn } from '../../../../dev/sample-requests/sample';
import { smallSampleLab } from '../../../../dev/sample-requests/sample-lab';
import { sampleOfEachOperation } from '../../../../dev/sample-requests/samples';
import { encodeCall } from '../../../../dev/sample-requests/wire';
import { issueSignInCode } from '../../src/features/auth/code-issuing';
import { api, send, trialDice } from './calls';
import { brokenRules } from './invariants';
import { meetings } from './meetings';
import { holdTurn, useTwoServers } from './two-servers';

const { server, collide, sendAtOnce } = useTwoServers();

const winners = (replies) => replies.filter(({ status }) => status < 300);
const encodeAll = (by, calls) =>
  Promise.all(calls.map(([name, parts]) => encodeCall(api[name], { by, ...parts })));

/** The replies to two calls that meet, after which the lab must be sound. */
async function race({ admin }, calls) {
  const { replies } = await collide(admin.labId, await encodeAll(admin, calls));
  const pair = calls.map(([name]) => name).join(' against ');
  expect.soft(await brokenRules(server, admin.labId), pair).toEqual([]);
  expect.soft(replies[0].status, pair).toBeLessThan(300);
  expect.soft(replies[1].status, pair).toBeLessThan(500);
  return replies;
}

// These store nothing in the caller's lab.
const outsideTheTurn = `reviewOrderDraft grantExportPass switchLab sendTrialMail joinAnotherLab reopenOwnLab`;
// Their first call ends the login, so the repeat is turned away.
const endingTheLogin = ['closeOwnLab', 'requestDeletion'];

describe("a write waits for its lab's turn, and a POST sent twice is done once", () => {
  const writes = sampleOfEachOperation().filter(
    ({ stated }) => stated.method !== 'get' && stated.roles !== 'public',
  );
  let lab;
  beforeAll(async () => {
    lab = await smallSampleLab(server);
  });

  test.for(writes)('$name', async ({ name, stated, prepare }) => {
    const parts = await prepare(lab);
    const call = await encodeCall(stated, parts);
    const { waited, replies } = await collide(parts.by.labId, [call, call]);
    const [first, repeat] = replies;
    expect(waited).toBe(!outsideTheTurn.split(' ').includes(name));
    expect(first.status).toBeLessThan(300);
    if (endingTheLogin.includes(name)) expect(repeat.status).toBeOneOf([200, 401]);
    else if (stated.method === 'post') expect(repeat).toEqual(first);
    else expect(repeat.status).toBeLessThan(500);
  });
});

test.for(meetings)('every pair of writes on $place', async ({ scene, rivals }) => {
  const [lab, dice] = [await smallSampleLab(server), trialDice()];
  const names = Object.keys(await scene(lab));
  for (const [index, one] of names.entries()) {
    for (const other of names.slice(index)) {
      const [calls, pair] = [await scene(lab), dice.chance(0.5) ? [one, other] : [other, one]];
      const replies = await race(
        lab,
        pair.map((name) => [name, calls[name]]),
      );
      if (rivals.some((list) => pair.every((name) => list.split(' ').includes(name))))
        expect.soft(winners(replies), pair.join(' against ')).toHaveLength(1);
    }
  }
});

const changing = (by, { memberId: id }, body) => ['editMember', { by, params: { id }, body }];
const demoting = (by, whom) => changing(by, whom, { role: 'technician' });
const leaving = (by) => ['requestDeletion', { by, body: { password: by.password } }];
const joining = async ({ code }) => ['signUp', { by: null, body: await newcomer(server, code) }];

const adminRaces = {
  'demote each other': (ana, bo) => [demoting(ana, bo), demoting(bo, ana)],
  'demote themselves': (ana, bo) => [demoting(ana, ana), demoting(bo, bo)],
  'deactivate each other': (ana, bo) => [
    changing(ana, bo, { active: false }),
    changing(bo, ana, { active: false }),
  ],
  'ask to be deleted': (ana, bo) => [leaving(ana), leaving(bo)],
  'leave and step down': (ana, bo) => [leaving(ana), demoting(bo, bo)],
  'step down and leave': (ana, bo) => [demoting(bo, bo), leaving(ana)],
};

test.for(Object.keys(adminRaces))('one admin stays when two %s', async (name) => {
  const lab = await freshLab(server);
  const calls = adminRaces[name](lab.admin, await freshMember(lab, 'admin'));
  expect(winners(await race(lab, calls))).toHaveLength(1);
});

test('an admin who is being demoted leaves no way in behind', async () => {
  const lab = await freshLab(server);
  const by = await freshMember(lab, 'admin');
  const grants = [
    ['issueInvite', { by, body: { role: 'admin' } }],
    ['addIntakeKey', { by, body: { name: 'Bridge' } }],
  ];
  for (const calls of grants.map((grant) => [grant, demoting(lab.admin, by)])) {
    for (const [order, won] of [
      [calls, 2],
      [calls.toReversed(), 1],
    ]) {
      expect(winners(await race(lab, order))).toHaveLength(won);
      await callIn(lab, api.editMember, { params: { id: by.memberId }, body: { role: 'admin' } });
    }
  }
});

const inviteRivals = {
  'another use': (_lab, invite) => joining(invite),
  'its revoking': (_lab, { id }) => ['withdrawInvite', { params: { id } }],
  "its lab's closing": ({ admin: { password } }) => ['closeOwnLab', { body: { password } }],
};

test.for(Object.keys(inviteRivals))('an invite lets nobody in behind %s', async (name) => {
  const lab = await freshLab(server);
  const invite = await freshInvite(lab);
  const calls = [await inviteRivals[name](lab, invite), await joining(invite)];
  expect(winners(await race(lab, calls))).toHaveLength(1);
  const [, { body }] = calls[1];
  expect(await server.sql('select from accounts where email = $1', [body.email])).toEqual([]);
});

test('20 orders at once get 20 consecutive numbers', async () => {
  const lab = await smallSampleLab(server);
  const calls = Array.from({ length: 20 }, () => ['placeOrder', { body: orderBody(lab) }]);
  expect(winners(await sendAtOnce(await encodeAll(lab.admin, calls)))).toHaveLength(20);
  expect(await brokenRules(server, lab.admin.labId)).toEqual([]);
});

test('two labs cannot both take one scanner account, nor two people one address', async () => {
  const people = [(await freshLab(server)).admin, (await freshLab(server)).admin];
  const wanted = { accountKey: uniqueWord(), email: `${uniqueWord()}@lab.example` };
  for (const name of ['linkScanner', 'editOwnEmail']) {
    const calls = people.map((by) => [name, { by, body: { ...wanted, password: by.password } }]);
    const replies = await sendAtOnce(await encodeAll(null, calls));
    expect(replies.filter(({ status }) => status === 409)).toHaveLength(1);
    expect(winners(replies)).toHaveLength(1);
  }
});

test('a sign-in code works once', async () => {
  const { email } = (await freshLab(server)).admin;
  const { database, secrets, clock } = server.runtime;
  const code = await issueSignInCode(database.db, secrets, email, clock.now());
  const calls = Array(4).fill(['signInWithCode', { body: { email, code } }]);
  expect(winners(await sendAtOnce(await encodeAll(null, calls)))).toHaveLength(1);
});

test('of two new passwords one holds, and no login with the old one outlives it', async () => {
  const lab = await freshLab(server);
  const { email, password } = lab.admin;
  const [second, third] = [await signedIn(server, lab.admin), await signedIn(server, lab.admin)];
  const replies = await sendAtOnce(
    await encodeAll(null, [
      ['editOwnPassword', { by: lab.admin, body: { password, newPassword: 'first choice' } }],
      ['editOwnPassword', { by: second, body: { password, newPassword: 'second choice' } }],
      ['refreshLogin', { body: { refreshToken: third.refreshToken } }],
      ...Array(4).fill(['signIn', { body: { email, password } }]),
    ]),
  );
  expect(winners(replies.slice(0, 2))).toHaveLength(1);
  expect(replies.filter(({ status }) => status >= 500)).toEqual([]);
  for (const { json: by } of winners(replies.slice(2)))
    expect((await send(server, api.getIdentity, { by })).status).toBe(401);
});

test('a deletion request also waits for a lab that the person joined meanwhile', async () => {
  const [first, second] = [await freshLab(server), await freshLab(server)];
  const by = await freshMember(first);
  const body = { password: by.password, inviteCode: (await freshInvite(second, 'admin')).code };
  const firstTurn = await holdTurn(server, by.labId);
  const deletion = send(server, api.requestDeletion, { by, body });
  await firstTurn.holdsUp(deletion);
  await callIn(second, api.joinAnotherLab, { by, body });

  const secondTurn = await holdTurn(server, second.admin.labId);
  const steppingDown = send(server, api.editMember, demoting(second.admin, second.admin)[1]);
  await secondTurn.holdsUp(steppingDown);
  firstTurn.release();
  await secondTurn.holdsUp(deletion);
  secondTurn.release();
  expect([(await steppingDown).status, (await deletion).json.code]).toEqual([200, 'last_admin']);
});

test('40 writes that wait for one lab hold up no other', async () => {
  const [busy, other] = [await freshLab(server), await freshLab(server)];
  const addStage = (lab) => callIn(lab, api.addStage, { body: { name: uniqueWord() } });
  const turn = await holdTurn(server, busy.admin.labId);
  const waiting = Promise.all(Array(40).fill(busy).map(addStage));
  await turn.holdsUp(waiting);
  await signedIn(server, other.admin)
    .then(() => addStage(other))
    .finally(turn.release);
  expect(await waiting).toHaveLength(40);
});
