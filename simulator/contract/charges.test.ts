import { CHARGE_FIELDS, formOf, readForm, Refused, SAVE_STATUSES, totalCents } from '@waybills/domain';
import { anyCharges, soundCharges } from '@waybills/domain/testing';
import fc from 'fast-check';
import { expect, test } from 'vitest';

import { signIn, startRealServer, startStandIn } from './backends';

/** The charges that were accepted, or the problems for which they were not. */
function verdictOf(charges: Record<string, any>, total: number) {
  const ledgerLines = charges.ledgerLines.map(({ waybillId: _, ...line }: Record<string, unknown>) => line);
  return { ...Object.fromEntries(CHARGE_FIELDS.map((field) => [field, charges[field]])), ledgerLines, total };
}

test('the editor, the stand-in and the server always agree on charges and totals', async () => {
  const backends = [await startStandIn(), await startRealServer()];
  const clerks = await Promise.all(backends.map((backend) => signIn(backend, 'clerk')));
  const seen = { accepted: 0, refused: 0 };

  const agree = fc.asyncProperty(
    fc.oneof(anyCharges, soundCharges),
    fc.constantFrom(...SAVE_STATUSES),
    async (charges, status) => {
      const reading = readForm(formOf(clerks[0]!.input(charges)), status);
      const inEditor = reading.ok ? verdictOf(reading.content, totalCents(reading.content)) : reading.problems;
      seen[reading.ok ? 'accepted' : 'refused']++;

      for (const clerk of clerks) {
        const behindClient = await clerk.create({ ...charges, status }).then(
          (saved) => verdictOf(saved, saved.totalCents),
          (error) => (error instanceof Refused ? error.refusal.fields : error),
        );
        expect(behindClient).toEqual(inEditor);
      }
    },
  );
  await fc.assert(agree, { seed: 20250314, numRuns: 400 });

  expect(Math.min(seen.accepted, seen.refused)).toBeGreaterThan(5);
  await Promise.all(backends.map((backend) => backend.close()));
});
