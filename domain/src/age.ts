import { plural } from './words';

const UNITS = [
  ['day', 86_400_000],
  ['hour', 3_600_000],
  ['minute', 60_000],
] as const;

/** A cache's age in its largest whole unit. A clock that was set back reads as no age at all. */
export function formatAge(elapsedMs: number): string {
  const [unit, ms] = UNITS.find(([, length]) => elapsedMs >= length) ?? [];
  if (!ms) return 'just now';
  return `${plural(Math.floor(elapsedMs / ms), unit)} ago`;
}
