import { isReadOnly, type Refusal, type Waybill } from '@waybills/domain';

import { isWrite, knownCopy, mayBeAccepted, type RecordQueue, type WaybillOp } from './pending-op';

/** A change that the server refused, with all that is needed to mend it. */
export type Attention = {
  refusal: Refusal;
  op: WaybillOp['op'];
  /** The waybill as the user last saved it, with the number and status that they wanted. */
  mine: Waybill;
  /** The server copy that their edits started from. */
  start: Waybill | null;
  /** The server's copy now, if it has one. */
  server: Waybill | null;
  /** A number that turned out to be used is on paper. */
  paperMustBeReplaced: boolean;
};

/** What a screen shows: the cached server copy with its pending ops laid over it. */
export type WaybillView = {
  waybill: Waybill;
  /** It holds edits or a void that the server has not confirmed. */
  unsynced: boolean;
  attention: Attention | null;
  /** A draft that the server has not accepted and cannot have accepted, never printed as submitted. */
  deletable: boolean;
};

function shown({ refusal, mine, server }: Attention): Waybill {
  if (server?.status !== 'submitted') return { ...mine, status: 'draft', submittedOn: null, submittedBy: null };
  return { ...mine, status: 'submitted', number: refusal.code === 'number_used' ? server.number : mine.number };
}

export function viewOfWaybill(cached: Waybill | null, queue: RecordQueue<WaybillOp>): WaybillView | null {
  const server = knownCopy(cached, queue);
  const writes = queue.ops.filter(isWrite);
  const prints = queue.ops.filter((op) => op.op === 'print');
  const start = writes[0] ? writes[0].base : server;
  const edited = writes.filter((op) => op.op === 'upsert').at(-1)?.payload;
  const voiding = writes.find((op) => op.op === 'void')?.payload;

  const mine = edited
    ? { ...edited, version: start?.version ?? 0, createdAt: server?.createdAt ?? edited.createdAt }
    : server;
  if (!mine) return null;

  const head = queue.ops[0];
  const attention = head?.refusal && {
    refusal: head.refusal,
    op: head.op,
    mine,
    start,
    server,
    paperMustBeReplaced:
      head.op === 'upsert' &&
      head.refusal.code === 'number_used' &&
      prints.some((op) => op.payload.number === head.payload.number),
  };

  let waybill = mine;
  if (server && isReadOnly(server.status)) waybill = server;
  else if (attention) waybill = edited ? shown(attention) : mine;
  else if (voiding) waybill = { ...mine, status: 'voided', voidReason: voiding.reason };

  const printCount = (server?.printCount ?? 0) + prints.length;
  return {
    waybill: waybill.printCount === printCount ? waybill : { ...waybill, printCount },
    unsynced: writes.length > 0,
    attention: attention ?? null,
    deletable:
      !server &&
      !writes.some(mayBeAccepted) &&
      waybill.status === 'draft' &&
      prints.every((op) => op.payload.status === 'draft'),
  };
}
