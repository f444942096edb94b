import type { SelectQueryBuilder } from 'kysely';

import type { Reader, Tables, WaybillRow } from '../../db';

export type Listed = { seq: number; document: string };
export type WaybillSelect = SelectQueryBuilder<Tables, 'waybills', Listed>;

export type Indexed = Pick<WaybillRow, 'seq' | 'branchId' | 'status' | 'searchText' | 'searchDigits'>;

export type Search = {
  branchId: string;
  /** Narrows a query to the true matches. The index only says where to look. */
  matching: (query: WaybillSelect) => WaybillSelect;
  tokens: number[][];
  before: number;
  limit: number;
};

export type SearchIndex = {
  put(writer: Reader, row: Indexed): Promise<unknown>;
  /** The newest matches that are older than `before`. */
  find(reader: Reader, search: Search): Promise<Listed[]>;
};
