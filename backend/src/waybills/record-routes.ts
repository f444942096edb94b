import { historyEntrySchema, pageSchema, pagingSchema, voidInputSchema, waybillInputSchema } from '@waybills/domain';
import type { FastifyReply } from 'fastify';

import type { Database } from '../db';
import { byId, sendJson, type Api } from '../http/api';
import { writeHeadersSchema } from '../http/idempotency';
import { judgedLater } from '../http/validation';
import { waybillAccess } from './access';
import { historyOf } from './history';
import { ONE_WAYBILL } from './replies';
import { countPrint, saveWaybill, voidWaybill, type WaybillRequest, type WaybillWrite } from './writes';

const writing = { params: byId, headers: writeHeadersSchema, response: ONE_WAYBILL };

/** Reading and writing one waybill. */
export function recordRoutes(api: Api, db: Database): void {
  const handle =
    (write: WaybillWrite) =>
    async (request: WaybillRequest, reply: FastifyReply): Promise<void> =>
      sendJson(reply, await db.writeRehearsed((writer) => write(writer, request, db.now())));

  api.get(
    '/waybills/:id',
    { schema: { summary: 'One waybill', params: byId, response: ONE_WAYBILL } },
    async ({ caller, params }) => (await waybillAccess(db, caller, params.id)).stored,
  );

  api.get(
    '/waybills/:id/history',
    {
      schema: {
        summary: 'Who changed what, oldest first',
        params: byId,
        querystring: pagingSchema,
        response: { 200: pageSchema(historyEntrySchema) },
      },
    },
    async ({ caller, params, query }) => historyOf(db, (await waybillAccess(db, caller, params.id)).stored, query),
  );

  api.put(
    '/waybills/:id',
    { schema: { summary: 'Create, edit or submit a waybill', body: judgedLater(waybillInputSchema), ...writing } },
    handle(saveWaybill),
  );

  api.post(
    '/waybills/:id/void',
    { schema: { summary: 'Void a waybill', body: judgedLater(voidInputSchema), ...writing } },
    handle(voidWaybill),
  );

  api.post('/waybills/:id/prints', { schema: { summary: 'Count a print', ...writing } }, handle(countPrint));
}
