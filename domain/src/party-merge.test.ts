import { expect, test } from 'vitest';

import { mergeParty, partyDifferences } from './party-merge';

const start = {
  type: 'consignor',
  name: 'Made-up Looms',
  contact: null,
  phone: null,
  cityId: null,
  address: null,
  deleted: false,
};
const fork = {
  start,
  mine: { ...start, contact: 'Mine', address: 'My road' },
  theirs: { ...start, contact: 'Theirs', phone: '021 5555 0100' },
};

test('changes to different fields are kept together, and a field that both changed goes as chosen', () => {
  const kept = { ...start, phone: '021 5555 0100', address: 'My road' };
  expect(mergeParty(fork, {})).toEqual({ ...kept, contact: 'Mine' });
  expect(mergeParty(fork, { contact: 'theirs' })).toEqual({ ...kept, contact: 'Theirs' });
});

test('a party deleted elsewhere comes back only by choice', () => {
  const deleted = { ...fork, theirs: { ...start, deleted: true } };
  expect(partyDifferences(deleted, {})).toContainEqual({ field: 'deleted', side: 'theirs' });
  expect(mergeParty(deleted, { deleted: 'mine' })).toEqual(fork.mine);
});
