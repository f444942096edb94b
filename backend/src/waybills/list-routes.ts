import { lastShipmentQuerySchema, lookupQuerySchema, waybillQuerySchema } from '@waybills/domain';

import { branchAccess } from '../auth/access';
import type { Database } from '../db';
import type { Api } from '../http/api';
import { listWaybills } from './list';
import { lastShipment, lookUpNumber } from './lookups';
import { sendWaybills, WAYBILL_PAGE as response } from './replies';

/** Finding waybills. */
export function listRoutes(api: Api, db: Database): void {
  api.get(
    '/waybills',
    { schema: { summary: 'List or search a branch’s waybills', querystring: waybillQuerySchema, response } },
    async ({ caller, query }, reply) => {
      await branchAccess(db, caller, query.branchId);
      return sendWaybills(reply, await listWaybills(db, query));
    },
  );

  api.get(
    '/waybills/lookup',
    { schema: { summary: 'Find a whole number in the user’s branches', querystring: lookupQuerySchema, response } },
    async ({ caller, query }, reply) => sendWaybills(reply, await lookUpNumber(db, caller, query.number)),
  );

  api.get(
    '/waybills/last-shipment',
    { schema: { summary: 'A consignor’s last shipment', querystring: lastShipmentQuerySchema, response } },
    async ({ caller, query }, reply) => {
      await branchAccess(db, caller, query.branchId);
      return sendWaybills(reply, await lastShipment(db, query));
    },
  );
}
