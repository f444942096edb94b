import type { PartyField, PartyType } from '@waybills/domain';

import type { Tone } from '@/src/theme';

export const TYPE_LOOKS: Record<PartyType, { name: string; tone: Tone }> = {
  consignor: { name: 'Consignor', tone: 'green' },
  consignee: { name: 'Consignee', tone: 'blue' },
};

export const FIELD_NAMES: Record<PartyField, string> = {
  type: 'Type',
  name: 'Name',
  contact: 'Contact',
  phone: 'Phone',
  cityId: 'City',
  address: 'Address',
  deleted: 'In the address book',
};
