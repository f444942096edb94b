import { Refused, type Membership, type Refusal, type User } from '@waybills/domain';
import type { FastifyInstance, FastifyRequest } from 'fastify';

import { prepared, type Database, type Reader, type Slots } from '../db';
import type { TokenMint } from './tokens';

/** Who sent a request, and what they may do at this moment. */
export type Caller = { user: User; memberships: Membership[] };

declare module 'fastify' {
  interface FastifyRequest {
    /** Set in the routes that need a sign-in. */
    caller: Caller;
  }
}

export const SIGNED_OUT: Refusal = { code: 'unauthenticated', message: 'Sign in again.' };

const selectCaller = prepared((db, { sessionId }: Slots<{ sessionId: string }>) =>
  db
    .selectFrom('sessions')
    .innerJoin('users', 'users.id', 'sessions.userId')
    .leftJoin('memberships', 'memberships.userId', 'users.id')
    .select(['users.id', 'email', 'name', 'orgId', 'role', 'branchIds'])
    .where('sessions.id', '=', sessionId)
    .where('disabledAt', 'is', null),
);

/** A token names only its session. Rights are read afresh, so a change by any process holds from the next request. */
export async function callerOf(reader: Reader, mint: TokenMint, accessToken: string): Promise<Caller> {
  const sessionId = mint.sessionIdOf(accessToken);
  const rows = sessionId ? await selectCaller(reader, { sessionId }) : [];
  if (!rows[0]) throw new Refused(SIGNED_OUT);
  const { id, email, name } = rows[0];
  const memberships = rows.flatMap(({ orgId, role, branchIds }) =>
    orgId && role && branchIds ? [{ userId: id, orgId, role, branchIds: JSON.parse(branchIds) as string[] }] : [],
  );
  return { user: { id, email, name }, memberships };
}

export function bearerOf(request: FastifyRequest): string {
  return /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? '')?.[1] ?? '';
}

export function requireSignIn(scope: FastifyInstance, db: Database, mint: TokenMint): void {
  scope.decorateRequest('caller');
  scope.addHook('onRequest', async (request) => {
    request.caller = await callerOf(db, mint, bearerOf(request));
  });
}
