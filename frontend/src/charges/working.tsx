import {
  DUE_FIELDS,
  DUE_WORDS,
  formatMoney,
  settlementOf,
  signedMoney,
  totalProblem,
  type Cents,
  type LedgerDirection,
} from '@waybills/domain';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { chargeIds } from '@/constants/test-ids/charges';
import { Card } from '@/src/components/card';
import { Fact } from '@/src/components/fact';
import { FieldError } from '@/src/components/field';
import { Row } from '@/src/components/row';
import { Text } from '@/src/components/text';
import { usePlace, useProblem } from '@/src/editor/form/use-field';
import { colors, space } from '@/src/theme';

import { useCharges } from './use-charges';

const money = (cents?: Cents): string | null => (cents ? formatMoney(cents) : null);
const signed = (cents: Cents | undefined, direction: LedgerDirection): string | null =>
  cents ? signedMoney(cents, direction) : null;

/** How the total is made, and when it is paid. A dash stands for nothing. */
export function Working(): ReactElement {
  const charges = useCharges();
  const refused = useProblem('totalCents');
  const place = usePlace('totalCents');
  const sums = charges && settlementOf(charges);
  const problem = charges && (totalProblem(charges) ?? refused);
  const dues = problem ? null : sums;

  return (
    <View ref={place} testID={chargeIds.working}>
      <Card style={styles.card}>
        <Fact label="Freight" value={money(charges?.freightCents)} />
        <Fact label="Other fees" value={signed(charges?.otherFeesCents, 'receivable')} />
        <Fact label="Receivables" value={signed(sums?.receivablesCents, 'receivable')} color="green" />
        <Fact label="Payables" value={signed(sums?.payablesCents, 'payable')} color="red" />
        <Row style={styles.total}>
          <Text variant="heading">Total</Text>
          <Text variant="amount" color={problem ? 'red' : 'text'}>
            {sums ? formatMoney(sums.totalCents) : '—'}
          </Text>
        </Row>
        {problem && <FieldError testID={chargeIds.totalError}>{problem}</FieldError>}
        {DUE_FIELDS.map((due) => (
          <Fact
            key={due}
            label={DUE_WORDS[due]}
            value={signed(dues?.[due], 'receivable')}
            color="green"
            testID={chargeIds.due(due)}
          />
        ))}
        {dues && charges && charges.codCents > 0 && (
          <View style={styles.driver}>
            <Fact label="Cash on delivery" value={money(charges.codCents)} />
            <Fact
              label="Driver collects"
              value={money(dues.driverCollectsCents)}
              color="blue"
              testID={chargeIds.driverCollects}
            />
          </View>
        )}
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: 6 },
  total: {
    alignItems: 'center',
    justifyContent: 'space-between',
    marginVertical: space.xs,
    paddingVertical: space.sm,
    borderTopWidth: 1,
    borderBottomWidth: 1,
    borderColor: colors.outline,
  },
  driver: { gap: 6, marginTop: space.xs, paddingTop: 10, borderTopWidth: 1, borderColor: colors.outline },
});
