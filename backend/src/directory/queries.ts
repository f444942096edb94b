import { LIMITS, type Branch, type City, type Page, type Profile } from '@waybills/domain';
import { sql, type Expression, type SqlBool } from 'kysely';
import * as z from 'zod';

import { branchIdsOf, orgIdsOf } from '../auth/access';
import type { Caller } from '../auth/caller';
import { oneOf, type Reader } from '../db';
import { pageOf, readCursor, positionText, type Paging } from '../http/paging';

export async function profileOf(db: Reader, caller: Caller): Promise<Profile> {
  const organizations = await db.sql
    .selectFrom('organizations')
    .selectAll()
    .where(oneOf('id', orgIdsOf(caller)))
    .orderBy('id')
    .execute();
  return { ...caller, organizations };
}

/** These lists are short and wanted whole, so their pages are as large as allowed. */
function listByCode<Row extends City>(
  db: Reader,
  table: 'branches' | 'cities',
  visible: Expression<SqlBool>,
  { cursor, limit = LIMITS.pageRows }: Paging,
): Promise<Page<Row>> {
  const [lastCode, lastId] = readCursor(cursor, z.tuple([positionText, positionText])) ?? ['', ''];
  const query = db.sql
    .selectFrom(table)
    .selectAll()
    .where(visible)
    .where(sql<boolean>`(code, id) > (${lastCode}, ${lastId})`)
    .orderBy('code')
    .orderBy('id')
    .$castTo<Row>();
  return pageOf(
    { limit },
    (rows) => query.limit(rows).execute(),
    ({ code, id }) => [code, id],
  );
}

export function listBranches(db: Reader, caller: Caller, paging: Paging): Promise<Page<Branch>> {
  return listByCode(db, 'branches', oneOf('id', branchIdsOf(caller)), paging);
}

export function listCities(db: Reader, caller: Caller, paging: Paging): Promise<Page<City>> {
  return listByCode(db, 'cities', oneOf('orgId', orgIdsOf(caller)), paging);
}
