import { dotted, plural } from '@waybills/domain';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { summaryIds } from '@/constants/test-ids/summary';
import { Icon } from '@/src/components/icon';
import { fill } from '@/src/components/row';
import { Text } from '@/src/components/text';
import { Tap } from '@/src/platform/tap';
import { colors, radius, size, space, type ColorName } from '@/src/theme';

import type { Figure, OpenFigure } from './figure';

type Props = {
  of: Figure;
  count: number;
  amount: string;
  color?: ColorName;
  /** Follows the count. */
  note?: string;
  /** The figure's colour in the bar above it. */
  swatch?: ColorName;
  onOpen: OpenFigure;
};

/** One line of the summary, which opens its waybills when it has any. */
export function FigureRow({ of, count, amount, color = 'text', note, swatch, onOpen }: Props): ReactElement {
  const none = count === 0;
  return (
    <Tap disabled={none} onPress={() => onOpen(of)} testID={summaryIds.figure(of.figure, of.key)} style={styles.row}>
      {swatch && <View style={[styles.swatch, { backgroundColor: colors[swatch] }]} />}
      <View style={fill}>
        <Text variant="rowTitle" color={none ? 'secondary' : 'text'} numberOfLines={2}>
          {of.title}
        </Text>
        <Text variant="caption" color="secondary">
          {dotted(plural(count, 'waybill'), !none && note)}
        </Text>
      </View>
      <Text variant="figure" color={none ? 'faint' : color}>
        {none ? '—' : amount}
      </Text>
      <View style={none && styles.hidden}>
        <Icon name="chevron-forward" size={16} color="faint" />
      </View>
    </Tap>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: size.touch, flexDirection: 'row', alignItems: 'center', gap: space.sm },
  swatch: { width: 10, height: 10, marginRight: 2, borderRadius: radius.round },
  hidden: { opacity: 0 },
});
