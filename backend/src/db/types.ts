import type { Kysely } from 'kysely';

import type { Tables } from './tables';

export type Engine = 'sqlite' | 'postgres';

/** Something to query: the database, or a write in progress. */
export type Reader = { sql: Kysely<Tables>; engine: Engine };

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
  close(): Promise<void>;
};
