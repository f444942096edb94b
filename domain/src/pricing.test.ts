import { expect, test } from 'vitest';

import { unitPrices } from './pricing';

test('freight is priced per kg, m³ and package, to the nearest cent', () => {
  expect(unitPrices(20_000, { weightKg: 12.5, volumeM3: 0.375, packages: 3 })).toEqual([
    { per: 'kg', cents: 1_600 },
    { per: 'm³', cents: 53_333 },
    { per: 'package', cents: 6_667 },
  ]);
});

test('there is no price for a measure that is missing, or before there is freight', () => {
  expect(unitPrices(900, { weightKg: 0, volumeM3: 0, packages: 2 })).toEqual([{ per: 'package', cents: 450 }]);
  expect(unitPrices(0, { weightKg: 1, volumeM3: 1, packages: 1 })).toEqual([]);
});
