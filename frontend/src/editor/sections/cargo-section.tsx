import { blankCargoLine, LIMITS, type CargoLineForm, type WaybillForm } from '@waybills/domain';
import { useState, type ReactElement } from 'react';
import { useFieldArray } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { cargoIds } from '@/constants/test-ids/editor';
import { Button } from '@/src/components/button';
import { Row } from '@/src/components/row';
import { Section } from '@/src/components/section';
import { Text } from '@/src/components/text';
import { newId } from '@/src/platform/new-id';

import { useEditor } from '../form/editor-context';
import { useWaybillForm } from '../form/use-field';
import { CargoLine } from './cargo-line';
import { CargoSums } from './cargo-sums';

const QUIETLY = { shouldFocus: false };

export function CargoSection(): ReactElement {
  const { readOnly, fields } = useEditor();
  const { getValues } = useWaybillForm();
  const {
    fields: lines,
    insert,
    remove,
  } = useFieldArray<WaybillForm, 'cargoLines', 'key'>({ name: 'cargoLines', keyName: 'key' });
  const [removed, setRemoved] = useState<{ at: number; line: CargoLineForm }[]>([]);
  const last = removed.at(-1);
  const full = lines.length >= LIMITS.cargoLines;

  function add(): void {
    insert(lines.length, blankCargoLine(newId()), QUIETLY);
    fields.focus(`cargoLines.${lines.length}.name`);
  }

  function takeOut(at: number): void {
    const line = { ...getValues(`cargoLines.${at}`) };
    if (line.name || line.packages || line.weightKg || line.volumeM3) setRemoved((held) => [...held, { at, line }]);
    remove(at);
  }

  function restore({ at, line }: (typeof removed)[number]): void {
    setRemoved(removed.slice(0, -1));
    insert(Math.min(at, lines.length), { ...line, id: newId() }, QUIETLY);
  }

  return (
    <Section number={3} title="Cargo lines">
      {lines.map(({ id }, at) => (
        <CargoLine key={id} at={at} onRemove={readOnly || lines.length === 1 ? undefined : takeOut} />
      ))}
      {!readOnly && !full && (
        <Row>
          <Button kind="washed" icon="add" label="Add line" onPress={add} testID={cargoIds.add} />
          {last && (
            <Button
              kind="washed"
              tone="amber"
              icon="arrow-undo-outline"
              label={`Restore cargo ${last.at + 1}`}
              onPress={() => restore(last)}
              testID={cargoIds.restore}
              style={styles.restore}
            />
          )}
        </Row>
      )}
      {full && <Text color="secondary">A waybill holds at most {LIMITS.cargoLines} cargo lines.</Text>}
      <CargoSums />
    </Section>
  );
}

const styles = StyleSheet.create({ restore: { flexShrink: 1 } });
