import { randomUUID } from 'node:crypto';

import { addDays, BLOCK_COUNT, LAST_SERVER_SEQUENCE, localNoon } from '@waybills/domain';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import { BRANCHES, inputFor } from '../testing';
import { addWaybill, serverForTest, twoServers } from '../testing/each-test';

const { SH01, HZ01, GZ01 } = BRANCHES;
const DATE = '2025-03-14';

const next = async (call, branch = SH01, date = DATE) =>
  (await call('GET', `/waybills/next-number?branchId=${branch.id}&date=${date}`)).body;
const create = (call, number, branch) => call('PUT', `/waybills/${randomUUID()}`, inputFor({ number }, branch));
const lease = async (call, installationId, firstDate = DATE, branch = SH01) =>
  (await call('POST', '/waybills/number-leases', { branchId: branch.id, installationId, firstDate })).body;

describe('a number', () => {
  test('is unique in its organisation, whatever its case or branch, also once voided', async () => {
    const server = await serverForTest();
    const supervisor = await server.as('supervisor');
    const { id } = await addWaybill(supervisor, { number: 'abc-123' });
    await supervisor('POST', `/waybills/${id}/void`, { reason: 'Cancelled' });
    const clash = { status: 409, body: { code: 'number_used', message: 'Number already used' } };
    expect(await create(supervisor, 'ABC‑123', HZ01)).toMatchObject(clash);
    expect((await create(await server.as('other'), 'abc-123', GZ01)).status).toBe(200);
  });

  test('may be missing from any number of drafts, and is freed when changed', async () => {
    const clerk = await (await serverForTest()).as('clerk');
    await addWaybill(clerk, { status: 'draft', number: '' });
    const draft = await addWaybill(clerk, { status: 'draft', number: 'FIRST-1' });
    expect((await clerk('PUT', `/waybills/${draft.id}`, { ...draft, number: null })).status).toBe(200);
    expect((await create(clerk, 'FIRST-1')).status).toBe(200);
  });

  test('goes to one of the devices that submit it together', async () => {
    const calls = await Promise.all((await twoServers()).map((server) => server.as('clerk')));
    const answers = await Promise.all([...calls, ...calls].map((call) => create(call, 'SH01250314-0007')));
    expect(answers.map(({ status }) => status).sort()).toEqual([200, 409, 409, 409]);
  });
});

describe('the next number', () => {
  test('counts by branch and date, today by default, and skips those in use', async () => {
    const clerk = await (await serverForTest({ now: () => localNoon(DATE).getTime() })).as('clerk');
    await addWaybill(clerk, { number: 'sh01250314-0002' });
    const answers = [
      await next(clerk),
      await next(clerk, SH01, ''),
      await next(clerk, HZ01),
      await next(clerk, SH01, '2025-03-15'),
    ];
    expect(answers.map(({ number }) => number)).toEqual([
      'SH01250314-0001',
      'SH01250314-0003',
      'HZ01250314-0001',
      'SH01250315-0001',
    ]);
  });

  test('differs for fifty simultaneous requests to two servers', async () => {
    const calls = await Promise.all((await twoServers()).map((server) => server.as('clerk')));
    const answers = await Promise.all(Array.from({ length: 50 }, (_, turn) => next(calls[turn % 2])));
    expect(new Set(answers.map(({ number }) => number)).size).toBe(50);
  });

  test('stops short of the offline blocks', async () => {
    const server = await serverForTest();
    const counter = { branchId: SH01.id, date: DATE, lastSequence: LAST_SERVER_SEQUENCE - 1 };
    await server.db.write(({ sql }) => sql.insertInto('numberCounters').values(counter).execute());
    const clerk = await server.as('clerk');
    expect([await next(clerk), await next(clerk)]).toMatchObject([
      { number: 'SH01250314-4999' },
      { code: 'numbers_exhausted' },
    ]);
  });
});

describe('a lease', () => {
  test('covers fourteen dates, and keeps its block when renewed', async () => {
    const clerk = await (await serverForTest()).as('clerk');
    await lease(clerk, 'desk', '2025-03-01');
    expect(await lease(clerk, 'phone')).toEqual({
      branchId: SH01.id,
      block: 1,
      firstDate: DATE,
      lastDate: '2025-03-27',
    });
    expect(await lease(clerk, 'phone', '2025-03-20')).toMatchObject({ block: 1, lastDate: '2025-04-02' });
  });

  test('that has to move keeps the dates that it had', async () => {
    const clerk = await (await serverForTest()).as('clerk');
    await lease(clerk, 'phone');
    expect((await lease(clerk, 'desk', '2025-03-28')).block).toBe(0);
    expect((await lease(clerk, 'phone', '2025-03-20')).block).toBe(1);
    expect((await lease(clerk, 'tablet')).block).toBe(2);
  });

  test('is refused when every block of the branch is taken', async () => {
    const clerk = await (await serverForTest()).as('clerk');
    await Promise.all(Array.from({ length: BLOCK_COUNT }, (_, device) => lease(clerk, `device-${device}`)));
    expect((await lease(clerk, 'late')).code).toBe('numbers_exhausted');
    expect((await lease(clerk, 'late', DATE, HZ01)).block).toBe(0);
    expect((await lease(clerk, 'device-3', '2025-03-15')).lastDate).toBe('2025-03-28');
  });

  test('never shares a block and date with another installation’s', async () => {
    const calls = await Promise.all((await twoServers()).map((server) => server.as('clerk')));
    const asks = fc.sample(fc.tuple(fc.nat(9), fc.nat(60)), { seed: 1, numRuns: 120 });
    const leases = await Promise.all(
      asks.map(async ([device, day]) => ({
        device,
        ...(await lease(calls[day % 2], `d${device}`, addDays(DATE, day))),
      })),
    );
    expect(leases.every(({ block }) => block < BLOCK_COUNT)).toBe(true);
    const clashes = (a) => (b) =>
      a.device !== b.device && a.block === b.block && a.firstDate <= b.lastDate && b.firstDate <= a.lastDate;
    expect(leases.filter((held) => leases.some(clashes(held)))).toEqual([]);
  });
});
