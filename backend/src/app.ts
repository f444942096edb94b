import { LIMITS, notFound, Refused } from '@waybills/domain';
import { fastify, LogController, type FastifyInstance, type FastifyServerOptions } from 'fastify';
import * as z from 'zod';

import { requireSignIn } from './auth/caller';
import { authRoutes } from './auth/routes';
import { openTokenMint } from './auth/tokens';
import type { Database } from './db';
import { directoryRoutes } from './directory/routes';
import type { Api } from './http/api';
import { answerError } from './http/errors';
import { describeApi } from './http/openapi';
import { checkWithZod } from './http/validation';
import { integrationRoutes } from './integration/routes';
import { partyRoutes } from './parties/routes';
import { dayRoutes } from './waybills/day-routes';
import { listRoutes } from './waybills/list-routes';
import { recordRoutes } from './waybills/record-routes';
import { compressReplies } from './web/compression';
import { addSecurityHeaders } from './web/security-headers';

export type AppOptions = {
  /** Also gives the server its clock. Whoever opened it closes it. */
  db: Database;
  /** Fastify's own options, such as `logger`, `trustProxy` and `https`. */
  server?: FastifyServerOptions;
};

const healthSchema = {
  summary: 'Health check',
  security: [],
  response: { 200: z.object({ status: z.literal('ok') }) },
};

async function serveApi(api: Api, db: Database): Promise<void> {
  const mint = await openTokenMint(db);
  checkWithZod(api);
  api.addHook('onRequest', (_, reply, done) => {
    reply.header('cache-control', 'no-store');
    done();
  });
  api.setErrorHandler(answerError);
  api.setNotFoundHandler(() => {
    throw new Refused(notFound('route'));
  });
  await compressReplies(api);
  await describeApi(api);

  api.get('/health', { schema: healthSchema }, async () => {
    await db.sql.selectFrom('clock').selectAll().execute();
    return { status: 'ok' as const };
  });
  authRoutes(api, db, mint);
  api.register(async (widerSystem: Api) => integrationRoutes(widerSystem, db), { prefix: '/integration' });

  api.register(async (signedIn: Api) => {
    requireSignIn(signedIn, db, mint);
    for (const routes of [directoryRoutes, partyRoutes, listRoutes, recordRoutes, dayRoutes]) routes(signedIn, db);
  });
}

/** The API under `/api`, not yet listening, so that the caller can add the web app beside it. */
export async function buildApp({ db, server }: AppOptions): Promise<FastifyInstance> {
  const app = fastify({
    bodyLimit: LIMITS.requestBytes,
    requestTimeout: 60_000,
    logger: { level: 'warn', stream: process.stderr },
    frameworkErrors: answerError,
    // An address can hold a customer's name or phone.
    logController: new LogController({ disableRequestLogging: true }),
    ...server,
  });
  addSecurityHeaders(app);
  app.register((api: Api) => serveApi(api, db), { prefix: '/api' });
  return app;
}
