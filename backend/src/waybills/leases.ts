import { addDays, BLOCK_COUNT, LEASE_DAYS, Refused, type Lease, type LeaseInput } from '@waybills/domain';

import type { Writer } from '../db';

const BLOCKS = Array.from({ length: BLOCK_COUNT }, (_, block) => block);

/**
 * Leases a block of offline numbers, the installation's present one if that stays free. A renewal only adds a row:
 * its reply may be lost, and the device then goes on using the dates that it had.
 */
export async function leaseBlock({ sql }: Writer, { branchId, installationId, firstDate }: LeaseInput): Promise<Lease> {
  const lastDate = addDays(firstDate, LEASE_DAYS - 1);
  const overlapping = await sql
    .selectFrom('numberLeases')
    .select(['block', 'installationId'])
    .where('branchId', '=', branchId)
    .where('lastDate', '>=', firstDate)
    .where('firstDate', '<=', lastDate)
    .orderBy('lastDate', 'desc')
    .execute();
  const isOwn = (lease: { installationId: string }): boolean => lease.installationId === installationId;
  const taken = new Set(overlapping.filter((lease) => !isOwn(lease)).map(({ block }) => block));
  const block = [...overlapping.filter(isOwn).map((own) => own.block), ...BLOCKS].find((free) => !taken.has(free));
  if (block === undefined) {
    throw new Refused({
      code: 'numbers_exhausted',
      message: `All ${BLOCK_COUNT} blocks of offline numbers in this branch are leased to other devices.`,
    });
  }

  const lease = { branchId, block, firstDate, lastDate };
  await sql
    .insertInto('numberLeases')
    .values({ ...lease, installationId })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  return lease;
}
