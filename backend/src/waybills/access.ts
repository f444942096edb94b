import { notFound, Refused, type Role, type Waybill } from '@waybills/domain';

import { branchAccess } from '../auth/access';
import type { Caller } from '../auth/caller';
import type { Reader } from '../db';
import { findWaybill } from './store';

/** A stored waybill that the caller may see, and their role in its branch. */
export async function waybillAccess(
  reader: Reader,
  caller: Caller,
  id: string,
): Promise<{ stored: Waybill; role: Role }> {
  const stored = await findWaybill(reader, id);
  if (!stored) throw new Refused(notFound('waybill'));
  const { role } = await branchAccess(reader, caller, stored.branchId, 'waybill');
  return { stored, role };
}
