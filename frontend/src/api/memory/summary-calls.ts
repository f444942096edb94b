import {
  DUE_FIELDS,
  duesOf,
  isCounted,
  localDate,
  mapFields,
  SETTLEMENT_METHODS,
  type BranchDay,
  type DayFigure,
  type DaySummary,
  type Dues,
  type LedgerDirection,
  type Waybill,
} from '@waybills/domain';

import type { Client } from '../client';
import type { Caller } from './caller';
import { pageOfNewest } from './paging';

type Key = string | null;

const owes = (direction: LedgerDirection) => (row: Waybill, key: Key) =>
  row.ledgerLines.some((line) => line.direction === direction && line.counterparty === key);

const IN_FIGURE: Record<DayFigure, (row: Waybill, key: Key) => boolean> = {
  all: () => true,
  dueNow: (row) => duesOf(row).dueNowCents > 0,
  dueOnDelivery: (row) => duesOf(row).dueOnDeliveryCents > 0,
  cod: (row) => row.codCents > 0,
  method: (row, key) => row.settlementMethod === key,
  clerk: (row, key) => row.submittedBy === key,
  receivable: owes('receivable'),
  payable: owes('payable'),
  drafts: (row) => row.status === 'draft',
  voids: (row) => row.status === 'voided',
};

const sum = <Item>(items: Item[], centsOf: (item: Item) => number): number =>
  items.reduce((total, item) => total + centsOf(item), 0);

const tally = (rows: Waybill[]): DaySummary['drafts'] => ({
  count: rows.length,
  totalCents: sum(rows, (row) => row.totalCents),
});

const dues = (rows: Waybill[]): Dues => mapFields(DUE_FIELDS, (due) => sum(rows, (row) => duesOf(row)[due]));

function byCounterparty(rows: Waybill[], direction: LedgerDirection): DaySummary['payables'] {
  const lines = rows.flatMap((row) => row.ledgerLines).filter((line) => line.direction === direction);
  return [...new Set(lines.map((line) => line.counterparty))]
    .map((counterparty) => ({
      counterparty,
      count: rows.filter((row) => owes(direction)(row, counterparty)).length,
      amountCents: sum(lines, (line) => (line.counterparty === counterparty ? line.amountCents : 0)),
    }))
    .sort((a, b) => b.amountCents - a.amountCents);
}

export function summaryCalls({ records, waybillsOf }: Caller): Pick<Client, 'daySummary' | 'dayWaybills'> {
  const today = localDate(records.now());

  function rowsOf({ branchId, date = today }: BranchDay, figure: DayFigure, key: Key = null): Waybill[] {
    const standsApart = figure === 'drafts' || figure === 'voids';
    return waybillsOf(branchId)
      .filter((row) => (row.submittedOn ?? row.date) === date)
      .filter(({ status }) => standsApart || isCounted(status))
      .filter((row) => IN_FIGURE[figure](row, key));
  }

  return {
    dayWaybills: async (query) => pageOfNewest(rowsOf(query, query.figure, query.key), query),

    async daySummary(day) {
      const rows = rowsOf(day, 'all');
      const byClerk = records.users.map(({ id: userId, name }) => {
        const taken = rowsOf(day, 'clerk', userId);
        return { userId, name, ...tally(taken), ...dues(taken) };
      });
      return {
        branchId: day.branchId,
        date: day.date ?? today,
        ...tally(rows),
        ...dues(rows),
        codCents: sum(rows, (row) => row.codCents),
        byMethod: SETTLEMENT_METHODS.map((method) => ({ method, ...tally(rowsOf(day, 'method', method)) })),
        byClerk: byClerk.filter(({ count }) => count > 0).sort((a, b) => b.totalCents - a.totalCents),
        receivables: byCounterparty(rows, 'receivable'),
        payables: byCounterparty(rows, 'payable'),
        drafts: tally(rowsOf(day, 'drafts')),
        voids: tally(rowsOf(day, 'voids')),
      };
    },
  };
}
