import { randomUUID } from 'node:crypto';

import { afterLock, waybillSchema } from '@waybills/domain';
import { describe, expect, test } from 'vitest';

import { BRANCHES, inputFor, USERS } from '../testing';
import { addWaybill, serverForTest, twoServers, walk } from '../testing/each-test';
import { storeWaybill } from './store';

async function start() {
  const server = await serverForTest();
  return { ...server, clerk: await server.as('clerk'), supervisor: await server.as('supervisor') };
}

const pathOf = ({ id }) => `/waybills/${id}`;
const edit = (call, waybill, changes, key) => call('PUT', pathOf(waybill), { ...waybill, ...changes }, key);
const historyOf = (call, waybill) => walk(call, `${pathOf(waybill)}/history?limit=2`);
const payable = { direction: 'payable', counterparty: 'Sample Haulage', amountCents: 5_000 };

describe('a save', () => {
  test('is stored with the server’s total, and ignores the fields that the server owns', async () => {
    const { clerk, supervisor } = await start();
    const ledgerLines = [{ direction: 'receivable', amountCents: 2_000 }, payable];
    const forged = { totalCents: 1, orgId: 'org-pearl', createdBy: 'x', submittedBy: 'x', printCount: 9 };
    const saved = await addWaybill(clerk, { freightCents: 20_000, ledgerLines, ...forged });
    const own = { orgId: 'org-eastbank', createdBy: USERS.clerk.id, submittedBy: USERS.clerk.id, printCount: 0 };
    expect(saved).toMatchObject({ ...own, totalCents: 17_000, version: 1 });
    expect(waybillSchema.parse(saved)).toEqual(saved);
    expect((await supervisor('GET', pathOf(saved))).body).toEqual(saved);
  });

  test('with a bad field names it and changes nothing', async () => {
    const { clerk } = await start();
    const draft = await addWaybill(clerk, { status: 'draft' });
    const { status, body } = await edit(clerk, draft, { freightCents: 10.5, cargoLines: [{ packages: -1 }] });
    expect([status, Object.keys(body.fields)]).toEqual([422, ['cargoLines.0.packages', 'freightCents']]);
    expect((await clerk('GET', pathOf(draft))).body).toEqual(draft);
  });

  test('from a stale copy gets the current one, before any complaint about its fields', async () => {
    const { clerk } = await start();
    const first = await addWaybill(clerk);
    const { body: current } = await edit(clerk, first, { remarks: 'Keep dry' });
    const answer = await edit(clerk, first, { freightCents: -1 });
    expect(answer).toMatchObject({ status: 409, body: { code: 'version_conflict', current } });
  });

  test('meets a locked or voided waybill as read-only, whatever its version', async () => {
    const { clerk, supervisor, db } = await start();
    const [locked, voided] = [await addWaybill(clerk), await addWaybill(clerk)];
    await db.write((w) => storeWaybill(w, locked, afterLock(locked, w.at), { actorId: null, actorName: 'Dispatch' }));
    await supervisor('POST', `${pathOf(voided)}/void`, { reason: 'Cancelled' });
    for (const waybill of [locked, voided]) {
      const refusal = { status: 403, body: { code: 'read_only', current: { version: 2 } } };
      expect(await edit(supervisor, waybill, {})).toMatchObject(refusal);
      expect(await supervisor('POST', `${pathOf(waybill)}/void`, { reason: 'Again' })).toMatchObject(refusal);
      expect((await clerk('POST', `${pathOf(waybill)}/prints`)).body.printCount).toBe(1);
    }
  });

  test('by a clerk cannot change charges after submit, by any way round', async () => {
    const { clerk, supervisor } = await start();
    const waybill = await addWaybill(clerk, { ledgerLines: [payable] });
    const renamed = { ledgerLines: [{ ...payable, counterparty: 'Somebody else' }] };
    for (const changes of [{ freightCents: 9_000 }, renamed, { ledgerLines: [] }, { codCents: 1 }]) {
      expect((await edit(clerk, waybill, changes)).body.code).toBe('forbidden');
    }
    expect((await edit(clerk, waybill, { status: 'draft' })).body.fields).toHaveProperty('status');
    const { body: edited } = await edit(clerk, waybill, { remarks: 'Keep dry', totalCents: 1 });
    expect(edited).toMatchObject({ remarks: 'Keep dry', totalCents: waybill.totalCents });
    expect((await edit(supervisor, edited, renamed)).status).toBe(200);
  });

  test('cannot move a waybill to another branch', async () => {
    const { clerk } = await start();
    const { body } = await edit(clerk, await addWaybill(clerk), { branchId: BRANCHES.HZ01.id });
    expect(body.fields).toHaveProperty('branchId');
  });

  test('wins only once among racers on two servers', async () => {
    const calls = await Promise.all((await twoServers()).map((server) => server.as('clerk')));
    const waybill = await addWaybill(calls[0]);
    const racers = Array.from({ length: 10 }, (_, turn) =>
      edit(calls[turn % 2], waybill, { remarks: `Racer ${turn}` }),
    );
    const statuses = (await Promise.all(racers)).map(({ status }) => status);
    expect(statuses.sort()).toEqual([200, ...Array(9).fill(409)]);
  });
});

