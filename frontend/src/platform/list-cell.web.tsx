import type { CSSProperties, ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

/**
 * A list recycles its cells, so their order in the document is not the order on screen. With the page's `reading-flow`
 * rule this keeps Tab and screen readers in the order that is seen. The wrapper is there because that rule passes over
 * positioned elements.
 */
export function ListCell({ index, ...cell }: ViewProps & { index: number }): ReactElement {
  return (
    <div data-cell="" style={{ readingOrder: String(index + 1) } as CSSProperties}>
      <View {...cell} />
    </div>
  );
}
