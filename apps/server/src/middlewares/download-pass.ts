import { minuteMs } from '@pontiva/domain/calendar';
import type { Request } from 'express';
import type { Visit } from '../http/visit';
import { cookieRules } from './refresh-cookie';

const cookieName = 'pontiva_pass';

/** Lends the caller's access token to one download, in a cookie, so that no address holds it. */
export function grantPass(visit: Visit, accessToken: string, path: string): void {
  visit.response.cookie(cookieName, accessToken, {
    ...cookieRules(visit),
    path: `/api${path}`,
    maxAge: minuteMs,
  });
}

export function tokenInPass(request: Request): string {
  const token: unknown = request.cookies[cookieName];
  return typeof token === 'string' ? token : '';
}
