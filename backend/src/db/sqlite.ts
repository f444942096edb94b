import { existsSync, mkdirSync, writeFileSync } from 'node:fs';
import { dirname } from 'node:path';

import Sqlite from 'better-sqlite3';
import {
  CompiledQuery,
  SqliteAdapter,
  SqliteDialect,
  SqliteDriver,
  type DatabaseConnection,
  type Dialect,
  type SqliteDatabase,
} from 'kysely';

export const IN_MEMORY = ':memory:';

const KEPT_STATEMENTS = 200;
const CACHE_KILOBYTES = 40_000;
const BEGIN = CompiledQuery.raw('begin immediate');

/** Takes the write lock at the start, so that what a transaction reads stays true until it commits. */
class LockingDriver extends SqliteDriver {
  override async beginTransaction(connection: DatabaseConnection): Promise<void> {
    await connection.executeQuery(BEGIN);
  }
}

/** Puts migrations in a transaction, so that a crash or a second process never meets half a schema. */
class TransactionalAdapter extends SqliteAdapter {
  override get supportsTransactionalDdl(): boolean {
    return true;
  }
}

function keepingStatements(connection: Sqlite.Database): SqliteDatabase {
  const statements = new Map<string, Sqlite.Statement>();
  return {
    close: () => connection.close(),
    prepare(text) {
      const kept = statements.get(text);
      if (kept) return kept;
      if (statements.size >= KEPT_STATEMENTS) statements.clear();
      const statement = connection.prepare(text);
      statements.set(text, statement);
      return statement;
    },
  };
}

/** SQLite gives its journal files the mode of the database file. */
function createPrivately(file: string): void {
  mkdirSync(dirname(file), { recursive: true, mode: 0o700 });
  writeFileSync(file, '', { flag: 'a', mode: 0o600 });
}

export function sqliteDialect(file: string): Dialect {
  if (file !== IN_MEMORY && !existsSync(file)) createPrivately(file);
  const connection = new Sqlite(file, { timeout: 30_000 });
  connection.pragma('journal_mode = WAL');
  connection.pragma('synchronous = FULL');
  connection.pragma(`cache_size = -${CACHE_KILOBYTES}`);
  // Saves rewrite the same index pages again and again, and a checkpoint copies each only once.
  connection.pragma('wal_autocheckpoint = 8000');

  const config = { database: keepingStatements(connection) };
  return Object.assign(new SqliteDialect(config), {
    createDriver: () => new LockingDriver(config),
    createAdapter: () => new TransactionalAdapter(),
  });
}
