import { DEFAULT_PAGE_ROWS, type Page, type WaybillStatus } from '@waybills/domain';
import { sql, type Expression, type RawBuilder, type SqlBool } from 'kysely';
import * as z from 'zod';

import { prepared, type Engine, type Reader, type Slots } from '../db';
import { cursorOf, readCursor, type Paging } from '../http/paging';
import { seqsOfBranch } from './rows';

/** A page whose waybills are as they are stored: JSON, separated by commas. */
export type StoredPage = { documents: Uint8Array | string; nextCursor: string | null };

/** At most `limit` rows, from the newest that is older than `before`. */
export type Span = { before: number; limit: number };

export type PageQuery<Values> = (reader: Reader, values: Values, paging: Paging) => Promise<StoredPage>;

type Packed = { found: number; last: number; documents: StoredPage['documents'] | null };

const seqSchema = z.int();

// Decoding fifty documents and encoding them again takes twice as long as finding them, so SQLite gives bytes.
const JOINED = {
  sqlite: sql`cast(group_concat(document) as blob)`,
  postgres: sql`string_agg(document, ',' order by seq desc)`,
};

/** SQLite plans a statement anew whenever its limit is a bare parameter. */
export const limitOf = ({ limit }: Slots<Span>): Expression<number> => sql`cast(${limit} as integer)`;

/** The `seq` of a branch's newest waybills in a span that have the status, if one is given, and meet a condition. */
export function newestOfBranch(
  engine: Engine,
  span: Slots<Span & { branchId: string }>,
  status: Expression<WaybillStatus | null>,
  condition: Expression<SqlBool> = sql`true`,
): RawBuilder<unknown> {
  return seqsOfBranch(
    engine,
    span.branchId,
    (each) => sql`coalesce(${status}, ${each}) = ${each} and seq < ${span.before} and ${condition}`,
    sql`order by seq desc limit ${limitOf(span)}`,
  );
}

/**
 * A prepared query for pages of waybills, newest first. `find` selects the `seq` of those in a span, and may add older
 * ones. The span is one row longer than the page, which tells whether another follows.
 */
export function newestFirst<Values>(
  find: (slots: Slots<Values> & Slots<Span>, engine: Engine) => Expression<unknown>,
): PageQuery<Values> {
  const selectPage = prepared<Values & Span, Packed>((db, all, engine) => {
    const slots = all as Slots<Values> & Slots<Span>;
    const page = sql<Packed>`
      with found as materialized (select seq from ${find(slots, engine)} as seqs)
      select (select count(*) from found) as found, min(seq) as last, ${JOINED[engine]} as documents from (
        select seq, document from waybills
        where seq in (select seq from found order by seq desc limit ${limitOf(slots)} - 1)
        order by seq desc
      ) as page`;
    return { compile: () => page.compile(db) };
  });

  return async (reader, values, { cursor, limit = DEFAULT_PAGE_ROWS }) => {
    const before = readCursor(cursor, seqSchema) ?? Number.MAX_SAFE_INTEGER;
    const [page] = await selectPage(reader, { ...values, before, limit: limit + 1 }, { isLong: true });
    return { documents: page!.documents ?? '', nextCursor: page!.found > limit ? cursorOf(page!.last) : null };
  };
}

export function storedPageOf({ items, nextCursor }: Page<{ document: string }>): StoredPage {
  return { documents: items.map(({ document }) => document).join(), nextCursor };
}
