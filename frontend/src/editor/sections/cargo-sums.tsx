import {
  formatMeasure,
  sumCargo,
  typedCargo,
  VOLUME,
  WEIGHT,
  type CargoSums as Sums,
  type WaybillForm,
} from '@waybills/domain';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';

import { cargoIds } from '@/constants/test-ids/editor';
import { Row } from '@/src/components/row';
import { Tile } from '@/src/components/tile';

export function CargoSums(): ReactElement {
  const { packages, weightKg, volumeM3 } = useWatch<WaybillForm, 'cargoLines', WaybillForm, Sums>({
    name: 'cargoLines',
    compute: (lines) => sumCargo(typedCargo(lines)),
  });
  return (
    <Row wrap>
      <Tile compact caption="Packages" value={String(packages)} testID={cargoIds.sum('packages')} />
      <Tile compact caption="Weight" value={`${formatMeasure(weightKg, WEIGHT)} kg`} testID={cargoIds.sum('weight')} />
      <Tile compact caption="Volume" value={`${formatMeasure(volumeM3, VOLUME)} m³`} testID={cargoIds.sum('volume')} />
    </Row>
  );
}
