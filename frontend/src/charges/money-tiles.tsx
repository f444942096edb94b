import {
  DUE_FIELDS,
  DUE_WORDS,
  formatMoney,
  METHOD_WORDS,
  settlementOf,
  signedMoney,
  type Waybill,
} from '@waybills/domain';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { chargeIds } from '@/constants/test-ids/charges';
import { Row } from '@/src/components/row';
import { Tile } from '@/src/components/tile';

type Figure = Pick<Parameters<typeof Tile>[0], 'caption' | 'value' | 'note' | 'tone'>;

function figuresOf(waybill: Waybill): Figure[] {
  const sums = settlementOf(waybill);
  const total = {
    caption: 'Total',
    value: formatMoney(sums.totalCents),
    note: METHOD_WORDS[waybill.settlementMethod].name,
  };
  if (waybill.status === 'voided') return [{ ...total, note: 'Nothing is due on a voided waybill' }];

  const figures: Figure[] = DUE_FIELDS.filter((due) => sums[due] > 0).map((due) => ({
    caption: DUE_WORDS[due],
    value: signedMoney(sums[due], 'receivable'),
    note: due === 'dueOnDeliveryCents' ? waybill.consigneeName : waybill.consignorName,
    tone: 'green',
  }));
  if (waybill.codCents > 0) {
    const note = `With ${formatMoney(waybill.codCents)} cash on delivery`;
    figures.push({ caption: 'Driver collects', value: formatMoney(sums.driverCollectsCents), note, tone: 'blue' });
  }
  if (sums.payablesCents > 0) {
    const owed = waybill.ledgerLines.filter((line) => line.direction === 'payable' && line.counterparty);
    const note = [...new Set(owed.map((line) => line.counterparty))].join(', ');
    figures.push({ caption: 'Payables', value: signedMoney(sums.payablesCents, 'payable'), note, tone: 'red' });
  }
  return [total, ...figures];
}

/** A saved waybill's money at a glance: who pays what and when, and what goes out. */
export function MoneyTiles({ waybill }: { waybill: Waybill }): ReactElement {
  return (
    <Row wrap testID={chargeIds.tiles}>
      {figuresOf(waybill).map((figure) => (
        <Tile key={figure.caption} {...figure} style={styles.tile} />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({ tile: { flexBasis: '45%' } });
