import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { shellIds } from '@/constants/test-ids/shell';
import { Icon } from '@/src/components/icon';
import { Text } from '@/src/components/text';
import { Tap } from '@/src/platform/tap';
import { radius, size, space, tones } from '@/src/theme';

import type { Tab } from './tabs';

type Props = { tab: Tab; current: boolean; place: 'bar' | 'sidebar'; onPress(): void };

export function TabItem({ tab, current, place, onPress }: Props): ReactElement {
  const ink = current ? 'green' : 'secondary';
  return (
    <Tap
      role="tab"
      aria-selected={current}
      onPress={onPress}
      testID={shellIds.tab(tab.name)}
      style={[styles[place], current && place === 'sidebar' && styles.washed]}
    >
      <Icon name={current ? tab.icon : tab.idleIcon} size={22} color={ink} />
      <Text variant="strong" color={ink} maxFontSizeMultiplier={1.4}>
        {tab.title}
      </Text>
    </Tap>
  );
}

const styles = StyleSheet.create({
  bar: { flex: 1, minHeight: 60, alignItems: 'center', justifyContent: 'center', gap: 2 },
  sidebar: {
    minHeight: size.touch,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.md,
    borderRadius: radius.row,
  },
  washed: { backgroundColor: tones.green.wash },
});
