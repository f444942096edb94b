import { credentialsSchema, refreshInputSchema, Refused, signInSchema, tokensSchema } from '@waybills/domain';
import * as z from 'zod';

import type { Database } from '../db';
import { profileOf } from '../directory/queries';
import type { Api } from '../http/api';
import { callerOf, SIGNED_OUT } from './caller';
import { endSession, refreshSession } from './sessions';
import { signIn } from './sign-in';
import type { TokenMint } from './tokens';

export function authRoutes(api: Api, db: Database, mint: TokenMint): void {
  api.post(
    '/auth/login',
    { schema: { summary: 'Sign in', security: [], body: credentialsSchema, response: { 200: signInSchema } } },
    async ({ body, ip }) => {
      const tokens = await signIn(db, mint, body, ip);
      return { ...tokens, ...(await profileOf(db, await callerOf(db, mint, tokens.accessToken))) };
    },
  );

  api.post(
    '/auth/refresh',
    { schema: { summary: 'Get new tokens', security: [], body: refreshInputSchema, response: { 200: tokensSchema } } },
    async ({ body }) => {
      const tokens = await db.write((writer) => refreshSession(writer, mint, body.refreshToken));
      if (!tokens) throw new Refused(SIGNED_OUT);
      return tokens;
    },
  );

  api.post(
    '/auth/logout',
    { schema: { summary: 'Sign out', security: [], body: refreshInputSchema, response: { 200: z.object({}) } } },
    async ({ body }) => {
      await db.write((writer) => endSession(writer, body.refreshToken));
      return {};
    },
  );
}
