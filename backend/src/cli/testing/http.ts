import type { Branch, Tokens, WaybillInput } from '@waybills/domain';

import { inputFor, type Call } from '../../testing';
import { BOSS, PASSWORD } from './installation';

/** Calls a running server's API over a real connection. */
export function callTo(url: string, token?: string): Call {
  return async (method, path, body, key) => {
    const headers = {
      'content-type': 'application/json',
      ...(token && { authorization: `Bearer ${token}` }),
      ...(key && { 'idempotency-key': key }),
    };
    const reply = await fetch(`${url}/api${path}`, { method, headers, body: JSON.stringify(body) });
    return { status: reply.status, body: await reply.json() };
  };
}

export async function signInStatus(url: string, email: string, password = PASSWORD): Promise<number> {
  return (await callTo(url)('POST', '/auth/login', { email, password })).status;
}

export type Counter = Tokens & { call: Call; branch: Branch; input(changes?: Partial<WaybillInput>): WaybillInput };

/** Signs in, and works in the user's first branch. */
export async function signIn(url: string, email = BOSS, password = PASSWORD): Promise<Counter> {
  const { accessToken, refreshToken } = (await callTo(url)('POST', '/auth/login', { email, password })).body;
  const call = callTo(url, accessToken);
  const [branch] = (await call('GET', '/branches')).body.items;
  return { accessToken, refreshToken, call, branch, input: (changes) => inputFor(changes, branch) };
}
