import { StyleSheet, type ViewStyle } from 'react-native';

const drawn = { contentVisibility: 'visible' };

const resting = {
  contentVisibility: 'auto',
  // It is drawn once as it appears, and keeps that height while it rests, so that the page never shifts.
  containIntrinsicHeight: 'auto 0px',
  animationKeyframes: [{ from: drawn, to: drawn }],
  animationDuration: '50ms',
};

/** The browser neither lays out nor paints such a part while it is far from the screen, and clips it to its edges. */
export const { restsOffScreen } = StyleSheet.create({ restsOffScreen: resting as ViewStyle });
