import { existsSync, mkdirSync, writeFileSync } from 'node:fs';
import { dirname } from 'node:path';

import Sqlite from 'better-sqlite3';

import { keeping } from '../../keeping';

export const IN_MEMORY = ':memory:';

/** The journal's length at a checkpoint. Saves rewrite the same index pages often, and it copies each only once. */
export const JOURNAL_PAGES = 8_000;

const KEPT_STATEMENTS = 200;
// Larger is slower: the system caches the file anyway, and a small cache stays within the processor's own.
const CACHE_KILOBYTES = 3_000;

export type Connection = {
  prepare(text: string): Sqlite.Statement;
  /** Runs any statement. Its rows have their columns' names in camel case. */
  run(text: string, parameters?: readonly unknown[]): unknown[];
  /** Takes the write lock at once, so that what the transaction reads stays true until it commits. */
  begin(): void;
  /** Does nothing after an error, such as a full disk, by which SQLite has rolled back already. */
  rollBack(): void;
  readonly inTransaction: boolean;
  close(): void;
};

/** SQLite gives its journal files the mode of the database file. */
function createPrivately(file: string): void {
  mkdirSync(dirname(file), { recursive: true, mode: 0o700 });
  writeFileSync(file, '', { flag: 'a', mode: 0o600 });
}

const camelCase = (name: string): string => name.replace(/_(.)/g, (_, letter: string) => letter.toUpperCase());

function runnerOf(statement: Sqlite.Statement): (parameters: readonly unknown[]) => unknown[] {
  if (!statement.reader) return (parameters) => (statement.run(parameters), []);
  const names = statement
    .raw()
    .columns()
    .map(({ name }) => camelCase(name));
  const named = (values: unknown[]): object => {
    const row: Record<string, unknown> = {};
    for (let at = 0; at < names.length; at++) row[names[at]!] = values[at];
    return row;
  };
  return (parameters) => (statement.all(parameters) as unknown[][]).map(named);
}

/** `busyMs` is how long it blocks its thread while another connection writes. */
export function connect(file: string, busyMs: number): Connection {
  if (file !== IN_MEMORY && !existsSync(file)) createPrivately(file);
  const database = new Sqlite(file, { timeout: busyMs });
  database.pragma('journal_mode = WAL');
  database.pragma('synchronous = FULL');
  database.pragma(`cache_size = -${CACHE_KILOBYTES}`);
  database.pragma(`wal_autocheckpoint = ${JOURNAL_PAGES}`);

  const runnerFor = keeping(KEPT_STATEMENTS, (text) => runnerOf(database.prepare(text)));
  const run: Connection['run'] = (text, parameters = []) => runnerFor(text)(parameters);
  return {
    prepare: keeping(KEPT_STATEMENTS, (text) => database.prepare(text)),
    run,
    begin: () => run('begin immediate'),
    rollBack: () => database.inTransaction && run('rollback'),
    get inTransaction() {
      return database.inTransaction;
    },
    close: () => database.close(),
  };
}
