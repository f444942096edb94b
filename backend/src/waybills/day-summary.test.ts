import { soundCharges } from '@waybills/domain/testing';
import fc from 'fast-check';
import { expect, test } from 'vitest';

import { BRANCHES, USERS } from '../testing';
import { addWaybill, serverForTest, walk } from '../testing/each-test';

const { SH01, HZ01 } = BRANCHES;
const DAY = '2025-03-14';
const CLERKS = ['clerk', 'colleague', 'supervisor'];

const summaryOf = async (call, date = DAY) =>
  (await call('GET', `/waybills/day-summary?branchId=${SH01.id}&date=${date}`)).body;

// The arithmetic here is written out on purpose, and shares nothing with the domain's or the server's.
const sum = (rows, centsOf) => rows.reduce((total, row) => total + centsOf(row), 0);
const signed = ({ direction, amountCents }) => (direction === 'payable' ? -amountCents : amountCents);
const total = (row) => row.freightCents + row.otherFeesCents + sum(row.ledgerLines, signed);
const under = (method) => (row) => (row.settlementMethod === method ? total(row) : 0);
const dueNow = (row) => under('prepaid')(row) + row.splitPrepaidCents;
const dueOnDelivery = (row) => under('collect')(row) + row.splitCollectCents;
const tally = (rows) => ({ count: rows.length, totalCents: sum(rows, total) });
const takings = (rows) => ({
  ...tally(rows),
  dueNowCents: sum(rows, dueNow),
  dueOnDeliveryCents: sum(rows, dueOnDelivery),
  onAccountCents: sum(rows, under('monthly')),
  onReceiptCents: sum(rows, under('onReceipt')),
});
const owed = (direction, counterparty) => (row) =>
  sum(row.ledgerLines, (line) =>
    line.direction === direction && line.counterparty === counterparty ? line.amountCents : 0,
  );
const ledger = (rows, direction) =>
  [...new Set(rows.flatMap((row) => row.ledgerLines.map((line) => line.counterparty)))]
    .map((counterparty) => ({
      counterparty,
      count: rows.filter(owed(direction, counterparty)).length,
      amountCents: sum(rows, owed(direction, counterparty)),
    }))
    .sort((a, b) => b.amountCents - a.amountCents);

const story = fc.record({
  charges: soundCharges,
  repriced: fc.option(soundCharges, { freq: 2 }),
  clerk: fc.constantFrom(...CLERKS),
  fate: fc.constantFrom('draft', 'voided', 'another day', 'another branch', ...Array(8).fill('counted')),
});

test('a day of 1,000 random waybills equals an independent sum, and each figure lists its waybills', async () => {
  const server = await serverForTest();
  const calls = Object.fromEntries(await Promise.all(CLERKS.map(async (name) => [name, await server.as(name)])));
  const { supervisor } = calls;
  const rows = await Promise.all(
    fc.sample(story, { seed: 4, numRuns: 1_000 }).map(async ({ charges, repriced, clerk, fate }) => {
      const state = {
        status: fate === 'draft' ? 'draft' : 'submitted',
        submittedOn: fate === 'another day' ? '2025-03-15' : DAY,
      };
      const input = { ...charges, ...state, date: DAY };
      const saved = await (fate === 'another branch'
        ? addWaybill(supervisor, input, HZ01)
        : addWaybill(calls[clerk], input));
      if (repriced) await supervisor('PUT', `/waybills/${saved.id}`, { ...saved, ...repriced });
      if (fate === 'voided') await supervisor('POST', `/waybills/${saved.id}/void`, { reason: 'Cancelled' });
      return { ...(repriced ?? charges), id: saved.id, user: USERS[clerk], fate };
    }),
  );
  const withFate = (wanted) => rows.filter(({ fate }) => fate === wanted);
  const counted = withFate('counted');

  expect(await summaryOf(supervisor)).toEqual({
    branchId: SH01.id,
    date: DAY,
    ...takings(counted),
    codCents: sum(counted, (row) => row.codCents),
    byMethod: ['prepaid', 'collect', 'monthly', 'onReceipt', 'split'].map((method) => ({
      method,
      ...tally(counted.filter((row) => row.settlementMethod === method)),
    })),
    byClerk: CLERKS.map((clerk) => USERS[clerk])
      .map((user) => ({ userId: user.id, name: user.name, ...takings(counted.filter((row) => row.user === user)) }))
      .sort((a, b) => b.totalCents - a.totalCents),
    receivables: ledger(counted, 'receivable'),
    payables: ledger(counted, 'payable'),
    drafts: tally(withFate('draft')),
    voids: tally(withFate('voided')),
  });

  const figures = {
    all: counted,
    dueNow: counted.filter(dueNow),
    dueOnDelivery: counted.filter(dueOnDelivery),
    cod: counted.filter((row) => row.codCents),
    'method&key=split': counted.filter((row) => row.settlementMethod === 'split'),
    'clerk&key=user-colleague': counted.filter((row) => row.user === USERS.colleague),
    'receivable&key=样例车队': counted.filter(owed('receivable', '样例车队')),
    payable: counted.filter(owed('payable', null)),
    drafts: withFate('draft'),
    voids: withFate('voided'),
  };
  const idsOf = (waybills) => waybills.map(({ id }) => id).sort();
  for (const [figure, expected] of Object.entries(figures)) {
    const listed = await walk(
      supervisor,
      `/waybills/day-waybills?branchId=${SH01.id}&date=${DAY}&limit=200&figure=${figure}`,
    );
    expect(idsOf(listed), figure).toEqual(idsOf(expected));
  }
});

test('editing a waybill’s date moves no cash between days or clerks', async () => {
  const server = await serverForTest();
  const supervisor = await server.as('supervisor');
  const waybill = await addWaybill(await server.as('clerk'), { submittedOn: DAY, freightCents: 9_999_999_999 });
  await supervisor('PUT', `/waybills/${waybill.id}`, { ...waybill, date: '2025-03-20', submittedOn: '2025-03-20' });
  expect(await summaryOf(supervisor)).toMatchObject({
    dueNowCents: 9_999_999_999,
    byClerk: [{ userId: USERS.clerk.id }],
  });
  expect(await summaryOf(supervisor, '2025-03-20')).toMatchObject({ count: 0, totalCents: 0, byClerk: [] });
});
