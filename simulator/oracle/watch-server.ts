import { isDeepStrictEqual } from 'node:util';

import type { Party, Waybill } from '@waybills/domain';

import type { Reply, Request } from '../in-process';
import { marksOf, waybillsOn, type Edit, type Journal, type Wanted } from './journal';

const isClosed = ({ status }: Waybill): boolean => status === 'locked' || status === 'voided';

function sumUp({ freightCents, otherFeesCents, ledgerLines }: Wanted): number {
  let total = freightCents + otherFeesCents;
  for (const { direction, amountCents } of ledgerLines) total += direction === 'payable' ? -amountCents : amountCents;
  return total;
}

/** A write that replaced a record's text must be one edit, made on the text that it replaced. */
function watchEdit(journal: Journal, before: Waybill | Party | undefined, after: Waybill | Party): Edit | undefined {
  const { require, acts, applied } = journal;
  const marks = marksOf(after);
  const mark = marks.at(-1)!;
  const edit = acts.find((act): act is Edit => act.kind === 'edit' && act.mark === mark);
  const lost = marksOf(before).filter((held) => !marks.includes(held));

  require(lost.length === 0, 'silently overwritten', `${mark} replaced ${lost} in ${after.id}`);
  require(!applied.has(mark), 'applied twice', `${mark} in ${after.id}`);
  require(edit?.recordId === after.id &&
    edit.fate !== 'notStored', 'applied though never saved', `${mark} in ${after.id}`);
  applied.add(mark);
  return edit;
}

function watchWaybill(journal: Journal, before: Waybill | undefined, after: Waybill, actorId: string | null): void {
  const { require, acts } = journal;
  const { id, number, status, totalCents } = after;
  const rivals = waybillsOn(journal).filter(
    (held) => held.id !== id && held.number?.toLowerCase() === number?.toLowerCase(),
  );
  require(number === null || rivals.length === 0, 'number held twice', `${number}`);
  require(totalCents === sumUp(after) && totalCents >= 0, 'wrong total', id);
  require(!before || before.branchId === after.branchId, 'moved to another branch', id);

  if (before && (isClosed(before) || isClosed(after) || before.version === after.version)) {
    const { printCount, updatedAt, version, voidReason } = after;
    const closing = isClosed(before) || !isClosed(after) ? {} : { status, version, voidReason };
    const expected = { ...before, printCount, updatedAt, ...closing };
    return require(isDeepStrictEqual(after, expected), 'changed without an edit, or while locked or voided', id);
  }

  const edit = watchEdit(journal, before, after);
  if (!edit?.wanted) return;
  const { wanted, mark } = edit;
  // A waybill that the server never took is sent as a draft without its number before it is voided.
  const isForVoiding = !before && number === null && acts.some((act) => act.kind === 'void' && act.recordId === id);
  const isAsWanted = number === wanted.number && (status === wanted.status || status === 'submitted');
  require(totalCents === sumUp(wanted) && (isAsWanted || isForVoiding), 'stored other than saved', `${mark} in ${id}`);
  require(actorId === edit.userId, 'sent as someone else', `${mark} of ${edit.userId} by ${actorId}`);
}

/** Judges each new state of a row in the server's tables. */
export function watchWrite(journal: Journal, after: Waybill | Party, actorId: string | null): void {
  const before = journal.onServer.get(after.id);
  if ('remarks' in after) watchWaybill(journal, before as Waybill | undefined, after, actorId);
  else watchEdit(journal, before, after);
  journal.onServer.set(after.id, after);
}

/** The request builds on all that the server holds, and no refusal or discard has broken the chain of its edits. */
function isRefusedForNothing(journal: Journal, recordId: string, request: Request, reply: Reply): boolean {
  if (JSON.parse(reply.body).code !== 'version_conflict') return false;
  if (journal.refusedRecords.has(recordId) || journal.givenUpRecords.has(recordId)) return false;
  const sent = marksOf(JSON.parse(request.body!));
  return marksOf(journal.onServer.get(recordId)).every((mark) => sent.includes(mark)) && journal.onServer.has(recordId);
}

export function watchReply(journal: Journal, request: Request, reply: Reply): void {
  const [{ method, url, headers }, { status }] = [request, reply];
  journal.require(status < 500, 'server error', `${method} ${url}`);
  const key = headers['idempotency-key'];
  if (!key || status === 401) return;
  const recordId = url.split('/')[3] ?? '';
  const earlier = journal.answers.get(key) ?? [];
  const isOwn = status === 409 && (earlier.includes(200) || isRefusedForNothing(journal, recordId, request, reply));
  journal.require(!isOwn, 'conflict with its own write', `${method} ${url}`);
  if (status >= 400) journal.refusedRecords.add(recordId);
  else if (earlier.some((answer) => answer >= 400)) journal.acceptedLate.add(recordId);
  journal.answers.set(key, [...earlier, status]);
}
