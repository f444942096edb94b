import { sql, type RawBuilder } from 'kysely';

import type { Engine, Slots } from '../../db';
import type { Filter } from './types';

const POSITION_OF = { sqlite: sql`instr`, postgres: sql`strpos` };

/** The domain's `matchesSearch` in SQL, within a status. */
export function matching({ status, text, digits }: Filter | Slots<Filter>, engine: Engine): RawBuilder<boolean> {
  const position = POSITION_OF[engine];
  return sql`status = coalesce(${status}, status)
    and (${position}(search_text, ${text}) > 0 or ${position}(search_digits, ${digits}) > 0)`;
}
