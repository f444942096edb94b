import type { Command } from 'commander';

import { copyDatabase } from '../../admin/backup';
import { Mistake } from '../../admin/mistake';
import { databaseLocation } from '../settings';

function databaseFile(): string {
  const location = databaseLocation();
  if ('url' in location) throw new Mistake('DATABASE_URL is set. For PostgreSQL, use pg_dump and pg_restore.');
  return location.file;
}

export function addBackupCommands(program: Command): void {
  program
    .command('backup <file>')
    .description('copy the SQLite database to a new file; the server may keep running')
    .action((file: string) => {
      copyDatabase(databaseFile(), file);
      console.log(`Backed up to ${file}.`);
    });

  program
    .command('restore <file>')
    .description('put a backup in a data folder that has no database')
    .action((file: string) => {
      copyDatabase(file, databaseFile());
      console.log(`Restored to ${databaseFile()}.`);
    });
}
