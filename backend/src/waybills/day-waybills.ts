import type { DayFigure, DayWaybillsQuery, LedgerDirection } from '@waybills/domain';
import { sql, type Expression, type SqlBool } from 'kysely';

import type { Reader } from '../db';
import type { Day } from './day-summary';
import { limitOf, newestFirst, type StoredPage } from './pages';
import { IS_COUNTED } from './rows';

type Filter = (key: Expression<string>) => Expression<SqlBool>;

const counted = (condition: Expression<unknown>): Expression<SqlBool> => sql`${IS_COUNTED} and (${condition})`;

const withLedgerLine =
  (direction: LedgerDirection): Filter =>
  (counterparty) =>
    counted(sql`exists (
      select 1 from ledger_sums
      where waybill_seq = seq and direction = ${direction} and counterparty = ${counterparty}
    )`);

const FILTERS: Record<DayFigure, Filter> = {
  all: () => IS_COUNTED,
  dueNow: () => counted(sql`settlement_method = 'prepaid' and total_cents > 0 or split_prepaid_cents > 0`),
  dueOnDelivery: () => counted(sql`settlement_method = 'collect' and total_cents > 0 or split_collect_cents > 0`),
  cod: () => counted(sql`cod_cents > 0`),
  method: (method) => counted(sql`settlement_method = ${method}`),
  clerk: (userId) => counted(sql`submitted_by = ${userId}`),
  receivable: withLedgerLine('receivable'),
  payable: withLedgerLine('payable'),
  drafts: () => sql`status = 'draft'`,
  voids: () => sql`status = 'voided'`,
};

const PAGES = new Map(
  Object.entries(FILTERS).map(([figure, filter]) => [
    figure,
    newestFirst<Day & { key: string }>(
      (slots) => sql`(
      select seq from waybills
      where branch_id = ${slots.branchId} and day = ${slots.day} and seq < ${slots.before} and ${filter(slots.key)}
      order by seq desc limit ${limitOf(slots)}
    )`,
    ),
  ]),
);

/** The waybills behind one figure of a day's summary. */
export function dayWaybills(db: Reader, day: Day, query: DayWaybillsQuery): Promise<StoredPage> {
  return PAGES.get(query.figure)!(db, { ...day, key: query.key ?? '' }, query);
}
