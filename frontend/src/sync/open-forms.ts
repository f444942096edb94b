import { createTurns } from '../platform/turns';
import { openFormSchema, type OpenForm } from '../store/open-form';
import { safeUpdate } from '../store/safe-update';
import { KEYS } from '../store/storage-keys';
import { formTable } from '../store/store';
import { decode } from '../store/stored-format';
import type { Context } from './context';

export type OpenForms = {
  /** False when the device could not store it. */
  keep(form: Omit<OpenForm, 'keptAt'>): Promise<boolean>;
  drop(id: string): Promise<boolean>;
  /** Takes in what another tab wrote. */
  reread(id: string): Promise<void>;
};

export function createOpenForms({ device: { storage }, owner, store, clock }: Context): OpenForms {
  const inTurn = createTurns();
  const keyOf = (id: string): string => KEYS.forms(owner) + id;
  const mirror = (id: string, form: OpenForm | null): void => void store.dispatch(formTable.put({ [id]: form }));

  const write = (id: string, form: OpenForm | null): Promise<boolean> =>
    inTurn(id, async () => mirror(id, await safeUpdate(storage, keyOf(id), openFormSchema, () => form))).then(
      () => true,
      () => false,
    );

  return {
    // Copied, because a form library goes on changing its values in place.
    keep: (form) => write(form.id, JSON.parse(JSON.stringify({ ...form, keptAt: clock.now() }))),
    drop: (id) => write(id, null),
    reread: (id) =>
      inTurn(id, async () => {
        const text = await storage.get(keyOf(id));
        mirror(id, text === null ? null : decode(text, openFormSchema));
      }),
  };
}