describe('an idempotency key', () => {
  test('replays the first answer however late, with the fields in any order', async () => {
    const { clerk, supervisor } = await start();
    const [path, input] = [`/waybills/${randomUUID()}`, inputFor()];
    const first = await clerk('PUT', path, input, 'key');
    await supervisor('POST', `${path}/void`, { reason: 'Cancelled' });
    expect(await clerk('PUT', path, Object.fromEntries(Object.entries(input).reverse()), 'key')).toEqual(first);
    expect((await clerk('GET', path)).body).toMatchObject({ status: 'voided', version: 2 });
  });

  test('is bound to its user, route, record and body', async () => {
    const { clerk, supervisor } = await start();
    const [one, other] = [await addWaybill(clerk), await addWaybill(clerk)];
    await supervisor('POST', `${pathOf(one)}/prints`, {}, 'key');
    for (const [path, body] of [
      [`${pathOf(one)}/void`, {}],
      [`${pathOf(other)}/prints`, {}],
      [`${pathOf(one)}/prints`, { copies: 2 }],
    ]) {
      expect((await supervisor('POST', path, body, 'key')).body.fields).toHaveProperty('idempotency-key');
    }
    expect((await clerk('POST', `${pathOf(one)}/prints`, {}, 'key')).body.printCount).toBe(2);
  });

  test('is not used up by a refusal', async () => {
    const { clerk } = await start();
    const waybill = await addWaybill(clerk);
    expect((await edit(clerk, waybill, { consigneeName: '' }, 'key')).status).toBe(422);
    expect((await edit(clerk, waybill, {}, 'key')).status).toBe(200);
  });

  test('sent to two servers at once does its write once', async () => {
    const calls = await Promise.all((await twoServers()).map((server) => server.as('clerk')));
    const waybill = await addWaybill(calls[0]);
    const prints = Array.from({ length: 10 }, (_, turn) =>
      calls[turn % 2]('POST', `${pathOf(waybill)}/prints`, {}, 'key'),
    );
    for (const { body } of await Promise.all(prints)) expect(body).toMatchObject({ printCount: 1, version: 1 });
    expect(await historyOf(calls[1], waybill)).toHaveLength(2);
  });
});

test('a void needs a reason, and the current version when one is given', async () => {
  const { supervisor } = await start();
  const path = `${pathOf(await addWaybill(supervisor))}/void`;
  expect((await supervisor('POST', path, { reason: ' ' })).body.fields).toHaveProperty('reason');
  expect((await supervisor('POST', path, { reason: 'Cancelled', version: 7 })).status).toBe(409);
  const { body } = await supervisor('POST', path, { reason: 'Cancelled', version: 1 });
  expect(body).toMatchObject({ status: 'voided', voidReason: 'Cancelled' });
});

test('history tells who changed what, with old and new amounts', async () => {
  const { clerk, supervisor } = await start();
  const draft = await addWaybill(clerk, { status: 'draft', freightCents: 100 });
  const { body: submitted } = await edit(clerk, draft, { status: 'submitted' });
  await edit(clerk, submitted, { freightCents: 1 });
  const { body: repriced } = await edit(supervisor, submitted, { freightCents: 250 });
  await clerk('POST', `${pathOf(draft)}/prints`);
  await supervisor('POST', `${pathOf(draft)}/void`, { reason: 'Cancelled' });

  const entries = await historyOf(clerk, draft);
  expect(entries.map(({ action }) => action)).toEqual(['created', 'submitted', 'edited', 'printed', 'voided']);
  expect(entries[2]).toEqual({
    action: 'edited',
    at: repriced.updatedAt,
    version: 3,
    actorId: USERS.supervisor.id,
    actorName: USERS.supervisor.name,
    changes: ['freightCents', 'totalCents'].map((field) => ({ field, from: 100, to: 250 })),
  });
});
