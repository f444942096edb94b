import { optional, versionField, waybillSchema } from '@waybills/domain';
import * as z from 'zod';

import { lockWaybill } from '../admin/lock';
import type { Database } from '../db';
import { byId, type Api } from '../http/api';
import { changePageSchema, changeQuerySchema, listChanges } from './changes';
import { directoryRoutes } from './directory-routes';
import { requireServiceKey } from './service-key';

const lockSchema = {
  summary: 'Lock a submitted waybill. With a version, only if that is still its version',
  params: byId,
  body: z.object({ version: optional(versionField) }).nullish(),
  response: { 200: waybillSchema },
};

const changesSchema = {
  summary: 'The waybills and parties changed since a cursor, oldest change first',
  querystring: changeQuerySchema,
  response: { 200: changePageSchema },
};

/** The wider system's API. Every write sets a state, so it is safe to repeat with no idempotency key. */
export function integrationRoutes(api: Api, db: Database): void {
  requireServiceKey(api, db);

  api.post('/waybills/:id/lock', { schema: lockSchema }, ({ serviceKey: { orgId, name }, params: { id }, body }) =>
    db.write((writer) => lockWaybill(writer, { orgId, id, actorName: name, version: body?.version })),
  );

  api.get('/changes', { schema: changesSchema }, ({ serviceKey, query }) => listChanges(db, serviceKey.orgId, query));

  directoryRoutes(api, db);
}
