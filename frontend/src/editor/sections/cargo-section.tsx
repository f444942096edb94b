import { blankCargoLine, LIMITS } from '@waybills/domain';
import type { ReactElement } from 'react';

import { cargoIds } from '@/constants/test-ids/editor';
import { Button } from '@/src/components/button';
import { Row } from '@/src/components/row';
import { Section } from '@/src/components/section';
import { Text } from '@/src/components/text';
import { newId } from '@/src/platform/new-id';

import { useEditor } from '../form/editor-context';
import { useLines } from '../form/use-lines';
import { CargoLine } from './cargo-line';
import { CargoSums } from './cargo-sums';

export function CargoSection(): ReactElement {
  const { readOnly } = useEditor();
  const { ids, add, remove, removed } = useLines('cargoLines');
  const full = ids.length >= LIMITS.cargoLines;

  return (
    <Section bare number={3} title="Cargo lines">
      {ids.map((id, at) => (
        <CargoLine key={id} at={at} onRemove={readOnly || ids.length === 1 ? undefined : remove} />
      ))}
      {!readOnly && !full && (
        <Row wrap>
          <Button
            kind="washed"
            icon="add"
            label="Add line"
            onPress={() => add(blankCargoLine(newId()), 'name')}
            testID={cargoIds.add}
          />
          {removed && (
            <Button
              kind="washed"
              tone="amber"
              icon="arrow-undo-outline"
              label={`Restore cargo ${removed.at + 1}`}
              onPress={removed.restore}
              testID={cargoIds.restore}
            />
          )}
        </Row>
      )}
      {full && <Text color="secondary">The limit is {LIMITS.cargoLines} lines</Text>}
      <CargoSums />
    </Section>
  );
}
