import { randomUUID } from 'node:crypto';

import { foldText, invalid, Refused, type Organization } from '@waybills/domain';

import type { Reader, Writer } from '../db';
import type { OrganizationInput } from './inputs';

export function listOrganizations({ sql }: Reader): Promise<Organization[]> {
  return sql.selectFrom('organizations').selectAll().orderBy('name').execute();
}

/** Commands choose an organisation by its name, so no two share one. Without an id, it is a new one. */
export async function saveOrganization(
  writer: Writer,
  input: OrganizationInput,
  id: string = randomUUID(),
): Promise<Organization> {
  const all = await listOrganizations(writer);
  if (all.some((other) => other.id !== id && foldText(other.name) === foldText(input.name))) {
    throw new Refused(invalid({ name: `There is already an organisation called “${input.name}”` }));
  }
  await writer.sql
    .insertInto('organizations')
    .values({ id, ...input })
    .onConflict((conflict) => conflict.column('id').doUpdateSet(input))
    .execute();
  return { id, ...input };
}
