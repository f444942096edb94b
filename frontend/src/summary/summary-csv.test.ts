import Papa from 'papaparse';

import { summaryCsv } from './summary-csv';

const dues = { dueNowCents: 123_456, dueOnDeliveryCents: 5, onAccountCents: 0, onReceiptCents: 0 };
const tally = { count: 2, totalCents: 123_461 };

function csvWith(counterparty: string | null): string {
  const summary = {
    branchId: 'branch-sh',
    date: '2025-03-14',
    ...tally,
    ...dues,
    codCents: 90_000,
    byMethod: [{ method: 'split' as const, ...tally }],
    byClerk: [{ userId: 'user-clerk', name: '赵小雨', ...tally, ...dues }],
    receivables: [],
    payables: [{ counterparty, count: 1, amountCents: 5_000 }],
    drafts: { count: 1, totalCents: 100 },
    voids: { count: 0, totalCents: 0 },
  };
  return summaryCsv(summary, { code: 'SH01' });
}

test('a summary is one table of plain numbers, marked as UTF-8', () => {
  expect(csvWith(null).split('\r\n')).toEqual([
    '\ufeffBranch,Date,Group,Name,Waybills,Amount,Due now,Due on delivery,On account,On receipt',
    'SH01,2025-03-14,Day,Total,2,1234.61,1234.56,0.05,0.00,0.00',
    'SH01,2025-03-14,Day,Cash on delivery,,900.00,,,,',
    'SH01,2025-03-14,Method,Split,2,1234.61,,,,',
    'SH01,2025-03-14,Clerk,赵小雨,2,1234.61,1234.56,0.05,0.00,0.00',
    'SH01,2025-03-14,Payable,No counterparty,1,50.00,,,,',
    'SH01,2025-03-14,Not counted,Drafts,1,1.00,,,,',
    'SH01,2025-03-14,Not counted,Voided,0,0.00,,,,',
  ]);
});

test.each([
  ['=SUM(A1)', "'=SUM(A1)"],
  ['=1+1\nsecond line', "'=1+1\nsecond line"],
  ['+86 Haulage', "'+86 Haulage"],
  ['@depot', "'@depot"],
  ['007', "'007"],
  ['13800138000', "'13800138000"],
  ['3-4', "'3-4"],
  ['3M Depot', '3M Depot'],
  ['Smith, "Jr"; Sons', 'Smith, "Jr"; Sons'],
])('the name %j stays text in a spreadsheet', (name, cell) => {
  const { data } = Papa.parse<Record<string, string>>(csvWith(name), { header: true });
  expect(data.find((row) => row.Group === 'Payable')).toMatchObject({ Name: cell, Amount: '50.00' });
});
