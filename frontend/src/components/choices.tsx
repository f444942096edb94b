import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { Box } from '@/src/platform/box';
import { Tap } from '@/src/platform/tap';
import { colors, radius, size, space, tones, type Tone } from '@/src/theme';

import { Text } from './text';
import { washes } from './wash';

export type Choice<Value> = { value: Value; label: string; tone?: Tone; testID?: string };

type Props<Value> = {
  /** What a screen reader calls the group. */
  label: string;
  options: readonly Choice<Value>[];
  value: Value;
  onChange(value: Value): void;
  readOnly?: boolean;
};

/** One of a few, as capsules that wrap. */
export function ChoiceCapsules<Value>(props: Props<Value>): ReactElement {
  return <Radios {...props} groupStyle={styles.wrapping} faceStyle={styles.capsule} />;
}

/** One of a few, as a line that scrolls sideways above a list. It brings the page's side margins. */
export function FilterChips<Value>(props: Props<Value>): ReactElement {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.strip}
    >
      <Radios {...props} groupStyle={styles.line} faceStyle={styles.chip} />
    </ScrollView>
  );
}

/** One of two or three, as equal parts of a track. */
export function Segments<Value>(props: Props<Value>): ReactElement {
  return <Radios {...props} groupStyle={styles.track} optionStyle={styles.share} faceStyle={styles.segment} />;
}

type Looks = Partial<Record<'groupStyle' | 'optionStyle' | 'faceStyle', StyleProp<ViewStyle>>>;

function Radios<Value>({ label, options, value, onChange, readOnly, ...looks }: Props<Value> & Looks): ReactElement {
  return (
    <Box role="radiogroup" aria-label={label} style={looks.groupStyle}>
      {options.map(({ tone = 'green', ...option }) => {
        const chosen = option.value === value;
        const ink = chosen ? tones[tone].ink : 'secondary';
        return (
          <Tap
            key={option.label}
            role="radio"
            aria-checked={chosen}
            aria-label={option.label}
            disabled={readOnly}
            onPress={() => onChange(option.value)}
            testID={option.testID}
            style={[styles.option, looks.optionStyle, readOnly && !chosen && styles.dimmed]}
          >
            <Box style={[styles.face, looks.faceStyle, chosen && washes[tone]]}>
              <Text variant="strong" color={ink}>
                {option.label}
              </Text>
            </Box>
          </Tap>
        );
      })}
    </Box>
  );
}

const styles = StyleSheet.create({
  // The face is drawn smaller than the area that takes the tap.
  option: { minHeight: size.touch, justifyContent: 'center', borderRadius: radius.row },
  face: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: space.md,
    borderWidth: 1,
    borderRadius: radius.round,
    borderColor: colors.outline,
  },
  dimmed: { opacity: 0.5 },
  wrapping: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.sm },
  capsule: { minHeight: 36, minWidth: size.touch },
  strip: { flexGrow: 0, flexShrink: 0 },
  line: { flexDirection: 'row', gap: 6, paddingHorizontal: space.lg },
  chip: { minHeight: 32, minWidth: size.touch, backgroundColor: colors.card },
  track: {
    flexDirection: 'row',
    gap: space.xs,
    paddingHorizontal: space.xs,
    borderWidth: 1,
    borderRadius: radius.row,
    borderColor: colors.outline,
    backgroundColor: colors.page,
  },
  share: { flex: 1 },
  segment: { minHeight: 36, paddingHorizontal: space.xs, borderRadius: radius.field, borderColor: 'transparent' },
});
