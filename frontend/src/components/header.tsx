import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Box } from '@/src/platform/box';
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
    <Box style={styles.header}>
      {onBack && <IconButton icon="chevron-back" label="Back" onPress={onBack} testID={backTestID} />}
      <Box style={styles.titles}>
        <Text variant={onBack ? 'innerTitle' : 'title'} heading={1} numberOfLines={1}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="caption" color="secondary" numberOfLines={1}>
            {subtitle}
          </Text>
        ) : null}
      </Box>
      {children}
    </Box>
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
