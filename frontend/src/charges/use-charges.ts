import { CHARGE_FIELDS, typedCharges, type Charges, type WaybillForm } from '@waybills/domain';
import { useWatch } from 'react-hook-form';

import { useEditor } from '@/src/editor/form/editor-context';
import { useWaybillForm } from '@/src/editor/form/use-field';

/** The ledger's words are left out, so that typing them redraws no sum. */
function amountsOf(form: WaybillForm): Charges | null {
  const charges = typedCharges(form);
  if (!charges) return null;
  return {
    ...charges,
    ledgerLines: charges.ledgerLines.map(({ direction, amountCents }) => ({ direction, amountCents })),
  };
}

/** The charges as typed, or null while an amount cannot be read. It redraws its caller only when one changes. */
export function useCharges(): Charges | null {
  const { control, getValues } = useWaybillForm();
  return useWatch({ control, name: CHARGE_FIELDS, compute: () => amountsOf(getValues()) });
}

export function useChargesReadOnly(): boolean {
  const { readOnly, chargesClosed } = useEditor();
  return readOnly || chargesClosed;
}
