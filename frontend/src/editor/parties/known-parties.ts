import { createSelector } from '@reduxjs/toolkit';
import { dotted, type City, type Party, type PartyType, type Waybill } from '@waybills/domain';

import { searchParties } from '@/src/store/search-parties';
import { selectParties } from '@/src/store/select-parties';
import type { State } from '@/src/store/store';

import { selectPastWaybills } from '../past-waybills';

/** Someone from the address book or a past waybill. `id` is set when they are in the book. */
export type KnownParty = Pick<Party, 'name' | 'contact' | 'phone' | 'address' | 'cityId'> & { id: string | null };

type Book = { parties: KnownParty[]; byKey: Map<string, KnownParty> };
type Where = { id: string; orgId: string };
type Named = Pick<KnownParty, 'id' | 'name' | 'phone'>;

const keyOf = ({ name, phone }: Named): string => `${name}\n${phone}`;

const selectBook: (state: State, branch: Where, type: PartyType) => Book = createSelector(
  [(state: State, branch: Where) => selectParties(state, branch.orgId), (_: State, __: Where, type: PartyType) => type],
  (views, type) => {
    const book: Book = { parties: [], byKey: new Map() };
    for (const { party, attention } of views) {
      if (party.type !== type || party.deleted || (attention && !attention.server)) continue;
      book.parties.push(party);
      book.byKey.set(party.id, party).set(keyOf(party), party);
    }
    return book;
  },
);

export function partyOn(waybill: Waybill, type: PartyType): KnownParty {
  return {
    id: waybill[`${type}Id`],
    name: waybill[`${type}Name`] ?? '',
    contact: null,
    phone: waybill[`${type}Phone`],
    address: waybill[`${type}Address`],
    cityId: type === 'consignee' ? waybill.destCityId : waybill.originCityId,
  };
}

/** This branch's customers, the most recent first and as the address book has them now, then the rest of the book. */
export const selectKnownParties: (state: State, branch: Where, type: PartyType) => readonly KnownParty[] =
  createSelector(
    [
      selectBook,
      (state: State, branch: Where) => selectPastWaybills(state, branch.id),
      (_: State, __: Where, type: PartyType) => type,
    ],
    ({ parties, byKey }, waybills, type) => {
      const recent = new Map<string, KnownParty>();
      for (const waybill of waybills) {
        const named = partyOn(waybill, type);
        const known = byKey.get(named.id ?? keyOf(named)) ?? { ...named, id: null };
        const key = known.id ?? keyOf(known);
        if (known.name && !recent.has(key)) recent.set(key, known);
      }
      return [...new Set([...recent.values(), ...parties])];
    },
  );

/** Whether the address book has this party, on the server or waiting to sync. */
export function selectIsInBook(state: State, branch: Where, type: PartyType, party: Named): boolean {
  return selectBook(state, branch, type).byKey.has(party.id ?? keyOf(party));
}

export function findParties(known: readonly KnownParty[], typed: string, limit = Infinity): KnownParty[] {
  return searchParties(known, (party) => party, typed, limit);
}

/** What tells two parties of one name apart. */
export function describeParty({ phone, cityId }: KnownParty, cities: ReadonlyMap<string, City>): string {
  return dotted(phone, cities.get(cityId ?? '')?.name);
}
