import { existsSync, mkdirSync, renameSync, rmSync, writeFileSync } from 'node:fs';
import { dirname } from 'node:path';

import Sqlite from 'better-sqlite3';

import { Mistake } from './mistake';

function assertWhole(connection: Sqlite.Database, file: string): void {
  const ours = connection.prepare(`select 1 from sqlite_master where name = 'waybills'`).get();
  if (!ours) throw new Mistake(`${file} is not a Waybills database.`);
  if (connection.pragma('quick_check', { simple: true }) !== 'ok') throw new Mistake(`${file} is damaged.`);
}

/**
 * Copies a SQLite database as it stood at one instant, while a server goes on writing to it. A backup and a restore
 * are both this. The source is opened read-only and not migrated, so a backup can come before an upgrade.
 */
export function copyDatabase(source: string, target: string): void {
  // A journal left by another database would be replayed into this one.
  const inTheWay = [target, `${target}-wal`].find((file) => existsSync(file));
  if (inTheWay) throw new Mistake(`${inTheWay} already exists, and is never overwritten. Move it away first.`);
  if (!existsSync(source)) throw new Mistake(`${source} does not exist.`);

  const partial = `${target}.${process.pid}.partial`;
  const connection = new Sqlite(source, { readonly: true });
  try {
    assertWhole(connection, source);
    mkdirSync(dirname(target), { recursive: true, mode: 0o700 });
    writeFileSync(partial, '', { mode: 0o600 });
    connection.pragma('synchronous = FULL');
    connection.prepare('vacuum into ?').run(partial);
    renameSync(partial, target);
  } finally {
    connection.close();
    rmSync(partial, { force: true });
  }
}
