import { randomUUID } from 'node:crypto';

import { foldText, invalid, Refused, type City } from '@waybills/domain';

import type { Reader, Writer } from '../db';
import { codeOf, type CityInput } from './inputs';
import { outcomeOf, type Saved } from './outcome';

export function listCities({ sql }: Reader, orgId: string): Promise<City[]> {
  return sql.selectFrom('cities').selectAll().where('orgId', '=', orgId).orderBy('code').execute();
}

export function findCity({ sql }: Reader, orgId: string, code: string): Promise<City | undefined> {
  return sql.selectFrom('cities').selectAll().where('orgId', '=', orgId).where('code', '=', code).executeTakeFirst();
}

/** Looks cities up as people write them: by code, or else by a name that only one city has. */
export async function cityFinder(reader: Reader, orgId: string): Promise<(typed: string) => City> {
  const cities = await listCities(reader, orgId);
  const byCode = new Map(cities.map((city) => [city.code, [city]]));
  const byName = new Map<string, City[]>();
  for (const city of cities) byName.set(foldText(city.name), [...(byName.get(foldText(city.name)) ?? []), city]);

  return (typed) => {
    const found = byCode.get(codeOf(typed)) ?? byName.get(foldText(typed));
    if (found?.length === 1) return found[0]!;
    const city = found
      ? `Several cities are called “${typed}”. Use a code: ${found.map(({ code }) => code).join(' or ')}`
      : `No city has the code or name “${typed}”. Add the city first`;
    throw new Refused(invalid({ city }));
  };
}

export async function saveCity(writer: Writer, orgId: string, input: CityInput): Promise<Saved<City>> {
  const stored = await findCity(writer, orgId, input.code);
  const record = { id: stored?.id ?? randomUUID(), orgId, ...input };
  await writer.sql
    .insertInto('cities')
    .values(record)
    .onConflict((conflict) => conflict.column('id').doUpdateSet({ name: record.name }))
    .execute();
  return { outcome: outcomeOf(stored, record), record };
}
