import { DUE_WORDS, formatMoney, plural, signedMoney, type Cents, type DayFigure } from '@waybills/domain';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { summaryIds } from '@/constants/test-ids/summary';
import { Row } from '@/src/components/row';
import { Tile } from '@/src/components/tile';
import type { Tone } from '@/src/theme';

import type { PartProps } from './figure';

/** The four figures that a supervisor comes for, the drawer first. */
export function Takings({ summary, onOpen }: PartProps): ReactElement {
  const tile = (figure: DayFigure, title: string, cents: Cents, note: string, tone?: Tone): ReactElement => (
    <Tile
      caption={title}
      value={tone === 'green' ? signedMoney(cents, 'receivable') : formatMoney(cents)}
      note={note}
      tone={tone}
      onPress={() => onOpen({ figure, title })}
      testID={summaryIds.figure(figure)}
      style={styles.tile}
    />
  );
  return (
    <Row wrap>
      {tile('dueNow', DUE_WORDS.dueNowCents, summary.dueNowCents, 'In the drawer', 'green')}
      {tile('all', 'Total', summary.totalCents, plural(summary.count, 'waybill'))}
      {tile('dueOnDelivery', DUE_WORDS.dueOnDeliveryCents, summary.dueOnDeliveryCents, 'From consignees')}
      {tile('cod', 'Cash on delivery', summary.codCents, 'Outside the total')}
    </Row>
  );
}

const styles = StyleSheet.create({ tile: { flexBasis: '45%' } });
