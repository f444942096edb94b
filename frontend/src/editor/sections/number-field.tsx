import { normalizeNumber } from '@waybills/domain';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { editorIds } from '@/constants/test-ids/editor';
import { Button } from '@/src/components/button';
import { Row } from '@/src/components/row';
import { useSlot } from '@/src/components/slot';
import { ToggleRow } from '@/src/components/toggle-row';
import { useAppSelector, useWorkspace } from '@/src/hooks/workspace';
import { space } from '@/src/theme';

import { useEditing } from '../editing/editing';
import { useEditor } from '../form/editor-context';
import { CodeField } from './code-field';

export function NumberField(): ReactElement {
  const { setPreferences } = useWorkspace();
  const { readOnly } = useEditor();
  const { numbering, opening } = useEditing();
  const asking = useSlot(numbering.pending) !== null;
  const onSubmit = useAppSelector((state) => state.preferences.autoNumber);

  return (
    <View style={styles.number}>
      <CodeField
        path="number"
        label="Waybill number"
        placeholder={onSubmit ? 'Made on Submit' : 'Type, scan or tap Auto'}
        tidy={normalizeNumber}
        testID={editorIds.number}
        scanTestID={editorIds.numberScan}
      />
      {!readOnly && opening.base?.status !== 'submitted' && (
        <Row style={styles.helpers}>
          <Button
            kind="washed"
            icon="flash-outline"
            label="Auto"
            aria-label="Auto: make a number now"
            busy={asking}
            onPress={numbering.fill}
            testID={editorIds.numberAuto}
          />
          <View style={styles.switch}>
            <ToggleRow
              kind="switch"
              label="Number on Submit"
              value={onSubmit}
              onChange={(autoNumber) => setPreferences({ autoNumber })}
              testID={editorIds.numberOnSubmit}
            />
          </View>
        </Row>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  number: { gap: space.sm },
  helpers: { alignItems: 'center', justifyContent: 'space-between' },
  switch: { width: 186, flexShrink: 1 },
});
