import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { commonIds } from '@/constants/test-ids/common';
import { space } from '@/src/theme';

import { Button } from './button';
import { Dialog } from './dialog';
import { Row } from './row';
import { createSlot, useSlot } from './slot';

type Question = { title: string; message?: string; confirmLabel: string; cancelLabel?: string; danger?: boolean };

const asked = createSlot<(Question & { answer(yes: boolean): void }) | null>(null);

/** Resolves true when the user agrees. A newer question cancels one that is still open. */
export function confirm(question: Question): Promise<boolean> {
  asked.get()?.answer(false);
  return new Promise((resolve) => {
    asked.set({
      ...question,
      answer(yes) {
        asked.set(null);
        resolve(yes);
      },
    });
  });
}

export function OpenQuestion(): ReactElement | null {
  const question = useSlot(asked);
  if (!question) return null;
  const { title, message, confirmLabel, cancelLabel = 'Cancel', danger, answer } = question;
  return (
    <Dialog title={title} message={message} onClose={() => answer(false)} testID={commonIds.confirm}>
      <Row wrap style={styles.answers}>
        <Button
          kind="outlined"
          label={cancelLabel}
          onPress={() => answer(false)}
          testID={commonIds.confirmNo}
          style={styles.answer}
        />
        <Button
          kind={danger ? 'danger' : 'solid'}
          label={confirmLabel}
          onPress={() => answer(true)}
          testID={commonIds.confirmYes}
          style={styles.answer}
        />
      </Row>
    </Dialog>
  );
}

const styles = StyleSheet.create({
  answers: { marginTop: space.xs },
  answer: { flexGrow: 1, minWidth: '45%' },
});
