import { migrate } from './migrate';
import { openPostgres } from './postgres';
import { openSqlite } from './sqlite/open';
import type { Database } from './types';
import { createWriteQueue } from './write-queue';

/** A SQLite file, which is created if need be, or a PostgreSQL database. */
export type DatabaseLocation = { file: string } | { url: string };

/** Opens the database and brings its schema up to date. `now` becomes the clock of everything that uses it. */
export async function openDatabase(location: DatabaseLocation, now: () => number = Date.now): Promise<Database> {
  const backend = 'file' in location ? openSqlite(location.file) : openPostgres(location.url);
  const reader = backend.readerOn(backend.sql);
  try {
    await migrate(reader);
  } catch (error) {
    await backend.close();
    throw error;
  }
  backend.onMigrated?.();
  const { finish, ...writes } = createWriteQueue(backend, now);
  return { ...reader, now, ...writes, close: () => finish().then(backend.close) };
}
