import type { Command } from 'commander';

import { findBranch, listBranches, saveBranch } from '../../admin/branches';
import { listCities } from '../../admin/cities';
import { branchInputSchema, checked, codeOf } from '../../admin/inputs';
import { inOrganization, orgCommand, type OrgOption } from '../context';
import { printTable } from '../print-table';
import { addOrChange, type Verb } from '../verbs';

const save =
  (verb: Verb) =>
  (code: string, options: OrgOption): Promise<void> =>
    addOrChange(verb, `branch ${codeOf(code)}`, options, {
      find: (writer, orgId) => findBranch(writer, orgId, codeOf(code)),
      async save(writer, orgId, stored) {
        const city = (await listCities(writer, orgId)).find(({ id }) => id === stored?.cityId)?.code;
        await saveBranch(writer, orgId, checked(branchInputSchema, { code, name: stored?.name, city, ...options }));
      },
    });

export function addBranchCommands(program: Command): void {
  const branch = program.command('branch').description('add, change and list branches');

  orgCommand(branch, 'add <code>', 'add a branch; its code is 1 to 8 letters or digits')
    .requiredOption('--name <name>', 'its name')
    .requiredOption('--city <city>', 'its city’s code or name')
    .action(save('add'));

  orgCommand(branch, 'change <code>', 'change a branch’s name or city')
    .option('--name <name>', 'its name')
    .option('--city <city>', 'its city’s code or name')
    .action(save('change'));

  orgCommand(branch, 'list', 'list the branches').action((options: OrgOption) =>
    inOrganization(options, async (db, org) => {
      const cities = new Map((await listCities(db, org.id)).map(({ id, name }) => [id, name]));
      const rows = (await listBranches(db, org.id)).map(({ code, name, cityId }) => [code, name, cities.get(cityId)!]);
      printTable(['Code', 'Name', 'City'], rows);
    }),
  );
}
