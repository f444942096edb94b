import type { ReactElement, Ref } from 'react';

import { createCss, FLEXBOX, styled } from './class-names.web';
import type { TapProps } from './tap';

/** The browser's own button already answers to the keys, and the page's `:active` rule fades it without a redraw. */
export function Tap({ onPress, accessibilityHint: _, testID, style, ref, ...rest }: TapProps): ReactElement {
  return (
    <button
      type="button"
      {...rest}
      {...styled(styles.tap$raw, style)}
      ref={ref as Ref<HTMLButtonElement>}
      data-testid={testID}
      onClick={() => onPress()}
    />
  );
}

const styles = createCss({
  tap$raw: {
    ...FLEXBOX,
    alignItems: 'stretch',
    margin: 0,
    padding: 0,
    backgroundColor: 'transparent',
    textAlign: 'start',
    touchAction: 'manipulation',
  },
});
