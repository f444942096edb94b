import type { Side } from '@waybills/domain';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Tap } from '@/src/platform/tap';
import { radius, space } from '@/src/theme';

import { Icon } from './icon';
import { fill, Row } from './row';
import { Text } from './text';
import { washes } from './wash';

const SIDES = [
  ['theirs', 'Server copy'],
  ['mine', 'Yours'],
] as const;

type Props = {
  /** What a screen reader calls the pair. */
  label: string;
  wordsFor(side: Side): string;
  taken: Side;
  onChoose(side: Side): void;
  disabled?: boolean;
  testID(side: Side): string;
};

/** One field of a conflict: the server's value beside the user's, and which of them is kept. */
export function SideChoice({ label, wordsFor, taken, onChoose, disabled, testID }: Props): ReactElement {
  return (
    <Row role="radiogroup" aria-label={label}>
      {SIDES.map(([side, name]) => {
        const ink = side === taken ? 'green' : 'secondary';
        return (
          <Tap
            key={side}
            role="radio"
            aria-checked={side === taken}
            disabled={disabled}
            onPress={() => onChoose(side)}
            testID={testID(side)}
            style={[fill, styles.side, side === taken ? washes.green : washes.neutral]}
          >
            <Row style={styles.name}>
              <Icon name={side === taken ? 'checkmark-circle' : 'ellipse-outline'} color={ink} />
              <Text variant="label" color={ink} style={fill}>
                {name}
              </Text>
            </Row>
            <Text>{wordsFor(side)}</Text>
          </Tap>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  side: { gap: space.sm, padding: space.md, borderRadius: radius.row },
  name: { alignItems: 'center', gap: 6 },
});
