import type { SearchTerms, WaybillStatus } from '@waybills/domain';
import type { SelectQueryBuilder } from 'kysely';

import type { Reader, Tables, WaybillRow } from '../../db';

export type Listed = { seq: number; document: string };
export type WaybillSelect = SelectQueryBuilder<Tables, 'waybills', Listed>;

export type Indexed = Pick<WaybillRow, 'seq' | 'branchId' | 'status' | 'searchText' | 'searchDigits'>;

export type Filter = SearchTerms & { branchId: string; status: WaybillStatus | null };
export type Search = Filter & { tokens: number[][]; before: number; limit: number };

export type SearchIndex = {
  put(writer: Reader, row: Indexed): Promise<unknown>;
  /** The newest matches that are older than `before`. */
  find(reader: Reader, search: Search): Promise<Listed[]>;
};
