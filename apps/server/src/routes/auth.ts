import * as api from '@pontiva/contract/operations/auth';
import { offerBehind } from '../features/auth/joining';
import { endHeldLogin, moveLogin, renewLogin } from '../features/auth/logins';
import { ownSeat } from '../features/auth/seats';
import { enterWithPassword } from '../features/auth/sign-in';
import { enterWithCode, queueSignInCode } from '../features/auth/sign-in-codes';
import { enrol } from '../features/auth/sign-up';
import { forAccount, open, read, type Route } from '../http/route';
import { bearerOf } from '../middlewares/access';
import { dropCookie, handOver, tokenInCookie } from '../middlewares/refresh-cookie';
import { visitorOf } from '../middlewares/visitor';

export const routes: Route[] = [
  open(api.describeServer, ({ runtime }) => ({
    sendsMail: runtime.mailer !== undefined,
    takesNewLabs: !runtime.settings.closedToNewLabs,
  })),
  open(api.lookUpInvite, (visit, { body }) => offerBehind(visitorOf(visit), body.inviteCode)),
  open(api.signUp, async (visit, { body }) =>
    handOver(visit, await enrol(visitorOf(visit), body), body.refreshCookie),
  ),
  open(api.signIn, async (visit, { body }) =>
    handOver(visit, await enterWithPassword(visitorOf(visit), body), body.refreshCookie),
  ),
  open(api.askForSignInCode, ({ runtime }, { body }) => queueSignInCode(runtime, body.email)),
  open(api.signInWithCode, async (visit, { body }) =>
    handOver(visit, await enterWithCode(visitorOf(visit), body), body.refreshCookie),
  ),
  open(api.refreshLogin, async (visit, { body }) =>
    handOver(
      visit,
      await renewLogin(visit.runtime, body.refreshToken ?? tokenInCookie(visit) ?? ''),
      body.refreshToken === undefined,
    ),
  ),
  open(api.signOut, async (visit, { body }) => {
    await endHeldLogin(visit.runtime, {
      loginId: visit.runtime.secrets.claimsOf(bearerOf(visit.request))?.loginId,
      refreshToken: body.refreshToken ?? tokenInCookie(visit),
    });
    dropCookie(visit);
  }),
  forAccount(api.switchLab, (context, { body }) => moveLogin(context, body.labId)),
  read(api.getIdentity, ownSeat),
];
