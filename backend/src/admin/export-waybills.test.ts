import { randomUUID } from 'node:crypto';

import Papa from 'papaparse';
import { afterEach, beforeEach, expect, test } from 'vitest';

import { BRANCHES, EASTBANK, inputFor, startTestServer } from '../testing';
import { exportWaybills } from './export-waybills';

let server, save;
beforeEach(async () => {
  server = await startTestServer();
  const call = await server.as('clerk');
  save = async (...input) => (await call('PUT', `/waybills/${randomUUID()}`, inputFor(...input))).body;
});
afterEach(() => server.close());

async function exported(from, to) {
  let csv = '';
  for await (const part of exportWaybills(server.db, { orgId: EASTBANK.id, branches: [BRANCHES.SH01], from, to }))
    csv += part;
  return Papa.parse(csv, { header: true, skipEmptyLines: true }).data;
}

test('users’ text stays text, and amounts and dates stay usable', async () => {
  await save({
    customerRef: '123456789012345678',
    consignorName: '=1+1',
    consignorPhone: '+86 21 5555 0100',
    consigneeName: '样品, "五金"',
    consigneePhone: '02155550100',
    consigneeAddress: '3-4',
    remarks: '@SUM(A1)\nsecond line',
    freightCents: 123_405,
    otherFeesCents: 5,
  });
  expect(await exported('2025-03-14', '2025-03-14')).toMatchObject([
    {
      'Customer order': "'123456789012345678",
      Consignor: "'=1+1",
      'Consignor phone': "'+86 21 5555 0100",
      Consignee: '样品, "五金"',
      'Consignee phone': "'02155550100",
      'Consignee address': "'3-4",
      Remarks: "'@SUM(A1)\nsecond line",
      Date: '2025-03-14',
      Origin: 'Shanghai',
      'Weight kg': '12.5',
      'Other fees': '0.05',
      Total: '1234.10',
      'Submitted by': 'Lin Yue',
    },
  ]);
});

test('it holds each waybill of the range and branch once, across pages', async () => {
  const inside = await Promise.all(Array.from({ length: 501 }, (_, at) => save({ date: `2025-03-0${2 + (at % 2)}` })));
  await Promise.all([
    save({ date: '2025-03-01' }),
    save({ date: '2025-03-04' }),
    save({ date: '2025-03-02' }, BRANCHES.HZ01),
  ]);
  const rows = await exported('2025-03-02', '2025-03-03');
  expect(rows.map(({ Id }) => Id).sort()).toEqual(inside.map(({ id }) => id).sort());
});
