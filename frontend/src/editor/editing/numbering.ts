import type { Branch } from '@waybills/domain';

import { createSlot, type Slot } from '@/src/components/slot';
import type { Workspace } from '@/src/sync/workspace';

import { showProblems } from '../form/problems';
import type { Form } from '../form/use-field';

export type Numbering = {
  /** The request under way, which a save waits for. */
  pending: Slot<Promise<boolean> | null>;
  /** Puts the next number in the field. False when there is none, and the field then says why. */
  fill(): Promise<boolean>;
};

export function createNumbering({ numbers }: Workspace, form: Form, branch: Branch): Numbering {
  const pending = createSlot<Promise<boolean> | null>(null);

  async function ask(): Promise<boolean> {
    const before = form.getValues('number');
    const outcome = await numbers.next(branch);
    pending.set(null);
    // What the clerk typed or scanned in the meantime stands.
    if (form.getValues('number') !== before) return true;
    if (outcome.kind === 'made') form.setValue('number', outcome.number);
    else showProblems(form, { number: outcome.message }, 'server');
    return outcome.kind === 'made';
  }

  return {
    pending,
    fill() {
      const request = pending.get() ?? ask();
      pending.set(request);
      return request;
    },
  };
}
