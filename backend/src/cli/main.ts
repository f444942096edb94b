import { Refused } from '@waybills/domain';
import { Command } from 'commander';

import { version } from '../../../package.json';
import { Mistake, refusalLines } from '../admin/mistake';
import { isUnavailable, NewerDatabase } from '../db';
import { addBackupCommands } from './commands/backup';
import { addBranchCommands } from './commands/branch';
import { addCityCommands } from './commands/city';
import { addDemoCommand } from './commands/demo';
import { addExportCommand } from './commands/export';
import { addImportCommand } from './commands/import';
import { addKeyCommands } from './commands/key';
import { addLockCommand } from './commands/lock';
import { addMembershipCommands } from './commands/membership';
import { addOrganizationCommands } from './commands/organization';
import { addServeCommand } from './commands/serve';
import { addUserCommands } from './commands/user';

const EXIT = { failed: 1, badUsage: 2 };

const SETTINGS_HELP = `
Settings:
  WAYBILLS_DATA_DIR  the folder of the SQLite database (default: ~/.waybills)
  DATABASE_URL       a PostgreSQL database to use instead

Exit codes: 0 done, 1 refused or failed, 2 bad usage.`;

/** Errors of the system and the database carry a code and explain themselves. Only a bug gets its stack trace. */
function explain(error: unknown): unknown {
  if (error instanceof Refused) return refusalLines(error.refusal).join('\n');
  if (!(error instanceof Error)) return error;
  const { code } = error as NodeJS.ErrnoException;
  const expected = error instanceof Mistake || error instanceof NewerDatabase || code || isUnavailable(error);
  return expected ? error.message || code : error;
}

const program = new Command('waybills')
  .description('The Waybills server and its administration.')
  .version(version)
  .showHelpAfterError('Add --help to see how it is used.')
  .addHelpText('after', SETTINGS_HELP)
  .exitOverride(({ exitCode }) => process.exit(exitCode && EXIT.badUsage));

addDemoCommand(program);
addServeCommand(program);
addOrganizationCommands(program);
addCityCommands(program);
addBranchCommands(program);
addUserCommands(program);
addMembershipCommands(program);
addKeyCommands(program);
addImportCommand(program);
addExportCommand(program);
addLockCommand(program);
addBackupCommands(program);

try {
  await program.parseAsync();
} catch (error) {
  console.error(explain(error));
  process.exitCode = EXIT.failed;
}
