import { invalid, Refused, type Problems } from '@waybills/domain';

import { prepared, type Reader } from '../db';

type Referenced = 'city' | 'party';

const finder = (
  table: 'cities' | 'parties',
): ((reader: Reader, values: { id: string; orgId: string }) => Promise<unknown[]>) =>
  prepared((db, { id, orgId }) => db.selectFrom(table).select('id').where('id', '=', id).where('orgId', '=', orgId));

// A deleted party is still found: a device may have picked it before it heard of the deletion.
const FIND = { city: finder('cities'), party: finder('parties') };

/** Refuses a record whose `fields` name a city or party that its organisation does not have. */
export async function checkReferences<Field extends string>(
  reader: Reader,
  record: { orgId: string } & Record<NoInfer<Field>, string | null>,
  fields: Record<Field, Referenced>,
): Promise<void> {
  const problems: Problems = {};
  for (const field in fields) {
    const id = record[field];
    if (id === null) continue;
    const [found] = await FIND[fields[field]](reader, { id, orgId: record.orgId });
    if (!found) problems[field] = `No such ${fields[field]}`;
  }
  if (Object.keys(problems).length > 0) throw new Refused(invalid(problems));
}
