import { useEffect, useState } from 'react';

/**
 * Follows a value one frame behind, so that a typed letter is painted before the sums and suggestions that it changes.
 * It is for showing only: whatever saves or decides reads the form itself.
 */
export function useAfterPaint<Value>(value: Value): Value {
  const [shown, setShown] = useState(value);

  useEffect(() => {
    if (value === shown) return;
    let timer: ReturnType<typeof setTimeout> | undefined;
    // A frame's callback runs just before its paint, and a timer set there just after.
    const frame = requestAnimationFrame(() => (timer = setTimeout(() => setShown(value))));
    return () => {
      cancelAnimationFrame(frame);
      clearTimeout(timer);
    };
  }, [value, shown]);

  return shown;
}
