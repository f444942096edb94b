import { StyleSheet, type ViewStyle } from 'react-native';

import { tones, type Tone } from '@/src/theme';

/** The fill and outline of each tone. */
export const washes = StyleSheet.create(
  Object.fromEntries(
    Object.entries(tones).map(([tone, { wash, edge }]) => [
      tone,
      { backgroundColor: wash, borderColor: edge, borderWidth: 1 },
    ]),
  ) as Record<Tone, ViewStyle>,
);
