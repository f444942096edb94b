import { CamelCasePlugin, Kysely, type Dialect } from 'kysely';

import type { Tables } from './tables';

export function builderFor(dialect: Dialect): Kysely<Tables> {
  return new Kysely<Tables>({ dialect, plugins: [new CamelCasePlugin()] });
}
