import { matchesSearch, newestFirst, searchTerms, WAYBILL_STATUSES, waybillSearchKeys } from '@waybills/domain';
import { describe, expect, test } from 'vitest';

import { createDice } from '../demo/dice';
import { BRANCHES, cityId, EASTBANK } from '../testing';
import { addWaybill, demoForTest, serverForTest, walk } from '../testing/each-test';

const { SH01, HZ01 } = BRANCHES;
const LIST = `/waybills?branchId=${SH01.id}`;

const idsOf = (waybills) => waybills.map(({ id }) => id);
const search = async (call, q, status = '') =>
  idsOf(await walk(call, `${LIST}&${new URLSearchParams({ q, status, limit: 20 })}`));
const start = async () => (await serverForTest()).as('supervisor');

test('pages run newest first, and a new waybill neither repeats nor hides a row', async () => {
  const call = await start();
  const added = await Promise.all(Array.from({ length: 7 }, () => addWaybill(call)));
  await addWaybill(call, {}, HZ01);
  const { body: first } = await call('GET', `${LIST}&limit=4`);
  await addWaybill(call);
  const { body: second } = await call('GET', `${LIST}&limit=3&cursor=${first.nextCursor}`);
  expect([...first.items, ...second.items]).toEqual(added.sort(newestFirst));
  expect(second.nextCursor).toBeNull();
});

test('updatedSince lists later changes, prints too, oldest first', async () => {
  const call = await start();
  const [printed, edited, untouched] = [await addWaybill(call), await addWaybill(call), await addWaybill(call)];
  await call('PUT', `/waybills/${edited.id}`, { ...edited, remarks: 'Keep dry' });
  await call('POST', `/waybills/${printed.id}/prints`);
  const changed = await walk(call, `${LIST}&limit=1&updatedSince=${untouched.updatedAt}`);
  expect(idsOf(changed)).toEqual([edited.id, printed.id]);
});

describe('search', () => {
  test('finds any part of a number, consignee or phone, however it is written', async () => {
    const call = await start();
    const fields = { number: 'SH01250314-0007', consigneeName: 'José 王小明 100%', consigneePhone: '(021) 5555-0100' };
    const { id } = await addWaybill(call, fields);
    await addWaybill(call, { ...fields, number: 'OTHER-1' }, HZ01);
    for (const q of [
      'sh01',
      '14‑0007',
      '7',
      'JOSE',
      'é',
      '小明',
      '王',
      '0%',
      '55550100',
      '555 501',
      '０２１',
      ']C1SH01250314-0007',
    ]) {
      expect(await search(call, q), q).toEqual([id]);
    }
    for (const q of ['明小', '_', 'jo%e', '"jose', 'jose OR 王', "'; --", '0007jos'])
      expect(await search(call, q), q).toEqual([]);
  });

  test('follows edits and changes of status', async () => {
    const call = await start();
    const draft = await addWaybill(call, { consigneeName: 'Anna Becker', status: 'draft' });
    await call('PUT', `/waybills/${draft.id}`, { ...draft, consigneeName: '李敏', status: 'submitted' });
    await call('POST', `/waybills/${draft.id}/void`, { reason: 'Cancelled' });
    expect(await search(call, 'Becker')).toEqual([]);
    expect(await search(call, '李敏', 'submitted')).toEqual([]);
    expect(await search(call, '李敏', 'voided')).toEqual([draft.id]);
  });

  test('follows an edit of an old waybill, at once and after many later saves', async () => {
    const call = await (await demoForTest(300)).as('supervisor');
    const old = (await walk(call, `${LIST}&status=submitted&limit=200`)).at(-1);
    await call('PUT', `/waybills/${old.id}`, { ...old, consigneeName: '诸葛青' });
    for (const later of [0, 300]) {
      await Promise.all(Array.from({ length: later }, () => addWaybill(call)));
      expect(await search(call, '诸葛')).toEqual([old.id]);
      expect(await search(call, old.number)).toEqual([old.id]);
      expect(await search(call, old.consigneeName)).not.toContain(old.id);
    }
  });

  test('agrees with the app’s own matching on pieces of the sample data', async () => {
    const call = await (await demoForTest(300)).as('clerk');
    const all = await walk(call, `${LIST}&limit=200`);
    const dice = createDice(7);

    for (let turn = 0; turn < 120; turn++) {
      const text = dice.pick(all)[dice.pick(['number', 'consigneeName', 'consigneePhone', 'consignorPhone'])];
      const q = text.substr(dice.between(0, text.length - 1), dice.between(1, 9));
      const status = dice.pick(['', '', ...WAYBILL_STATUSES]);
      const expected = all.filter(
        (row) => matchesSearch(waybillSearchKeys(row), searchTerms(q)) && [row.status, ''].includes(status),
      );
      expect(await search(call, q, status), `${q} ${status}`).toEqual(idsOf(expected));
    }
  });
});

test('a whole number is looked up in all of the user’s branches, whatever its case', async () => {
  const call = await start();
  const waybill = await addWaybill(call, { number: 'HZ-12345' }, HZ01);
  expect((await call('GET', '/waybills/lookup?number=hz-12345')).body.items).toEqual([waybill]);
  expect((await call('GET', '/waybills/lookup?number=HZ-1234')).body.items).toEqual([]);
});

test('the last shipment is the consignor’s newest that counts, on the route when one is given', async () => {
  const call = await start();
  const consignorName = 'Café Amberline';
  const route = { originCityId: SH01.cityId, destCityId: cityId(EASTBANK, 'BJ') };
  const onRoute = await addWaybill(call, { consignorName, ...route });
  const elsewhere = await addWaybill(call, { consignorName });
  await addWaybill(call, { consignorName, ...route, status: 'draft' });
  await addWaybill(call, { consignorName, ...route }, HZ01);
  await addWaybill(call, route);
  await call('POST', `/waybills/${(await addWaybill(call, { consignorName, ...route })).id}/void`, {
    reason: 'Cancelled',
  });

  const last = async (query) =>
    (await call('GET', `/waybills/last-shipment?${new URLSearchParams({ branchId: SH01.id, ...query })}`)).body.items;
  expect(await last({ consignorName: 'cafe  AMBERLINE' })).toEqual([elsewhere]);
  expect(await last({ consignorName, ...route })).toEqual([onRoute]);
  expect(await last({ consignorName: 'Café' })).toEqual([]);
});
