import { randomUUID } from 'node:crypto';

import type { Branch, WaybillInput } from '@waybills/domain';
import { sampleInput } from '@waybills/domain/testing';

import { BRANCHES } from '../demo';

/** A waybill that a branch of the test server accepts, with a number of its own. */
export function inputFor(changes: Partial<WaybillInput> = {}, branch: Branch = BRANCHES.SH01): WaybillInput {
  const place = { branchId: branch.id, originCityId: branch.cityId, destCityId: branch.cityId };
  return sampleInput({ ...place, number: `T-${randomUUID().slice(0, 18)}`, ...changes });
}
