import * as z from 'zod';

import { idField, optional, optionalText, phoneField, requiredText, uuidField, versionField } from './fields';
import { LIMITS } from './limits';

export const PARTY_TYPES = ['consignor', 'consignee'] as const;
export type PartyType = (typeof PARTY_TYPES)[number];

/** What a supervisor fills in. */
export const partyContentSchema = z.object({
  type: z.enum(PARTY_TYPES, 'Choose consignor or consignee'),
  name: requiredText(LIMITS.name, 'Enter a name'),
  contact: optionalText(LIMITS.name),
  phone: phoneField,
  cityId: optional(idField),
  address: optionalText(LIMITS.address),
});
export type PartyContent = z.infer<typeof partyContentSchema>;

/** A party is deleted by saving it with `deleted`, so that other devices learn of it. */
export const partyInputSchema = partyContentSchema.extend({
  id: uuidField.optional(),
  /** May be left out by a user of one organisation. */
  orgId: idField.optional(),
  deleted: z.boolean().default(false),
  version: versionField.default(0),
});
export type PartyInput = z.infer<typeof partyInputSchema>;

export const partySchema = z.object({
  id: z.string(),
  orgId: z.string(),
  type: z.enum(PARTY_TYPES),
  name: z.string(),
  contact: z.string().nullable(),
  phone: z.string().nullable(),
  cityId: z.string().nullable(),
  address: z.string().nullable(),
  deleted: z.boolean(),
  updatedAt: z.string(),
  version: z.number(),
});
export type Party = z.infer<typeof partySchema>;

export const PARTY_FIELDS = ['type', 'name', 'contact', 'phone', 'cityId', 'address', 'deleted'] as const;

export type PartyField = (typeof PARTY_FIELDS)[number];

/** All that a save can change. */
export type PartyState = Pick<Party, PartyField>;

export function sameParty(a: PartyState, b: PartyState): boolean {
  return PARTY_FIELDS.every((field) => a[field] === b[field]);
}
