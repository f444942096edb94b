import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors } from '@/src/theme';

import { Haze } from './haze';

/** An opaque page that keeps clear of the status bar and notches. The tab bar or a `Footer` clears the home bar. */
export function Screen({ children, testID }: { children: ReactNode; testID?: string }): ReactElement {
  const { top, left, right } = useSafeAreaInsets();
  return (
    <View testID={testID} style={[styles.page, { paddingTop: top, paddingLeft: left, paddingRight: right }]}>
      <Haze />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ page: { flex: 1, backgroundColor: colors.page } });
