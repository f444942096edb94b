import type { City, PartyField, PartyState, PartyType } from '@waybills/domain';

import type { Tone } from '@/src/theme';

export const TYPE_LOOKS: Record<PartyType, { name: string; tone: Tone }> = {
  consignor: { name: 'Consignor', tone: 'green' },
  consignee: { name: 'Consignee', tone: 'blue' },
};

export const PARTY_FIELD_NAMES: Record<PartyField, string> = {
  type: 'Type',
  name: 'Name',
  contact: 'Contact',
  phone: 'Phone',
  cityId: 'City',
  address: 'Address',
  deleted: 'In the address book',
};

export function describePartyField(field: PartyField, party: PartyState, cities: ReadonlyMap<string, City>): string {
  if (field === 'type') return TYPE_LOOKS[party.type].name;
  if (field === 'deleted') return party.deleted ? 'Deleted' : 'Kept';
  return (field === 'cityId' ? cities.get(party.cityId ?? '')?.name : party[field]) ?? '—';
}
