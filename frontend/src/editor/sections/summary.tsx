import { canVoid, dotted, formatDate, sumCargo, type Waybill } from '@waybills/domain';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { editorIds } from '@/constants/test-ids/editor';
import { MoneyTiles } from '@/src/charges/money-tiles';
import { Button } from '@/src/components/button';
import { Card } from '@/src/components/card';
import { Pill, StatusPill } from '@/src/components/pill';
import { Row } from '@/src/components/row';
import { Text } from '@/src/components/text';
import { useAppSelector } from '@/src/hooks/workspace';
import { selectCitiesById } from '@/src/store/select-directory';
import type { WaybillView } from '@/src/store/waybill-view';
import { colors, space } from '@/src/theme';

import { describeMeasures } from '../changes/wording';
import type { Actions } from '../editing/actions';
import { useEditor } from '../form/editor-context';
import { VoidDialog } from '../void-dialog';

type Props = { waybill: Waybill; view: WaybillView | null; actions: Actions };

/** A saved waybill at a glance, with what can be done to it as a whole. */
export function Summary({ waybill, view, actions }: Props): ReactElement {
  const { role } = useEditor();
  const cities = useAppSelector(selectCitiesById);
  const [voiding, setVoiding] = useState(false);
  const city = (id: string | null): string => cities.get(id ?? '')?.name ?? '—';
  const { printCount } = waybill;
  const printed = printCount > 0 && `printed ${printCount === 1 ? 'once' : `${printCount} times`}`;

  return (
    <View testID={editorIds.summary} style={styles.summary}>
      <Card style={styles.card}>
        <Row wrap style={styles.top}>
          <StatusPill status={waybill.status} testID={editorIds.status} />
          {view?.unsynced && <Pill label="Unsynced" tone="amber" />}
          <Text variant="caption" color="secondary" style={styles.date}>
            {waybill.date && formatDate(waybill.date)}
          </Text>
        </Row>
        <View>
          <Text variant="display">
            {city(waybill.originCityId)}{' '}
            <Text variant="display" color="green">
              →
            </Text>{' '}
            {city(waybill.destCityId)}
          </Text>
          <Text color="secondary">{dotted(describeMeasures(sumCargo(waybill.cargoLines)), printed)}</Text>
        </View>
        {role && (
          <Row wrap>
            <Button
              kind="washed"
              icon="copy-outline"
              label="Repeat"
              onPress={actions.repeat}
              testID={editorIds.repeat}
            />
            {view?.deletable && (
              <Button
                kind="washed"
                tone="red"
                icon="trash-outline"
                label="Delete"
                onPress={() => actions.deleteDraft(waybill)}
                testID={editorIds.delete}
              />
            )}
            {canVoid(role, waybill.status) && (
              <Button
                kind="washed"
                tone="red"
                icon="ban-outline"
                label="Void"
                onPress={() => setVoiding(true)}
                testID={editorIds.void}
              />
            )}
          </Row>
        )}
      </Card>
      <MoneyTiles waybill={waybill} />
      {voiding && <VoidDialog waybill={waybill} onClose={() => setVoiding(false)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: space.sm },
  card: { borderColor: colors.fieldOutline },
  top: { alignItems: 'center' },
  date: { flexGrow: 1, textAlign: 'right' },
});
