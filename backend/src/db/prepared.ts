import { sql, type Compilable, type CompiledQuery, type Kysely, type RawBuilder } from 'kysely';

import type { Tables } from './tables';
import type { Engine, Hint, Reader } from './types';

class Slot {
  constructor(readonly name: string) {}
}

export type Slots<Values> = { [Name in keyof Values]-?: RawBuilder<Values[Name]> };

const slots = new Proxy({}, { get: (_, name: string) => sql.val(new Slot(name)) });

/**
 * A query that is built and compiled once per engine, for the paths that every request takes: building one costs
 * several times as much as SQLite takes to run it. `build` gets a slot for each of the values given at run time.
 */
export function prepared<Values, Row>(
  build: (db: Kysely<Tables>, slots: Slots<Values>, engine: Engine) => Compilable<Row>,
): (reader: Reader, values: Values, hint?: Hint) => Promise<Row[]> {
  const compiled: Partial<Record<Engine, CompiledQuery<Row>>> = {};
  return (reader, values, hint) => {
    const query = (compiled[reader.engine] ??= build(reader.sql, slots as Slots<Values>, reader.engine).compile());
    const parameters: unknown[] = [];
    for (const value of query.parameters) {
      parameters.push(value instanceof Slot ? values[value.name as keyof Values] : value);
    }
    return reader.run(query, parameters, hint) as Promise<Row[]>;
  };
}

/** The slots of these names, as the values of an insert or update. */
export function slotsOf<Values, Name extends keyof Values>(
  all: Slots<Values>,
  names: readonly Name[],
): Pick<Slots<Values>, Name> {
  return Object.fromEntries(names.map((name) => [name, all[name]])) as Pick<Slots<Values>, Name>;
}
