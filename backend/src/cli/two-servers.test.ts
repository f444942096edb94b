import { randomUUID } from 'node:crypto';

import { expect, test } from 'vitest';

import { callTo, signIn } from './testing/http';
import { install } from './testing/installation';

/** Both start at once on an empty database, so they also race to migrate it. */
async function twoServers() {
  const waybills = await install();
  const urls = (await Promise.all([waybills.start(), waybills.start()])).map(({ url }) => url);
  await waybills.init();
  const counter = await signIn(urls[0]);
  const race = (count, send, token = counter.accessToken) =>
    Promise.all(Array.from({ length: count }, (_, at) => send(callTo(urls[at % 2], token), at)));
  return { waybills, urls, race, ...counter };
}

const outcomes = (answers) => answers.map(({ body }) => body.code ?? 'ok').sort();
const oneWinner = (loss, count) => ['ok', ...Array(count - 1).fill(loss)].sort();

test('of saves that race through two servers, one wins each version, number and idempotency key', async () => {
  const { race, call, input } = await twoServers();
  const path = `/waybills/${randomUUID()}`;
  const [first, key] = [input(), randomUUID()];

  const replays = await race(10, (send) => send('PUT', path, first, key));
  expect(replays).toEqual(Array(10).fill({ status: 200, body: replays[0].body }));

  const edits = await race(10, (send, at) => send('PUT', path, { ...first, version: 1, remarks: `Edit ${at}` }));
  expect(outcomes(edits)).toEqual(oneWinner('version_conflict', 10));
  expect((await call('GET', path)).body).toEqual(edits.find(({ status }) => status === 200).body);
  expect((await call('GET', `${path}/history`)).body.items).toHaveLength(2);

  const twins = await race(10, (send) => send('PUT', `/waybills/${randomUUID()}`, input({ number: 'SAME-0001' })));
  expect(outcomes(twins)).toEqual(oneWinner('number_used', 10));
});

test('two servers never hand out one number or one offline block twice', async () => {
  const { race, branch } = await twoServers();
  const numbers = await race(50, (send) => send('GET', `/waybills/next-number?branchId=${branch.id}`));
  expect(new Set(numbers.map(({ body }) => body.number)).size).toBe(50);

  const lease = { branchId: branch.id, firstDate: new Date().toISOString().slice(0, 10) };
  const leases = await race(10, (send, at) =>
    send('POST', '/waybills/number-leases', { ...lease, installationId: `phone-${at}` }),
  );
  expect(new Set(leases.map(({ body }) => body.block)).size).toBe(10);
});

test('refreshes that race leave the user signed in on both servers', async () => {
  const { race, refreshToken } = await twoServers();
  const refreshed = await race(6, (send) => send('POST', '/auth/refresh', { refreshToken }));
  expect(outcomes(refreshed)).toEqual(Array(6).fill('ok'));
  expect(new Set(refreshed.map(({ body }) => body.refreshToken)).size).toBe(1);
  expect(outcomes(await race(2, (send) => send('GET', '/me'), refreshed[5].body.accessToken))).toEqual(['ok', 'ok']);
});

test('a feed read while two servers write misses no change', async () => {
  const { waybills, urls, race, input } = await twoServers();
  const feed = callTo(urls[1], (await waybills.ok('key create Dispatch')).trim());
  const written = [];
  let writing = true;
  const writers = race(8, async (send, at) => {
    for (let round = 0; round < 15; round++) {
      const request =
        (at + round) % 3 === 0
          ? ['POST', '/parties', { type: 'consignee', name: `Shop ${at}-${round}` }]
          : ['PUT', `/waybills/${randomUUID()}`, input()];
      written.push((await send(...request)).body.id);
    }
  }).finally(() => (writing = false));

  const seen = [];
  for (let cursor = '', more = true; more;) {
    const wasWriting = writing;
    const { body } = await feed('GET', `/integration/changes?cursor=${cursor}&limit=7`);
    seen.push(...body.items.map(({ record }) => record.id));
    [cursor, more] = [body.nextCursor, body.hasMore || wasWriting];
  }
  await writers;
  expect(seen.sort()).toEqual(written.sort());
});
