import { judgeSave, localDate, SETTLEMENT_METHODS, WAYBILL_STATUSES, waybillSchema } from '@waybills/domain';
import { expect, test } from 'vitest';

import { demoForTest, walk } from '../testing/each-test';
import { BRANCHES } from './directory';
import { seedDemo } from './seed';

const listOf = (call, branch) => walk(call, `/waybills?branchId=${branch.id}&limit=200`);

test('the sample waybills are varied, reach today and obey the rules', async () => {
  const call = await (await demoForTest(120)).as('supervisor');
  const waybills = await listOf(call, BRANCHES.SH01);
  expect(waybills).toHaveLength(120);
  expect(waybills[0].date).toBe(localDate(Date.now()));
  expect(new Set(waybills.map(({ status }) => status))).toEqual(new Set(WAYBILL_STATUSES));
  expect(new Set(waybills.map((row) => row.settlementMethod))).toEqual(new Set(SETTLEMENT_METHODS));
  for (const waybill of waybills) {
    expect(waybillSchema.parse(waybill)).toEqual(waybill);
    expect(Date.parse(waybill.updatedAt)).toBeLessThan(Date.now());
    expect(judgeSave('clerk', null, { ...waybill, status: 'submitted', version: 0 })).toMatchObject({
      kind: 'allowed',
    });
  }
  expect(await listOf(call, BRANCHES.NB01)).toEqual([]);
});

test('a second start keeps the data and takes the new password', async () => {
  const server = await demoForTest(5);
  await seedDemo(server.db, { password: 'second', serviceKey: 'second', count: 9 });
  const { body } = await server.withToken()('POST', '/auth/login', { email: 'clerk@demo.test', password: 'second' });
  expect(await listOf(server.withToken(body.accessToken), BRANCHES.SH01)).toHaveLength(5);
});
