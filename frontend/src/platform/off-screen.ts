import type { ViewStyle } from 'react-native';

/** For a part of a long page. A phone needs no hint. */
export const restsOffScreen: ViewStyle | undefined = undefined;
