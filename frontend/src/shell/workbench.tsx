import { Stack } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { BranchSheet } from '@/src/branches/branch-sheet';
import { fill } from '@/src/components/row';
import { useIsWide } from '@/src/hooks/use-is-wide';
import { PrintSheetHost } from '@/src/printing/open-print-sheet';

import { usePreloadedScreens } from './lazy-screens';
import { Sidebar } from './sidebar';

/** The frame around every route. */
export function Workbench(): ReactElement {
  const wide = useIsWide();
  usePreloadedScreens();
  return (
    <View style={styles.frame}>
      {wide && <Sidebar />}
      <View style={fill}>
        <Stack screenOptions={{ headerShown: false, animation: 'slide_from_right' }} />
      </View>
      <BranchSheet />
      <PrintSheetHost />
    </View>
  );
}

const styles = StyleSheet.create({ frame: { flex: 1, flexDirection: 'row' } });
