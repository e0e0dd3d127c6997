import {
  createCipheriv,
  createDecipheriv,
  createHmac,
  createSecretKey,
  hash,
  hkdfSync,
  randomBytes,
  type KeyObject,
} from 'node:crypto';
import jwt from 'jsonwebtoken';
import { z } from 'zod';
import type { Clock } from '../ports/clock';

const accessTokenSeconds = 15 * 60;
const nonceBytes = 12;
const tagBytes = 16;
const lettersWithoutLookAlikes = 'ABCDEFGHJKMNPQRSTUVWXYZ23456789';

const claimsSchema = z.object({
  loginId: z.string(),
  labId: z.string(),
  /** The digest of the refresh token that came in the same reply. */
  cameWith: z.string().optional(),
});
export type AccessClaims = z.output<typeof claimsSchema>;

/** Everything that depends on TOKEN_SECRET. Each use has its own key derived from it. */
export interface Secrets {
  accessTokenFor: (claims: AccessClaims) => string;
  /** Null if the token is forged or has expired. */
  claimsOf: (accessToken: string) => AccessClaims | null;
  /** A refresh token always has the same successor, so two tabs that trade it in agree. */
  successorOf: (refreshToken: string) => string;
  /** A digest of something guessable, such as a short code, that a database dump can't reverse. */
  fingerprintOf: (text: string) => string;
  seal: (text: string) => Buffer;
  unseal: (sealed: Buffer) => string;
}

export const digestOf = (text: string): string => hash('sha256', text, 'base64url');
export const unguessableToken = (): string => randomBytes(32).toString('base64url');

/** Eight characters that a person can read out and type. One seed always gives the same. */
export function typeableCode(seed = unguessableToken()): string {
  const digest = hash('sha256', seed, 'buffer');
  return Array.from(
    { length: 8 },
    (_, place) =>
      lettersWithoutLookAlikes[digest.readUInt32BE(4 * place) % lettersWithoutLookAlikes.length],
  ).join('');
}

export function deriveSecrets(tokenSecret: string, clock: Clock): Secrets {
  const derivedKey = (use: string): KeyObject =>
    createSecretKey(Buffer.from(hkdfSync('sha256', tokenSecret, '', use, 32)));
  const [accessKey, refreshKey, sealKey] = [
    derivedKey('access'),
    derivedKey('refresh'),
    derivedKey('seal'),
  ];
  const fingerprintKey = derivedKey('fingerprint');
  const nowSeconds = (): number => Math.floor(clock.now().getTime() / 1000);

  return {
    accessTokenFor: (claims) =>
      jwt.sign({ ...claims, iat: nowSeconds() }, accessKey, { expiresIn: accessTokenSeconds }),
    claimsOf: (accessToken) => {
      try {
        return claimsSchema.parse(
          jwt.verify(accessToken, accessKey, {
            algorithms: ['HS256'],
            clockTimestamp: nowSeconds(),
          }),
        );
      } catch {
        return null;
      }
    },
    successorOf: (refreshToken) =>
      createHmac('sha256', refreshKey).update(refreshToken).digest('base64url'),
    fingerprintOf: (text) => createHmac('sha256', fingerprintKey).update(text).digest('base64url'),
    seal: (text) => {
      const nonce = randomBytes(nonceBytes);
      const cipher = createCipheriv('aes-256-gcm', sealKey, nonce);
      return Buffer.concat([
        nonce,
        cipher.update(text, 'utf8'),
        cipher.final(),
        cipher.getAuthTag(),
      ]);
    },
    unseal: (sealed) => {
      const decipher = createDecipheriv('aes-256-gcm', sealKey, sealed.subarray(0, nonceBytes));
      decipher.setAuthTag(sealed.subarray(-tagBytes));
      return Buffer.concat([
        decipher.update(sealed.subarray(nonceBytes, -tagBytes)),
        decipher.final(),
      ]).toString();
    },
  };
}
