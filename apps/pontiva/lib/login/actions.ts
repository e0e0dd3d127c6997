import { refreshLogin, signOut } from '@pontiva/queries/auth';
import type { Login } from '@pontiva/queries/models';
import { queryCache } from '../cache/client';
import { problemOf } from '../problems';
import { heldRefreshToken, holdRefreshToken, refreshCookie } from './device';
import { useLoginState } from './state';

let accessToken: string | undefined;
let renewing: Promise<string> | undefined;

async function adopt({ member, lab, ...tokens }: Login): Promise<void> {
  await holdRefreshToken(tokens.refreshToken);
  accessToken = tokens.accessToken;
  useLoginState.setState({ identity: { member, lab } });
}

useLoginState.subscribe(({ identity }, before) => {
  if (!identity) accessToken = undefined;
  if (identity?.member.id !== before.identity?.member.id) queryCache.clear();
});

export async function sendOwedSignOut(): Promise<void> {
  if (!useLoginState.getState().signOutOwed) return;
  await signOut({ refreshToken: await heldRefreshToken() }).catch((error: unknown) => {
    if (problemOf(error)?.status !== 401) throw error;
  });
  await holdRefreshToken(undefined);
  useLoginState.setState({ signOutOwed: false });
}

/** Makes a call that answers with a login, such as sign-in, and continues as that member. */
export async function enterThrough<Granted extends Login>(
  call: (choice: { refreshCookie: boolean }) => Promise<Granted>,
): Promise<Granted> {
  await sendOwedSignOut();
  const login = await call({ refreshCookie });
  await adopt(login);
  return login;
}

export async function leaveLogin(): Promise<void> {
  useLoginState.setState({ identity: null, signOutOwed: true });
  // Offline, it stays owed.
  await sendOwedSignOut().catch(() => undefined);
}

async function renew(): Promise<string> {
  try {
    await sendOwedSignOut();
    const login = await refreshLogin({ refreshToken: await heldRefreshToken() });
    // The person may have signed out while the call was under way.
    if (useLoginState.getState().identity) await adopt(login);
    return login.accessToken;
  } catch (error) {
    // Only the server's word ends a login. An outage leaves the person signed in.
    if (problemOf(error)?.status === 401) useLoginState.setState({ identity: null });
    throw error;
  } finally {
    renewing = undefined;
  }
}

/** The access token, renewed if there is none or it is the `refused` one. Callers share one renewal. */
export async function usableAccessToken(refused?: string): Promise<string> {
  if (accessToken && accessToken !== refused) return accessToken;
  return (renewing ??= renew());
}
