import { foldText } from '@waybills/domain';
import { memo, type ReactElement } from 'react';

import { cargoIds } from '@/constants/test-ids/editor';
import { LineCard } from '@/src/components/line-card';
import { fill, Row } from '@/src/components/row';
import { useWorkspace } from '@/src/hooks/workspace';

import { useEditor } from '../form/editor-context';
import { FormField } from '../form/form-field';
import { SuggestingField } from '../form/suggesting-field';
import { selectPastGoods } from '../past-waybills';

const SUGGESTED = 5;

export const CargoLine = memo(function CargoLine({
  at,
  onRemove,
}: {
  at: number;
  onRemove?(at: number): void;
}): ReactElement {
  const { store } = useWorkspace();
  const { branch } = useEditor();

  function suggest(typed: string): string[] {
    const text = foldText(typed);
    const goods = selectPastGoods(store.getState(), branch.id).filter(({ key }) => key.includes(text));
    return goods.slice(0, SUGGESTED).map(({ name }) => name);
  }

  return (
    <LineCard
      title={`Cargo ${at + 1}`}
      onRemove={onRemove && (() => onRemove(at))}
      removeTestID={cargoIds.line('remove', at)}
    >
      <SuggestingField
        path={`cargoLines.${at}.name`}
        label="Goods"
        suggest={suggest}
        testID={cargoIds.line('name', at)}
      />
      <Row>
        <FormField
          path={`cargoLines.${at}.packages`}
          label="Packages"
          inputMode="numeric"
          selectTextOnFocus
          testID={cargoIds.line('packages', at)}
          style={fill}
        />
        <FormField
          path={`cargoLines.${at}.weightKg`}
          label="Weight kg"
          inputMode="decimal"
          selectTextOnFocus
          testID={cargoIds.line('weight', at)}
          style={fill}
        />
        <FormField
          path={`cargoLines.${at}.volumeM3`}
          label="Volume m³"
          inputMode="decimal"
          selectTextOnFocus
          testID={cargoIds.line('volume', at)}
          style={fill}
        />
      </Row>
    </LineCard>
  );
});
