import type { Command } from 'commander';

import { listOrganizations } from '../../admin/organizations';
import { SET_UP_FIRST, withDatabase } from '../context';
import { listen } from '../listen';
import { databaseLocation, withListenOptions, type ListenOptions } from '../settings';

export function addServeCommand(program: Command): void {
  withListenOptions(program.command('serve').description('run the API and the web app')).action(
    (options: ListenOptions) =>
      withDatabase(
        async (db) => {
          const location = databaseLocation();
          const notes = [`Data: ${'file' in location ? location.file : 'PostgreSQL'}`];
          if ((await listOrganizations(db)).length === 0) notes.push(SET_UP_FIRST);
          await listen(db, options, notes);
        },
        { create: true },
      ),
  );
}
