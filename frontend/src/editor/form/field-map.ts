import type { WaybillForm } from '@waybills/domain';
import { Keyboard, type ScrollView, type View } from 'react-native';

import { fieldOrder } from './field-order';

export type FieldNode = Pick<View, 'focus' | 'measureLayout'>;

/** Where each field is on screen, by its path. */
export type FieldMap = {
  /** Returns the function that takes it off again. Next stops only at fields that are `typable`. */
  place(path: string, node: FieldNode, typable: boolean): () => void;
  /** A field that is about to appear, such as one of a new line, takes the focus when it does. */
  focus(path: string): void;
  focusAfter(path: string): void;
  /** Scrolls to the highest of these on screen, and focuses it. */
  revealFirst(paths: string[]): void;
  scrollToTop(): void;
  setScroller(scroller: Pick<ScrollView, 'scrollTo'> | null): void;
  /** The view that holds everything inside the scroller. */
  setContent(content: View | null): void;
};

/** Leaves the field's label and the field before it in view. */
const HEADROOM = 120;

export function createFieldMap(values: () => WaybillForm): FieldMap {
  const places = new Map<string, { node: FieldNode; typable: boolean }>();
  let awaited: string | null = null;
  let scroller: Pick<ScrollView, 'scrollTo'> | null = null;
  let content: View | null = null;

  function focus(path: string): void {
    const place = places.get(path);
    awaited = place ? null : path;
    place?.node.focus();
  }

  return {
    focus,
    place(path, node, typable) {
      const place = { node, typable };
      places.set(path, place);
      if (awaited === path) focus(path);
      return () => void (places.get(path) === place && places.delete(path));
    },
    focusAfter(path) {
      const order = fieldOrder(values());
      const next = order.slice(order.indexOf(path) + 1).find((later) => places.get(later)?.typable);
      if (next) focus(next);
      else Keyboard.dismiss();
    },
    revealFirst(paths) {
      const first = fieldOrder(values()).find((path) => paths.includes(path) && places.has(path));
      if (!first || !content) return;
      places
        .get(first)
        ?.node.measureLayout(content, (_, y) => scroller?.scrollTo({ y: y - HEADROOM, animated: false }));
      focus(first);
    },
    scrollToTop: () => scroller?.scrollTo({ y: 0, animated: false }),
    setScroller: (view) => void (scroller = view),
    setContent: (view) => void (content = view),
  };
}
