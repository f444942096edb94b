import { formatMoney, METHOD_WORDS, percentShares, type SettlementMethod } from '@waybills/domain';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { summaryIds } from '@/constants/test-ids/summary';
import { Section } from '@/src/components/section';
import { colors, radius, type ColorName } from '@/src/theme';

import type { PartProps } from './figure';
import { FigureRow } from './figure-row';

// Red is left out, since it means money going out.
const SWATCHES: Record<SettlementMethod, ColorName> = {
  prepaid: 'green',
  collect: 'blue',
  monthly: 'amber',
  onReceipt: 'faint',
  split: 'text',
};

export function ByMethod({ summary, onOpen }: PartProps): ReactElement {
  const percents = percentShares(summary.byMethod.map(({ totalCents }) => totalCents));
  const methods = summary.byMethod.map((sum, at) => ({ ...sum, ...METHOD_WORDS[sum.method], percent: percents[at] }));
  const used = methods.filter(({ totalCents }) => totalCents > 0);
  return (
    <Section title="By method">
      {used.length > 0 && (
        <View
          role="img"
          aria-label={used.map(({ name, percent }) => `${name} ${percent}%`).join(', ')}
          testID={summaryIds.shares}
          style={styles.bar}
        >
          {used.map(({ method, percent }) => (
            <View
              key={method}
              style={[styles.share, { flexGrow: percent, backgroundColor: colors[SWATCHES[method]] }]}
            />
          ))}
        </View>
      )}
      {methods.map(({ method, name, count, totalCents, percent }) => (
        <FigureRow
          key={method}
          of={{ figure: 'method', key: method, title: name }}
          count={count}
          note={`${percent}%`}
          amount={formatMoney(totalCents)}
          swatch={SWATCHES[method]}
          onOpen={onOpen}
        />
      ))}
    </Section>
  );
}

const styles = StyleSheet.create({
  bar: { height: 12, flexDirection: 'row', gap: 2, overflow: 'hidden', borderRadius: radius.round },
  share: { minWidth: 3 },
});
