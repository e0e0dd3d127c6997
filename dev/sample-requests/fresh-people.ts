import { randomBytes } from 'node:crypto';
import { signIn, signUp } from '@pontiva/contract/operations/auth';
import { issueInvite } from '@pontiva/contract/operations/invites';
import type { Role } from '@pontiva/domain/vocabulary';
import {
  callAs,
  callIn,
  type CallTo,
  type Person,
  type ReplyTo,
  type SampleLab,
  type SampleServer,
} from './sample';

type Newcomer = NonNullable<CallTo<typeof signUp>['body']>;
export type BareLab = Pick<SampleLab, 'server' | 'admin'>;

export const uniqueWord = (): string => randomBytes(5).toString('hex');

function personOf(
  { email, password }: Pick<Person, 'email' | 'password'>,
  { accessToken, refreshToken, member }: ReplyTo<typeof signIn>,
): Person {
  return { email, password, accessToken, refreshToken, memberId: member.id, labId: member.labId };
}

/** The body of a sign-up: with an invite code, or else for a new lab. */
export async function newcomer(server: SampleServer, inviteCode?: string): Promise<Newcomer> {
  // Every sample signs up from one address, which the limit would soon turn away.
  await server.sql("delete from attempt_counts where key like 'sign-up:%'");
  const lab = { name: 'Quay Lab', currency: 'EUR', workingDays: [1, 2, 3, 4, 5], timeZone: 'UTC' };
  return {
    email: `${uniqueWord()}@lab.example`,
    password: `password-${uniqueWord()}`,
    displayName: 'Noor Haddad',
    ...(inviteCode ? { inviteCode } : { lab }),
  };
}

async function signedUp(server: SampleServer, inviteCode?: string): Promise<Person> {
  const body = await newcomer(server, inviteCode);
  return personOf(body, await callAs(server, null, signUp, { body }));
}

export async function signedIn(
  server: SampleServer,
  { email, password }: Pick<Person, 'email' | 'password'>,
): Promise<Person> {
  const body = { email, password };
  return personOf(body, await callAs(server, null, signIn, { body }));
}

export async function freshLab(server: SampleServer): Promise<BareLab> {
  return { server, admin: await signedUp(server) };
}

export function freshInvite(
  lab: BareLab,
  role: Role = 'technician',
  clientId?: string,
): Promise<ReplyTo<typeof issueInvite>> {
  return callIn(lab, issueInvite, { body: { role, clientId } });
}

export async function freshMember(lab: BareLab, role?: Role, clientId?: string): Promise<Person> {
  return signedUp(lab.server, (await freshInvite(lab, role, clientId)).code);
}
