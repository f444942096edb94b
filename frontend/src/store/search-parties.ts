import { weakMapMemoize } from '@reduxjs/toolkit';
import { matchesSearch, searchKeys, searchTerms, type Party } from '@waybills/domain';

type Searched = Pick<Party, 'name' | 'contact' | 'phone'>;

export const partySearchKeys = weakMapMemoize(({ name, contact, phone }: Searched) =>
  searchKeys([name, contact], [phone]),
);

/** The first `limit` items whose party has the text in its name, contact or phone. An item with no party is left out. */
export function searchParties<Item>(
  items: readonly Item[],
  partyOf: (item: Item) => Searched | null,
  typed: string,
  limit: number,
): Item[] {
  const terms = searchTerms(typed);
  const found: Item[] = [];
  for (const item of items) {
    if (found.length >= limit) break;
    const party = partyOf(item);
    if (party && (terms.text === '' || matchesSearch(partySearchKeys(party), terms))) found.push(item);
  }
  return found;
}
