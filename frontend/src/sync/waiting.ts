import type { Clock, Device } from '../platform/ports';

/** The promise's value, or `instead` once the time is up. The promise itself runs on. */
export function within<Value>(clock: Clock, ms: number, promise: Promise<Value>, instead: Value): Promise<Value> {
  return new Promise((resolve, reject) => {
    const cancel = clock.after(ms, () => resolve(instead));
    promise.then(resolve, reject).finally(cancel);
  });
}

/** Lets what the device holds be shown before the server is asked for more. */
export function painted({ afterPaint }: Device): Promise<void> {
  return new Promise((resolve) => (afterPaint ? afterPaint(resolve) : resolve()));
}
