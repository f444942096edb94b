import {
  DUE_FIELDS,
  duesOf,
  isCounted,
  mapFields,
  SETTLEMENT_METHODS,
  type DaySummary,
  type Dues,
  type LedgerDirection,
  type LocalDate,
} from '@waybills/domain';
import { sql } from 'kysely';

import { prepared, type Reader, type Slots } from '../db';
import { IS_COUNTED } from './rows';

export type Day = { branchId: string; day: LocalDate };

const selectGroups = prepared((db, { branchId, day }: Slots<Day>) =>
  db
    .selectFrom('waybills')
    .select(['status', 'settlementMethod', 'submittedBy'])
    .select(({ fn, selectFrom }) => [
      selectFrom('users').select('name').whereRef('users.id', '=', 'submittedBy').as('name'),
      fn.countAll<number>().as('count'),
      fn.sum<number>('totalCents').as('totalCents'),
      fn.sum<number>('splitPrepaidCents').as('splitPrepaidCents'),
      fn.sum<number>('splitCollectCents').as('splitCollectCents'),
      fn.sum<number>('codCents').as('codCents'),
    ])
    .where('branchId', '=', branchId)
    .where('day', '=', day)
    .groupBy(['submittedBy', 'settlementMethod', 'status']),
);

const selectLedger = prepared((db, { branchId, day }: Slots<Day>) =>
  db
    .selectFrom('waybills')
    .innerJoin('ledgerSums', 'waybillSeq', 'seq')
    .select(['direction', 'counterparty'])
    .select(({ fn }) => [fn.countAll<number>().as('count'), fn.sum<number>('amountCents').as('amountCents')])
    .where('branchId', '=', branchId)
    .where('day', '=', day)
    .where(IS_COUNTED)
    .groupBy(['direction', 'counterparty'])
    .orderBy(sql`sum(amount_cents) desc, counterparty = '', counterparty`),
);

type Group = Awaited<ReturnType<typeof selectGroups>>[number];
type Tally = DaySummary['drafts'];

const sum = <Name extends string>(rows: Record<Name, number>[], name: Name): number =>
  rows.reduce((total, row) => total + row[name], 0);

const tallyOf = (groups: Group[]): Tally => ({ count: sum(groups, 'count'), totalCents: sum(groups, 'totalCents') });

function takingsOf(groups: Group[]): Tally & Dues {
  const dues = groups.map(duesOf);
  return { ...tallyOf(groups), ...mapFields(DUE_FIELDS, (due) => sum(dues, due)) };
}

/** The database sums the day by clerk, method and status; the few groups that it returns are combined here. */
export async function daySummary(db: Reader, day: Day): Promise<DaySummary> {
  const [groups, ledger] = await Promise.all([
    selectGroups(db, day, { isLong: true }),
    selectLedger(db, day, { isLong: true }),
  ]);
  const counted = groups.filter(({ status }) => isCounted(status));
  const clerks = new Map(counted.map(({ submittedBy, name }) => [submittedBy!, name!]));
  const ledgerOf = (wanted: LedgerDirection): DaySummary['payables'] =>
    ledger.flatMap(({ direction, counterparty, ...sums }) =>
      direction === wanted ? [{ counterparty: counterparty || null, ...sums }] : [],
    );

  return {
    branchId: day.branchId,
    date: day.day,
    ...takingsOf(counted),
    codCents: sum(counted, 'codCents'),
    byMethod: SETTLEMENT_METHODS.map((method) => ({
      method,
      ...tallyOf(counted.filter(({ settlementMethod }) => settlementMethod === method)),
    })),
    byClerk: [...clerks]
      .map(([userId, name]) => ({
        userId,
        name,
        ...takingsOf(counted.filter(({ submittedBy }) => submittedBy === userId)),
      }))
      .sort((a, b) => b.totalCents - a.totalCents || a.name.localeCompare(b.name)),
    receivables: ledgerOf('receivable'),
    payables: ledgerOf('payable'),
    drafts: tallyOf(groups.filter(({ status }) => status === 'draft')),
    voids: tallyOf(groups.filter(({ status }) => status === 'voided')),
  };
}
