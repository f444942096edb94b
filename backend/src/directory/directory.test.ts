import { expect, test } from 'vitest';

import { BRANCHES, inputFor, USERS } from '../testing';
import { addWaybill, serverForTest, twoServers, walk } from '../testing/each-test';

const { SH01, HZ01, NB01 } = BRANCHES;

test('branches and cities are paged in the order of their codes', async () => {
  const clerk = await (await serverForTest()).as('clerk');
  expect(await walk(clerk, '/branches?limit=1')).toEqual([HZ01, SH01]);
  const { items } = (await clerk('GET', '/cities')).body;
  expect(items.length).toBeGreaterThan(10);
  expect(await walk(clerk, '/cities?limit=5')).toEqual(items);
});

test('rights that another process changes hold from the next request, for replays too', async () => {
  const [server, { db }] = await twoServers();
  const call = await server.as('supervisor');
  const kept = await addWaybill(call, {}, HZ01);
  const save = ['PUT', `/waybills/${crypto.randomUUID()}`, inputFor(), 'key'];
  expect((await call(...save)).status).toBe(200);

  const rights = { role: 'clerk', branchIds: JSON.stringify([HZ01.id, NB01.id]) };
  await db.write(({ sql }) =>
    sql.updateTable('memberships').set(rights).where('userId', '=', USERS.supervisor.id).execute(),
  );
  expect((await call(...save)).body).toEqual({ code: 'forbidden', message: expect.any(String) });
  expect((await call('POST', `/waybills/${kept.id}/void`, { reason: 'Cancelled' })).status).toBe(403);
  expect(await walk(call, '/branches?')).toEqual([HZ01, NB01]);
});

test('a user of no organisation is signed in, and sees nothing', async () => {
  const { as, db } = await serverForTest();
  const call = await as('solo');
  await db.write(({ sql }) => sql.deleteFrom('memberships').execute());
  expect((await call('GET', '/me')).body).toMatchObject({ memberships: [], organizations: [] });
  for (const path of ['/branches?', '/cities?', '/parties?', '/waybills/lookup?number=ABC-123']) {
    expect(await walk(call, path)).toEqual([]);
  }
});
