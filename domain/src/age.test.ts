import { expect, test } from 'vitest';

import { formatAge } from './age';

test.each([
  [-5_000, 'just now'],
  [59_999, 'just now'],
  [60_000, '1 minute ago'],
  [3_599_999, '59 minutes ago'],
  [7_200_000, '2 hours ago'],
  [86_400_000, '1 day ago'],
])('%i ms reads as %s', (elapsed, words) => {
  expect(formatAge(elapsed)).toBe(words);
});
