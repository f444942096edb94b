import type { CompiledQuery, Kysely } from 'kysely';

import type { Tables } from './tables';

export type Engine = 'sqlite' | 'postgres';

/** What the caller knows about a query. A wrong hint costs only time. */
export type Hint = {
  /** It will almost surely find nothing. */
  expectsNone?: boolean;
  /** It reads many rows, so it is worth handing to another thread. */
  isLong?: boolean;
};

/** Something to query: the database, or a write in progress. */
export type Reader = {
  sql: Kysely<Tables>;
  engine: Engine;
  /** Runs a query of `prepared`. */
  run(query: CompiledQuery, parameters: unknown[], hint?: Hint): Promise<unknown[]>;
};

/** A write in progress. `at` is its instant: unique, and later than that of every write committed before it. */
export type Writer = Reader & { at: string };

export type Work<Result> = (writer: Writer) => Promise<Result>;

export type Database = Reader & {
  /** The server's clock, in milliseconds. */
  now(): number;
  /**
   * Runs `work` atomically while no other write runs in any process, and resolves once it is on disk. A throw
   * undoes it. `work` may be run again after a rollback, so it must change nothing but the database, and it must
   * query only through its writer.
   */
  write<Result>(work: Work<Result>): Promise<Result>;
  /**
   * `write`, with the same guarantees, for frequent writes that seldom touch the same rows. On SQLite it leaves the
   * disk to another thread, provided that `work` uses only prepared queries, and reads before it writes.
   */
  writeRehearsed<Result>(work: Work<Result>): Promise<Result>;
  close(): Promise<void>;
};

/** `stored` is false when nothing of the write was stored, and it has to be done again. */
export type Rehearse = <Result>(
  work: Work<Result>,
  tick: number,
) => Promise<{ result: Result; stored: Promise<boolean> }>;

/** What differs between the engines. */
export type Backend = {
  sql: Kysely<Tables>;
  /** Takes `sql`, or one of its transactions. */
  readerOn(sql: Kysely<Tables>): Reader;
  /** Runs a write ahead of its transaction. One at a time, and never during a transaction. */
  rehearse?: Rehearse;
  onMigrated?(): void;
  close(): Promise<void>;
};
