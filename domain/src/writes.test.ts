import { expect, test } from 'vitest';

import { describeWrite } from './changes';
import { sampleInput, sampleWaybill } from './testing';
import { afterLock, afterPrint, afterSave, afterVoid } from './writes';

const at = '2025-03-20T01:00:00.000Z';
const stamp = { id: sampleWaybill().id, orgId: 'org', userId: 'user-supervisor', at, today: '2025-03-20' };

test('the first submit fixes whose cash it is and on which day', () => {
  const edited = afterSave(
    sampleWaybill(),
    sampleInput({ version: 1, date: '2025-03-19', submittedOn: '2025-03-19' }),
    stamp,
  );
  expect(edited).toMatchObject({
    version: 2,
    submittedOn: '2025-03-14',
    submittedBy: 'user-clerk',
    createdBy: 'user-clerk',
  });
});

test('a draft belongs to no day’s takings', () => {
  const draft = afterSave(null, sampleInput({ status: 'draft', submittedOn: '2025-03-19' }), stamp);
  expect(draft).toMatchObject({ submittedOn: null, submittedBy: null });
});

test('a print keeps the version', () => {
  expect(afterPrint(sampleWaybill(), at)).toMatchObject({ version: 1, printCount: 1 });
});

test('history names each write, with old and new values', () => {
  const before = sampleWaybill();
  expect(describeWrite(before, afterSave(before, sampleInput({ version: 1, freightCents: 25_000 }), stamp))).toEqual({
    action: 'edited',
    changes: [
      { field: 'freightCents', from: 20_000, to: 25_000 },
      { field: 'totalCents', from: 20_000, to: 25_000 },
    ],
  });
  const others = [afterVoid(before, 'Entered twice', at), afterLock(before, at), afterPrint(before, at)];
  expect(others.map((after) => describeWrite(before, after).action)).toEqual(['voided', 'locked', 'printed']);
});
