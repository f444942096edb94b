import { pageSchema, waybillSchema } from '@waybills/domain';
import type { FastifyReply } from 'fastify';

import { sendJson } from '../http/api';
import type { StoredPage } from './pages';

export const ONE_WAYBILL = { 200: waybillSchema };
export const WAYBILL_PAGE = { 200: pageSchema(waybillSchema) };

export function sendWaybills(reply: FastifyReply, { documents, nextCursor }: StoredPage): FastifyReply {
  const parts = ['{"items":[', documents, `],"nextCursor":${JSON.stringify(nextCursor)}}`];
  return sendJson(reply, Buffer.concat(parts.map((part) => (typeof part === 'string' ? Buffer.from(part) : part))));
}
