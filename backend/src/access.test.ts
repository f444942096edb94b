import { randomUUID } from 'node:crypto';
import { subscribe, unsubscribe } from 'node:diagnostics_channel';

import { describe, expect, test } from 'vitest';

import { BRANCHES, inputFor, PEARL, TEST_SERVICE_KEY, USERS } from './testing';
import { addWaybill, serverForTest } from './testing/each-test';
import { requestOf, ROUTE_TABLE, setScene } from './testing/route-table';

const { SH01, NB01, GZ01 } = BRANCHES;
const SCOPES = [SH01, NB01, GZ01];
const USERS_ASKING = ['clerk', 'admin', 'supervisor'];

function expectedStatuses({ needs, statuses, clerk = statuses }, asker) {
  if (needs === 'user' && USERS_ASKING.includes(asker)) return asker === 'supervisor' ? statuses : clerk;
  return needs === 'nothing' || needs === asker ? statuses : [401, 401, 401];
}

test('the table holds every route', async () => {
  const served = new Set();
  const watch = ({ fastify }) =>
    fastify.addHook('onRoute', ({ method, url }) => {
      if (method !== 'HEAD') served.add(`${method} ${url.replace('/api', '').replace(/:(\w+)/g, '{$1}')}`);
    });
  subscribe('fastify.initialization', watch);
  await serverForTest().finally(() => unsubscribe('fastify.initialization', watch));
  expect(new Set(ROUTE_TABLE.map(({ route }) => route.replace('{newId}', '{id}')))).toEqual(served);
});

describe.each(['nobody', ...USERS_ASKING, 'serviceKey'])('%s', (asker) => {
  test('gets the table’s answer in an own branch, another branch and another organisation', async () => {
    const server = await serverForTest();
    // The demo's supervisor sets the scenes in every branch, so the one who asks is another, of SH01 alone.
    await server.db.write(({ sql }) =>
      sql.updateTable('memberships').set({ role: 'supervisor' }).where('userId', '=', USERS.colleague.id).execute(),
    );
    const call = USERS_ASKING.includes(asker)
      ? await server.as(asker === 'supervisor' ? 'colleague' : asker)
      : server.withToken(asker === 'serviceKey' ? TEST_SERVICE_KEY : undefined);

    for (const row of ROUTE_TABLE) {
      const statuses = [];
      for (const branch of SCOPES) {
        const scene = await setScene(server, branch);
        const { method, path, query, body } = requestOf(row, scene);
        const answer = await call(method, `${path}?${new URLSearchParams(query)}`, body);
        statuses.push(answer.status);

        const hidden = [PEARL.id, USERS.other.id, GZ01.id, ...(asker === 'serviceKey' ? [] : [NB01.id])];
        for (const secret of hidden) expect(JSON.stringify(answer.body), row.route).not.toContain(secret);
        if (answer.status !== 200) {
          const owner = await server.as(branch === GZ01 ? 'other' : 'supervisor');
          expect((await owner('GET', `/waybills/${scene.waybill.id}`)).body, row.route).toEqual(scene.waybill);
        }
      }
      expect.soft(statuses, row.route).toEqual(expectedStatuses(row, asker));
    }
  });
});

describe('another organisation’s ids inside a body', () => {
  test('are refused as unknown cities and parties', async () => {
    const server = await serverForTest();
    const { party } = await setScene(server, GZ01);
    const call = await server.as('supervisor');
    const foreign = {
      originCityId: GZ01.cityId,
      destCityId: GZ01.cityId,
      consignorId: party.id,
      consigneeId: party.id,
    };
    const { status, body } = await call('PUT', `/waybills/${randomUUID()}`, inputFor(foreign));
    expect([status, Object.keys(body.fields)]).toEqual([422, Object.keys(foreign)]);
    const { body: refusal } = await call('POST', '/parties', {
      type: 'consignor',
      name: 'Sample',
      cityId: GZ01.cityId,
    });
    expect(refusal.fields).toEqual({ cityId: 'No such city' });
  });

  test('take no line from its waybill', async () => {
    const server = await serverForTest();
    const other = await server.as('other');
    const ledgerLines = [{ id: randomUUID(), direction: 'receivable', amountCents: 100 }];
    const theirs = await addWaybill(other, { ledgerLines }, GZ01);
    const ours = await addWaybill(await server.as('clerk'), {
      cargoLines: theirs.cargoLines,
      ledgerLines: theirs.ledgerLines,
    });
    expect([...ours.cargoLines, ...ours.ledgerLines].map(({ waybillId }) => waybillId)).toEqual([ours.id, ours.id]);
    expect((await other('GET', `/waybills/${theirs.id}`)).body).toEqual(theirs);
  });
});
