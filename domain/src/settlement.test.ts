import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import { splitShortfall } from './charges';
import { typedCharges } from './read-form';
import { DUE_FIELDS, settlementOf, signedMoney, splitRemainder } from './settlement';
import { anyCharges, sampleInput, soundCharges } from './testing';
import { formOf } from './waybill-form';

const SEEDED = { seed: 4, numRuns: 300 };

describe('a settlement', () => {
  test('makes every cent of the total due exactly once', () => {
    const property = fc.property(soundCharges, (charges) => {
      const sums = settlementOf(charges);
      expect(DUE_FIELDS.reduce((sum, due) => sum + sums[due], 0)).toBe(sums.totalCents);
      expect(charges.freightCents + charges.otherFeesCents + sums.receivablesCents - sums.payablesCents).toBe(
        sums.totalCents,
      );
    });
    fc.assert(property, SEEDED);
  });

  test('gives the driver the cash on delivery without adding it to the total', () => {
    const split = sampleInput({
      settlementMethod: 'split',
      splitPrepaidCents: 15_000,
      splitCollectCents: 5_000,
      codCents: 90_000,
    });
    expect(settlementOf(split)).toMatchObject({
      totalCents: 20_000,
      dueOnDeliveryCents: 5_000,
      driverCollectsCents: 95_000,
    });
  });

  test('signs money in and out', () => {
    expect(signedMoney(123_450, 'receivable')).toBe('+ 1,234.50');
    expect(signedMoney(5, 'payable')).toBe('− 0.05');
  });
});

test('the remainder of a split makes it add up, unless the other side is already too much', () => {
  const property = fc.property(anyCharges, (any) => {
    const charges = { ...any, settlementMethod: 'split' as const };
    const rest = splitRemainder(charges, 'splitCollectCents');
    if (rest === null) expect(splitShortfall({ ...charges, splitCollectCents: 0 })).toBeLessThan(0);
    else expect(splitShortfall({ ...charges, splitCollectCents: rest })).toBe(0);
  });
  fc.assert(property, SEEDED);
});

describe('charges being typed', () => {
  const form = formOf(sampleInput());

  test('have no sum while an amount cannot be read', () => {
    expect(typedCharges({ ...form, otherFeesCents: '1,234' })).toBeNull();
  });

  test('leave out split amounts under another method, even unreadable ones', () => {
    const charges = typedCharges({
      ...form,
      settlementMethod: 'collect',
      splitPrepaidCents: '60',
      splitCollectCents: 'x',
    });
    expect(charges).toMatchObject({ splitPrepaidCents: 0, splitCollectCents: 0, freightCents: 20_000 });
  });
});
