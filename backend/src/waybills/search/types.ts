import type { SearchTerms, WaybillStatus } from '@waybills/domain';
import type { Expression, SqlBool } from 'kysely';

import type { Reader, Slots, WaybillRow } from '../../db';
import type { Span } from '../pages';

export type Indexed = Pick<WaybillRow, 'seq' | 'branchId' | 'status' | 'consignorKey' | 'searchText' | 'searchDigits'>;

export type Filter = SearchTerms & { branchId: string; status: WaybillStatus | null };

/** A waybill is worth a look when it holds every token of either list. Each list is numbers separated by spaces. */
export type Lookup = { branchId: string; tokens: string; otherTokens: string | null };

export type SearchIndex = {
  put(writer: Reader, row: Indexed): Promise<unknown>;
  /** Selects the `seq` of the branch's waybills in a span that hold the tokens and meet the condition. */
  select(search: Slots<Span & Lookup>, condition: Expression<SqlBool>): Expression<unknown>;
};
