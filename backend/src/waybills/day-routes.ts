import {
  branchDaySchema,
  daySummarySchema,
  dayWaybillsQuerySchema,
  leaseInputSchema,
  leaseSchema,
  localDate,
  nextNumberSchema,
  type BranchDay,
} from '@waybills/domain';

import { branchAccess } from '../auth/access';
import type { Caller } from '../auth/caller';
import type { Database } from '../db';
import type { Api } from '../http/api';
import { daySummary, type Day } from './day-summary';
import { dayWaybills } from './day-waybills';
import { leaseBlock } from './leases';
import { reserveNumber } from './numbers';
import { sendWaybills, WAYBILL_PAGE } from './replies';

/** A branch's day: its numbers and its takings. */
export function dayRoutes(api: Api, db: Database): void {
  async function dayAccess(caller: Caller, { branchId, date }: BranchDay): Promise<Day> {
    await branchAccess(db, caller, branchId);
    return { branchId, day: date ?? localDate(db.now()) };
  }

  api.get(
    '/waybills/next-number',
    {
      schema: { summary: 'Reserve the next number', querystring: branchDaySchema, response: { 200: nextNumberSchema } },
      exposeHeadRoute: false,
    },
    async ({ caller, query }) => {
      const { branchId, day } = await dayAccess(caller, query);
      return { number: await db.write((writer) => reserveNumber(writer, branchId, day)) };
    },
  );

  api.post(
    '/waybills/number-leases',
    { schema: { summary: 'Lease a block of offline numbers', body: leaseInputSchema, response: { 200: leaseSchema } } },
    async ({ caller, body }) => {
      await branchAccess(db, caller, body.branchId);
      return db.write((writer) => leaseBlock(writer, body));
    },
  );

  api.get(
    '/waybills/day-summary',
    { schema: { summary: 'A day’s takings', querystring: branchDaySchema, response: { 200: daySummarySchema } } },
    async ({ caller, query }) => daySummary(db, await dayAccess(caller, query)),
  );

  api.get(
    '/waybills/day-waybills',
    { schema: { summary: 'The waybills of one figure', querystring: dayWaybillsQuerySchema, response: WAYBILL_PAGE } },
    async ({ caller, query }, reply) =>
      sendWaybills(reply, await dayWaybills(db, await dayAccess(caller, query), query)),
  );
}
