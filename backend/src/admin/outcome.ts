/** What saving a record did. Saving the same again changes nothing, so every save is safe to repeat. */
export type Outcome = 'added' | 'changed' | 'unchanged';

export type Saved<Stored> = { outcome: Outcome; record: Stored };

export function outcomeOf<Stored extends object>(stored: Stored | undefined, record: Stored): Outcome {
  if (!stored) return 'added';
  return (Object.keys(record) as (keyof Stored)[]).every((key) => stored[key] === record[key])
    ? 'unchanged'
    : 'changed';
}
