import { useEffect, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { useSlot } from '@/src/components/slot';
import { Text } from '@/src/components/text';
import { washes } from '@/src/components/wash';
import { keepsFocus } from '@/src/platform/keeps-focus';
import { Tap } from '@/src/platform/tap';
import { colors, radius, size, space } from '@/src/theme';

import type { Suggestion, SuggestionKeys } from './suggestion-keys';

type Props = {
  suggestions: readonly Suggestion[];
  keys: SuggestionKeys;
  /** The field's. Each suggestion's is that plus `-suggestion-` and its place. */
  testID?: string;
  style?: StyleProp<ViewStyle>;
};

/** One line of fixed height that scrolls sideways, so that suggestions never cover or move a field. */
export function SuggestionStrip({ suggestions, keys, testID, style }: Props): ReactElement {
  const marked = useSlot(keys.marked);
  useEffect(() => keys.offer(suggestions), [keys, suggestions]);
  return (
    <View {...keepsFocus} style={style}>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="always"
        contentContainerStyle={suggestions.length === 1 && styles.fitted}
      >
        {suggestions.map(({ label, detail, pick, testID: ownId }, at) =>
          // Those that the arrows have passed make way, so that the marked one is always in view.
          at < marked ? null : (
            <Tap
              key={at}
              aria-label={`Use ${label}${detail ? `, ${detail}` : ''}`}
              tabIndex={-1}
              onPress={pick}
              testID={ownId ?? `${testID}-suggestion-${at}`}
              style={[styles.target, suggestions.length > 1 && styles.oneOfMany]}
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
  target: { minHeight: size.touch, minWidth: size.touch, flexShrink: 1, justifyContent: 'center', marginRight: 6 },
  fitted: { maxWidth: '100%' },
  oneOfMany: { maxWidth: 220, flexShrink: 0 },
  face: {
    paddingHorizontal: space.sm + 2,
    paddingVertical: space.xs + 1,
    borderWidth: 1,
    borderRadius: radius.field,
    borderColor: colors.outline,
    backgroundColor: colors.raised,
  },
});
