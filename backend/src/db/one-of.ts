import { sql, type Expression, type SqlBool } from 'kysely';

/** `in`, for a list that may be empty: PostgreSQL cannot parse `in ()`. */
export function oneOf(column: string, values: readonly string[]): Expression<SqlBool> {
  return values.length > 0 ? sql`${sql.ref(column)} in (${sql.join(values)})` : sql`false`;
}
