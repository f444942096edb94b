import { OTHER_SIDE, plainMoney, splitRemainder, typedCharges, type SplitSide } from '@waybills/domain';
import { useRef } from 'react';

import { useWaybillForm } from '@/src/editor/form/use-field';

export type Remainder = {
  /** After typing in one side: the other takes the remainder, unless somebody has typed there. */
  typedIn(side: SplitSide): void;
  /** Gives this side the remainder, whatever it holds. */
  putIn(side: SplitSide): void;
};

export function useRemainder(): Remainder {
  const { getValues, setValue } = useWaybillForm();
  const filled = useRef<{ side: SplitSide; text: string } | null>(null);

  function fill(side: SplitSide, text: string): void {
    filled.current = { side, text };
    setValue(side, text, { shouldDirty: true });
  }

  function putIn(side: SplitSide): void {
    const charges = typedCharges({ ...getValues(), [side]: '' });
    const cents = charges && splitRemainder(charges, side);
    fill(side, cents === null ? '' : plainMoney(cents));
  }

  function typedIn(side: SplitSide): void {
    const other = OTHER_SIDE[side];
    const held = getValues(other);
    const untouched = held === '' || (filled.current?.side === other && filled.current.text === held);
    if (!untouched) filled.current = null;
    else if (getValues(side) === '') fill(other, '');
    else putIn(other);
  }

  return { typedIn, putIn };
}
