import { randomUUID } from 'node:crypto';

import { expect, test } from 'vitest';

import { EASTBANK, PEARL, USERS } from '../testing';
import { addWaybill, serverForTest, walk } from '../testing/each-test';

const PARTY = { type: 'consignee', name: 'Sample Hardware', phone: '021 5555 0100' };

async function start() {
  const server = await serverForTest();
  const call = await server.as('supervisor');
  return {
    ...server,
    call,
    add: async (changes) => (await call('POST', '/parties', { ...PARTY, ...changes })).body,
    edit: (party, changes) => call('PUT', `/parties/${party.id}`, { ...party, ...changes }),
  };
}

test('a party keeps its client-made id, and conflicts like a waybill', async () => {
  const { add, edit } = await start();
  const id = randomUUID();
  const first = await add({ id });
  expect(first).toMatchObject({ ...PARTY, id, orgId: EASTBANK.id, deleted: false, version: 1 });
  const { body: current } = await edit(first, { name: 'Renamed' });
  expect(await edit(first, { name: 'Late' })).toMatchObject({ status: 409, body: { current } });
  expect(await add({ id })).toMatchObject({ code: 'version_conflict', current });
});

test('a repeated create without an id makes one party', async () => {
  const { call } = await start();
  const first = await call('POST', '/parties', PARTY, 'key');
  expect(await call('POST', '/parties', PARTY, 'key')).toEqual(first);
  expect(await walk(call, '/parties?')).toEqual([first.body]);
});

test('updatedSince lists later changes and deletions, in any time zone', async () => {
  const { add, edit, call } = await start();
  const [deleted, untouched] = [await add(), await add()];
  const later = [await add(), (await edit(deleted, { deleted: true })).body];
  const inShanghai = new Date(Date.parse(untouched.updatedAt) + 8 * 3_600_000).toISOString().replace('Z', '%2B08:00');
  for (const since of [untouched.updatedAt, inShanghai]) {
    expect(await walk(call, `/parties?limit=1&updatedSince=${since}`)).toEqual(later);
  }
});

test('a deleted party can still be named by a waybill, which keeps its own text', async () => {
  const { add, edit, call } = await start();
  const party = await add();
  await edit(party, { deleted: true, name: 'Gone' });
  expect(await addWaybill(call, { consigneeId: party.id })).toMatchObject({ consigneeName: PARTY.name });
});

test('a user of two organisations names one, and has that one’s role', async () => {
  const { add, edit, call, db } = await start();
  const asClerk = { userId: USERS.supervisor.id, orgId: PEARL.id, role: 'clerk', branchIds: '[]' };
  await db.write(({ sql }) => sql.insertInto('memberships').values(asClerk).execute());
  expect((await add()).fields).toHaveProperty('orgId');
  expect((await add({ orgId: PEARL.id })).code).toBe('forbidden');
  const party = await add({ orgId: EASTBANK.id });
  expect((await edit(party, { orgId: PEARL.id })).body.fields).toHaveProperty('orgId');
  expect(await walk(call, `/parties?orgId=${PEARL.id}`)).toEqual([]);
});
