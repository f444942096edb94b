import type { CSSProperties } from 'react';
import { StyleSheet, type ViewStyle } from 'react-native';

const resting: CSSProperties = { contentVisibility: 'auto', containIntrinsicHeight: 'auto 240px' };

/** The browser neither lays out nor paints such a part while it is far from the screen, and clips it to its edges. */
export const { restsOffScreen } = StyleSheet.create({ restsOffScreen: resting as ViewStyle });
