import { formatDecimal, parseDecimal, tooLarge, type Parsed, type Scale } from './decimal';
import { LIMITS } from './limits';
import { plainText } from './text';

export const WEIGHT: Scale = { places: 2, maxUnits: LIMITS.weightHundredths };
export const VOLUME: Scale = { places: 3, maxUnits: LIMITS.volumeThousandths };
export const PACKAGES: Scale = { places: 0, maxUnits: LIMITS.packages };

/** A weight or volume in whole hundredths or thousandths, for exact sums. */
export function unitsOf(measure: number | null, scale: Scale): number {
  return Math.round((measure ?? 0) * 10 ** scale.places);
}

export function measureOf(units: number, scale: Scale): number {
  return units / 10 ** scale.places;
}

/** A blank weight or volume is not measured, which is not the same as zero. */
export function parseMeasure(text: string, scale: Scale): Parsed<number | null> {
  if (text.trim() === '') return { ok: true, value: null };
  const parsed = parseDecimal(text, scale);
  return parsed.ok ? { ok: true, value: measureOf(parsed.value, scale) } : parsed;
}

export function parsePackages(text: string): Parsed<number> {
  const digits = plainText(text);
  if (!/^\d*$/.test(digits)) return { ok: false, problem: 'Use a whole number, like 12' };
  const value = Number(digits);
  return value > PACKAGES.maxUnits ? { ok: false, problem: tooLarge(PACKAGES) } : { ok: true, value };
}

/** Without grouping or trailing zeros, so that it reads one way only: `1234.5`. */
export function formatMeasure(measure: number, scale: Scale): string {
  return formatDecimal(unitsOf(measure, scale), scale, '').replace(/\.0*$|(\.\d*?)0+$/, '$1');
}

export type CargoSums = { packages: number; weightKg: number; volumeM3: number };

type Measured = { packages: number; weightKg: number | null; volumeM3: number | null };

export function sumCargo(lines: readonly Measured[]): CargoSums {
  const sum = (amountOf: (line: Measured) => number): number =>
    lines.reduce((total, line) => total + amountOf(line), 0);
  return {
    packages: sum((line) => line.packages),
    weightKg: measureOf(
      sum((line) => unitsOf(line.weightKg, WEIGHT)),
      WEIGHT,
    ),
    volumeM3: measureOf(
      sum((line) => unitsOf(line.volumeM3, VOLUME)),
      VOLUME,
    ),
  };
}
