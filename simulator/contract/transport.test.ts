import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';

import { Unreachable } from '@/src/api/client';
import { createHttpClient } from '@/src/api/http-client';

import { ACCESS_TOKEN_MS } from '../../backend/src/auth/tokens';
import {
  PASSWORD,
  requestOf,
  responseOf,
  startInProcess,
  type InProcessServer,
  type Reply,
  type Request,
} from '../in-process';
import { createKeeper, refusalOf, signIn, type SignedIn } from './backends';

let now: number;
let server: InProcessServer;
let clerk: SignedIn;
let refreshes: number;
/** What lies between the client and the server. */
let wire: (request: Request) => Promise<Reply>;

const isRefresh = ({ url }: Request) => url === '/api/auth/refresh';
const threeAtOnce = () => [clerk.client.profile(), clerk.client.branches(), clerk.client.cities()];

beforeEach(async () => {
  [now, refreshes] = [Date.now(), 0];
  server = await startInProcess(() => now);
  wire = server.answer;
  const adapter = async (config: Parameters<typeof requestOf>[0]) => {
    const request = requestOf(config);
    if (isRefresh(request)) refreshes++;
    return responseOf(config, await wire(request));
  };
  clerk = await signIn(
    { password: PASSWORD, connect: (url, tokens) => createHttpClient(url, tokens, adapter) },
    'clerk',
  );
});
afterEach(() => server.close());

test('a server that stays silent is unreachable after 15 s', async () => {
  const silent = createServer().listen(0, '127.0.0.1');
  await once(silent, 'listening');
  vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'] });
  try {
    let outcome: unknown = 'waiting';
    const client = createHttpClient(`http://127.0.0.1:${(silent.address() as AddressInfo).port}`, createKeeper());
    const asked = client.health().catch((error) => (outcome = error));
    await once(silent, 'request');
    await vi.advanceTimersByTimeAsync(14_999);
    expect(outcome).toBe('waiting');
    await vi.advanceTimersByTimeAsync(1);
    expect(await asked).toBeInstanceOf(Unreachable);
  } finally {
    vi.useRealTimers();
    silent.close().closeAllConnections();
  }
});

test('parallel 401s share one refresh', async () => {
  now += ACCESS_TOKEN_MS;
  await Promise.all(threeAtOnce());
  expect([refreshes, clerk.keeper.isExpired]).toEqual([1, false]);
});

test('a 401 that arrives after the refresh uses the new token', async () => {
  now += ACCESS_TOKEN_MS;
  const early = clerk.client.profile();
  wire = async (request) => {
    const reply = await server.answer(request);
    if (request.url.includes('cities')) await early;
    return reply;
  };
  await clerk.client.cities();
  expect(refreshes).toBe(1);
});

test('when the shared refresh is refused, the user has to sign in', async () => {
  await clerk.client.signOut(clerk.keeper.tokens!.refreshToken);
  const refusals = await Promise.all(threeAtOnce().map(refusalOf));
  expect(refusals.map(({ code }) => code)).toEqual(Array(3).fill('unauthenticated'));
  expect([refreshes, clerk.keeper.isExpired]).toEqual([1, true]);
});

test('a 401 for the refreshed token too leads to sign-in, not to another refresh', async () => {
  wire = (request) => server.answer({ ...request, headers: { ...request.headers, authorization: '' } });
  await refusalOf(clerk.client.profile());
  expect([refreshes, clerk.keeper.isExpired]).toEqual([1, true]);
});

test('a lost refresh reply is no sign-out, and the next request recovers', async () => {
  now += ACCESS_TOKEN_MS;
  wire = (request) =>
    server.answer(request).then((reply) => (isRefresh(request) ? Promise.reject(new Error('lost')) : reply));
  await expect(clerk.client.profile()).rejects.toBeInstanceOf(Unreachable);
  wire = server.answer;
  expect((await clerk.client.profile()).user.id).toBe('user-clerk');
  expect(clerk.keeper.isExpired).toBe(false);
});

test('a keychain that cannot be read or written is no sign-out', async () => {
  now += ACCESS_TOKEN_MS;
  vi.spyOn(clerk.keeper, 'read').mockRejectedValueOnce(new Error('locked'));
  vi.spyOn(clerk.keeper, 'write').mockRejectedValueOnce(new Error('full'));
  await expect(clerk.client.profile()).rejects.toBeInstanceOf(Unreachable);
  await clerk.client.profile();
  await clerk.client.profile();
  expect([refreshes, clerk.keeper.isExpired]).toEqual([2, false]);
});

test.each([
  [200, '<html>Accept the terms</html>'],
  [200, '{"ok":true}'],
  [204, ''],
  [302, ''],
  [401, '<html>Sign in to the hotel Wi-Fi</html>'],
  [403, '{"error":"blocked"}'],
  [511, '<html>Network authentication required</html>'],
  [503, '{"code":"invalid","message":"Busy"}'],
])('a captive portal’s or proxy’s %i %s is neither a save, a refusal nor a sign-out', async (status, body) => {
  wire = async () => ({ status, body });
  await expect(clerk.create()).rejects.toBeInstanceOf(Unreachable);
  await expect(clerk.client.health()).rejects.toBeInstanceOf(Unreachable);
  expect([refreshes, clerk.keeper.isExpired]).toEqual([0, false]);
});
