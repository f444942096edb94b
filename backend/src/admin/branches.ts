import { randomUUID } from 'node:crypto';

import type { Branch } from '@waybills/domain';

import type { Reader, Writer } from '../db';
import { cityFinder } from './cities';
import type { BranchInput } from './inputs';
import { outcomeOf, type Saved } from './outcome';

export function listBranches({ sql }: Reader, orgId: string): Promise<Branch[]> {
  return sql.selectFrom('branches').selectAll().where('orgId', '=', orgId).orderBy('code').execute();
}

export function findBranch({ sql }: Reader, orgId: string, code: string): Promise<Branch | undefined> {
  return sql.selectFrom('branches').selectAll().where('orgId', '=', orgId).where('code', '=', code).executeTakeFirst();
}

/** A branch is known by its code, which is printed in its waybill numbers and so never changes. */
export async function saveBranch(
  writer: Writer,
  orgId: string,
  { code, name, city }: BranchInput,
): Promise<Saved<Branch>> {
  const cityId = (await cityFinder(writer, orgId))(city).id;
  const stored = await findBranch(writer, orgId, code);
  const record = { id: stored?.id ?? randomUUID(), orgId, code, name, cityId };
  await writer.sql
    .insertInto('branches')
    .values(record)
    .onConflict((conflict) => conflict.column('id').doUpdateSet({ name, cityId }))
    .execute();
  return { outcome: outcomeOf(stored, record), record };
}
