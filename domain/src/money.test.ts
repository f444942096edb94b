import fc from 'fast-check';
import { expect, test } from 'vitest';

import { LIMITS } from './limits';
import { formatMoney, parseMoney, plainMoney } from './money';

const seeded = { seed: 20250314, numRuns: 500 };
const cents = fc.integer({ min: 0, max: LIMITS.amountCents });

test.each([
  ['100,50', 10050],
  ['60,25', 6025],
  ['19.99', 1999],
  ['1.15', 115],
  ['0.1', 10],
  ['.5', 50],
  ['100.', 10000],
  ['007', 700],
  [' 12 ', 1200],
  ['', 0],
  ["1'234.56", 123456],
  ['1’234.56', 123456],
  ['1.234,56', 123456],
  ['1,234.56', 123456],
  ['1 234,56', 123456],
  ['1\u202f234,56', 123456],
  ['1 234', 123400],
  ['1,234,567', 123456700],
  ['1.234.567', 123456700],
  ['1,23,456.78', 12345678],
  ['１２３．４５', 12345],
  ['100。50', 10050],
  ['99,999,999.99', LIMITS.amountCents],
])('%j is %i cents', (text, value) => {
  expect(parseMoney(text)).toEqual({ ok: true, value });
});

test.each([
  ['100.000', /thousands or decimals/],
  ['1,234', /thousands or decimals/],
  ['1234.567', /at most 2 decimals/],
  ['0.125', /at most 2 decimals/],
  ['1,234.567', /at most 2 decimals/],
  ['-5', /negative/],
  ['−5.00', /negative/],
  ['100000000', /limit is 99,999,999.99/],
  ['9'.repeat(400), /limit is/],
  ['1e3', /Use digits/],
  ['12 50', /Use digits/],
  ['1,2,3', /Use digits/],
  ['1.234.56', /Use digits/],
  ['1,234 567', /Use digits/],
  ['.', /Use digits/],
  ['ten', /Use digits/],
])('%j is refused with its cause', (text, problem) => {
  expect(parseMoney(text)).toEqual({ ok: false, problem: expect.stringMatching(problem) });
});

test('formatting and then parsing gives the same cents', () => {
  fc.assert(
    fc.property(cents, (value) => {
      expect(parseMoney(formatMoney(value))).toEqual({ ok: true, value });
      expect(parseMoney(plainMoney(value))).toEqual({ ok: true, value });
    }),
    seeded,
  );
});

test('swapping point and comma never changes an amount', () => {
  const swapped = (text) => text.replace(/[.,]/g, (mark) => (mark === '.' ? ',' : '.'));
  fc.assert(
    fc.property(fc.string({ unit: fc.constantFrom(..."0123456789.,' "), maxLength: 12 }), (text) => {
      const [one, other] = [parseMoney(text), parseMoney(swapped(text))];
      expect(other.value).toBe(one.value);
      if (one.ok) expect(Number.isSafeInteger(one.value) && one.value >= 0).toBe(true);
    }),
    seeded,
  );
});

test('amounts show two decimals, groups and a true minus', () => {
  expect([5, 2095, 123456789, -3000].map(formatMoney)).toEqual(['0.05', '20.95', '1,234,567.89', '−30.00']);
});
