import { expect, test } from 'vitest';

import {
  autoNumber,
  BLOCK_COUNT,
  BLOCK_SIZE,
  blockSequence,
  normalizeNumber,
  numberKey,
  numberProblem,
} from './waybill-number';

test.each([
  ['SH01250314\u20110007', 'SH01250314-0007'],
  ['SH01250314-0007\r\n', 'SH01250314-0007'],
  [']C100123456789012345675', '00123456789012345675'],
  [' ｓｈ０１－123 ', 'sh01-123'],
])('%j is the number %s', (typed, number) => {
  expect(normalizeNumber(typed)).toBe(number);
  expect(numberProblem(number)).toBeNull();
});

test.each(['91AB12\x1d92CD34', 'AB 1234', 'ABC12', 'A'.repeat(31)])('%j is left whole and refused', (typed) => {
  expect(normalizeNumber(typed)).toBe(typed);
  expect(numberProblem(typed)).not.toBeNull();
});

test('case does not make a different number', () => {
  expect(numberKey('sh01-abc')).toBe(numberKey('SH01-ABC'));
});

test('an automatic number is branch, date and four digits', () => {
  expect(autoNumber('SH01', '2025-03-14', 7)).toBe('SH01250314-0007');
});

test('the blocks cover 5000 to 9999 without overlap', () => {
  const all = Array.from({ length: BLOCK_COUNT * BLOCK_SIZE }, (_, at) =>
    blockSequence(Math.floor(at / BLOCK_SIZE), at % BLOCK_SIZE),
  );
  expect([all[0], all.at(-1), new Set(all).size]).toEqual([5000, 9999, 5000]);
});
