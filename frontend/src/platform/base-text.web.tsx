import type { CSSProperties, ReactElement } from 'react';
import { StyleSheet, Text, type TextProps, type TextStyle } from 'react-native';

/** In a browser `StyleSheet` is also the function that turns styles into class names and what is left inline. */
const resolve = StyleSheet as unknown as (styles: unknown[]) => [className: string, inline: CSSProperties | null];

/**
 * Most texts are only styled words. These become one element, without the gesture, layout and locale hooks that
 * react-native-web gives every text, and which are much of the cost of a row. Any other is left to it.
 */
export function BaseText(props: TextProps): ReactElement {
  const { children, style, numberOfLines: lines, testID, 'aria-hidden': hidden, ...more } = props;
  if (typeof children !== 'string' || Object.keys(more).some((name) => !PHONE_ONLY.includes(name)))
    return <Text {...props} />;

  const clamp = lines === 1 ? styles.oneLine : lines && [styles.someLines, { WebkitLineClamp: lines }];
  const [className, inline] = resolve([styles.words$raw, clamp, style]);
  return (
    <div dir="auto" className={className} style={inline ?? undefined} data-testid={testID} aria-hidden={hidden}>
      {children}
    </div>
  );
}

const PHONE_ONLY = ['allowFontScaling', 'maxFontSizeMultiplier'];

// The suffix `$raw` makes a style the base that all others override.
const looks = {
  words$raw: {
    border: '0 solid black',
    boxSizing: 'border-box',
    display: 'inline',
    position: 'relative',
    textAlign: 'start',
    whiteSpace: 'pre-wrap',
    wordWrap: 'break-word',
  },
  oneLine: { maxWidth: '100%', overflow: 'hidden', textOverflow: 'ellipsis', whiteSpace: 'nowrap', wordWrap: 'normal' },
  someLines: { display: '-webkit-box', maxWidth: '100%', overflow: 'clip', WebkitBoxOrient: 'vertical' },
} satisfies Record<string, CSSProperties>;

const styles = StyleSheet.create(looks as Record<keyof typeof looks, object> as Record<keyof typeof looks, TextStyle>);
