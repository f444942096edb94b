import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { space } from '@/src/theme';

import { IconButton } from './icon-button';
import { Text } from './text';

type Props = {
  title: string;
  subtitle?: string;
  /** With this it is an inner screen's header: a back button and a smaller title. */
  onBack?(): void;
  backTestID?: string;
  /** Buttons at the right. */
  children?: ReactNode;
};

export function Header({ title, subtitle, onBack, backTestID, children }: Props): ReactElement {
  return (
    <View style={styles.header}>
      {onBack && <IconButton icon="chevron-back" label="Back" onPress={onBack} testID={backTestID} />}
      <View style={styles.titles}>
        <Text variant={onBack ? 'innerTitle' : 'title'} heading={1} numberOfLines={1}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="caption" color="secondary" numberOfLines={1}>
            {subtitle}
          </Text>
        ) : null}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingTop: space.md,
    paddingBottom: space.sm,
  },
  titles: { flex: 1 },
});
