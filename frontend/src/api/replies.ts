import { branchSchema, citySchema, historyEntrySchema, pageSchema, partySchema, waybillSchema } from '@waybills/domain';
import * as z from 'zod';

export const waybillPage = pageSchema(waybillSchema);
export const partyPage = pageSchema(partySchema);
export const branchPage = pageSchema(branchSchema);
export const cityPage = pageSchema(citySchema);
export const historyPage = pageSchema(historyEntrySchema);
export const healthy = z.object({ status: z.literal('ok') });
