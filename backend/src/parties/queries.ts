import type { Page, Party, PartyQuery } from '@waybills/domain';

import { orgAccess, orgIdsOf } from '../auth/access';
import type { Caller } from '../auth/caller';
import { oneOf, type Reader } from '../db';
import { changedAfter, changePosition } from '../http/changes';
import { pageOf } from '../http/paging';
import { partyOf } from './rows';

export function listParties({ sql }: Reader, caller: Caller, query: PartyQuery): Promise<Page<Party>> {
  const orgIds = query.orgId ? [orgAccess(caller, query.orgId, 'organisation').orgId] : orgIdsOf(caller);
  const changed = sql
    .selectFrom('parties')
    .selectAll()
    .where(oneOf('orgId', orgIds))
    .where(changedAfter(query))
    .orderBy('updatedAt')
    .orderBy('id');
  return pageOf(query, async (rows) => (await changed.limit(rows).execute()).map(partyOf), changePosition);
}

export async function findParty({ sql }: Reader, id: string): Promise<Party | null> {
  const row = await sql.selectFrom('parties').selectAll().where('id', '=', id).executeTakeFirst();
  return row ? partyOf(row) : null;
}
