import { expect, test } from 'vitest';

import { matchesSearch, searchTerms, waybillSearchKeys } from './search';
import { sampleWaybill } from './testing';

const keys = waybillSearchKeys(sampleWaybill({ consigneeName: 'Café 样例五金', consignorPhone: '+86 139-0000-1234' }));

test.each(['sh01250', '0314\u20110007', 'CAFE', '五金', '5555-0100', '(021) 5555', '13900001234', '０２１５'])(
  '%j finds the waybill',
  (q) => {
    expect(matchesSearch(keys, searchTerms(q))).toBe(true);
  },
);

test.each(['0007 cafe', '010086', 'x5555', '%'])('%j does not', (q) => {
  expect(matchesSearch(keys, searchTerms(q))).toBe(false);
});
