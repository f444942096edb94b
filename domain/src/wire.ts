import * as z from 'zod';

import { DAY_FIGURES } from './day-summary';
import { profileSchema } from './directory';
import { dateField, idField, optionalText, requiredText } from './fields';
import { LIMITS } from './limits';
import { WAYBILL_STATUSES } from './waybill-status';
import { normalizeNumber } from './waybill-number';

export type Page<Item> = { items: Item[]; nextCursor: string | null };

export function pageSchema<Item>(item: z.ZodType<Item>): z.ZodType<Page<Item>> {
  return z.object({ items: z.array(item), nextCursor: z.string().nullable() });
}

export const credentialsSchema = z.object({
  email: requiredText(254, 'Enter your e-mail', { tidy: (typed) => typed.trim().toLowerCase() }),
  password: z
    .string('Enter your password')
    .min(1, 'Enter your password')
    .max(1_024, 'Too long: the limit is 1024 characters'),
});
export type Credentials = z.infer<typeof credentialsSchema>;

export const tokensSchema = z.object({ accessToken: z.string(), refreshToken: z.string() });
export type Tokens = z.infer<typeof tokensSchema>;

export const signInSchema = z.object({ ...tokensSchema.shape, ...profileSchema.shape });
export type SignIn = z.infer<typeof signInSchema>;

export const refreshInputSchema = z.object({ refreshToken: requiredText(512, 'Give the refresh token') });

/** An empty parameter, as in `?cursor=&status=`, is one left out. */
function parameter<Value>(field: z.ZodType<Value>): z.ZodOptional<z.ZodType<Value | undefined>> {
  return z.preprocess((value) => (value === '' ? undefined : value), field.optional()).optional();
}

export const DEFAULT_PAGE_ROWS = 50;

export const pagingSchema = z.object({
  cursor: parameter(z.string().max(512)),
  limit: parameter(z.coerce.number().int().min(1).max(LIMITS.pageRows, `The limit is ${LIMITS.pageRows} rows a page`)),
});

/**
 * Lists the records changed after this instant, oldest change first. `updatedAt` rises in commit order, so asking
 * from the greatest one of a finished walk misses nothing.
 */
const updatedSince = parameter(z.iso.datetime({ offset: true, error: 'Use an ISO date and time' }));

export const partyQuerySchema = pagingSchema.extend({ orgId: parameter(idField), updatedSince });
export type PartyQuery = z.infer<typeof partyQuerySchema>;

export const waybillQuerySchema = pagingSchema.extend({
  branchId: idField,
  q: optionalText(LIMITS.name).optional(),
  status: parameter(z.enum(WAYBILL_STATUSES)),
  updatedSince,
});
export type WaybillQuery = z.infer<typeof waybillQuerySchema>;

export const branchDaySchema = z.object({ branchId: idField, date: parameter(dateField) });
export type BranchDay = z.infer<typeof branchDaySchema>;

export const dayWaybillsQuerySchema = pagingSchema.extend({
  ...branchDaySchema.shape,
  figure: z.enum(DAY_FIGURES),
  key: optionalText(LIMITS.name).optional(),
});
export type DayWaybillsQuery = z.infer<typeof dayWaybillsQuerySchema>;

/** A consignor's newest submitted or locked waybill in a branch, on one route when both cities are given. */
export const lastShipmentQuerySchema = z.object({
  branchId: idField,
  consignorName: requiredText(LIMITS.name, 'Give the consignor’s name'),
  originCityId: parameter(idField),
  destCityId: parameter(idField),
});
export type LastShipmentQuery = z.infer<typeof lastShipmentQuerySchema>;

/** Finds a whole number in any branch that the user may see. */
export const lookupQuerySchema = z.object({
  number: requiredText(LIMITS.name, 'Give a number', { tidy: normalizeNumber }),
});

export const nextNumberSchema = z.object({ number: z.string() });

export const leaseInputSchema = z.object({ branchId: idField, installationId: idField, firstDate: dateField });
export type LeaseInput = z.infer<typeof leaseInputSchema>;

/** One installation's right to a block of sequences in a branch, from one date to another inclusive. */
export const leaseSchema = z.object({
  branchId: z.string(),
  block: z.number(),
  firstDate: z.string(),
  lastDate: z.string(),
});
export type Lease = z.infer<typeof leaseSchema>;
