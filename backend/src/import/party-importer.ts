import { randomUUID } from 'node:crypto';

import {
  afterPartySave,
  foldText,
  invalid,
  partyContentSchema,
  phoneDigits,
  problemsOf,
  Refused,
  sameParty,
  type Party,
  type PartyContent,
  type Problems,
} from '@waybills/domain';

import { cityFinder } from '../admin/cities';
import type { Writer } from '../db';
import { partyOf, partyRowOf } from '../parties/rows';
import type { Importer, Saver } from './importer';

const ROWS_A_STATEMENT = 500;

const TYPE_WORDS = new Map([
  ...['shipper', 'sender', '发货人', '托运人'].map((word) => [word, 'consignor'] as const),
  ...['receiver', 'recipient', '收货人'].map((word) => [word, 'consignee'] as const),
]);

/** `1.38E+10` has lost digits, and `13800138000.00` would gain two. */
const TURNED_INTO_NUMBER = /^\d([.,]\d+)?e[+-]?\d+$|^\d{7,}[.,]0{1,2}$/i;

/** Many customers share a name, so the phone tells them apart, or the place where there is no phone. */
function keyOf({ type, name, phone, cityId, address }: PartyContent): string {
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

async function partySaver(writer: Writer, orgId: string): Promise<Saver<PartyContent>> {
  // Deleted parties come first, so that a live one with the same key takes the place in the map.
  const rows = await writer.sql
    .selectFrom('parties')
    .selectAll()
    .where('orgId', '=', orgId)
    .orderBy('deleted', 'desc')
    .execute();
  const storedByKey = new Map(rows.map((row) => [keyOf(row), row]));
  const waiting: Party[] = [];

  const flush = async (): Promise<void> => {
    if (waiting.length > 0) await storeParties(writer, waiting.splice(0));
  };

  return {
    async save(content) {
      const row = storedByKey.get(keyOf(content));
      const stored = row && partyOf(row);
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
      if (waiting.push(party) === ROWS_A_STATEMENT) await flush();
      return stored ? 'changed' : 'added';
    },
    finish: flush,
  };
}

export const partyImporter: Importer<'type' | 'name' | 'contact' | 'phone' | 'city' | 'address', PartyContent> = {
  columns: {
    type: { required: true, otherNames: ['party type', '类型'] },
    name: { required: true, otherNames: ['party name', 'company', '名称'] },
    contact: { otherNames: ['contact name', 'contact person', '联系人'] },
    phone: { otherNames: ['phone number', 'telephone', 'tel', 'mobile', '电话', '手机'] },
    city: { otherNames: ['city code', 'city name', '城市'] },
    address: { otherNames: ['地址'] },
  },
  async reader(db, orgId) {
    const findCity = await cityFinder(db, orgId);
    return ({ type = '', city, ...cells }) => {
      const parsed = partyContentSchema.safeParse({ ...cells, type: TYPE_WORDS.get(foldText(type)) ?? foldText(type) });
      const problems: Problems = parsed.success ? {} : problemsOf(parsed.error);
      if (TURNED_INTO_NUMBER.test(cells.phone ?? '')) {
        problems.phone = `A spreadsheet made the number ${cells.phone} of it. Format the column as text and retype it`;
      }
      if (!parsed.success || problems.phone) throw new Refused(invalid(problems));
      return { ...parsed.data, cityId: city ? findCity(city).id : null };
    };
  },
  keyOf,
  keyWords: 'type, name and phone',
  saver: partySaver,
};
