import { SqliteAdapter, SqliteDialect, SqliteDriver, type Dialect } from 'kysely';

import type { Connection } from './connection';

/** Puts migrations in a transaction, so that a crash or a second process never meets half a schema. */
class TransactionalAdapter extends SqliteAdapter {
  override get supportsTransactionalDdl(): boolean {
    return true;
  }
}

export function sqliteDialect(database: Connection): Dialect {
  return Object.assign(new SqliteDialect({ database }), {
    createAdapter: () => new TransactionalAdapter(),
    createDriver: () =>
      Object.assign(new SqliteDriver({ database }), {
        beginTransaction: async () => database.begin(),
        rollbackTransaction: async () => database.rollBack(),
      }),
  });
}
