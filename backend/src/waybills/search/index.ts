import type { Expression, SqlBool } from 'kysely';

import type { Engine, Slots } from '../../db';
import { newestFirst, type PageQuery, type Span } from '../pages';
import { postgresIndex } from './postgres-index';
import { sqliteIndex } from './sqlite-index';
import type { Lookup, SearchIndex } from './types';

export const SEARCH_INDEX: Record<Engine, SearchIndex> = { sqlite: sqliteIndex, postgres: postgresIndex };

/** A query for pages of the waybills that meet a condition. The index only says where to look; the condition decides. */
export function foundByIndex<Values>(
  condition: (slots: Slots<Values>, engine: Engine) => Expression<SqlBool>,
): PageQuery<Values & Lookup> {
  return newestFirst<Values & Lookup>((slots, engine) =>
    SEARCH_INDEX[engine].select(slots as Slots<Span & Lookup>, condition(slots as Slots<Values>, engine)),
  );
}

export * from './matching';
export * from './tokens';
export type * from './types';
