import type { Side } from './merge';
import { PARTY_FIELDS, type PartyField, type PartyState } from './party';

/** Two copies of a party and the one that both came from. */
export type PartyFork = { start: PartyState | null } & Record<Side, PartyState>;

export type PartyChoices = Partial<Record<PartyField, Side>>;

/** Where the copies differ, each with the side to take: unless the user chooses otherwise, whoever changed it. */
export function partyDifferences(
  { start, mine, theirs }: PartyFork,
  choices: PartyChoices,
): { field: PartyField; side: Side }[] {
  return PARTY_FIELDS.filter((field) => mine[field] !== theirs[field]).map((field) => ({
    field,
    side: choices[field] ?? (start?.[field] === mine[field] ? 'theirs' : 'mine'),
  }));
}

export function mergeParty(fork: PartyFork, choices: PartyChoices): PartyState {
  const taken = partyDifferences(fork, choices).map(({ field, side }) => [field, fork[side][field]]);
  return { ...fork.theirs, ...Object.fromEntries(taken) };
}
