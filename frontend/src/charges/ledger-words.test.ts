import { suggestCounterparties, suggestLabels } from './ledger-words';

const line = (direction: 'receivable' | 'payable', label: string | null, counterparty: string | null) => ({
  id: 'line',
  waybillId: 'waybill',
  amountCents: 100,
  direction,
  label,
  counterparty,
});
const pastLines = [
  line('receivable', 'Storage', 'Café Sample'),
  line('payable', 'pickup', '样例车队'),
  line('payable', null, null),
];

test('labels used this way before come first, and a label is offered once however it was spelled', () => {
  expect(suggestLabels({ typed: '', direction: 'payable', pastLines })).toEqual([
    'pickup',
    'Rebate',
    'Delivery',
    'Insurance',
    'Packing',
    'Storage',
  ]);
});

test('the waybill’s own parties come before past counterparties', () => {
  expect(suggestCounterparties({ typed: '', direction: 'payable', pastLines }, [' Sample Tools ', ''])).toEqual([
    'Sample Tools',
    '样例车队',
    'Café Sample',
  ]);
});

test('any part of a name finds it, whatever its case or accents', () => {
  expect(suggestCounterparties({ typed: 'CAFE', direction: 'payable', pastLines }, [])).toEqual(['Café Sample']);
});
