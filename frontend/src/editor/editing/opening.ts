import {
  blankCargoLine,
  blankForm,
  formOf,
  isReadOnly,
  localDate,
  readForm,
  repeatForm,
  sameContent,
  type Branch,
  type SettlementMethod,
  type Waybill,
  type WaybillForm,
} from '@waybills/domain';

import { newId } from '@/src/platform/new-id';
import type { OpenForm } from '@/src/store/open-form';
import type { WaybillView } from '@/src/store/waybill-view';

/** What an editor starts from. */
export type Opening = {
  kind: 'blank' | 'repeat' | 'stored' | 'resumed';
  id: string;
  branch: Branch;
  /** The waybill that the edits are laid on; null until it is first saved. */
  base: Waybill | null;
  /** The form with no unsaved edits. */
  clean: WaybillForm;
  values: WaybillForm;
};

/** A refused save is shown as it was typed, so that it can be mended. */
export function contentShown({ waybill, attention }: WaybillView): Waybill {
  return attention?.op === 'upsert' && !isReadOnly(waybill.status) ? attention.mine : waybill;
}

/** A draft without cargo gets an empty line to type in. */
export function withCargoLine(form: WaybillForm): WaybillForm {
  return form.cargoLines.length > 0 ? form : { ...form, cargoLines: [blankCargoLine(newId())] };
}

function freshForm({ cityId }: Branch, settlementMethod: SettlementMethod): WaybillForm {
  return blankForm({ date: localDate(Date.now()), originCityId: cityId, settlementMethod, cargoLineId: newId() });
}

export function openBlank(branch: Branch, method: SettlementMethod): Opening {
  const form = freshForm(branch, method);
  return { kind: 'blank', id: newId(), branch, base: null, clean: form, values: form };
}

export function openRepeat(branch: Branch, old: Waybill): Opening {
  const form = withCargoLine(repeatForm(old, localDate(Date.now())));
  return { kind: 'repeat', id: newId(), branch, base: null, clean: form, values: form };
}

export function openStored(branch: Branch, view: WaybillView): Opening {
  const form = withCargoLine(formOf(contentShown(view)));
  return { kind: 'stored', id: view.waybill.id, branch, base: view.waybill, clean: form, values: form };
}

export function openKept(branch: Branch, { id, base, form }: OpenForm, view: WaybillView | null): Opening {
  // The app may have died between saving a form and dropping its kept copy.
  const typed = readForm(form, 'draft');
  if (view && typed.ok && sameContent(typed.content, contentShown(view))) return openStored(branch, view);

  const clean = base ? withCargoLine(formOf(base)) : freshForm(branch, form.settlementMethod);
  return { kind: 'resumed', id, branch, base, clean, values: form };
}
