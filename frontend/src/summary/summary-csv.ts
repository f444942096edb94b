import {
  BYTE_ORDER_MARK,
  DUE_FIELDS,
  DUE_WORDS,
  METHOD_WORDS,
  plainMoney,
  textCell,
  type Branch,
  type DaySummary,
} from '@waybills/domain';
import Papa from 'papaparse';

import { NO_COUNTERPARTY } from './figure';

const COLUMNS = ['Branch', 'Date', 'Group', 'Name', 'Waybills', 'Amount', ...Object.values(DUE_WORDS)];

/** One table with the branch and date in every row, so that many days can be pasted under one another. */
export function summaryCsv(summary: DaySummary, branch: Pick<Branch, 'code'>): string {
  const row = (group: string, name: string, count: number | null, ...amounts: number[]): unknown[] => [
    textCell(branch.code),
    summary.date,
    group,
    textCell(name),
    count,
    ...amounts.map(plainMoney),
  ];
  const ledger = (group: string, sums: DaySummary['payables']): unknown[][] =>
    sums.map((sum) => row(group, sum.counterparty ?? NO_COUNTERPARTY, sum.count, sum.amountCents));

  const data = [
    row('Day', 'Total', summary.count, summary.totalCents, ...DUE_FIELDS.map((due) => summary[due])),
    row('Day', 'Cash on delivery', null, summary.codCents),
    ...summary.byMethod.map((sum) => row('Method', METHOD_WORDS[sum.method].name, sum.count, sum.totalCents)),
    ...summary.byClerk.map((sum) =>
      row('Clerk', sum.name, sum.count, sum.totalCents, ...DUE_FIELDS.map((due) => sum[due])),
    ),
    ...ledger('Receivable', summary.receivables),
    ...ledger('Payable', summary.payables),
    row('Not counted', 'Drafts', summary.drafts.count, summary.drafts.totalCents),
    row('Not counted', 'Voided', summary.voids.count, summary.voids.totalCents),
  ];
  return BYTE_ORDER_MARK + Papa.unparse({ fields: COLUMNS, data });
}
