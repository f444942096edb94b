import fc from 'fast-check';
import { expect, test } from 'vitest';

import { CONTENT_FIELDS, sameCharges, sameContent, sameFields } from './changes';
import { differencesOf, MERGE_PARTS, mergeFork, type MergePart } from './merge';
import { anyCharges, sampleInput } from './testing';

const PARTS = Object.keys(MERGE_PARTS) as MergePart[];
const SEEDED = { seed: 314 };
const start = sampleInput();

const text = fc.constantFrom('North', '南', null);
const cargoLines = fc.nat(2).map((packages) => [{ ...start.cargoLines[0]!, packages }]);
const edits = fc.record(
  { consigneeName: text, consigneeId: text, consigneeAddress: text, destCityId: text, remarks: text, cargoLines },
  { requiredKeys: [] },
);
const copy = fc
  .tuple(edits, fc.option(anyCharges, { freq: 2 }))
  .map((parts) => ({ ...start, ...parts[0], ...parts[1] }));
const fork = fc.record({ start: fc.constant(start), mine: copy, theirs: copy });
const choices = fc.dictionary(fc.constantFrom(...PARTS), fc.constantFrom('mine', 'theirs'));

test('every field of a waybill belongs to exactly one part', () => {
  expect(Object.values(MERGE_PARTS).flat().sort()).toEqual([...CONTENT_FIELDS].sort());
});

test('a change that only one side made is kept', () => {
  const property = fc.property(fork, (copies) => {
    const merged = mergeFork(copies);
    for (const fields of Object.values(MERGE_PARTS)) {
      if (sameFields(start, copies.mine, fields)) expect(sameFields(merged, copies.theirs, fields)).toBe(true);
      if (sameFields(start, copies.theirs, fields)) expect(sameFields(merged, copies.mine, fields)).toBe(true);
    }
  });
  fc.assert(property, SEEDED);
});

test('nothing of either copy is replaced without being listed as a difference', () => {
  const property = fc.property(fork, choices, (copies, chosen) => {
    const merged = mergeFork(copies, chosen);
    const listed = differencesOf(copies).map(({ part }) => part);
    const unlisted = PARTS.filter((part) => !listed.includes(part)).flatMap((part) => MERGE_PARTS[part]);
    expect(sameFields(merged, copies.mine, unlisted) && sameFields(merged, copies.theirs, unlisted)).toBe(true);
  });
  fc.assert(property, SEEDED);
});

test('the charges come whole from one side', () => {
  const property = fc.property(fork, choices, (copies, chosen) => {
    const merged = mergeFork(copies, chosen);
    expect(sameCharges(merged, copies.mine) || sameCharges(merged, copies.theirs)).toBe(true);
  });
  fc.assert(property, SEEDED);
});

test('choosing one side throughout gives that side’s copy', () => {
  const property = fc.property(fork, fc.constantFrom('mine', 'theirs'), (copies, side) => {
    const merged = mergeFork(copies, Object.fromEntries(PARTS.map((part) => [part, side])));
    expect(sameContent(merged, copies[side])).toBe(true);
  });
  fc.assert(property, SEEDED);
});

test('each difference says who made it, and freight against fees is one clash', () => {
  const mine = { ...start, remarks: 'Fragile', freightCents: 1 };
  const theirs = { ...start, customerRef: 'PO-1', otherFeesCents: 2 };
  expect(differencesOf({ start, mine, theirs })).toEqual([
    { part: 'customerRef', changedBy: 'theirs' },
    { part: 'charges', changedBy: 'both' },
    { part: 'remarks', changedBy: 'mine' },
  ]);
  expect(differencesOf({ start: null, mine, theirs }).map(({ changedBy }) => changedBy)).toEqual(Array(3).fill('both'));
});
