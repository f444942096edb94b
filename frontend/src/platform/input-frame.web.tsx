import type { CSSProperties, ReactElement, ReactNode } from 'react';
import { StyleSheet, type TextStyle } from 'react-native';

/**
 * Keeps a keystroke's layout inside its input. A browser never lays out a flex item by itself, and every view is a
 * flexbox, so without this block each key would lay out the whole form.
 */
export function InputFrame({ children }: { children: ReactNode }): ReactElement {
  return <div style={frame}>{children}</div>;
}

const frame: CSSProperties = { flex: 1, minWidth: 0 };
const contained: CSSProperties = { display: 'block', width: '100%', contain: 'size layout' };

/** The style of the input in the frame. Its text no longer sizes it, so it needs a `minHeight`. */
export const { framedInput } = StyleSheet.create({ framedInput: contained as TextStyle });
