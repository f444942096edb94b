import type { Command } from 'commander';
import * as z from 'zod';

import { checked, nameField } from '../../admin/inputs';
import { createServiceKey, listServiceKeys, revokeServiceKey } from '../../admin/service-keys';
import { inOrganization, orgCommand, type OrgOption } from '../context';
import { printTable } from '../print-table';

const keyInputSchema = z.object({ name: nameField });

export function addKeyCommands(program: Command): void {
  const key = program.command('key').description('make, list and revoke the wider system’s service keys');

  orgCommand(key, 'create <name>', 'make a key; the history of a waybill that it locks shows its name').action(
    (name: string, options: OrgOption) =>
      inOrganization(options, async (db, org) => {
        const input = checked(keyInputSchema, { name });
        // The key stands alone on standard output, for a script to take.
        console.log(await db.write((writer) => createServiceKey(writer, org.id, input.name)));
        console.error('Keep this key safe. It cannot be shown again.');
      }),
  );

  orgCommand(key, 'revoke <name>', 'refuse a key from its next request on').action((name: string, options: OrgOption) =>
    inOrganization(options, async (db, org) => {
      await db.write((writer) => revokeServiceKey(writer, org.id, name));
      console.log(`Revoked ${name}.`);
    }),
  );

  orgCommand(key, 'list', 'list the keys').action((options: OrgOption) =>
    inOrganization(options, async (db, org) => {
      const keys = await listServiceKeys(db, org.id);
      const rows = keys.map(({ name, createdAt, revokedAt }) => [name, createdAt, revokedAt ?? '']);
      printTable(['Name', 'Made', 'Revoked'], rows);
    }),
  );
}
