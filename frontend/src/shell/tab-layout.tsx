import { Tabs, type BottomTabBarProps } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useIsWide } from '@/src/hooks/use-is-wide';
import { colors } from '@/src/theme';

import { TabItem } from './tab-item';
import { TABS } from './tabs';

/** On a wide screen the sidebar stands in for the bar. */
export function TabLayout(): ReactElement {
  const wide = useIsWide();
  return <Tabs screenOptions={{ headerShown: false }} tabBar={(props) => !wide && <TabBar {...props} />} />;
}

function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const current = state.routes[state.index]?.name;
  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {TABS.map((tab) => (
        <TabItem
          key={tab.route}
          tab={tab}
          place="bar"
          current={tab.route === current}
          onPress={() => navigation.navigate(tab.route)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', borderTopWidth: 1, borderTopColor: colors.outline, backgroundColor: colors.bar },
});
