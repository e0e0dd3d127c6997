import { setTimeout as pause } from 'node:timers/promises';
import * as account from '@pontiva/contract/operations/account';
import * as auth from '@pontiva/contract/operations/auth';
import * as invites from '@pontiva/contract/operations/invites';
import { editMember, listMembers } from '@pontiva/contract/operations/members';
import { freshInvite, freshLab, freshMember, newcomer, signedIn, uniqueWord } from './fresh-people';
import { idOf } from './fresh-records';
import { callIn, hasItems, sample, type Person, type SampleLab } from './sample';

const mailWaitMs = 20_000;

async function mailedCode(lab: SampleLab, email: string): Promise<string> {
  await callIn(lab, auth.askForSignInCode, { body: { email } });
  for (const deadline = Date.now() + mailWaitMs; Date.now() < deadline; await pause(10)) {
    const code = /\b[A-Z2-9]{8}\b/.exec(lab.server.mail.to(email).at(-1)?.text ?? '');
    if (code) return code[0];
  }
  throw new Error('No sign-in code was mailed.');
}

const confirmedBy = (person: Person): { by: Person; body: { password: string } } => ({
  by: person,
  body: { password: person.password },
});

// A call that ends logins or locks someone out is made by a person, or a lab, of its own.
const authSamples = [
  sample(auth.describeServer),
  sample(auth.getIdentity, ({ admin }) => ({
    holds: ({ member }) => member.id === admin.memberId,
  })),
  sample(auth.lookUpInvite, async (lab) => ({
    body: { inviteCode: (await freshInvite(lab)).code },
  })),
  sample(auth.signUp, async ({ server }) => ({ body: await newcomer(server) })),
  sample(auth.signIn, ({ technician: { email, password, memberId } }) => ({
    body: { email, password },
    holds: ({ member }) => member.id === memberId,
  })),
  sample(auth.askForSignInCode, async (lab) => ({
    body: { email: (await freshMember(lab)).email },
  })),
  sample(auth.signInWithCode, async (lab) => {
    const { email } = await freshMember(lab);
    return { body: { email, code: await mailedCode(lab, email) } };
  }),
  sample(auth.switchLab, ({ admin }) => ({ body: { labId: admin.labId } })),
  sample(auth.refreshLogin, async ({ server, technician }) => ({
    body: { refreshToken: (await signedIn(server, technician)).refreshToken },
  })),
  sample(auth.signOut, async ({ server, technician }) => ({
    by: await signedIn(server, technician),
    body: {},
  })),
];

const accountSamples = [
  sample(account.editOwnName, () => ({ body: { displayName: 'Noor Haddad' } })),
  sample(account.editOwnPassword, async (lab) => {
    const by = await freshMember(lab);
    return { by, body: { password: by.password, newPassword: `password-${uniqueWord()}` } };
  }),
  ...[account.askForEmailCode, account.editOwnEmail].map((stated) =>
    sample(stated, async (lab) => {
      const by = await freshMember(lab);
      return { by, body: { password: by.password, email: `${uniqueWord()}@lab.example` } };
    }),
  ),
  sample(account.listDevices, () => ({ holds: hasItems })),
  sample(account.dismissDevice, async (lab) => {
    const by = await signedIn(lab.server, lab.admin);
    const { items } = await callIn(lab, account.listDevices, { by });
    return { params: idOf(lab.dice.pick(items.filter(({ current }) => current))) };
  }),
  sample(account.dismissOtherDevices, async (lab) => ({
    by: await signedIn(lab.server, await freshMember(lab)),
  })),
  sample(account.listOwnLabs, () => ({ holds: hasItems })),
  sample(account.joinAnotherLab, async (lab) => {
    const { admin: by } = await freshLab(lab.server);
    return { by, body: { password: by.password, inviteCode: (await freshInvite(lab)).code } };
  }),
  sample(account.closeOwnLab, async ({ server }) => confirmedBy((await freshLab(server)).admin)),
  sample(account.reopenOwnLab, async (lab) => {
    const { admin: owner } = await freshLab(lab.server);
    const body = { password: owner.password, inviteCode: (await freshInvite(lab)).code };
    await callIn(lab, account.joinAnotherLab, { by: owner, body });
    await callIn(lab, account.closeOwnLab, confirmedBy(owner));
    return { by: await signedIn(lab.server, owner), params: { id: owner.labId } };
  }),
  sample(account.sendTrialMail, async ({ server }) => ({ by: (await freshLab(server)).admin })),
  sample(account.downloadOwnData),
  sample(account.requestDeletion, async (lab) => confirmedBy(await freshMember(lab))),
  sample(account.requestDeletionLockedOut, async (lab) => {
    const { memberId, email, password } = await freshMember(lab);
    await callIn(lab, editMember, { params: { id: memberId }, body: { active: false } });
    return { body: { email, password } };
  }),
  sample(account.keepAccount),
];

const teamSamples = [
  sample(listMembers, () => ({ holds: hasItems })),
  sample(editMember, async (lab) => ({
    params: { id: (await freshMember(lab)).memberId },
    body: { role: 'client' as const, clientId: lab.dice.pick(lab.clientIds) },
    holds: ({ role }) => role === 'client',
  })),
  sample(invites.listInvites),
  sample(invites.issueInvite, ({ dice, clientIds }) => ({
    body: {
      role: 'client' as const,
      clientId: dice.pick(clientIds),
      email: `${uniqueWord()}@clinic.example`,
    },
  })),
  sample(invites.renewInvite, async (lab) => ({ params: idOf(await freshInvite(lab)) })),
  sample(invites.withdrawInvite, async (lab) => ({ params: idOf(await freshInvite(lab)) })),
];

export const peopleSamples = [...authSamples, ...accountSamples, ...teamSamples];
