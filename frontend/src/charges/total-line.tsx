import {
  formatMoney,
  METHOD_WORDS,
  settlementOf,
  splitShortfall,
  totalCents,
  totalProblem,
  type Charges,
  type SettlementMethod,
} from '@waybills/domain';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { chargeIds } from '@/constants/test-ids/charges';
import { Row } from '@/src/components/row';
import { Text } from '@/src/components/text';
import { useEditor } from '@/src/editor/form/editor-context';
import type { ColorName } from '@/src/theme';

import { useCharges } from './use-charges';

const PAID_LATER: Partial<Record<SettlementMethod, string>> = {
  collect: 'Nothing now · on delivery',
  monthly: 'Nothing now · on account',
  onReceipt: 'Nothing now · on receipt',
};

/** Once a waybill is submitted the money has changed hands, so the line no longer tells anyone to take it. */
function advice(charges: Charges | null, submitted: boolean): { words: string; color: ColorName } {
  if (!charges) return { words: 'Check the amounts', color: 'amber' };
  if (totalProblem(charges)) return { words: totalCents(charges) < 0 ? 'Below zero' : 'Too large', color: 'red' };

  const shortfall = splitShortfall(charges);
  if (shortfall !== 0) {
    return {
      words: `${formatMoney(Math.abs(shortfall))} ${shortfall > 0 ? 'short' : 'over'}`,
      color: 'amber',
    };
  }
  if (submitted) return { words: METHOD_WORDS[charges.settlementMethod].name, color: 'secondary' };
  const later = PAID_LATER[charges.settlementMethod];
  if (later) return { words: later, color: 'blue' };
  const { dueNowCents } = settlementOf(charges);
  return { words: `Take ${formatMoney(dueNowCents)} now`, color: dueNowCents > 0 ? 'green' : 'secondary' };
}

/** The running total and what to take from the customer, in one line for the editor's footer. */
export function TotalLine(): ReactElement {
  const charges = useCharges();
  const { words, color } = advice(charges, useEditor().status !== 'draft');
  return (
    <Row wrap style={styles.line}>
      <Text variant="label" color="secondary">
        Total
      </Text>
      <Text variant="amount" color={color === 'red' ? 'red' : 'text'} testID={chargeIds.total}>
        {charges ? formatMoney(totalCents(charges)) : '—'}
      </Text>
      <Text variant="figure" color={color} testID={chargeIds.takeNow} style={styles.advice}>
        {words}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  line: { alignItems: 'center', rowGap: 0 },
  advice: { flexGrow: 1, textAlign: 'right' },
});
