import { sql, type RawBuilder } from 'kysely';

import type { Engine, Slots } from '../../db';
import type { Filter } from './types';

const POSITION_OF = { sqlite: sql`instr`, postgres: sql`strpos` };

/** The domain's `matchesSearch` in SQL, within a branch and status. An index only says where to look; this decides. */
export function matching(
  engine: Engine,
  { branchId, status, text, digits }: Filter | Slots<Filter>,
): RawBuilder<boolean> {
  const position = POSITION_OF[engine];
  return sql`branch_id = ${branchId} and status = coalesce(${status}, status)
    and (${position}(search_text, ${text}) > 0 or ${position}(search_digits, ${digits}) > 0)`;
}
