import {
  dotted,
  formatDate,
  formatMeasure,
  formatMoney,
  parseMoney,
  plainMoney,
  sumCargo,
  WEIGHT,
  type Waybill,
} from '@waybills/domain';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { chargeIds } from '@/constants/test-ids/charges';
import { Icon } from '@/src/components/icon';
import { fill } from '@/src/components/row';
import { Text } from '@/src/components/text';
import { washes } from '@/src/components/wash';
import { useEditor } from '@/src/editor/form/editor-context';
import { useWaybillForm } from '@/src/editor/form/use-field';
import { useLastShipment } from '@/src/hooks/use-last-shipment';
import { Tap } from '@/src/platform/tap';
import { radius, size, space } from '@/src/theme';

/** Offers the freight last charged to this consignor on this route. It fills nothing until it is tapped. */
export function LastFreight(): ReactElement | null {
  const { branch, waybillId } = useEditor();
  const { control } = useWaybillForm();
  const [consignorName, originCityId, destCityId] = useWatch({
    control,
    name: ['consignorName', 'originCityId', 'destCityId'],
  });
  const last = useLastShipment(
    originCityId && destCityId ? { branchId: branch.id, consignorName, originCityId, destCityId } : null,
    waybillId,
  );
  return last && last.freightCents > 0 ? <Offer key={last.id} last={last} /> : null;
}

function Offer({ last }: { last: Waybill }): ReactElement {
  const { control, setValue } = useWaybillForm();
  const inUse = useWatch({
    control,
    name: 'freightCents',
    compute(typed: string): boolean {
      const freight = parseMoney(typed);
      return freight.ok && freight.value === last.freightCents;
    },
  });
  const { weightKg } = sumCargo(last.cargoLines);
  const weight = weightKg > 0 ? `${formatMeasure(weightKg, WEIGHT)} kg` : 'not weighed';
  return (
    <Tap
      onPress={() => setValue('freightCents', plainMoney(last.freightCents), { shouldDirty: true })}
      testID={chargeIds.lastFreight}
      style={[styles.offer, washes.blue]}
    >
      <Icon name="time-outline" color="blue" />
      <View style={fill}>
        <Text variant="strong">Last freight on this route: {formatMoney(last.freightCents)}</Text>
        <Text variant="caption" color="secondary">
          {dotted(last.date && formatDate(last.date), weight)}
        </Text>
      </View>
      <Text variant="button" color="blue">
        {inUse ? 'Same' : 'Use'}
      </Text>
    </Tap>
  );
}

const styles = StyleSheet.create({
  offer: {
    minHeight: size.touch,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.row,
  },
});
