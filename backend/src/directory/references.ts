import { invalid, Refused } from '@waybills/domain';

import { prepared, type Reader, type Slots } from '../db';

/** The fields by which records name cities and parties. */
const REFERENCES = {
  originCityId: 'city',
  destCityId: 'city',
  consignorId: 'party',
  consigneeId: 'party',
  cityId: 'city',
} as const;
const TABLES = { city: 'cities', party: 'parties' } as const;

type Field = keyof typeof REFERENCES;
type Referring = { orgId: string } & Partial<Record<Field, string | null>>;

const FIELDS = Object.keys(REFERENCES) as Field[];

// A deleted party is still found: a device may have picked it before it heard of the deletion.
const selectOwners = prepared((db, record: Slots<Referring>) =>
  db.selectNoFrom(
    FIELDS.map((field) =>
      db
        .selectFrom(TABLES[REFERENCES[field]])
        .select('orgId')
        .where('id', '=', record[field].$castTo<string>())
        .as(field),
    ),
  ),
);

/** Refuses a waybill or party that names a city or party which its organisation does not have. */
export async function checkReferences(reader: Reader, record: Referring): Promise<void> {
  const [owners] = await selectOwners(reader, record);
  const unknown = FIELDS.filter((field) => record[field] && owners![field] !== record.orgId);
  if (unknown.length === 0) return;
  throw new Refused(invalid(Object.fromEntries(unknown.map((field) => [field, `No such ${REFERENCES[field]}`]))));
}
