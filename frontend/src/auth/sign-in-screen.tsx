import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { authIds } from '@/constants/test-ids/auth';
import { FormScroll } from '@/src/components/form-scroll';
import { Notice } from '@/src/components/notice';
import { Screen } from '@/src/components/screen';
import { Text } from '@/src/components/text';
import { Logo } from '@/src/shell/logo';
import { size, space } from '@/src/theme';

import { SignInForm } from './sign-in-form';

type Props = { serverUrl: string; email: string | null; expired: boolean };

export function SignInScreen({ serverUrl, email, expired }: Props): ReactElement {
  return (
    <Screen>
      <FormScroll contentContainerStyle={styles.page}>
        <View style={styles.brand}>
          <Logo size={72} />
          <Text variant="title" heading={1}>
            Waybills
          </Text>
          <Text color="secondary">Sign in with your company account</Text>
        </View>
        {expired && (
          <Notice
            tone="amber"
            title="Your session has ended"
            message="Sign in again. Any unsent changes are kept and will be sent."
            testID={authIds.expired}
          />
        )}
        <SignInForm serverUrl={serverUrl} email={email ?? ''} />
        <Text variant="caption" color="faint" style={styles.help}>
          No account, or a forgotten password? Ask your organisation’s admin.
        </Text>
      </FormScroll>
    </Screen>
  );
}

const styles = StyleSheet.create({
  page: { flexGrow: 1, justifyContent: 'center', maxWidth: size.dialog, paddingBottom: 64 },
  brand: { alignItems: 'center', gap: space.sm, paddingVertical: space.md },
  help: { textAlign: 'center' },
});
