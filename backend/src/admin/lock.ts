import { afterLock, lockRefusal, notFound, Refused, versionConflict, type Waybill } from '@waybills/domain';

import type { Writer } from '../db';
import { findWaybill, storeWaybill } from '../waybills/store';

type Lock = {
  orgId: string;
  id: string;
  /** Whom the history names. */
  actorName: string;
  /** When given, only the version that was reviewed is locked. */
  version?: number | null;
};

export async function lockWaybill(writer: Writer, { orgId, id, actorName, version }: Lock): Promise<Waybill> {
  const stored = await findWaybill(writer, id);
  if (stored?.orgId !== orgId) throw new Refused(notFound('waybill'));
  const refusal = lockRefusal(stored);
  if (refusal) throw new Refused(refusal);
  if (stored.status === 'locked') return stored;
  if ((version ?? stored.version) !== stored.version) throw new Refused(versionConflict(stored));

  const locked = afterLock(stored, writer.at);
  await storeWaybill(writer, stored, locked, { actorId: null, actorName });
  return locked;
}
