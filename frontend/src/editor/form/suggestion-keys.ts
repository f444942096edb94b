import { useState } from 'react';
import type { TextInputKeyPressEvent } from 'react-native';

import { createSlot, type Slot } from '@/src/components/slot';

export type Suggestion = { label: string; detail?: string; testID?: string; pick(): void };

/** Joins a field to its suggestions: on a hardware keyboard the arrows walk through them and Enter takes one. */
export type SuggestionKeys = {
  /** The place of the suggestion that Enter would take, or -1. */
  marked: Slot<number>;
  /** They are on offer until the returned function is called. */
  offer(suggestions: readonly Suggestion[]): () => void;
  onKeyPress(event: TextInputKeyPressEvent): void;
  /** False when none is marked, so that Enter moves on and keeps what was typed. */
  pickMarked(): boolean;
};

const STEPS: Record<string, number> = { ArrowDown: 1, ArrowUp: -1 };

function createSuggestionKeys(): SuggestionKeys {
  const marked = createSlot(-1);
  let offered: readonly Suggestion[] = [];
  return {
    marked,
    offer(suggestions) {
      offered = suggestions;
      return () => void (offered = []);
    },
    onKeyPress(event) {
      const { key } = event.nativeEvent;
      const step = STEPS[key];
      if (step) event.preventDefault();
      if (key !== 'Enter') marked.set(step ? Math.max(-1, Math.min(marked.get() + step, offered.length - 1)) : -1);
    },
    pickMarked() {
      const suggestion = offered[marked.get()];
      marked.set(-1);
      suggestion?.pick();
      return suggestion !== undefined;
    },
  };
}

export function useSuggestionKeys(): SuggestionKeys {
  return useState(createSuggestionKeys)[0];
}
