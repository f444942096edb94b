import { ROLES } from '@waybills/domain';
import { Option, type Command } from 'commander';

import { requireAccount } from '../../admin/accounts';
import { checked, membershipInputSchema, splitCodes } from '../../admin/inputs';
import { listMembers } from '../../admin/members';
import { removeMembership, saveMembership, standingOf } from '../../admin/memberships';
import { inOrganization, orgCommand, type OrgOption } from '../context';
import { printTable } from '../print-table';
import { addOrChange, type Verb } from '../verbs';

export const roleOption = (): Option => new Option('--role <role>', 'the user’s role').choices(ROLES);

export const branchesOption = (): Option =>
  new Option('--branches <codes>', 'every branch that the user works in, such as SH01,HZ01').argParser(splitCodes);

export function printMembers(options: OrgOption): Promise<void> {
  return inOrganization(options, async (db, org) => {
    const rows = (await listMembers(db, org.id)).map(({ email, name, role, branches, disabled, hasPassword }) => {
      const state = disabled ? 'disabled' : hasPassword ? 'active' : 'no password';
      return [email, name, role, state, branches.join(',')];
    });
    printTable(['E-mail', 'Name', 'Role', 'State', 'Branches'], rows);
  });
}

const save =
  (verb: Verb) =>
  (email: string, options: OrgOption): Promise<void> =>
    addOrChange(verb, `member ${email}`, options, {
      find: async (writer, orgId) =>
        (await standingOf(writer, orgId, (await requireAccount(writer, email)).id)).membership,
      async save(writer, orgId, stored) {
        const input = checked(membershipInputSchema, { email, role: stored?.role, ...options });
        await saveMembership(writer, orgId, (await requireAccount(writer, email)).id, input);
      },
    });

export function addMembershipCommands(program: Command): void {
  const membership = program.command('membership').description('give users roles and branches');

  orgCommand(membership, 'add <email>', 'let a user of another organisation work in this one too')
    .addOption(roleOption().makeOptionMandatory())
    .addOption(branchesOption().makeOptionMandatory())
    .action(save('add'));

  orgCommand(membership, 'change <email>', 'change a user’s role or branches')
    .addOption(roleOption())
    .addOption(branchesOption())
    .action(save('change'));

  orgCommand(membership, 'remove <email>', 'take away a user’s access to the organisation').action(
    (email: string, options: OrgOption) =>
      inOrganization(options, async (db, org) => {
        const done = await db.write((writer) => removeMembership(writer, org.id, email));
        console.log(done === 'removed' ? `Removed ${email}.` : `Disabled ${email}, who is in no other organisation.`);
      }),
  );

  orgCommand(membership, 'list', 'list the users with their roles and branches').action(printMembers);
}
