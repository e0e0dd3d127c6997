import { dayMs } from '@pontiva/domain/calendar';
import type { CookieOptions } from 'express';
import type { GrantedLogin } from '../features/auth/logins';
import type { Visit } from '../http/visit';

const cookieName = 'pontiva_refresh';
/** The longest that browsers allow. The login's row decides when it really ends. */
const cookieLifeMs = 400 * dayMs;

export function cookieRules({ runtime }: Visit): CookieOptions {
  // Browsers drop a Secure cookie on plain HTTP, which a lab's own network may use.
  return {
    httpOnly: true,
    sameSite: 'strict',
    path: '/api/auth',
    secure: runtime.settings.publicUrl.startsWith('https:'),
  };
}

export function tokenInCookie({ request }: Visit): string | undefined {
  const token: unknown = request.cookies[cookieName];
  return typeof token === 'string' ? token : undefined;
}

/** Puts the refresh token where the caller asked for it: in a cookie that scripts can't read, or in the body. */
export function handOver<Login extends GrantedLogin>(
  visit: Visit,
  login: Login,
  asCookie = false,
): Omit<Login, 'refreshToken'> & { refreshToken?: string } {
  if (!asCookie) return login;
  visit.response.cookie(cookieName, login.refreshToken, {
    ...cookieRules(visit),
    maxAge: cookieLifeMs,
  });
  return { ...login, refreshToken: undefined };
}

export function dropCookie(visit: Visit): void {
  visit.response.clearCookie(cookieName, cookieRules(visit));
}
