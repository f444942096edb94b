import * as z from 'zod';

import { SETTLEMENT_METHODS } from './charges';

const tally = { count: z.number(), totalCents: z.number() };
const dues = {
  dueNowCents: z.number(),
  dueOnDeliveryCents: z.number(),
  onAccountCents: z.number(),
  onReceiptCents: z.number(),
};

/** Largest first. `count` counts waybills; a line without a counterparty is summed under null. */
const byCounterparty = z.array(
  z.object({ counterparty: z.string().nullable(), count: z.number(), amountCents: z.number() }),
);

/**
 * A branch's takings on one day: the submitted and locked waybills, by `submittedOn`. Drafts and voids stand apart,
 * by `submittedOn` or, when they were never submitted, by their date.
 */
export const daySummarySchema = z.object({
  branchId: z.string(),
  date: z.string(),
  ...tally,
  ...dues,
  codCents: z.number(),
  /** All five methods, in their usual order. */
  byMethod: z.array(z.object({ method: z.enum(SETTLEMENT_METHODS), ...tally })),
  /** By `submittedBy`, largest total first. */
  byClerk: z.array(z.object({ userId: z.string(), name: z.string(), ...tally, ...dues })),
  receivables: byCounterparty,
  payables: byCounterparty,
  drafts: z.object(tally),
  voids: z.object(tally),
});
export type DaySummary = z.infer<typeof daySummarySchema>;

/**
 * The figures of a summary whose waybills can be listed. `method`, `clerk`, `receivable` and `payable` take a key:
 * the method, the user id, or the counterparty (left out for lines without one).
 */
export const DAY_FIGURES = [
  'all',
  'dueNow',
  'dueOnDelivery',
  'cod',
  'method',
  'clerk',
  'receivable',
  'payable',
  'drafts',
  'voids',
] as const;
export type DayFigure = (typeof DAY_FIGURES)[number];
