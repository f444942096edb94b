import type { ReactElement, ReactNode } from 'react';
import { Modal, Platform, View } from 'react-native';

import { commonIds } from '@/constants/test-ids/common';

import { column } from './form-scroll';
import { Header } from './header';
import { Overlays } from './overlays';
import { fill } from './row';
import { Screen } from './screen';

type Props = {
  title: string;
  subtitle?: string;
  /** Called for the back button, Android's back button and Escape. */
  onClose(): void;
  children: ReactNode;
  testID?: string;
};

/** A full page over the current screen, which keeps its state beneath. It shows for as long as it is mounted. */
export function Sheet({ title, subtitle, onClose, children, testID }: Props): ReactElement {
  return (
    <Modal
      statusBarTranslucent
      navigationBarTranslucent
      animationType={Platform.OS === 'web' ? 'none' : 'slide'}
      aria-label={title}
      onRequestClose={onClose}
    >
      <Screen testID={testID}>
        <View style={[fill, column]}>
          <Header title={title} subtitle={subtitle} onBack={onClose} backTestID={commonIds.sheetClose} />
          {children}
        </View>
        <Overlays />
      </Screen>
    </Modal>
  );
}
