// Teaches the generated hooks' transport the server's address, the login, Idempotency-Key and
// which replies to believe.
import { minuteMs } from '@pontiva/domain/calendar';
import { transport } from '@pontiva/queries/transport';
import { CanceledError, isAxiosError, type InternalAxiosRequestConfig } from 'axios';
import { getRandomBytes } from 'expo-crypto';
import { usableAccessToken } from './login/actions';
import { deviceHeaders } from './login/device';
import { signedInMemberId, useLoginState } from './login/state';
import { wentUnanswered } from './problems';
import { checkReply } from './replies/check';

declare module 'axios' {
  interface AxiosRequestConfig {
    /** The member that the request was made for. It is never sent as anybody else. */
    onBehalfOf?: string;
    refusedToken?: string;
  }
}

const callsWithoutToken = [
  '/auth/refresh',
  '/auth/sign-out',
  '/auth/sign-in',
  '/auth/sign-up',
  '/health',
  '/server',
];

// crypto.randomUUID is missing on plain HTTP.
export const randomKey = (): string =>
  Array.from(getRandomBytes(16), (byte) => byte.toString(16).padStart(2, '0')).join('');

export const apiRoot = (): string => `${useLoginState.getState().serverUrl ?? ''}/api`;

/** A write keeps its key until the server answers, so a double tap or a retry does nothing twice. */
const keysAwaitingAnswer = new Map<string, { key: string; lastTried: number }>();
/** Later than this, the same write is a new one that only looks alike. */
const retriedWithinMs = 30 * minuteMs;

function addIdempotencyKey({
  method,
  url,
  data,
  headers,
  onBehalfOf,
}: InternalAxiosRequestConfig<unknown>): void {
  if (method !== 'post' || headers.has('Idempotency-Key')) return;
  if (data instanceof FormData || !onBehalfOf)
    return void headers.set('Idempotency-Key', randomKey());
  const write = JSON.stringify([url, data]);
  const earlier = keysAwaitingAnswer.get(write);
  const key =
    earlier && Date.now() - earlier.lastTried < retriedWithinMs ? earlier.key : randomKey();
  keysAwaitingAnswer.set(write, { key, lastTried: Date.now() });
  headers.set('Idempotency-Key', key);
}

function markAnswered({ headers }: InternalAxiosRequestConfig): void {
  for (const [write, { key }] of keysAwaitingAnswer)
    if (key === headers.get('Idempotency-Key')) keysAwaitingAnswer.delete(write);
}

transport.interceptors.request.use(async (request) => {
  request.baseURL ??= apiRoot();
  request.headers.set(deviceHeaders);
  if (!callsWithoutToken.includes(request.url ?? '')) request.onBehalfOf ??= signedInMemberId();
  addIdempotencyKey(request);
  if (request.onBehalfOf) {
    request.headers.setAuthorization(`Bearer ${await usableAccessToken(request.refusedToken)}`);
    if (request.onBehalfOf !== signedInMemberId()) throw new CanceledError();
  }
  return request;
});

transport.interceptors.response.use(
  (response) => {
    checkReply(response);
    markAnswered(response.config);
    return response;
  },
  (error: unknown) => {
    if (!isAxiosError(error) || !error.config) throw error;
    const { config, response } = error;
    if (response?.status === 401 && config.onBehalfOf && !config.refusedToken) {
      return transport.request({
        ...config,
        refusedToken: String(config.headers.Authorization).replace('Bearer ', ''),
      });
    }
    if (!wentUnanswered(error)) markAnswered(config);
    throw error;
  },
);
