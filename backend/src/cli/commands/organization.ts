import type { Command } from 'commander';

import { saveBranch } from '../../admin/branches';
import { saveCity } from '../../admin/cities';
import {
  branchInputSchema,
  checked,
  cityInputSchema,
  organizationInputSchema,
  userInputSchema,
} from '../../admin/inputs';
import { saveMember, withHashedPassword } from '../../admin/members';
import { listOrganizations, saveOrganization } from '../../admin/organizations';
import { inOrganization, orgCommand, withDatabase, type OrgOption } from '../context';
import { askPassword } from '../password-prompt';
import { printTable } from '../print-table';
import { roleOption } from './membership';

type InitOptions = Record<
  'name' | 'cityCode' | 'cityName' | 'branchCode' | 'branchName' | 'email' | 'userName',
  string
> & {
  printHeader?: string;
  role: string;
};

const INIT_EXAMPLE = `
The password is asked for, or read from standard input. Example:
  waybills init --name "Example Freight" --city-code SHA --city-name Shanghai \\
    --branch-code SH01 --branch-name "Shanghai Depot" --email boss@example.com --user-name "Li Wei"`;

async function init({ name, printHeader = name, email, role, ...options }: InitOptions): Promise<void> {
  const organization = checked(organizationInputSchema, { name, printHeader });
  const city = checked(cityInputSchema, { code: options.cityCode, name: options.cityName });
  const branch = checked(branchInputSchema, { code: options.branchCode, name: options.branchName, city: city.code });
  const user = checked(userInputSchema, { email, name: options.userName, role, branches: [branch.code] });
  const member = await withHashedPassword({ ...user, password: await askPassword(user.email) });

  await withDatabase(
    (db) =>
      db.write(async (writer) => {
        const { id } = await saveOrganization(writer, organization);
        await saveCity(writer, id, city);
        await saveBranch(writer, id, branch);
        await saveMember(writer, id, member);
      }),
    { create: true },
  );
  console.log(
    `Set up ${organization.name} with branch ${branch.code}. Run “waybills serve”, and sign in as ${user.email}.`,
  );
}

export function addOrganizationCommands(program: Command): void {
  program
    .command('init')
    .description('set up an organisation with its first branch and user')
    .requiredOption('--name <name>', 'the organisation’s name')
    .option('--print-header <text>', 'what heads every printout (default: the name)')
    .requiredOption('--city-code <code>', 'the code of the first branch’s city')
    .requiredOption('--city-name <name>', 'that city’s name')
    .requiredOption('--branch-code <code>', '1 to 8 letters or digits; starts the branch’s waybill numbers')
    .requiredOption('--branch-name <name>', 'the first branch’s name')
    .requiredOption('--email <address>', 'the first user’s e-mail')
    .requiredOption('--user-name <name>', 'the first user’s name')
    .addOption(roleOption().default('supervisor'))
    .addHelpText('after', INIT_EXAMPLE)
    .action(init);

  const org = program.command('org').description('change and list organisations');

  orgCommand(org, 'change', 'change the name or the print header')
    .option('--name <name>', 'the new name')
    .option('--print-header <text>', 'what heads every printout')
    .action((options: OrgOption) =>
      inOrganization(options, async (db, stored) => {
        const input = checked(organizationInputSchema, { ...stored, ...options });
        await db.write((writer) => saveOrganization(writer, input, stored.id));
        console.log(`Saved ${input.name}.`);
      }),
    );

  org
    .command('list')
    .description('list the organisations')
    .action(() =>
      withDatabase(async (db) => {
        const rows = (await listOrganizations(db)).map(({ name, printHeader, id }) => [name, printHeader, id]);
        printTable(['Name', 'Print header', 'Id'], rows);
      }),
    );
}
