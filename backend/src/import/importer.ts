import { Refused } from '@waybills/domain';

import { refusalLines } from '../admin/mistake';
import type { Outcome } from '../admin/outcome';
import type { Reader, Writer } from '../db';
import type { BadRow, Columns, Row } from './table';

/** A file's records by key, each with the number of the row that gave it. */
export type Records<Input> = ReadonlyMap<string, { number: number; input: Input }>;

/** What is particular to one kind of file. */
export type Importer<Name extends string, Input> = {
  columns: Columns<Name>;
  /** Reading is done before the write starts, so that it holds nobody up. It throws `Refused` for a bad row. */
  reader(db: Reader, orgId: string): Promise<(cells: Row<Name>['cells']) => Input | Promise<Input>>;
  /** Rows with the same key are the same record. */
  keyOf(input: Input): string;
  /** What the key is made of, for the message about two rows that disagree. */
  keyWords: string;
  /** Yields what became of each record, in any order. */
  save(writer: Writer, orgId: string, records: Records<Input>): AsyncIterable<Outcome | BadRow[]>;
};

/** The problems that a refusal names. Any other error is thrown on. */
export function badRowsOf(number: number, error: unknown): BadRow[] {
  if (!(error instanceof Refused)) throw error;
  return refusalLines(error.refusal).map((problem) => ({ number, problem }));
}
