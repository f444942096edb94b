import { useSyncExternalStore } from 'react';

export type Slot<Value> = { get(): Value; set(value: Value): void; subscribe(changed: () => void): () => void };

/** One value that any code can set and a component can watch, for what floats above every screen. */
export function createSlot<Value>(value: Value): Slot<Value> {
  const watchers = new Set<() => void>();
  return {
    get: () => value,
    set(next) {
      value = next;
      watchers.forEach((changed) => changed());
    },
    subscribe(changed) {
      watchers.add(changed);
      return () => void watchers.delete(changed);
    },
  };
}

export function useSlot<Value>(slot: Slot<Value>): Value {
  return useSyncExternalStore(slot.subscribe, slot.get);
}
