import { Refused, type Refusal } from '@waybills/domain';
import type { FastifyInstance } from 'fastify';

import { findLiveKey, type ServiceKey } from '../admin/service-keys';
import { bearerOf } from '../auth/caller';
import type { Database } from '../db';

declare module 'fastify' {
  interface FastifyRequest {
    /** Set in the wider system's routes. Its organisation is the only one that they may touch. */
    serviceKey: ServiceKey;
  }
}

const NO_KEY: Refusal = { code: 'unauthenticated', message: 'Send a live service key as the bearer token.' };

export function requireServiceKey(scope: FastifyInstance, db: Database): void {
  scope.decorateRequest('serviceKey');
  scope.addHook('onRequest', async (request) => {
    const key = await findLiveKey(db, bearerOf(request));
    if (!key) throw new Refused(NO_KEY);
    request.serviceKey = key;
  });
}
