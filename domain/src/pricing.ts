import { unitsOf, VOLUME, WEIGHT, type CargoSums } from './measures';
import type { Cents } from './money';

export type UnitPrice = { per: 'kg' | 'm³' | 'package'; cents: Cents };

/** The freight for one of each measure that the cargo has, to the nearest cent. It is shown, never stored. */
export function unitPrices(freightCents: Cents, { weightKg, volumeM3, packages }: CargoSums): UnitPrice[] {
  const measures = [
    { per: 'kg', units: unitsOf(weightKg, WEIGHT), places: WEIGHT.places },
    { per: 'm³', units: unitsOf(volumeM3, VOLUME), places: VOLUME.places },
    { per: 'package', units: packages, places: 0 },
  ] as const;
  return measures
    .filter(({ units }) => freightCents > 0 && units > 0)
    .map(({ per, units, places }) => ({ per, cents: Math.round((freightCents * 10 ** places) / units) }));
}
