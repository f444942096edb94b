import { createHmac } from 'node:crypto';

import { createSigner, createVerifier } from 'fast-jwt';

import type { Database } from '../db';
import { keeping } from '../keeping';

export const ACCESS_TOKEN_MS = 15 * 60_000;

const KEPT_TOKENS = 5_000;

export type TokenMint = {
  accessToken(sessionId: string): string;
  /** Null when the token is not ours, or has run out. */
  sessionIdOf(accessToken: string): string | null;
  /** The same refresh token always has the same successor, so a refresh whose reply was lost can be repeated. */
  successorOf(refreshToken: string): string;
};

/** The secret is in the database, so that every server process honours the tokens of the others. */
export async function openTokenMint({ sql, now }: Database): Promise<TokenMint> {
  const { value: key } = await sql
    .selectFrom('secrets')
    .select('value')
    .where('name', '=', 'signing')
    .executeTakeFirstOrThrow();
  const sign = createSigner({ key, algorithm: 'HS256', noTimestamp: true });
  // The library would judge expiry by the system's clock, and the server has its own.
  const verify = createVerifier({ key, algorithms: ['HS256'], ignoreExpiration: true });
  const claimsOf = keeping<{ sid: string; exp: number }>(KEPT_TOKENS, verify);

  return {
    accessToken: (sid) => sign({ sid, exp: Math.floor((now() + ACCESS_TOKEN_MS) / 1000) }),
    sessionIdOf(accessToken) {
      try {
        const { sid, exp } = claimsOf(accessToken);
        return now() < exp * 1000 ? sid : null;
      } catch {
        return null;
      }
    },
    successorOf: (refreshToken) => createHmac('sha256', key).update(`refresh ${refreshToken}`).digest('base64url'),
  };
}
