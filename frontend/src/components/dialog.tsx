import type { ReactElement, ReactNode } from 'react';
import { Modal, ScrollView, StyleSheet, View } from 'react-native';

import { KeyboardAvoidingView } from '@/src/platform/keyboard';
import { colors, radius, size, space } from '@/src/theme';

import { Text } from './text';

type Props = {
  title: string;
  message?: string;
  /** Called for Android's back button and for Escape. */
  onClose(): void;
  children: ReactNode;
  testID?: string;
};

/** A question over the screen. It shows for as long as it is mounted. */
export function Dialog({ title, message, onClose, children, testID }: Props): ReactElement {
  return (
    <Modal transparent statusBarTranslucent navigationBarTranslucent aria-label={title} onRequestClose={onClose}>
      <KeyboardAvoidingView behavior="padding" style={styles.backdrop}>
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.centre}>
          <View testID={testID} style={styles.dialog}>
            <Text variant="amount" heading={2}>
              {title}
            </Text>
            {message ? <Text color="secondary">{message}</Text> : null}
            {children}
          </View>
        </ScrollView>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: { flex: 1, backgroundColor: colors.backdrop },
  centre: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: space.lg,
    paddingVertical: 56,
  },
  dialog: {
    width: '100%',
    maxWidth: size.dialog,
    gap: space.md,
    padding: 20,
    borderWidth: 1,
    borderRadius: radius.card,
    borderColor: colors.fieldOutline,
    backgroundColor: colors.card,
  },
});
