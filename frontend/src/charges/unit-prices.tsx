import { formatMoney, parseMoney, sumCargo, typedCargo, unitPrices, type WaybillForm } from '@waybills/domain';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';

import { chargeIds } from '@/constants/test-ids/charges';
import { Text } from '@/src/components/text';
import { useWaybillForm } from '@/src/editor/form/use-field';

function priceWords([typedFreight, lines]: readonly [string, WaybillForm['cargoLines']]): string {
  const freight = parseMoney(typedFreight);
  if (!freight.ok || freight.value === 0) return '';
  return unitPrices(freight.value, sumCargo(typedCargo(lines)))
    .map(({ cents, per }) => `${cents === 0 ? 'under 0.01' : formatMoney(cents)} per ${per}`.replaceAll(' ', '\u00a0'))
    .join(' · ');
}

/** What the freight comes to for each kg, m³ and package, so that a slipped digit shows. */
export function UnitPrices(): ReactElement {
  const { control } = useWaybillForm();
  const words = useWatch({ control, name: ['freightCents', 'cargoLines'], compute: priceWords });
  return (
    <Text variant="caption" color={words ? 'blue' : 'faint'} testID={chargeIds.unitPrices}>
      {words || 'The price per kg, m³ and package shows here'}
    </Text>
  );
}
