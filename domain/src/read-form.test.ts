import fc from 'fast-check';
import { expect, test } from 'vitest';

import { sameContent } from './changes';
import { totalCents } from './charges';
import { readForm } from './read-form';
import { sampleInput, soundCharges } from './testing';
import { blankCargoLine, blankForm, blankLedgerLine, formOf } from './waybill-form';

const typed = (changes) => ({ ...formOf(sampleInput()), ...changes });
const ledgerLine = (direction, amountCents) => ({ ...blankLedgerLine(direction, direction), amountCents });

test('a waybill shown in the form reads back unchanged', () => {
  fc.assert(
    fc.property(soundCharges, (charges) => {
      const content = sampleInput(charges);
      expect(sameContent(readForm(formOf(content), 'submitted').content, content)).toBe(true);
    }),
    { seed: 3, numRuns: 200 },
  );
});

test('a blank form saves as a draft with no number and no lines', () => {
  const form = blankForm({ date: '2025-03-14', originCityId: 'city', settlementMethod: 'collect', cargoLineId: 'a' });
  expect(readForm(form, 'draft').content).toMatchObject({ number: null, cargoLines: [], settlementMethod: 'collect' });
});

test('amounts that trip floats add up to the cent', () => {
  const ledgerLines = [ledgerLine('receivable', '0.10'), ledgerLine('payable', '0.29')];
  expect(
    totalCents(readForm(typed({ freightCents: '19.99', otherFeesCents: '1.15', ledgerLines }), 'submitted').content),
  ).toBe(2095);
});

test('a split typed with commas passes, and is not saved under another method', () => {
  const split = typed({
    settlementMethod: 'split',
    freightCents: '100,50',
    splitPrepaidCents: '60,25',
    splitCollectCents: '40,25',
  });
  expect(readForm(split, 'submitted').content).toMatchObject({
    freightCents: 10050,
    splitPrepaidCents: 6025,
    splitCollectCents: 4025,
  });
  expect(
    readForm({ ...split, settlementMethod: 'prepaid', splitCollectCents: '?' }, 'submitted').content,
  ).toMatchObject({
    splitPrepaidCents: 0,
    splitCollectCents: 0,
  });
});

test('a phone keeps its punctuation and leading zero', () => {
  expect(readForm(typed({ consigneePhone: ' 021 5555 0100 ' }), 'submitted').content.consigneePhone).toBe(
    '021 5555 0100',
  );
});

test('all problems come at once, each at its own line although an empty one stands above', () => {
  const cargoLines = [blankCargoLine('a'), { ...blankCargoLine('b'), packages: '2', weightKg: 'heavy' }];
  const { problems } = readForm(
    typed({ number: 'x', consigneeName: ' ', freightCents: '1,234', cargoLines }),
    'submitted',
  );
  expect(Object.keys(problems).sort()).toEqual(['cargoLines.1.weightKg', 'consigneeName', 'freightCents', 'number']);
});
