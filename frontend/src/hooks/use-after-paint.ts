import { useEffect, useState } from 'react';

import { afterPaint } from '@/src/platform/after-paint';

/** Follows a value one frame behind, so that what is quick to draw is painted before the rows that depend on it. */
export function useAfterPaint<Value>(value: Value): Value {
  const [shown, setShown] = useState(value);

  useEffect(() => {
    if (value !== shown) return afterPaint(() => setShown(value));
  }, [value, shown]);

  return shown;
}
