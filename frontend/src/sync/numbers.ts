import { autoNumber, BLOCK_SIZE, blockSequence, localDate, type Branch, type Lease } from '@waybills/domain';
import * as z from 'zod';

import { blocksSchema, type Blocks } from '../store/number-blocks';
import { NOT_STORED, safeUpdate } from '../store/safe-update';
import { KEYS } from '../store/storage-keys';
import type { Context } from './context';
import { within } from './waiting';

const SERVER_WAIT_MS = 2_000;

/** Leases and counters are dropped by age of entry and not by date, so that a wrong clock cannot reset one in use. */
const REMEMBERED = 60;

const NO_BLOCKS: Blocks = { leases: [], counters: [] };

export type NumberOutcome = { kind: 'made'; number: string } | { kind: 'none'; message: string };

export type Numbers = {
  /** Leases or renews the branch's offline block. Call it when a new editor opens; it uses up no number. */
  prepare(branch: Branch): Promise<void>;
  /** From the server or, when that is slow or out of reach, from the leased block. */
  next(branch: Branch): Promise<NumberOutcome>;
};

function takeFrom({ leases, counters }: Blocks, branch: Branch, date: string): [Blocks, NumberOutcome] {
  const valid = leases.filter(({ firstDate, lastDate }) => firstDate <= date && date <= lastDate);
  for (const { block } of valid) {
    const counter = counters.find((held) => held.date === date && held.block === block);
    const used = counter?.used ?? 0;
    if (used >= BLOCK_SIZE) continue;
    const counted = [{ date, block, used: used + 1 }, ...counters.filter((held) => held !== counter)].slice(
      0,
      REMEMBERED,
    );
    return [
      { leases, counters: counted },
      { kind: 'made', number: autoNumber(branch.code, date, blockSequence(block, used)) },
    ];
  }
  const reason = valid.length > 0 ? 'has used up today’s offline numbers' : 'has no offline numbers for today';
  return [
    { leases, counters },
    { kind: 'none', message: `The server gave no number, and this device ${reason}. Type or scan one.` },
  ];
}

export function createNumbers({ client, clock, device, serverUrl, isOffline }: Context): Numbers {
  const leasedOn = new Map<string, string>();

  const changeBlocks = (branch: Branch, change: (blocks: Blocks) => Blocks): Promise<Blocks> =>
    safeUpdate(device.storage, KEYS.numbers(serverUrl, branch.id), blocksSchema, (blocks) =>
      change(blocks ?? NO_BLOCKS),
    );

  async function lease(branch: Branch, firstDate: string): Promise<void> {
    const installationId = await safeUpdate(
      device.storage,
      KEYS.installation,
      z.string(),
      (id) => id ?? device.newId(),
    );
    const granted = await client.leaseBlock({ branchId: branch.id, installationId, firstDate });
    const isOther = (held: Lease): boolean => held.block !== granted.block || held.lastDate !== granted.lastDate;
    await changeBlocks(branch, (blocks) => ({
      ...blocks,
      leases: [granted, ...blocks.leases.filter(isOther)].slice(0, REMEMBERED),
    }));
    leasedOn.set(branch.id, firstDate);
  }

  return {
    async prepare(branch) {
      const today = localDate(clock.now());
      if (!isOffline() && leasedOn.get(branch.id) !== today) await lease(branch, today).catch(() => undefined);
    },

    async next(branch) {
      const date = localDate(clock.now());
      const asked = isOffline() ? null : client.nextNumber({ branchId: branch.id, date }).catch(() => null);
      const number = asked && (await within(device.clock, SERVER_WAIT_MS, asked, null));
      if (number) return { kind: 'made', number };

      let outcome: NumberOutcome = { kind: 'none', message: NOT_STORED };
      const take = (blocks: Blocks): Blocks => {
        const [counted, taken] = takeFrom(blocks, branch, date);
        outcome = taken;
        return counted;
      };
      // The counter is on disk before the number is shown, so that a crash cannot hand it out again.
      return changeBlocks(branch, take).then(
        () => outcome,
        () => ({ kind: 'none', message: NOT_STORED }),
      );
    },
  };
}
