import { PostgresDialect, type Dialect } from 'kysely';
import pg from 'pg';

export function postgresDialect(url: string): Dialect {
  // Cents, counts and milliseconds all fit a JavaScript number exactly.
  const types = new pg.TypeOverrides();
  types.setTypeParser(pg.types.builtins.INT8, Number);
  types.setTypeParser(pg.types.builtins.NUMERIC, Number);

  const pool = new pg.Pool({
    connectionString: url,
    types,
    connectionTimeoutMillis: 5_000,
    lock_timeout: 12_000,
    // A server that hangs in a write would otherwise hold up the writes of all the others.
    idle_in_transaction_session_timeout: 60_000,
  });
  // A lost connection fails the query that uses it and is replaced. Unheard, its event would end the process.
  const ignore = (): void => undefined;
  pool.on('error', ignore).on('connect', (client) => client.on('error', ignore));
  return new PostgresDialect({ pool });
}
