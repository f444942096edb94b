import type { Command } from 'commander';

import { changeAccount, requireAccount, type AccountChanges } from '../../admin/accounts';
import { checked, userInputSchema } from '../../admin/inputs';
import { listMembers, saveMember, withHashedPassword } from '../../admin/members';
import { hashPassword } from '../../auth/passwords';
import { orgCommand, withDatabase, type OrgOption } from '../context';
import { askPassword } from '../password-prompt';
import { addOrChange } from '../verbs';
import { branchesOption, printMembers, roleOption } from './membership';

async function add(email: string, options: OrgOption): Promise<void> {
  const user = checked(userInputSchema, { email, ...options });
  const member = await withHashedPassword({ ...user, password: await askPassword(user.email) });
  await addOrChange('add', `user ${user.email}`, options, {
    find: async (writer, orgId) => (await listMembers(writer, orgId, user.email))[0],
    save: (writer, orgId) => saveMember(writer, orgId, member),
  });
}

/** An account belongs to the whole server, so these commands need no organisation. */
function change(email: string, changes: AccountChanges, done: string): Promise<void> {
  return withDatabase(async (db) => {
    await db.write(async (writer) => changeAccount(writer, await requireAccount(writer, email), changes));
    console.log(done);
  });
}

export function addUserCommands(program: Command): void {
  const user = program.command('user').description('add, change, list and disable users, and set passwords');

  orgCommand(user, 'add <email>', 'add a user; the password is asked for, or read from standard input')
    .requiredOption('--name <name>', 'the user’s name')
    .addOption(roleOption().default('clerk'))
    .addOption(branchesOption().makeOptionMandatory())
    .action(add);

  user
    .command('change <email>')
    .description('rename a user; “membership change” sets role and branches')
    .requiredOption('--name <name>', 'the user’s name')
    .action((email: string, options: object) =>
      change(email, checked(userInputSchema.pick({ name: true }), options), `Saved ${email}.`),
    );

  user
    .command('password <email>')
    .description('set a new password, and sign the user out everywhere')
    .action(async (email: string) => {
      const passwordHash = await hashPassword(await askPassword(email));
      await change(email, { passwordHash }, `Set the password of ${email}, and signed them out everywhere.`);
    });

  user
    .command('disable <email>')
    .description('sign a user out everywhere, and refuse their sign-ins')
    .action((email: string) => change(email, { disabled: true }, `Disabled ${email}.`));

  user
    .command('enable <email>')
    .description('let a disabled user sign in again')
    .action((email: string) => change(email, { disabled: false }, `Enabled ${email}.`));

  orgCommand(user, 'list', 'list the users with their roles and branches').action(printMembers);
}
