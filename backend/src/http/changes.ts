import { sql, type Expression, type SqlBool } from 'kysely';
import * as z from 'zod';

import { instantOf } from '../db';
import { positionText, readCursor } from './paging';

type Changed = { updatedAt: string; id: string };

const positionSchema = z.tuple([positionText, positionText]);

export const changePosition = ({ updatedAt, id }: Changed): [string, string] => [updatedAt, id];

/** The rows still to come in a walk by `(updatedAt, id)`. A cursor already lies past `updatedSince`. */
export function changedAfter({
  cursor,
  updatedSince,
}: {
  cursor?: string;
  updatedSince?: string;
}): Expression<SqlBool> {
  const position = readCursor(cursor, positionSchema);
  if (position) return sql`(updated_at, id) > (${position[0]}, ${position[1]})`;
  return sql`updated_at > ${updatedSince ? instantOf(Date.parse(updatedSince)) : ''}`;
}
