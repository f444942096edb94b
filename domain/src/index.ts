export * from './age';
export * from './charges';
export * from './dates';
export * from './decimal';
export * from './judge';
export * from './last-shipment';
export * from './limits';
export * from './measures';
export * from './merge';
export * from './money';
export * from './party-merge';
export * from './phone';
export * from './pricing';
export * from './read-form';
export * from './rights';
export * from './search';
export * from './settlement';
export * from './shares';
export * from './spreadsheet';
export * from './text';
export * from './waybill-form';
export * from './waybill-number';
export * from './waybill-order';
export * from './waybill-rules';
export * from './waybill-status';
export * from './words';
export * from './writes';

// These build schemas when they run. Exported by name, they run at their first use and not at the app's start.
/* eslint-disable import/export -- The rule takes `export type *` for an export of values. */
export type * from './changes';
export { CONTENT_FIELDS, describeWrite, historyEntrySchema, sameCharges, sameContent, sameFields } from './changes';
export type * from './day-summary';
export { DAY_FIGURES, daySummarySchema } from './day-summary';
export type * from './directory';
export { branchSchema, citySchema, organizationSchema, profileSchema, ROLES, userSchema } from './directory';
export type * from './fields';
export {
  centsField,
  dateField,
  idField,
  measureField,
  optional,
  optionalText,
  packagesField,
  phoneField,
  problemsOf,
  requiredText,
  uuidField,
  versionField,
} from './fields';
export type * from './party';
export { PARTY_FIELDS, PARTY_TYPES, partyContentSchema, partyInputSchema, partySchema, sameParty } from './party';
export type * from './refusal';
export {
  forbidden,
  invalid,
  notFound,
  NUMBER_USED,
  REFUSAL_STATUS,
  refusalSchema,
  Refused,
  versionConflict,
} from './refusal';
export type * from './waybill';
export { waybillSchema } from './waybill';
export type * from './waybill-input';
export { SAVE_STATUSES, voidInputSchema, waybillContentSchema, waybillInputSchema } from './waybill-input';
export type * from './wire';
export {
  branchDaySchema,
  credentialsSchema,
  dayWaybillsQuerySchema,
  DEFAULT_PAGE_ROWS,
  lastShipmentQuerySchema,
  leaseInputSchema,
  leaseSchema,
  lookupQuerySchema,
  nextNumberSchema,
  pageSchema,
  pagingSchema,
  partyQuerySchema,
  refreshInputSchema,
  signInSchema,
  tokensSchema,
  waybillQuerySchema,
} from './wire';
