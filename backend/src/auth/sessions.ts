import { randomUUID } from 'node:crypto';

import type { Tokens } from '@waybills/domain';
import type { Expression, ExpressionBuilder, SqlBool } from 'kysely';

import { instantOf, type Tables, type Writer } from '../db';
import { hashToken, randomToken } from './secrets';
import type { TokenMint } from './tokens';

/** A session ends when it has gone unused for this long. */
export const SESSION_IDLE_MS = 60 * 86_400_000;

const expiryFrom = (at: string): string => instantOf(Date.parse(at) + SESSION_IDLE_MS);

/** A refresh token stays good until its successor is used. */
const holding =
  (hash: string) =>
  (where: ExpressionBuilder<Tables, 'sessions'>): Expression<SqlBool> =>
    where.or([where('tokenHash', '=', hash), where('previousHash', '=', hash)]);

/** Signs a user in without asking for a password: that is the caller's to check. */
export async function openSession({ sql, at }: Writer, mint: TokenMint, userId: string): Promise<Tokens> {
  const id = randomUUID();
  const refreshToken = randomToken();
  await sql.deleteFrom('sessions').where('userId', '=', userId).where('expiresAt', '<=', at).execute();
  await sql
    .insertInto('sessions')
    .values({ id, userId, tokenHash: hashToken(refreshToken), expiresAt: expiryFrom(at) })
    .execute();
  return { accessToken: mint.accessToken(id), refreshToken };
}

/** Null when the token belongs to no live session. */
export async function refreshSession({ sql, at }: Writer, mint: TokenMint, token: string): Promise<Tokens | null> {
  const previousHash = hashToken(token);
  const refreshToken = mint.successorOf(token);
  const session = await sql
    .updateTable('sessions')
    .set({ previousHash, tokenHash: hashToken(refreshToken), expiresAt: expiryFrom(at) })
    .where(holding(previousHash))
    .where('expiresAt', '>', at)
    .where(({ exists, selectFrom }) =>
      exists(selectFrom('users').select('id').whereRef('users.id', '=', 'userId').where('disabledAt', 'is', null)),
    )
    .returning('id')
    .executeTakeFirst();
  return session ? { accessToken: mint.accessToken(session.id), refreshToken } : null;
}

export async function endSession({ sql }: Writer, refreshToken: string): Promise<void> {
  await sql
    .deleteFrom('sessions')
    .where(holding(hashToken(refreshToken)))
    .execute();
}

/** Signs a user out everywhere. Their access tokens stop working with the next request. */
export async function endSessions({ sql }: Writer, userId: string): Promise<void> {
  await sql.deleteFrom('sessions').where('userId', '=', userId).execute();
}
