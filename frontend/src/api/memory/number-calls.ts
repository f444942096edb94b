import {
  addDays,
  autoNumber,
  BLOCK_COUNT,
  LAST_SERVER_SEQUENCE,
  LEASE_DAYS,
  localDate,
  numberKey,
  Refused,
  type Waybill,
} from '@waybills/domain';

import type { Client } from '../client';
import type { Caller } from './caller';
import type { Records } from './records';

export function holderOf({ waybills }: Records, orgId: string, number: string): Waybill | undefined {
  const key = numberKey(number);
  return [...waybills.values()].find((held) => held.orgId === orgId && numberKey(held.number ?? '') === key);
}

const exhausted = (message: string): Refused => new Refused({ code: 'numbers_exhausted', message });

export function numberCalls({ records, inBranch }: Caller): Pick<Client, 'nextNumber' | 'leaseBlock'> {
  return {
    async nextNumber({ branchId, date = localDate(records.now()) }) {
      const { orgId } = inBranch(branchId);
      const { code } = records.branches.find(({ id }) => id === branchId)!;
      const day = `${branchId} ${date}`;
      for (let sequence = (records.sequences.get(day) ?? 0) + 1; sequence <= LAST_SERVER_SEQUENCE; sequence++) {
        records.sequences.set(day, sequence);
        const number = autoNumber(code, date, sequence);
        if (!holderOf(records, orgId, number)) return number;
      }
      throw exhausted('The day’s numbers are used up.');
    },

    async leaseBlock({ branchId, installationId, firstDate }) {
      inBranch(branchId);
      const lastDate = addDays(firstDate, LEASE_DAYS - 1);
      const overlapping = records.leases.filter(
        (held) => held.branchId === branchId && held.firstDate <= lastDate && firstDate <= held.lastDate,
      );
      const own = overlapping.filter((held) => held.installationId === installationId);
      const block = [...own.map((held) => held.block), ...Array(BLOCK_COUNT).keys()].find((wanted) =>
        overlapping.every((held) => held.block !== wanted || own.includes(held)),
      );
      if (block === undefined) throw exhausted('Every offline block of this branch is leased.');
      records.leases.push({ branchId, installationId, block, firstDate, lastDate });
      return { branchId, block, firstDate, lastDate };
    },
  };
}
