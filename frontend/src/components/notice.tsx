import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { radius, space, tones, type Tone } from '@/src/theme';

import { Icon, type IconName } from './icon';
import { Row, fill } from './row';
import { Text } from './text';
import { washes } from './wash';

const ICONS: Record<Tone, IconName> = {
  green: 'checkmark-circle-outline',
  amber: 'time-outline',
  blue: 'information-circle-outline',
  red: 'alert-circle-outline',
  neutral: 'information-circle-outline',
};

type Props = {
  tone?: Tone;
  icon?: IconName;
  title?: string;
  message: string;
  /** Washed buttons, shown under the words. */
  children?: ReactNode;
  testID?: string;
  style?: StyleProp<ViewStyle>;
};

export function Notice({ tone = 'blue', icon, title, message, children, testID, style }: Props): ReactElement {
  const { ink } = tones[tone];
  return (
    <Row
      role={tone === 'red' ? 'alert' : 'status'}
      aria-live="polite"
      testID={testID}
      style={[styles.notice, washes[tone], style]}
    >
      <Icon name={icon ?? ICONS[tone]} size={20} color={ink} />
      <View style={fill}>
        {title ? (
          <Text variant="rowTitle" color={ink}>
            {title}
          </Text>
        ) : null}
        <Text>{message}</Text>
        {children ? (
          <Row wrap style={styles.actions}>
            {children}
          </Row>
        ) : null}
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  notice: { padding: space.md, borderRadius: radius.row },
  actions: { marginTop: space.sm },
});
