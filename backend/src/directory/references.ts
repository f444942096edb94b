import { invalid, Refused } from '@waybills/domain';
import { sql } from 'kysely';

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
const selectUnknown = prepared((db, record: Slots<Referring>) =>
  FIELDS.map((field) => {
    const named = db
      .selectFrom(TABLES[REFERENCES[field]])
      .select('id')
      .where('id', '=', record[field].$castTo<string>())
      .where('orgId', '=', record.orgId);
    return db
      .selectNoFrom(sql.lit(field).as('field'))
      .where(sql<boolean>`cast(${record[field]} as text) is not null and not exists ${named}`);
  }).reduce((all, one) => all.unionAll(one)),
);

/** Refuses a waybill or party that names a city or party which its organisation does not have. */
export async function checkReferences(reader: Reader, record: Referring): Promise<void> {
  const unknown = await selectUnknown(reader, record, { expectsNone: true });
  if (unknown.length === 0) return;
  throw new Refused(invalid(Object.fromEntries(unknown.map(({ field }) => [field, `No such ${REFERENCES[field]}`]))));
}
