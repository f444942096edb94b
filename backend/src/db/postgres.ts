import { PostgresDialect } from 'kysely';
import pg from 'pg';

import { builderFor } from './builder';
import type { Backend } from './types';

/** The text of each prepared query, with the name under which every connection keeps it parsed and planned. */
const names = new Map<string, string>();

/** Kysely has no way to name a statement, so the client does. */
function nameStatements(client: pg.PoolClient): void {
  const query = client.query.bind(client);
  Object.assign(client, { query: (text: string, values: unknown[]) => query({ text, values, name: names.get(text) }) });
}

export function openPostgres(url: string): Backend {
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
  pool.on('connect', nameStatements);
  const db = builderFor(new PostgresDialect({ pool }));
  return {
    sql: db,
    close: () => db.destroy(),
    readerOn: (sql) => ({
      engine: 'postgres',
      sql,
      async run(query, parameters) {
        if (!names.has(query.sql)) names.set(query.sql, `waybills_${names.size}`);
        return (await sql.executeQuery({ ...query, parameters })).rows;
      },
    }),
  };
}
