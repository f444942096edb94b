import { formatAge } from '@waybills/domain';
import { useEffect, useState } from 'react';

const MINUTE_MS = 60_000;

/** How long ago something happened, in words that keep up with the clock. Null when it never did. */
export function useAge(at: number | null): string | null {
  const [now, setNow] = useState(Date.now);
  useEffect(() => {
    const timer = setInterval(() => setNow(Date.now()), MINUTE_MS);
    return () => clearInterval(timer);
  }, []);
  return at === null ? null : formatAge(now - at);
}
