import { formatMoney, splitProblem, splitRemainder, type SplitSide } from '@waybills/domain';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { chargeIds } from '@/constants/test-ids/charges';
import { Button } from '@/src/components/button';
import { fill, Row } from '@/src/components/row';
import { Text } from '@/src/components/text';
import { useProblem } from '@/src/editor/form/use-field';
import { size } from '@/src/theme';

import { MoneyField } from './money-field';
import { useCharges, useChargesReadOnly } from './use-charges';
import type { Remainder } from './use-remainder';

export function SplitAmounts({ remainder }: { remainder: Remainder }): ReactElement {
  const side = (path: SplitSide, label: string, testID: string): ReactElement => (
    <MoneyField path={path} label={label} onChangeText={() => remainder.typedIn(path)} testID={testID} style={fill} />
  );
  return (
    <>
      <Row>
        {side('splitPrepaidCents', 'Prepaid now', chargeIds.splitPrepaid)}
        {side('splitCollectCents', 'To collect', chargeIds.splitCollect)}
      </Row>
      <Balance remainder={remainder} />
    </>
  );
}

/** Says by how much the split misses the total, and mends it in one tap. Its height is kept, so that nothing jumps. */
function Balance({ remainder }: { remainder: Remainder }): ReactElement {
  const charges = useCharges();
  const readOnly = useChargesReadOnly();
  const saidAtField = useProblem('splitCollectCents') !== null;
  const miss = charges && splitProblem(charges);
  const rest = charges && splitRemainder(charges, 'splitCollectCents');
  return (
    <Row wrap style={styles.balance}>
      <Text
        variant="strong"
        color={miss ? 'amber' : 'green'}
        aria-live="polite"
        testID={chargeIds.splitBalance}
        style={styles.words}
      >
        {charges && !saidAtField && (miss ?? 'Both parts add up to the total')}
      </Text>
      {miss && rest !== null && !readOnly && (
        <Button
          kind="washed"
          tone="amber"
          label={`Collect ${formatMoney(rest)}`}
          onPress={() => remainder.putIn('splitCollectCents')}
          testID={chargeIds.splitRest}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  balance: { minHeight: size.touch, alignItems: 'center' },
  words: { flexGrow: 1, flexBasis: 150 },
});
