import { CamelCasePlugin, Kysely, sql } from 'kysely';

import { migrate } from './migrate';
import { postgresDialect } from './postgres';
import { sqliteDialect } from './sqlite';
import type { Tables } from './tables';
import type { Database, Reader } from './types';
import { createWriteQueue } from './write-queue';

/** A SQLite file, which is created if need be, or a PostgreSQL database. */
export type DatabaseLocation = { file: string } | { url: string };

/** Opens the database and brings its schema up to date. `now` becomes the clock of everything that uses it. */
export async function openDatabase(location: DatabaseLocation, now: () => number = Date.now): Promise<Database> {
  const embedded = 'file' in location;
  const dialect = embedded ? sqliteDialect(location.file) : postgresDialect(location.url);
  const reader: Reader = {
    sql: new Kysely<Tables>({ dialect, plugins: [new CamelCasePlugin()] }),
    engine: embedded ? 'sqlite' : 'postgres',
  };
  try {
    await migrate(reader);
  } catch (error) {
    await reader.sql.destroy();
    throw error;
  }
  // SQLite blocks the whole process while it waits for another's write. From here on the write queue does the waiting.
  if (embedded) await sql`pragma busy_timeout = 10`.execute(reader.sql);
  return { ...reader, now, ...createWriteQueue(reader, now) };
}
