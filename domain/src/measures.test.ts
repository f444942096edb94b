import fc from 'fast-check';
import { expect, test } from 'vitest';

import { formatMeasure, measureOf, parseMeasure, parsePackages, sumCargo, VOLUME, WEIGHT } from './measures';

test('a lone mark is the decimal mark in a volume, and in doubt in a weight', () => {
  expect(parseMeasure('1,234', VOLUME)).toEqual({ ok: true, value: 1.234 });
  expect(parseMeasure('1,234', WEIGHT).problem).toMatch(/thousands or decimals/);
});

test('a blank measure is absent, and surplus decimals are refused', () => {
  expect(parseMeasure(' ', WEIGHT)).toEqual({ ok: true, value: null });
  expect(parseMeasure('0.1234', VOLUME).problem).toMatch(/at most 3 decimals/);
});

test('packages are whole and limited', () => {
  expect(parsePackages('１２')).toEqual({ ok: true, value: 12 });
  expect(parsePackages('1.5').problem).toMatch(/whole number/);
  expect(parsePackages('1000000').problem).toMatch(/999,999/);
});

test.each([WEIGHT, VOLUME])('a measure of $places places survives formatting and parsing', (scale) => {
  fc.assert(
    fc.property(fc.integer({ min: 0, max: scale.maxUnits }), (units) => {
      const value = measureOf(units, scale);
      expect(parseMeasure(formatMeasure(value, scale), scale)).toEqual({ ok: true, value });
    }),
    { seed: 7, numRuns: 500 },
  );
});

test('cargo sums are exact', () => {
  const lines = [
    { packages: 1, weightKg: 0.1, volumeM3: 0.001 },
    { packages: 2, weightKg: 0.2, volumeM3: null },
  ];
  expect(sumCargo(lines)).toEqual({ packages: 3, weightKg: 0.3, volumeM3: 0.001 });
});
