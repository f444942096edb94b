import { expect, test } from 'vitest';

import { runSeed } from './run-seed';
import { FAULTS } from './world/faults';
import type { Sabotage } from './world/server';

const SEEDS = Array.from({ length: 40 }, (_, at) => at + 1);

/** Runs seeds against a broken server until the oracle reports each of the violations, or the seeds run out. */
async function missed(sabotage: Sabotage, ...expected: string[]) {
  for (const seed of SEEDS) {
    const { violations } = await runSeed(seed, sabotage);
    expected = expected.filter((invariant) => !violations.some((found) => found.startsWith(invariant)));
    if (expected.length === 0) break;
  }
  return expected;
}

test('under every fault, nothing is lost, doubled or overwritten', { timeout: 300_000 }, async () => {
  const happened = new Set<string>();
  for (const seed of SEEDS) {
    const { violations, tally } = await runSeed(seed);
    expect(violations, `npm run simulate -- --replay ${seed}`).toEqual([]);
    Object.keys(tally).forEach((what) => happened.add(what));
  }
  const faults = Object.keys(FAULTS).map((fault) => `fault: ${fault}`);
  const outcomes = ['save: saved', 'save: queued', 'save: conflict', 'save: numberUsed', 'save: notStored'];
  const wanted = [...faults, ...outcomes, 'app died', 'branch switch', 'user switch', 'auto number: offline block'];
  expect(wanted.filter((what) => !happened.has(what))).toEqual([]);
});

test('a seed replays step for step', async () => {
  const [first, again, other] = [await runSeed(7), await runSeed(7), await runSeed(8)];
  expect(again.trace).toEqual(first.trace);
  expect(other.trace).not.toEqual(first.trace);
});

test('it catches a server that ignores idempotency keys', async () => {
  const forgetKey: Sabotage = ({ headers: { 'idempotency-key': _, ...headers }, ...request }) => ({
    ...request,
    headers,
  });
  expect(await missed(forgetKey, 'applied twice', 'conflict with its own write')).toEqual([]);
});

test('it catches a server that skips the version check', async () => {
  const versions = new Map<string | undefined, number>();
  const acceptAnyVersion: Sabotage = (request, { onServer }) => {
    const stored = onServer.get(request.url.split('/')[3]!);
    if (request.method !== 'PUT' || !stored) return request;
    // A repeated request is rewritten as it was the first time, so that only the version check is broken.
    const key = request.headers['idempotency-key'];
    if (!key || !versions.has(key)) versions.set(key, stored.version);
    const body = JSON.parse(request.body!);
    return body.version === 0 ? request : { ...request, body: JSON.stringify({ ...body, version: versions.get(key) }) };
  };
  expect(await missed(acceptAnyVersion, 'silently overwritten')).toEqual([]);
});
