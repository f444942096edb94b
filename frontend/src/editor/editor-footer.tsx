import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { editorIds } from '@/constants/test-ids/editor';
import { TotalLine } from '@/src/charges/total-line';
import { Button } from '@/src/components/button';
import { FieldError } from '@/src/components/field';
import { Footer } from '@/src/components/form-scroll';
import { Row } from '@/src/components/row';
import { useSlot } from '@/src/components/slot';
import { space } from '@/src/theme';

import type { Actions } from './editing/actions';
import { useEditing } from './editing/editing';
import { useEditor } from './form/editor-context';

const UNKEPT = 'This device cannot store what you type. Keep this form open until it is saved.';

export function EditorFooter({ submitted, actions }: { submitted: boolean; actions: Actions }): ReactElement {
  const { readOnly } = useEditor();
  const { opening, keeper, saver, busy } = useEditing();
  const task = useSlot(busy);
  const unkept = useSlot(keeper.unkept);
  const failure = useSlot(saver.failure) ?? (unkept ? UNKEPT : null);
  // The second half of a double tap on "Submit and next" lands on the next waybill's blank form.
  const untouched = !useSlot(keeper.dirty) && opening.kind === 'blank';

  return (
    <Footer>
      {failure && <FieldError testID={editorIds.failure}>{failure}</FieldError>}
      <TotalLine />
      {!readOnly && (
        <Row>
          {!submitted && (
            <>
              <Button
                kind="outlined"
                label="Save draft"
                busy={task === 'draft'}
                onPress={() => actions.save('draft')}
                testID={editorIds.saveDraft}
                style={styles.action}
              />
              <Button
                kind="outlined"
                label="Submit and next"
                busy={task === 'next'}
                disabled={untouched}
                onPress={actions.submitAndNext}
                testID={editorIds.submitAndNext}
                style={styles.action}
              />
            </>
          )}
          <Button
            label={submitted ? 'Save changes' : 'Submit'}
            busy={task === 'submit'}
            onPress={() => actions.save('submitted')}
            testID={editorIds.submit}
            style={[styles.action, styles.main]}
          />
        </Row>
      )}
    </Footer>
  );
}

const styles = StyleSheet.create({
  action: { flexGrow: 1, flexShrink: 1, paddingHorizontal: space.sm },
  main: { minWidth: 96, flexShrink: 0 },
});
