import { builderFor } from '../builder';
import type { Backend } from '../types';
import { connect } from './connection';
import { sqliteDialect } from './dialect';
import { sqliteReaders } from './readers';
import { sqliteRehearsals } from './rehearsals';
import { HAS_THREADS } from './threads';

const MIGRATION_WAIT_MS = 30_000;

export function openSqlite(file: string): Backend {
  const connection = connect(file, MIGRATION_WAIT_MS);
  const readers = HAS_THREADS ? sqliteReaders(file) : null;
  const rehearsals = sqliteRehearsals(file, connection);
  return {
    sql: builderFor(sqliteDialect(connection)),
    readerOn: (sql) => ({
      engine: 'sqlite',
      sql,
      // Goes past Kysely, which takes longer than most statements, unless it has to wait for a write of this process.
      async run({ sql: text }, parameters, hint) {
        if (sql.isTransaction) return connection.run(text, parameters);
        if (readers && hint?.isLong) return readers.run(text, parameters);
        if (!connection.inTransaction) return connection.run(text, parameters);
        return sql.connection().execute(async () => connection.run(text, parameters));
      },
    }),
    // SQLite blocks the whole thread while it waits for another's write. From here on the write queue does the waiting.
    onMigrated: () => connection.run('pragma busy_timeout = 10'),
    rehearse: rehearsals.rehearse,
    async close() {
      await Promise.all([readers?.close(), rehearsals.close()]);
      connection.close();
    },
  };
}
