import { refreshLogin, signOut } from '@pontiva/queries/auth';
import type { Login } from '@pontiva/queries/models';
import { queryCache } from '../cache/client';
import { forgetSavedReads } from '../cache/saved';
import { dropFeedback, flashToast } from '../feedback';
import { problemOf } from '../problems';
import { forgetWorkInHand } from '../work-in-hand';
import { heldRefreshToken, holdRefreshToken, refreshCookie } from './device';
import { onMemberChange, useLoginState } from './state';

/** Replaced whenever the member changes, so that a late answer for an earlier one is ignored. */
let access: { token?: string; renewing?: Promise<string> } = {};
let signingOut: Promise<void> | undefined;

onMemberChange(() => {
  access = {};
  dropFeedback();
});

function continueAs({ member, lab, account, accessToken }: Login): void {
  useLoginState.setState({ identity: { member, lab, account } });
  access.token = accessToken;
}

async function tellOfSignOut(): Promise<void> {
  await signOut({ refreshToken: await heldRefreshToken() }).catch((error: unknown) => {
    if (problemOf(error)?.status !== 401) throw error;
  });
  await holdRefreshToken(undefined);
  useLoginState.setState({ signOutOwed: false });
}

export async function sendOwedSignOut(): Promise<void> {
  if (useLoginState.getState().signOutOwed)
    await (signingOut ??= tellOfSignOut().finally(() => (signingOut = undefined)));
}

/** Makes a call that answers with a login, such as sign-in, and continues as that member. */
export async function enterThrough(
  call: (choice: { refreshCookie: boolean }) => Promise<Login>,
): Promise<Login> {
  await sendOwedSignOut();
  const login = await call({ refreshCookie });
  if (login.refreshToken) await holdRefreshToken(login.refreshToken);
  continueAs(login);
  return login;
}

export async function leaveLogin(): Promise<void> {
  useLoginState.setState({ identity: null, signOutOwed: true });
  // Offline, it stays owed.
  await sendOwedSignOut().catch(() => undefined);
}

/** Signs out first, and drops the token even if that fails: one server's token never reaches another. */
export async function moveToServer(serverUrl: string): Promise<void> {
  if (await heldRefreshToken()) await leaveLogin();
  await holdRefreshToken(undefined);
  queryCache.clear();
  useLoginState.setState({ serverUrl, identity: null, signOutOwed: false });
}

/** Only the server's word ends a login. An outage leaves the person signed in. */
function heedRefusal(error: unknown): void {
  const problem = problemOf(error);
  if (problem?.status !== 401 || !useLoginState.getState().identity) return;
  const ended = problem.code === 'access_ended';
  if (ended) void forgetWorkInHand();
  useLoginState.setState({ identity: null });
  if (ended) void forgetSavedReads();
  flashToast({ text: problem.detail });
}

async function renew(own: typeof access): Promise<string> {
  try {
    await sendOwedSignOut();
    const refreshToken = await heldRefreshToken();
    const login = await refreshLogin({ refreshToken });
    if (refreshToken === (await heldRefreshToken())) await holdRefreshToken(login.refreshToken);
    if (own === access && useLoginState.getState().identity) continueAs(login);
    return login.accessToken;
  } catch (error) {
    if (own === access) heedRefusal(error);
    throw error;
  } finally {
    own.renewing = undefined;
  }
}

/** The access token, renewed if there is none or it is the `refused` one. Callers share one renewal. */
export async function usableAccessToken(refused?: string): Promise<string> {
  if (access.token && access.token !== refused) return access.token;
  return (access.renewing ??= renew(access));
}
