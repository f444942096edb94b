import type { ReactElement, ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { colors, space, type Tone } from '@/src/theme';

import { Badge } from './badge';
import { Button } from './button';
import type { IconName } from './icon';
import { Text } from './text';

type EmptyProps = {
  icon: IconName;
  title: string;
  /** Says what to do next. */
  hint?: string;
  tone?: Tone;
  children?: ReactNode;
  testID?: string;
};

export function EmptyState({ icon, title, hint, tone = 'green', children, testID }: EmptyProps): ReactElement {
  return (
    <View testID={testID} style={styles.state}>
      <Badge icon={icon} tone={tone} size={56} />
      <Text variant="heading" style={styles.words}>
        {title}
      </Text>
      {hint ? (
        <Text color="secondary" style={styles.words}>
          {hint}
        </Text>
      ) : null}
      {children}
    </View>
  );
}

export function LoadingState({ label = 'Loading…' }: { label?: string }): ReactElement {
  return (
    <View style={styles.state}>
      <ActivityIndicator aria-label={label} color={colors.green} />
      <Text variant="caption" color="faint">
        {label}
      </Text>
    </View>
  );
}

type ErrorProps = { title: string; message: string; onRetry(): void; testID?: string };

export function ErrorState({ title, message, onRetry, testID }: ErrorProps): ReactElement {
  return (
    <EmptyState icon="alert-circle-outline" tone="red" title={title} hint={message} testID={testID}>
      <Button kind="washed" icon="refresh" label="Try again" onPress={onRetry} />
    </EmptyState>
  );
}

const styles = StyleSheet.create({
  state: { alignItems: 'center', gap: space.md, paddingHorizontal: space.xl, paddingVertical: space.xxl },
  words: { maxWidth: 340, textAlign: 'center' },
});
