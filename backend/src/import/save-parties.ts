import { randomUUID } from 'node:crypto';

import { afterPartySave, foldText, phoneDigits, sameParty, type Party, type PartyContent } from '@waybills/domain';

import type { Outcome } from '../admin/outcome';
import type { Writer } from '../db';
import { partyOf, partyRowOf } from '../parties/rows';
import type { Records } from './importer';

const ROWS_A_STATEMENT = 500;

/** Many customers share a name, so the phone tells them apart, or the place where there is no phone. */
export function partyKey({ type, name, phone, cityId, address }: PartyContent): string {
  return [type, foldText(name), phone ? phoneDigits(phone) : `${cityId} ${foldText(address ?? '')}`].join('\n');
}

async function storeParties({ sql }: Writer, parties: Party[]): Promise<void> {
  await sql
    .insertInto('parties')
    .values(parties.map(partyRowOf))
    .onConflict((conflict) =>
      conflict.column('id').doUpdateSet(({ ref }) => ({
        name: ref('excluded.name'),
        contact: ref('excluded.contact'),
        phone: ref('excluded.phone'),
        cityId: ref('excluded.cityId'),
        address: ref('excluded.address'),
        updatedAt: ref('excluded.updatedAt'),
        version: ref('excluded.version'),
      })),
    )
    .execute();
}

/** The parties that this write has not yet changed, a page at a time. Live ones come first, to be matched first. */
async function* storedParties({ sql, at }: Writer, orgId: string): AsyncGenerator<Party> {
  for (const deleted of [0, 1] as const) {
    let last: { updatedAt: string; id: string } | undefined = { updatedAt: '', id: '' };
    while (last) {
      const { updatedAt, id }: { updatedAt: string; id: string } = last;
      const rows = await sql
        .selectFrom('parties')
        .selectAll()
        .where('orgId', '=', orgId)
        .where('deleted', '=', deleted)
        .where((row) => row(row.refTuple('updatedAt', 'id'), '>', row.tuple(updatedAt, id)))
        .where('updatedAt', '<', at)
        .orderBy('updatedAt')
        .orderBy('id')
        .limit(ROWS_A_STATEMENT)
        .execute();
      yield* rows.map(partyOf);
      last = rows[ROWS_A_STATEMENT - 1];
    }
  }
}

/** Passes the stored parties by the file's, so that only the file is held in memory. What none matches is new. */
export async function* saveParties(
  writer: Writer,
  orgId: string,
  records: Records<PartyContent>,
): AsyncGenerator<Outcome> {
  const waiting: Party[] = [];

  async function save(content: PartyContent, stored?: Party): Promise<Outcome> {
    const party = afterPartySave(
      {
        ...content,
        contact: content.contact ?? stored?.contact ?? null,
        cityId: content.cityId ?? stored?.cityId ?? null,
        address: content.address ?? stored?.address ?? null,
        deleted: false,
        version: stored?.version ?? 0,
      },
      { id: stored?.id ?? randomUUID(), orgId, at: writer.at },
    );
    // What a supervisor deleted stays deleted.
    if (stored && (stored.deleted || sameParty(stored, party))) return 'unchanged';
    if (waiting.push(party) === ROWS_A_STATEMENT) await storeParties(writer, waiting.splice(0));
    return stored ? 'changed' : 'added';
  }

  const unmatched = new Map(records);
  for await (const stored of storedParties(writer, orgId)) {
    const key = partyKey(stored);
    const record = unmatched.get(key);
    unmatched.delete(key);
    if (record) yield await save(record.input, stored);
  }
  for (const { input } of unmatched.values()) yield await save(input);
  if (waiting.length > 0) await storeParties(writer, waiting);
}
