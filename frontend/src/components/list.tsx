import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import type { ReactElement, Ref } from 'react';
import { Platform, ScrollView, type ScrollViewProps } from 'react-native';

import { ListCell } from '@/src/platform/list-cell';

export type ListRef<Item> = FlashListRef<Item>;

/** A phone's default. A browser's is twice as far, which makes every change of rows half as dear again. */
const DRAWN_AHEAD = 250;

/** By default the first rows are drawn and measured two at a time. */
const FIRST_DRAW = { initialDrawBatchSize: 8 };

/** Holding the visible rows in place would put a new first row above the screen. */
const NOT_HELD = { disabled: true };

/** A browser cannot tell a drag from a list that jumps to its top, and would drop a search field's focus mid-word. */
const DISMISS_KEYBOARD = Platform.OS === 'web' ? 'none' : 'on-drag';

/** The list animates its scroller, and its default one is animated already. */
const plainScroller = (props: ScrollViewProps): ReactElement => <ScrollView {...props} />;

/** A recycling list whose rows can be tapped while the keyboard is open. */
export function List<Item>(props: FlashListProps<Item> & { ref?: Ref<ListRef<Item>> }): ReactElement {
  return (
    <FlashList
      CellRendererComponent={ListCell}
      renderScrollComponent={plainScroller}
      scrollEventThrottle={1}
      overrideProps={FIRST_DRAW}
      drawDistance={DRAWN_AHEAD}
      maintainVisibleContentPosition={NOT_HELD}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode={DISMISS_KEYBOARD}
      {...props}
    />
  );
}
