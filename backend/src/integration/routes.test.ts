import { randomUUID } from 'node:crypto';

import { afterEach, beforeEach, describe, expect, test } from 'vitest';

import { saveMembership } from '../admin/memberships';
import { BRANCHES, EASTBANK, inputFor, startTestServer, TEST_SERVICE_KEY, USERS } from '../testing';

let server, clerk, wider;
// The clock stands still, so the order of changes cannot be owed to it.
beforeEach(async () => {
  server = await startTestServer({ now: () => Date.parse('2025-03-14T02:00:00Z') });
  clerk = await server.as('clerk');
  wider = (method, path, body) => server.withToken(TEST_SERVICE_KEY)(method, `/integration${path}`, body);
});
afterEach(() => server.close());

const save = async (changes, call = clerk, branch) =>
  (await call('PUT', `/waybills/${randomUUID()}`, inputFor(changes, branch))).body;
const lock = ({ id }, body) => wider('POST', `/waybills/${id}/lock`, body);

describe('locking', () => {
  test('makes a waybill read-only under the key’s name, and is safe to repeat', async () => {
    const waybill = await save();
    const locked = await lock(waybill, { version: 1 });
    expect(locked.body).toMatchObject({ status: 'locked', version: 2 });
    expect(await lock(waybill, { version: 1 })).toEqual(locked);

    expect((await clerk('PUT', `/waybills/${waybill.id}`, { ...waybill, version: 2 })).body.code).toBe('read_only');
    const { items } = (await clerk('GET', `/waybills/${waybill.id}/history`)).body;
    expect(items.filter(({ action }) => action === 'locked')).toMatchObject([{ actorId: null, actorName: 'Dispatch' }]);
  });

  test('refuses a draft, a version that was not reviewed, and another organisation’s waybill', async () => {
    expect((await lock(await save({ status: 'draft' }))).status).toBe(422);
    expect((await lock(await save(), { version: 7 })).body.code).toBe('version_conflict');
    expect((await lock(await save({}, await server.as('other'), BRANCHES.GZ01))).status).toBe(404);
  });
});

describe('the change feed', () => {
  const read = async (query) => (await wider('GET', `/changes?${query}`)).body;
  const ids = ({ items }) => items.map(({ record }) => record.id);

  test('pages through waybills and parties in the order of change, in its own organisation', async () => {
    const first = await save();
    const party = (await (await server.as('supervisor'))('POST', '/parties', { type: 'consignee', name: 'Shop' })).body;
    await save({}, await server.as('other'), BRANCHES.GZ01);
    const last = await save();

    const page = await read('limit=2');
    expect(page).toMatchObject({
      items: [
        { entity: 'waybill', record: first },
        { entity: 'party', record: party },
      ],
      hasMore: true,
    });
    expect(await read(`cursor=${page.nextCursor}`)).toMatchObject({ items: [{ record: last }], hasMore: false });
    expect(ids(await read('entity=waybill'))).toEqual([first.id, last.id]);
  });

  test('keeps its place when caught up, and brings a record again after a print or lock', async () => {
    const empty = await read('');
    const waybill = await save();
    let { nextCursor } = await read(`cursor=${empty.nextCursor}`);
    for (const change of [() => clerk('POST', `/waybills/${waybill.id}/prints`, {}), () => lock(waybill)]) {
      expect(await read(`cursor=${nextCursor}`)).toEqual({ items: [], nextCursor, hasMore: false });
      await change();
      const page = await read(`cursor=${nextCursor}`);
      expect(ids(page)).toEqual([waybill.id]);
      ({ nextCursor } = page);
    }
  });
});

describe('the directory', () => {
  const account = (changes) => ({ name: USERS.other.name, role: 'clerk', branches: ['SH01'], ...changes });

  test('a new city, branch and user are usable at once, and a code is one whatever its case', async () => {
    await wider('PUT', '/cities/lz', { name: 'Lanzhou' });
    const branch = (await wider('PUT', '/branches/lz01', { name: 'West', city: 'LZ' })).body;
    const renamed = await wider('PUT', '/branches/LZ01', { name: 'East', city: 'Lanzhou' });
    expect(renamed.body).toEqual({ ...branch, code: 'LZ01', name: 'East' });

    await wider('PUT', '/users/New@x.test', account({ branches: ['lz01'], password: 'first-password' }));
    const { body } = await server.withToken()('POST', '/auth/login', {
      email: 'new@x.test',
      password: 'first-password',
    });
    expect(body.memberships).toMatchObject([{ role: 'clerk', branchIds: [branch.id] }]);
    expect((await wider('GET', '/directory')).body.users.map(({ email }) => email)).toContain('new@x.test');
  });

  test('another organisation’s branches and users are out of reach', async () => {
    const own = await wider('PUT', `/memberships/${USERS.clerk.email}`, { role: 'clerk', branches: ['GZ01'] });
    expect(own.body.fields).toEqual({ branches: 'No branch has the code GZ01' });
    expect((await wider('PUT', `/users/${USERS.other.email}`, account())).status).toBe(403);
    expect((await wider('PUT', `/memberships/${USERS.other.email}`, { role: 'clerk' })).status).toBe(404);
    expect((await wider('DELETE', `/memberships/${USERS.other.email}`)).status).toBe(404);
    expect(JSON.stringify((await wider('GET', '/directory')).body)).not.toMatch(/GZ01|other@/);
  });

  test('of a shared user, a key changes only the membership of its own organisation', async () => {
    await server.db.write((writer) => saveMembership(writer, EASTBANK.id, USERS.other.id, { role: 'admin' }));
    const other = await server.as('other');
    for (const changes of [{ password: 'taken-over-now' }, { disabled: true }, { name: 'Renamed' }]) {
      expect((await wider('PUT', `/users/${USERS.other.email}`, account(changes))).status).toBe(403);
    }
    expect((await wider('PUT', `/users/${USERS.other.email}`, account())).body).toMatchObject(account());
    expect((await wider('DELETE', `/memberships/${USERS.other.email}`)).body).toEqual({ result: 'removed' });
    expect((await other('GET', '/me')).body.memberships).toMatchObject([{ role: 'supervisor' }]);
  });

  test('taking away a user’s only membership disables them, and can be undone', async () => {
    expect((await wider('DELETE', `/memberships/${USERS.clerk.email}`)).body).toEqual({ result: 'disabled' });
    expect((await clerk('GET', '/me')).status).toBe(401);
    const restored = await wider('PUT', `/users/${USERS.clerk.email}`, account({ disabled: false }));
    expect(restored.body).toMatchObject({ id: USERS.clerk.id, disabled: false, branches: ['SH01'] });
  });
});
