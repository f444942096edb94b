import { expect, test } from 'vitest';

import { isPastShipment } from './last-shipment';
import { sampleWaybill } from './testing';

const anyRoute = { branchId: 'branch-sh', consignorName: ' sample  TOOLS ltd' };
const onRoute = { ...anyRoute, originCityId: 'city-sh', destCityId: 'city-hz' };

test('a consignor is known however the name was typed', () => {
  expect(isPastShipment(sampleWaybill(), onRoute)).toBe(true);
  expect(isPastShipment(sampleWaybill({ consignorName: 'Sample Tools' }), onRoute)).toBe(false);
});

test('the route matters only when it is asked for', () => {
  const elsewhere = sampleWaybill({ destCityId: 'city-bj' });
  expect([onRoute, anyRoute].map((query) => isPastShipment(elsewhere, query))).toEqual([false, true]);
});

test.each([{ status: 'draft' }, { status: 'voided' }, { branchId: 'branch-hz' }] as const)(
  '%o is no past shipment',
  (changes) => {
    expect(isPastShipment(sampleWaybill(changes), onRoute)).toBe(false);
  },
);
