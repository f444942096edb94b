import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

import { createCss, FLEXBOX, styled } from './class-names.web';

/**
 * A view that only lays out and paints becomes one element, without react-native-web's hooks. It is not positioned, so
 * it is no paint layer for each frame to walk.
 */
export function Box(props: ViewProps): ReactElement {
  const { children, style, testID, 'aria-hidden': hidden, ...more } = props;
  if (Object.keys(more).length > 0) return <View {...props} />;
  return (
    <div {...styled(styles.box$raw, style)} data-testid={testID} aria-hidden={hidden}>
      {children}
    </div>
  );
}

const styles = createCss({ box$raw: FLEXBOX });
