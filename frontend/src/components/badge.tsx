import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Box } from '@/src/platform/box';
import { radius, tones, type Tone } from '@/src/theme';

import { Icon, type IconName } from './icon';
import { Text } from './text';
import { washes } from './wash';

type Props = { icon?: IconName; text?: string; tone?: Tone; size?: number };

/** A washed circle around an icon, an initial or a number. It decorates, so screen readers skip it. */
export function Badge({ icon, text, tone = 'green', size = 34 }: Props): ReactElement {
  const { ink } = tones[tone];
  return (
    <Box aria-hidden style={[styles.circle, washes[tone], { width: size, height: size }]}>
      {icon ? (
        <Icon name={icon} size={Math.round(size / 2)} color={ink} />
      ) : (
        <Text variant={size < 32 ? 'section' : 'heading'} color={ink} allowFontScaling={false}>
          {text}
        </Text>
      )}
    </Box>
  );
}

const styles = StyleSheet.create({
  circle: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.round },
});
