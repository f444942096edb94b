import fc from 'fast-check';
import { expect, test } from 'vitest';

import { percentShares } from './shares';

test('shares add up to 100, and each is within one percent of the truth', () => {
  const amounts = fc.array(fc.nat(), { minLength: 1, maxLength: 5 }).filter((list) => list.some(Boolean));
  const property = fc.property(amounts, (list) => {
    const sum = list.reduce((a, b) => a + b);
    const shares = percentShares(list);
    expect(shares.reduce((a, b) => a + b)).toBe(100);
    shares.forEach((share, at) => expect(Math.abs(share - (list[at]! * 100) / sum)).toBeLessThan(1));
  });
  fc.assert(property, { seed: 4, numRuns: 300 });
});

test('a day without takings has no shares', () => {
  expect(percentShares([0, 0])).toEqual([0, 0]);
});
