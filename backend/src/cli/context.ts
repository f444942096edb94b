import { existsSync } from 'node:fs';

import { foldText, type Organization } from '@waybills/domain';
import { Option, type Command } from 'commander';

import { Mistake } from '../admin/mistake';
import { listOrganizations } from '../admin/organizations';
import { openDatabase, type Database } from '../db';
import { databaseLocation } from './settings';

export type OrgOption = { org?: string };

export const SET_UP_FIRST = 'No organisation is set up yet. Run “waybills init --help” to see how.';

/** Only `init` and `serve` create a database: a mistyped folder must not pass for an empty company. */
export async function withDatabase(work: (db: Database) => Promise<void>, { create = false } = {}): Promise<void> {
  const location = databaseLocation();
  if (!create && 'file' in location && !existsSync(location.file)) {
    throw new Mistake(`There is no database at ${location.file}. Run “waybills init”, or set WAYBILLS_DATA_DIR.`);
  }
  const db = await openDatabase(location);
  await work(db).finally(() => db.close());
}

/** A subcommand that acts in one organisation. */
export function orgCommand(parent: Command, usage: string, description: string): Command {
  const org = new Option('--org <name>', 'the organisation, when there are several').env('WAYBILLS_ORG');
  return parent.command(usage).description(description).addOption(org);
}

function chooseOrganization(all: Organization[], wanted: string | undefined): Organization {
  if (all.length === 0) throw new Mistake(SET_UP_FIRST);
  const [chosen, another] = wanted
    ? all.filter(({ id, name }) => id === wanted || foldText(name) === foldText(wanted))
    : all;
  if (chosen && !another) return chosen;
  throw new Mistake(`Choose the organisation with --org: ${all.map(({ name }) => `“${name}”`).join(' or ')}.`);
}

export function inOrganization(
  { org }: OrgOption,
  work: (db: Database, organization: Organization) => Promise<void>,
): Promise<void> {
  return withDatabase(async (db) => work(db, chooseOrganization(await listOrganizations(db), org)));
}
