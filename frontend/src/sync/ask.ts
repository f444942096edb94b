import { Refused, type Refusal } from '@waybills/domain';

import type { Client } from '../api/client';
import type { PendingOp, ServerCopy } from '../store/pending-op';

/** After an `error` the op is still to be sent. */
export type Reply = { copy: ServerCopy } | { refusal: Refusal } | { error: unknown };

function request(client: Client, op: PendingOp): Promise<ServerCopy> {
  const version = op.base?.version ?? 0;
  if (op.entity === 'party') return client.saveParty(op.recordId, { ...op.payload, version }, op.id);
  if (op.op === 'upsert') return client.saveWaybill(op.recordId, { ...op.payload, version }, op.id);
  if (op.op === 'void') return client.voidWaybill(op.recordId, { ...op.payload, version }, op.id);
  return client.countPrint(op.recordId, op.id);
}

export async function ask(client: Client, op: PendingOp): Promise<Reply> {
  try {
    return { copy: await request(client, op) };
  } catch (error) {
    return error instanceof Refused && error.refusal.code !== 'unauthenticated'
      ? { refusal: error.refusal }
      : { error };
  }
}
