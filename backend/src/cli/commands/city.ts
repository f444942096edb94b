import type { Command } from 'commander';

import { findCity, listCities, saveCity } from '../../admin/cities';
import { checked, cityInputSchema, codeOf } from '../../admin/inputs';
import { inOrganization, orgCommand, type OrgOption } from '../context';
import { printTable } from '../print-table';
import { addOrChange, type Verb } from '../verbs';

const save =
  (verb: Verb) =>
  (code: string, options: OrgOption): Promise<void> =>
    addOrChange(verb, `city ${codeOf(code)}`, options, {
      find: (writer, orgId) => findCity(writer, orgId, codeOf(code)),
      save: (writer, orgId) => saveCity(writer, orgId, checked(cityInputSchema, { code, ...options })),
    });

export function addCityCommands(program: Command): void {
  const city = program.command('city').description('add, change and list cities');

  orgCommand(city, 'add <code>', 'add a city').requiredOption('--name <name>', 'its name').action(save('add'));
  orgCommand(city, 'change <code>', 'rename a city').requiredOption('--name <name>', 'its name').action(save('change'));

  orgCommand(city, 'list', 'list the cities').action((options: OrgOption) =>
    inOrganization(options, async (db, org) => {
      const rows = (await listCities(db, org.id)).map(({ code, name }) => [code, name]);
      printTable(['Code', 'Name'], rows);
    }),
  );
}
