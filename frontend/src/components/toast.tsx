import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { commonIds } from '@/constants/test-ids/common';
import { KeyboardStickyView } from '@/src/platform/keyboard';
import { colors, radius, size, space, tones, type Tone } from '@/src/theme';

import { Button } from './button';
import { createSlot, useSlot } from './slot';
import { Text } from './text';

type Toast = { message: string; tone?: Tone; action?: { label: string; onPress(): void; testID?: string } };

const SHOWN_MS = 4_000;
const SHOWN_WITH_ACTION_MS = 10_000;
/** Clears a form's footer, and the tab bar with the floating button. */
const LIFT = 148;

const shown = createSlot<Toast | null>(null);

/** Says briefly what has just happened. It outlives the screen that raised it, and replaces the toast before it. */
export function toast(news: Toast): void {
  shown.set(news);
  AccessibilityInfo.announceForAccessibility(news.message);
}

/** Takes the toast away, for when its action no longer makes sense. */
export function dismissToast(): void {
  shown.set(null);
}

export function CurrentToast(): ReactElement {
  const news = useSlot(shown);
  const { bottom } = useSafeAreaInsets();

  useEffect(() => {
    if (!news) return;
    const timer = setTimeout(dismissToast, news.action ? SHOWN_WITH_ACTION_MS : SHOWN_MS);
    return () => clearTimeout(timer);
  }, [news]);

  const action = news?.action;
  return (
    <KeyboardStickyView role="status" style={[styles.place, { bottom: bottom + LIFT }]}>
      {news && (
        <View testID={commonIds.toast} style={[styles.toast, { borderColor: tones[news.tone ?? 'green'].edge }]}>
          <Text style={styles.message}>{news.message}</Text>
          {action && (
            <Button
              kind="plain"
              label={action.label}
              testID={action.testID ?? commonIds.toastAction}
              onPress={() => {
                dismissToast();
                action.onPress();
              }}
            />
          )}
        </View>
      )}
    </KeyboardStickyView>
  );
}

// Only the action takes taps, so that a toast never stands between a clerk and the form beneath it.
const styles = StyleSheet.create({
  place: { position: 'absolute', left: space.lg, right: space.lg, alignItems: 'center', pointerEvents: 'box-none' },
  toast: {
    maxWidth: '100%',
    minHeight: size.touch,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: space.sm,
    borderWidth: 1,
    borderRadius: radius.row,
    backgroundColor: colors.raised,
    boxShadow: '0 6px 24px rgba(0, 0, 0, 0.7)',
    pointerEvents: 'box-none',
  },
  message: { flexShrink: 1, maxWidth: size.dialog, padding: space.sm, pointerEvents: 'none' },
});
