import { router, usePathname } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { branchIds } from '@/constants/test-ids/branches';
import { shellIds } from '@/constants/test-ids/shell';
import { BranchCapsule } from '@/src/branches/branch-capsule';
import { fill, Row } from '@/src/components/row';
import { Text } from '@/src/components/text';
import { Identity } from '@/src/settings/identity';
import { colors, size, space } from '@/src/theme';

import { Logo } from './logo';
import { TabItem } from './tab-item';
import { TABS } from './tabs';

/** The first part of a path says which tab it belongs under. */
function tabPathOf(pathname: string): string {
  if (/^\/part(y|ies)\b/.test(pathname)) return '/parties';
  return pathname === '/settings' ? pathname : '/';
}

/** Going back, rather than on, lets an open editor ask about its unsaved edits. */
function goTo(path: string): void {
  if (router.canDismiss()) router.dismissTo(path);
  else router.navigate(path);
}

export function Sidebar(): ReactElement {
  const { top, bottom } = useSafeAreaInsets();
  const current = tabPathOf(usePathname());
  return (
    <View
      testID={shellIds.sidebar}
      style={[styles.sidebar, { paddingTop: top + space.lg, paddingBottom: bottom + space.lg }]}
    >
      <Row style={styles.brand}>
        <Logo size={26} />
        <Text variant="heading">Waybills</Text>
      </Row>
      <BranchCapsule testID={branchIds.sidebarSwitch} lines={2} />
      <View style={fill}>
        <View role="tablist" aria-orientation="vertical" style={styles.tabs}>
          {TABS.map((tab) => (
            <TabItem
              key={tab.route}
              tab={tab}
              place="sidebar"
              current={tab.path === current}
              onPress={() => goTo(tab.path)}
            />
          ))}
        </View>
      </View>
      <Identity compact />
    </View>
  );
}

const styles = StyleSheet.create({
  sidebar: {
    width: size.sidebar,
    gap: space.md,
    paddingHorizontal: space.md,
    borderRightWidth: 1,
    borderRightColor: colors.outline,
    backgroundColor: colors.bar,
  },
  brand: { alignItems: 'center', paddingHorizontal: space.xs },
  tabs: { gap: space.xs },
});
