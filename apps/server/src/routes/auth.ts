import * as api from '@pontiva/contract/operations/auth';
import { enrol, enterWithPassword, type Visitor } from '../features/auth/entry';
import { endLogin, renewLogin } from '../features/auth/logins';
import { open, read, type Route, type Visit } from '../http/route';
import { bearerOf } from '../middlewares/access';
import { dropCookie, handOver, tokenInCookie } from '../middlewares/refresh-cookie';

const visitorOf = ({ request }: Visit): Visitor => ({
  address: request.ip ?? '',
  userAgent: (request.get('user-agent') ?? '').slice(0, 300),
});

export const routes: Route[] = [
  open(api.signUp, async (visit, { body }) =>
    handOver(visit, await enrol(visit.runtime, body, visitorOf(visit)), body.refreshCookie),
  ),
  open(api.signIn, async (visit, { body }) =>
    handOver(
      visit,
      await enterWithPassword(visit.runtime, body, visitorOf(visit)),
      body.refreshCookie,
    ),
  ),
  open(api.refreshLogin, async (visit, { body }) =>
    handOver(
      visit,
      await renewLogin(visit.runtime, body.refreshToken ?? tokenInCookie(visit) ?? ''),
      body.refreshToken === undefined,
    ),
  ),
  open(api.signOut, async (visit, { body }) => {
    const loginId = visit.runtime.secrets.claimsOf(bearerOf(visit.request))?.loginId;
    await endLogin(visit.runtime, {
      loginId,
      refreshToken: body.refreshToken ?? tokenInCookie(visit),
    });
    dropCookie(visit);
  }),
  read(api.getIdentity, ({ member, lab }) => ({ member, lab })),
];
