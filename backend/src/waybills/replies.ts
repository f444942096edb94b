import { pageSchema, waybillSchema, type Page } from '@waybills/domain';
import type { FastifyReply } from 'fastify';

import { sendJson } from '../http/api';
import type { Listed } from './search';

export const ONE_WAYBILL = { 200: waybillSchema };
export const WAYBILL_PAGE = { 200: pageSchema(waybillSchema) };

export function sendWaybills(reply: FastifyReply, { items, nextCursor }: Page<Listed>): FastifyReply {
  const documents = items.map(({ document }) => document).join();
  return sendJson(reply, `{"items":[${documents}],"nextCursor":${JSON.stringify(nextCursor)}}`);
}
