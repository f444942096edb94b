import { localNoon } from '@waybills/domain';
import { expect, test } from 'vitest';

import { BRANCHES } from '../testing';
import { addWaybill, serverForTest } from '../testing/each-test';

test('a commit clock that has run into tomorrow moves neither today nor the life of a token', async () => {
  const now = localNoon('2025-03-14').getTime();
  const tomorrow = localNoon('2025-03-15').getTime();
  const server = await serverForTest({ now: () => now });
  const clerk = await server.as('clerk');
  await server.db.write(({ sql }) => sql.updateTable('clock').set({ lastTick: tomorrow }).execute());

  const waybill = await addWaybill(clerk, { status: 'submitted' });
  const summary = await clerk('GET', `/waybills/day-summary?branchId=${BRANCHES.SH01.id}`);

  expect(Date.parse(waybill.updatedAt)).toBeGreaterThan(tomorrow);
  expect(waybill.submittedOn).toBe('2025-03-14');
  expect(summary.body).toMatchObject({ date: '2025-03-14', count: 1 });
});
