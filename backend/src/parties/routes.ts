import { randomUUID } from 'node:crypto';

import { pageSchema, partyInputSchema, partyQuerySchema, partySchema, uuidField } from '@waybills/domain';

import type { Database } from '../db';
import { byId, sendJson, type Api } from '../http/api';
import { writeHeadersSchema } from '../http/idempotency';
import { judgedLater, peek } from '../http/validation';
import { listParties } from './queries';
import { saveParty } from './save';

const saving = { headers: writeHeadersSchema, body: judgedLater(partyInputSchema), response: { 200: partySchema } };

export function partyRoutes(api: Api, db: Database): void {
  api.get(
    '/parties',
    {
      schema: {
        summary: 'The address book, oldest change first, deletions included',
        querystring: partyQuerySchema,
        response: { 200: pageSchema(partySchema) },
      },
    },
    ({ caller, query }) => listParties(db, caller, query),
  );

  api.post('/parties', { schema: { summary: 'Add a party', ...saving } }, async (request, reply) => {
    const id = peek(request.body, 'id', uuidField) ?? randomUUID();
    return sendJson(reply, await db.write((writer) => saveParty(writer, request, id)));
  });

  api.put(
    '/parties/:id',
    { schema: { summary: 'Change or delete a party', params: byId, ...saving } },
    async (request, reply) =>
      sendJson(reply, await db.write((writer) => saveParty(writer, request, request.params.id))),
  );
}
