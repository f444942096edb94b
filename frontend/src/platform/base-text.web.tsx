import type { ReactElement } from 'react';
import { Text, type TextProps } from 'react-native';

import { createCss, styled } from './class-names.web';

/**
 * Most texts are only styled words. These become one element, without the gesture, layout and locale hooks that
 * react-native-web gives every text, and which are much of the cost of a row. Any other is left to it.
 */
export function BaseText(props: TextProps): ReactElement {
  const { children, style, numberOfLines: lines, testID, 'aria-hidden': hidden, ...more } = props;
  if (typeof children !== 'string' || Object.keys(more).some((name) => !PHONE_ONLY.includes(name)))
    return <Text {...props} />;

  const clamp = lines === 1 ? styles.oneLine : lines && [styles.someLines, { WebkitLineClamp: lines }];
  return (
    <div dir="auto" {...styled(styles.words$raw, clamp, style)} data-testid={testID} aria-hidden={hidden}>
      {children}
    </div>
  );
}

const PHONE_ONLY = ['allowFontScaling', 'maxFontSizeMultiplier'];

const styles = createCss({
  words$raw: {
    border: '0 solid black',
    boxSizing: 'border-box',
    display: 'inline',
    textAlign: 'start',
    whiteSpace: 'pre-wrap',
    wordWrap: 'break-word',
  },
  oneLine: { maxWidth: '100%', overflow: 'hidden', textOverflow: 'ellipsis', whiteSpace: 'nowrap', wordWrap: 'normal' },
  someLines: { display: '-webkit-box', maxWidth: '100%', overflow: 'clip', WebkitBoxOrient: 'vertical' },
});
