import fc from 'fast-check';

import { LEDGER_DIRECTIONS, SETTLEMENT_METHODS, totalCents } from '../charges';
import type { ChargeContent } from '../waybill-input';

const amount = fc.integer({ min: 0, max: 5_000_000 });

const ledgerLine = fc.record({
  direction: fc.constantFrom(...LEDGER_DIRECTIONS),
  counterparty: fc.constantFrom('Sample Haulage', '样例车队', '=SUM(A1)', null),
  label: fc.constantFrom('Pickup', 'Rebate', null),
  amountCents: fc.integer({ min: 1, max: 500_000 }),
});

/** Well-formed charges, whose total may be negative and whose split may not add up. */
export const anyCharges: fc.Arbitrary<ChargeContent> = fc
  .record({
    settlementMethod: fc.constantFrom(...SETTLEMENT_METHODS),
    splitPrepaidCents: amount,
    splitCollectCents: amount,
    freightCents: amount,
    otherFeesCents: amount,
    codCents: fc.oneof(fc.constant(0), amount),
    ledgerLines: fc.array(ledgerLine, { maxLength: 5 }),
  })
  .map((charges) => ({
    ...charges,
    ledgerLines: charges.ledgerLines.map((line, at) => ({ ...line, id: `line-${at + 1}` })),
  }));

/** Charges that may be submitted. */
export const soundCharges: fc.Arbitrary<ChargeContent> = anyCharges
  .filter((charges) => totalCents(charges) >= 0)
  .map((charges) => {
    const shared = charges.settlementMethod === 'split' ? totalCents(charges) : 0;
    const splitPrepaidCents = charges.splitPrepaidCents % (shared + 1);
    return { ...charges, splitPrepaidCents, splitCollectCents: shared - splitPrepaidCents };
  });
