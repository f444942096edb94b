import { useState, type ReactElement } from 'react';
import {
  ScrollView,
  StyleSheet,
  View,
  type StyleProp,
  type TextInputKeyPressEvent,
  type ViewStyle,
} from 'react-native';

import { Tap } from '@/src/components/tap';
import { Text } from '@/src/components/text';
import { washes } from '@/src/components/wash';
import { keepsFocus } from '@/src/platform/keeps-focus';
import { colors, radius, size, space } from '@/src/theme';

export type Suggestion = { label: string; detail?: string; pick(): void };

export type SuggestionKeys = {
  /** The place of the suggestion that Enter would take, or -1. */
  marked: number;
  onKeyPress(event: TextInputKeyPressEvent): void;
  /** False when none is marked, so that Enter moves on and keeps what was typed. */
  pickMarked(): boolean;
};

const STEPS: Record<string, number> = { ArrowDown: 1, ArrowUp: -1 };

/** On a hardware keyboard the arrows walk through a field's suggestions and Enter takes one. */
export function useSuggestionKeys(suggestions: readonly Suggestion[]): SuggestionKeys {
  const [marked, setMarked] = useState(-1);
  return {
    marked,
    onKeyPress(event) {
      const { key } = event.nativeEvent;
      const step = STEPS[key];
      if (step) event.preventDefault();
      if (key !== 'Enter') setMarked(step ? Math.max(-1, Math.min(marked + step, suggestions.length - 1)) : -1);
    },
    pickMarked() {
      setMarked(-1);
      suggestions[marked]?.pick();
      return suggestions[marked] !== undefined;
    },
  };
}

type Props = {
  suggestions: readonly Suggestion[];
  marked: number;
  /** The field's. Each suggestion's is that plus `-suggestion-` and its place. */
  testID?: string;
  style?: StyleProp<ViewStyle>;
};

/** One line of fixed height that scrolls sideways, so that suggestions never cover or move a field. */
export function SuggestionStrip({ suggestions, marked, testID, style }: Props): ReactElement {
  return (
    <View {...keepsFocus} style={style}>
      <ScrollView horizontal showsHorizontalScrollIndicator={false} keyboardShouldPersistTaps="always">
        {suggestions.map(({ label, detail, pick }, at) =>
          // Those that the arrows have passed make way, so that the marked one is always in view.
          at < marked ? null : (
            <Tap
              key={at}
              aria-label={`Use ${label}${detail ? `, ${detail}` : ''}`}
              tabIndex={-1}
              onPress={pick}
              testID={`${testID}-suggestion-${at}`}
              style={styles.target}
            >
              <View style={[styles.face, at === marked && washes.green]}>
                <Text variant="strong" color="green" numberOfLines={1}>
                  {label}
                </Text>
                {detail ? (
                  <Text variant="caption" color="secondary" numberOfLines={1}>
                    {detail}
                  </Text>
                ) : null}
              </View>
            </Tap>
          ),
        )}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: size.touch, minWidth: size.touch, maxWidth: 220, justifyContent: 'center', marginRight: 6 },
  face: {
    paddingHorizontal: space.sm + 2,
    paddingVertical: space.xs + 1,
    borderWidth: 1,
    borderRadius: radius.field,
    borderColor: colors.outline,
    backgroundColor: colors.raised,
  },
});
