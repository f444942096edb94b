import { afterEach, expect, test, vi } from 'vitest';

import { addDays, formatDate, localDate, localNoon } from './dates';

afterEach(() => vi.unstubAllEnvs());

test.each([
  ['America/Los_Angeles', '2025-03-14T23:30:00-07:00'],
  ['Asia/Shanghai', '2025-03-14T00:30:00+08:00'],
])('14 March stays 14 March in %s', (zone, instant) => {
  vi.stubEnv('TZ', zone);
  expect(localDate(new Date(instant))).toBe('2025-03-14');
  expect(localDate(localNoon('2025-03-14'))).toBe('2025-03-14');
  expect(formatDate('2025-03-14')).toBe('14 Mar 2025');
});

test('days add across a change of clocks and a year’s end', () => {
  vi.stubEnv('TZ', 'America/Los_Angeles');
  expect(addDays('2025-03-08', 2)).toBe('2025-03-10');
  expect(addDays('2025-12-25', 13)).toBe('2026-01-07');
});
