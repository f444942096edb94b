import type { Outcome } from '../admin/outcome';
import type { Reader, Writer } from '../db';
import type { Columns, Row } from './table';

export type Saver<Input> = {
  /** Throws `Refused` for a row that the stored records rule out. */
  save(input: Input): Outcome | Promise<Outcome>;
  /** Writes whatever `save` has held back. */
  finish?(): Promise<void>;
};

/** What is particular to one kind of file. */
export type Importer<Name extends string, Input> = {
  columns: Columns<Name>;
  /** Reading is done before the write starts, so that it holds nobody up. It throws `Refused` for a bad row. */
  reader(db: Reader, orgId: string): Promise<(cells: Row<Name>['cells']) => Input | Promise<Input>>;
  /** Rows with the same key are the same record. */
  keyOf(input: Input): string;
  /** What the key is made of, for the message about two rows that disagree. */
  keyWords: string;
  saver(writer: Writer, orgId: string): Promise<Saver<Input>>;
};
