import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { restsOffScreen } from '@/src/platform/off-screen';
import { radius, size, space, tones, type Tone } from '@/src/theme';

import { IconButton } from './icon-button';
import { Text } from './text';
import { washes } from './wash';

type Props = {
  /** Such as "Cargo 2". */
  title: string;
  tone?: Tone;
  /** Left out for a line that cannot be removed. */
  onRemove?(): void;
  removeTestID?: string;
  testID?: string;
  children: ReactNode;
};

/** One of a form's repeating lines. */
export function LineCard({ title, tone = 'green', onRemove, removeTestID, testID, children }: Props): ReactElement {
  return (
    <View role="group" aria-label={title} testID={testID} style={[styles.card, washes.neutral, restsOffScreen]}>
      <Text variant="section" color={tones[tone].ink} numberOfLines={1} style={styles.title}>
        {title}
      </Text>
      {children}
      {onRemove && (
        <IconButton
          bare
          icon="close-circle-outline"
          tone="red"
          label={`Remove ${title}`}
          onPress={onRemove}
          testID={removeTestID}
          style={styles.remove}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: 10, padding: 10, borderRadius: radius.row },
  title: { marginRight: size.touch, paddingVertical: space.xs - 1 },
  // Last in the tab order, so that Tab runs from field to field.
  remove: { position: 'absolute', top: 0, right: 0 },
});
