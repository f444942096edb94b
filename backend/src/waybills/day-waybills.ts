import type { DayFigure, DayWaybillsQuery, LedgerDirection, Page } from '@waybills/domain';
import { sql, type Expression, type SqlBool } from 'kysely';

import type { Reader } from '../db';
import type { Day } from './day-summary';
import { newestPage, selectWaybills, within } from './list';
import { IS_COUNTED } from './rows';
import type { Listed } from './search';

type Filter = (key: string) => Expression<SqlBool>;

const counted = (condition: Expression<unknown>): Expression<SqlBool> => sql`${IS_COUNTED} and (${condition})`;

const withLedgerLine =
  (direction: LedgerDirection): Filter =>
  (counterparty) =>
    counted(sql`exists (
      select 1 from ledger_sums
      where waybill_seq = seq and direction = ${direction} and coalesce(counterparty, '') = ${counterparty}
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

/** The waybills behind one figure of a day's summary. */
export function dayWaybills(db: Reader, day: Day, query: DayWaybillsQuery): Promise<Page<Listed>> {
  const ofDay = selectWaybills(db).where((where) => where.and(day));
  const inFigure = ofDay.where(FILTERS[query.figure](query.key ?? ''));
  return newestPage(query, (span) => within(inFigure, span).execute());
}
