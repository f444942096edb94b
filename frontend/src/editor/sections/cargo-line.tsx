import { foldText } from '@waybills/domain';
import { memo, type ReactElement } from 'react';

import { cargoIds } from '@/constants/test-ids/editor';
import { FieldError } from '@/src/components/field';
import { LineCard } from '@/src/components/line-card';
import { fill, Row } from '@/src/components/row';
import { useWorkspace } from '@/src/hooks/workspace';

import { useEditor } from '../form/editor-context';
import { FormField } from '../form/form-field';
import { SuggestingField } from '../form/suggesting-field';
import { useProblem } from '../form/use-field';
import { selectPastGoods } from '../past-waybills';

const SUGGESTED = 3;

const MEASURES = [
  { field: 'packages', id: 'packages', label: 'Packages', inputMode: 'numeric' },
  { field: 'weightKg', id: 'weight', label: 'Weight kg', inputMode: 'decimal' },
  { field: 'volumeM3', id: 'volume', label: 'Volume m³', inputMode: 'decimal' },
] as const;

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
        {MEASURES.map(({ field, id, label, inputMode }) => (
          <FormField
            key={id}
            errorApart
            path={`cargoLines.${at}.${field}`}
            label={label}
            inputMode={inputMode}
            testID={cargoIds.line(id, at)}
            style={fill}
          />
        ))}
      </Row>
      {MEASURES.map(({ field, id }) => (
        <Problem key={id} path={`cargoLines.${at}.${field}`} testID={`${cargoIds.line(id, at)}-error`} />
      ))}
    </LineCard>
  );
});

function Problem({ path, testID }: { path: string; testID: string }): ReactElement | null {
  const problem = useProblem(path);
  return problem ? <FieldError testID={testID}>{problem}</FieldError> : null;
}
