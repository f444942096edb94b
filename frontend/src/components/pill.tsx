import type { WaybillStatus } from '@waybills/domain';
import type { ReactElement } from 'react';
import { StyleSheet, type TextStyle } from 'react-native';

import { radius, space, tones, type Tone } from '@/src/theme';

import { Text } from './text';
import { washes } from './wash';

const STATUS_TONES: Record<WaybillStatus, Tone> = {
  draft: 'amber',
  submitted: 'blue',
  locked: 'green',
  voided: 'red',
};

export function Pill({ label, tone, testID }: { label: string; tone: Tone; testID?: string }): ReactElement {
  return (
    <Text
      variant="label"
      color={tones[tone].ink}
      numberOfLines={1}
      testID={testID}
      style={[styles.pill, washes[tone] as TextStyle]}
    >
      {label}
    </Text>
  );
}

export function StatusPill({ status, testID }: { status: WaybillStatus; testID?: string }): ReactElement {
  return <Pill label={status} tone={STATUS_TONES[status]} testID={testID} />;
}

const styles = StyleSheet.create({
  pill: {
    alignSelf: 'flex-start',
    flexShrink: 0,
    paddingHorizontal: space.sm,
    paddingVertical: 1,
    borderRadius: radius.row,
  },
});
