import { afterEach, beforeEach, expect, test, vi } from 'vitest';

import { Unreachable } from '@/src/api/client';
import { SAMPLE_PASSWORD } from '@/src/api/memory/sample-directory';
import { createStandIn, type StandIn } from '@/src/api/memory/stand-in';

import { refusalOf, signIn, type SignedIn } from './backends';

let standIn: StandIn;
let clerk: SignedIn;

beforeEach(async () => {
  standIn = createStandIn();
  clerk = await signIn({ connect: standIn.connect, password: SAMPLE_PASSWORD }, 'clerk');
});
afterEach(() => void vi.useRealTimers());

test('the stand-in’s delay holds a call back', async () => {
  vi.useFakeTimers();
  standIn.switches.delayMs = 3_000;
  const saving = clerk.create();
  await vi.advanceTimersByTimeAsync(2_999);
  expect(standIn.records.waybills.size).toBe(0);
  await vi.advanceTimersByTimeAsync(1);
  expect((await saving).version).toBe(1);
});

test.each([
  ['unreachable', 0],
  ['replyLost', 1],
] as const)('the stand-in’s failure %s leaves %i waybills stored', async (failure, stored) => {
  standIn.switches.failure = failure;
  await expect(clerk.create()).rejects.toBeInstanceOf(Unreachable);
  expect(standIn.records.waybills.size).toBe(stored);
});

test('the stand-in’s conflict strikes the next edit only', async () => {
  const { id } = await clerk.create();
  standIn.switches.conflict = true;
  const refusal = await refusalOf(clerk.client.saveWaybill(id, clerk.input({ version: 1 }), 'first'));
  expect(refusal).toMatchObject({ code: 'version_conflict', current: { version: 2 } });
  expect((await clerk.client.saveWaybill(id, clerk.input({ version: 2 }), 'second')).version).toBe(3);
});
