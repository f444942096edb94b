import fc from 'fast-check';
import { expect, test } from 'vitest';

import { duesOf, totalCents } from './charges';
import { anyCharges, soundCharges } from './testing';

const seeded = { seed: 4, numRuns: 300 };

test('the total is freight and fees plus receivables less payables, without cash on delivery', () => {
  fc.assert(
    fc.property(anyCharges, (charges) => {
      let expected = BigInt(charges.freightCents) + BigInt(charges.otherFeesCents);
      for (const line of charges.ledgerLines)
        expected += BigInt(line.amountCents) * (line.direction === 'payable' ? -1n : 1n);
      expect(BigInt(totalCents(charges))).toBe(expected);
    }),
    seeded,
  );
});

test('every cent of a total falls due exactly once', () => {
  fc.assert(
    fc.property(soundCharges, (charges) => {
      const dues = Object.values(duesOf({ ...charges, totalCents: totalCents(charges) }));
      expect(dues.reduce((sum, cents) => sum + cents)).toBe(totalCents(charges));
    }),
    seeded,
  );
});

test.each([
  ['prepaid', { dueNowCents: 100 }],
  ['collect', { dueOnDeliveryCents: 100 }],
  ['monthly', { onAccountCents: 100 }],
  ['onReceipt', { onReceiptCents: 100 }],
  ['split', { dueNowCents: 60, dueOnDeliveryCents: 40 }],
])('%s falls due as %j', (settlementMethod, dues) => {
  expect(duesOf({ settlementMethod, totalCents: 100, splitPrepaidCents: 60, splitCollectCents: 40 })).toMatchObject(
    dues,
  );
});
