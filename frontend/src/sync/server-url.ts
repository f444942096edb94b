import type { Parsed } from '@waybills/domain';

const ADDRESS = /^(?:(https?):\/\/)?([\w.-]+|\[[\da-f:]+\])(:\d{1,5})?((?:\/[\w.~-]+)*?)(?:\/api)?\/*$/i;

/** One spelling for each server, since stored work is filed under it. */
export function parseServerUrl(typed: string, allowsPlainHttp: boolean): Parsed<string> {
  const [, scheme = 'https', host, port = '', path = ''] = ADDRESS.exec(typed.trim()) ?? [];
  if (!host) return { ok: false, problem: 'Enter the server’s address, like https://waybills.example.com' };
  if (scheme.toLowerCase() === 'http' && !allowsPlainHttp) {
    return { ok: false, problem: 'Use an https:// address. Plain HTTP would show passwords to the network.' };
  }
  return { ok: true, value: `${scheme}://${host}${port}`.toLowerCase() + path };
}
