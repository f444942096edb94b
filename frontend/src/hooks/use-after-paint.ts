import { useEffect, useState } from 'react';

import { afterPaint } from '@/src/platform/after-paint';

/**
 * Follows a value one frame behind, so that a typed letter is painted before the sums and suggestions that it changes.
 * It is for showing only: whatever saves or decides reads the form itself. `first` is for the first frame.
 */
export function useAfterPaint<Value>(value: Value, first = value): Value {
  const [shown, setShown] = useState(first);

  useEffect(() => {
    if (value !== shown) return afterPaint(() => setShown(value));
  }, [value, shown]);

  return shown;
}
