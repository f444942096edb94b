import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import { sameCharges } from './changes';
import { ROLES } from './directory';
import { judgePartySave, judgeSave, judgeVoid, lockRefusal } from './judge';
import { sampleInput, sampleWaybill, soundCharges } from './testing';
import { WAYBILL_STATUSES } from './waybill-status';

const seeded = { seed: 11, numRuns: 200 };
const codeOf = (verdict) => verdict.refusal?.code ?? 'allowed';
const fieldsOf = (changes) => judgeSave('clerk', null, sampleInput(changes)).refusal?.fields;

describe('a save', () => {
  test('of an empty draft is allowed, and to submit it lacks just what the rules list', () => {
    const empty = { branchId: 'branch', version: 0 };
    expect(codeOf(judgeSave('clerk', null, { ...empty, status: 'draft' }))).toBe('allowed');
    expect(Object.keys(judgeSave('clerk', null, { ...empty, status: 'submitted' }).refusal.fields)).toEqual([
      'number',
      'date',
      'originCityId',
      'destCityId',
      'consignorName',
      'consigneeName',
      'consigneePhone',
      'cargoLines',
    ]);
  });

  test.each([
    [{ freightCents: -1 }, 'freightCents', /negative/],
    [{ freightCents: 10.5 }, 'freightCents', /whole/],
    [{ freightCents: '100' }, 'freightCents', /whole/],
    [{ codCents: 1e10 }, 'codCents', /99,999,999.99/],
    [{ date: '2025-02-30' }, 'date', /real date/],
    [{ consigneePhone: 'call office' }, 'consigneePhone', /this has 0/],
    [{ consigneePhone: '12-34-56' }, 'consigneePhone', /this has 6/],
    [{ consigneeName: 'a\0b' }, 'consigneeName', /control character/],
    [{ consigneeName: '\ud83d' }, 'consigneeName', /control character/],
    [{ consigneeName: '字'.repeat(201) }, 'consigneeName', /200 characters/],
    [{ cargoLines: [{ packages: 1, weightKg: 1.005 }] }, 'cargoLines.0.weightKg', /2 decimals/],
    [{ cargoLines: Array(201).fill({ packages: 1 }) }, 'cargoLines', /limit is 200/],
    [{ cargoLines: Array(2).fill({ id: 'a', packages: 1 }) }, 'cargoLines', /same id/],
    [{ ledgerLines: [{ direction: 'payable', amountCents: 20_001 }] }, 'totalCents', /negative/],
  ])('even of a draft is refused by field: %#', (changes, path, problem) => {
    expect(fieldsOf({ ...changes, status: 'draft' })).toEqual({ [path]: expect.stringMatching(problem) });
  });

  test('counts a character outside the basic plane once', () => {
    expect(fieldsOf({ consigneeName: '𠮷'.repeat(200) })).toBeUndefined();
  });

  test('needs a split that adds up to submit, but not as a draft', () => {
    const split = {
      settlementMethod: 'split',
      freightCents: 10_000,
      splitPrepaidCents: 6_000,
      splitCollectCents: 3_000,
    };
    expect(fieldsOf(split)).toEqual({ splitCollectCents: 'The split is 10.00 short of the total of 100.00' });
    expect(fieldsOf({ ...split, status: 'draft' })).toBeUndefined();
  });

  test('drops split amounts under another method, and fields that the server owns', () => {
    const { input } = judgeSave('clerk', null, {
      ...sampleInput({ splitPrepaidCents: 5 }),
      totalCents: 1,
      printCount: 9,
    });
    expect(input.splitPrepaidCents).toBe(0);
    expect(input).not.toHaveProperty('totalCents');
  });

  test('cannot move a waybill to another branch or back to draft', () => {
    const { refusal } = judgeSave(
      'supervisor',
      sampleWaybill(),
      sampleInput({ version: 1, branchId: 'other', status: 'draft' }),
    );
    expect(Object.keys(refusal.fields)).toEqual(['branchId', 'status']);
  });

  test('is checked for state, then version, then role, then rules', () => {
    const wrong = sampleInput({ version: 7, freightCents: 1, consigneeName: null });
    expect(codeOf(judgeSave('clerk', sampleWaybill({ status: 'locked' }), wrong))).toBe('read_only');
    expect(codeOf(judgeSave('clerk', sampleWaybill(), wrong))).toBe('version_conflict');
    expect(codeOf(judgeSave('clerk', sampleWaybill({ version: 7 }), wrong))).toBe('forbidden');
    expect(codeOf(judgeSave('supervisor', sampleWaybill({ version: 7 }), wrong))).toBe('invalid');
  });

  test('changes charges only on a draft, or by a supervisor on a submitted waybill', () => {
    const cases = [
      fc.constantFrom(...ROLES),
      fc.constantFrom(...WAYBILL_STATUSES),
      soundCharges,
      soundCharges,
    ] as const;
    fc.assert(
      fc.property(...cases, (role, status, before, after) => {
        const [stored, input] = [sampleWaybill({ ...before, status }), sampleInput({ ...after, version: 1 })];
        fc.pre(!sameCharges(stored, input));
        const mayChange = status === 'draft' || (status === 'submitted' && role === 'supervisor');
        expect(judgeSave(role, stored, input).kind).toBe(mayChange ? 'allowed' : 'refused');
      }),
      seeded,
    );
  });

  test('by a clerk may change the rest of a submitted waybill', () => {
    expect(codeOf(judgeSave('clerk', sampleWaybill(), sampleInput({ version: 1, remarks: 'Fragile' })))).toBe(
      'allowed',
    );
  });

  test('of any junk is refused and never throws', () => {
    const field = fc.constantFrom(...Object.keys(sampleInput()));
    fc.assert(
      fc.property(fc.jsonValue(), field, (junk, name) => {
        expect(judgeSave('clerk', null, junk).kind).toBe('refused');
        expect(judgeSave('clerk', null, { ...sampleInput(), [name]: [[junk]] }).kind).toBe('refused');
      }),
      seeded,
    );
  });
});

test('only a supervisor voids, with a reason, and not what is locked or has moved on', () => {
  const reason = 'Entered twice';
  expect(ROLES.map((role) => codeOf(judgeVoid(role, sampleWaybill(), { reason })))).toEqual([
    'forbidden',
    'allowed',
    'forbidden',
  ]);
  expect(judgeVoid('supervisor', sampleWaybill(), { reason: ' ' }).refusal.fields).toHaveProperty('reason');
  expect(codeOf(judgeVoid('supervisor', sampleWaybill({ status: 'locked' }), { reason }))).toBe('read_only');
  expect(codeOf(judgeVoid('supervisor', sampleWaybill({ version: 2 }), { reason, version: 1 }))).toBe(
    'version_conflict',
  );
});

test('a draft or a void cannot be locked', () => {
  expect(WAYBILL_STATUSES.map((status) => lockRefusal(sampleWaybill({ status }))?.code)).toEqual([
    'invalid',
    undefined,
    undefined,
    'read_only',
  ]);
});

test('only a supervisor saves a party, and never over a newer version', () => {
  const party = { type: 'consignee', name: 'Sample Hardware' };
  expect(ROLES.map((role) => codeOf(judgePartySave(role, null, party)))).toEqual(['forbidden', 'allowed', 'forbidden']);
  expect(codeOf(judgePartySave('supervisor', { ...party, version: 1 }, party))).toBe('version_conflict');
});
