import { parseServerUrl } from './server-url';

test.each([
  ['waybills.test', 'https://waybills.test'],
  [' HTTPS://Waybills.Test:8443/api/ ', 'https://waybills.test:8443'],
  ['https://waybills.test/Freight/', 'https://waybills.test/Freight'],
])('%s is spelled %s', (typed, value) => {
  expect(parseServerUrl(typed, false)).toEqual({ ok: true, value });
});

test.each(['', 'ftp://waybills.test', 'https://user@waybills.test', 'two words'])('"%s" is no address', (typed) => {
  expect(parseServerUrl(typed, true).ok).toBe(false);
});

test('plain HTTP is refused unless the build allows it', () => {
  expect([false, true].map((allows) => parseServerUrl('http://waybills.test', allows).ok)).toEqual([false, true]);
});
