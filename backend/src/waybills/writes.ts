import {
  afterPrint,
  afterSave,
  afterVoid,
  allowed,
  idField,
  invalid,
  judgeSave,
  judgeVoid,
  localDate,
  NUMBER_USED,
  Refused,
  versionField,
} from '@waybills/domain';
import type { FastifyRequest } from 'fastify';

import { branchAccess } from '../auth/access';
import type { Writer } from '../db';
import { checkReferences } from '../directory/references';
import { once } from '../http/idempotency';
import { peek } from '../http/validation';
import { waybillAccess } from './access';
import { isNumberUsed } from './numbers';
import { authorOf, findWaybill, storeWaybill } from './store';

export type WaybillRequest = FastifyRequest<{ Params: { id: string } }>;

/** Each checks access, then replay, then the domain's rules, and returns the stored waybill as JSON. */
export type WaybillWrite = (writer: Writer, request: WaybillRequest, now: number) => Promise<string>;

export const saveWaybill: WaybillWrite = async (writer, request, now) => {
  const {
    caller,
    body,
    params: { id },
  } = request;
  const stored = await findWaybill(writer, id, { expectsNone: peek(body, 'version', versionField) === 0 });
  const branchId = stored?.branchId ?? peek(body, 'branchId', idField);
  if (!branchId) throw new Refused(invalid({ branchId: 'Give the id of the waybill’s branch' }));
  const { orgId, role, userId } = await branchAccess(writer, caller, branchId, stored ? 'waybill' : 'branch');

  return once(writer, request, async () => {
    const input = allowed(judgeSave(role, stored, body));
    const waybill = afterSave(stored, input, { id, orgId, userId, at: writer.at, today: localDate(now) });
    await checkReferences(writer, waybill);
    if (waybill.number && (await isNumberUsed(writer, orgId, waybill.number, id))) throw new Refused(NUMBER_USED);
    return storeWaybill(writer, stored, waybill, authorOf(request.caller.user));
  });
};

export const voidWaybill: WaybillWrite = async (writer, request) => {
  const { stored, role } = await waybillAccess(writer, request.caller, request.params.id);
  return once(writer, request, () => {
    const { reason } = allowed(judgeVoid(role, stored, request.body));
    return storeWaybill(writer, stored, afterVoid(stored, reason, writer.at), authorOf(request.caller.user));
  });
};

export const countPrint: WaybillWrite = async (writer, request) => {
  const { stored } = await waybillAccess(writer, request.caller, request.params.id);
  return once(writer, request, () =>
    storeWaybill(writer, stored, afterPrint(stored, writer.at), authorOf(request.caller.user)),
  );
};
