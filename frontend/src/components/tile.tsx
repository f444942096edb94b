import type { ReactElement } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { Box } from '@/src/platform/box';
import { Tap } from '@/src/platform/tap';
import { radius, tones, type Tone } from '@/src/theme';

import { Text } from './text';
import { washes } from './wash';

type Props = {
  caption: string;
  value: string;
  note?: string | null;
  tone?: Tone;
  /** A smaller figure, for three or four tiles in a line. */
  compact?: boolean;
  onPress?(): void;
  /** Given to the figure. */
  testID?: string;
  style?: StyleProp<ViewStyle>;
};

/** A figure under its caption. In a wrapping `Row`, tiles share the width, and a long figure takes a line of its own. */
export function Tile({ caption, value, note, tone = 'neutral', compact, onPress, testID, style }: Props): ReactElement {
  const look = [styles.tile, washes[tone], style];
  const content = (
    <>
      <Text variant="label" color="secondary">
        {caption}
      </Text>
      <Text variant={compact ? 'figure' : 'amount'} color={tones[tone].ink} testID={testID}>
        {value}
      </Text>
      {note ? (
        <Text variant="caption" color="secondary" numberOfLines={2}>
          {note}
        </Text>
      ) : null}
    </>
  );
  return onPress ? (
    <Tap onPress={onPress} style={look}>
      {content}
    </Tap>
  ) : (
    <Box style={look}>{content}</Box>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, flexShrink: 1, gap: 2, padding: 10, borderRadius: radius.row },
});
