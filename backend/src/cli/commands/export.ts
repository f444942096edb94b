import { createWriteStream } from 'node:fs';
import { pipeline } from 'node:stream/promises';

import { dateField } from '@waybills/domain';
import { Argument, type Command } from 'commander';
import * as z from 'zod';

import { listBranches } from '../../admin/branches';
import { exportWaybills } from '../../admin/export-waybills';
import { checked, codeOf } from '../../admin/inputs';
import { Mistake } from '../../admin/mistake';
import { inOrganization, orgCommand, type OrgOption } from '../context';

type ExportOptions = OrgOption & { branch?: string; output?: string };

const datesSchema = z
  .object({ from: dateField, to: dateField })
  .refine(({ from, to }) => from <= to, { path: ['to'], error: 'Must not be before --from' });

function exportFile(_kind: 'waybills', { branch, output, ...options }: ExportOptions): Promise<void> {
  const dates = checked(datesSchema, options);
  return inOrganization(options, async (db, { id: orgId }) => {
    const branches = (await listBranches(db, orgId)).filter(({ code }) => !branch || code === codeOf(branch));
    if (branches.length === 0) throw new Mistake(`No branch has the code ${branch}.`);
    const target = output ? createWriteStream(output, { flags: 'wx', mode: 0o600 }) : process.stdout;
    await pipeline(exportWaybills(db, { orgId, branches, ...dates }), target);
  });
}

export function addExportCommand(program: Command): void {
  orgCommand(program, 'export', 'write the waybills of a date range as CSV')
    .addArgument(new Argument('<kind>', 'what to export').choices(['waybills']))
    .requiredOption('--from <date>', 'the first waybill date, as YYYY-MM-DD')
    .requiredOption('--to <date>', 'the last waybill date')
    .option('--branch <code>', 'one branch only')
    .option('--output <file>', 'a new file to write (default: standard output)')
    .action(exportFile);
}
