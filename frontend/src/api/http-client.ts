import {
  daySummarySchema,
  leaseSchema,
  LIMITS,
  nextNumberSchema,
  partySchema,
  profileSchema,
  signInSchema,
  waybillSchema,
  type Page,
} from '@waybills/domain';
import type { AxiosAdapter } from 'axios';
import * as z from 'zod';

import type { Client, TokenKeeper } from './client';
import { branchPage, cityPage, healthy, historyPage, partyPage, waybillPage } from './replies';
import { createTransport } from './transport';

/** The client over HTTP. `adapter` replaces axios's own network access. */
export function createHttpClient(serverUrl: string, tokens: TokenKeeper, adapter?: AxiosAdapter): Client {
  const { open, signed } = createTransport(serverUrl, tokens, adapter);

  const get = <Reply>(url: string, reply: z.ZodType<Reply>, params?: object): Promise<Reply> =>
    signed({ url, params }, reply);

  const write = <Reply>(
    method: 'PUT' | 'POST',
    url: string,
    data: object,
    key: string,
    reply: z.ZodType<Reply>,
  ): Promise<Reply> => signed({ method, url, data, headers: { 'Idempotency-Key': key } }, reply);

  async function getAll<Item>(url: string, page: z.ZodType<Page<Item>>): Promise<Item[]> {
    const all: Item[] = [];
    let cursor: string | undefined;
    do {
      const { items, nextCursor } = await get(url, page, { cursor, limit: LIMITS.pageRows });
      all.push(...items);
      cursor = nextCursor ?? undefined;
    } while (cursor);
    return all;
  }

  const waybillUrl = (id: string): string => `/waybills/${encodeURIComponent(id)}`;

  return {
    health: async () => void (await open({ url: '/health' }, healthy)),
    signIn: (data) => open({ method: 'POST', url: '/auth/login', data }, signInSchema),
    signOut: async (refreshToken) =>
      void (await open({ method: 'POST', url: '/auth/logout', data: { refreshToken } }, z.unknown())),
    profile: () => get('/me', profileSchema),

    branches: () => getAll('/branches', branchPage),
    cities: () => getAll('/cities', cityPage),
    parties: (query) => get('/parties', partyPage, query),
    saveParty: (id, input, key) =>
      input.version === 0
        ? write('POST', '/parties', { ...input, id }, key, partySchema)
        : write('PUT', `/parties/${encodeURIComponent(id)}`, input, key, partySchema),

    waybills: (query) => get('/waybills', waybillPage, query),
    waybill: (id) => get(waybillUrl(id), waybillSchema),
    lookUp: async (number) => (await get('/waybills/lookup', waybillPage, { number })).items,
    lastShipment: async (query) => (await get('/waybills/last-shipment', waybillPage, query)).items[0] ?? null,
    history: (id) => getAll(`${waybillUrl(id)}/history`, historyPage),
    saveWaybill: (id, input, key) => write('PUT', waybillUrl(id), input, key, waybillSchema),
    voidWaybill: (id, input, key) => write('POST', `${waybillUrl(id)}/void`, input, key, waybillSchema),
    countPrint: (id, key) => write('POST', `${waybillUrl(id)}/prints`, {}, key, waybillSchema),

    nextNumber: async (query) => (await get('/waybills/next-number', nextNumberSchema, query)).number,
    leaseBlock: (data) => signed({ method: 'POST', url: '/waybills/number-leases', data }, leaseSchema),

    daySummary: (query) => get('/waybills/day-summary', daySummarySchema, query),
    dayWaybills: (query) => get('/waybills/day-waybills', waybillPage, query),
  };
}
