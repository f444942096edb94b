import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Badge } from '@/src/components/badge';
import type { IconName } from '@/src/components/icon';
import { Screen } from '@/src/components/screen';
import { Text } from '@/src/components/text';
import { size, space, type Tone } from '@/src/theme';

type Props = { icon: IconName; tone: Tone; title: string; message: string; children: ReactNode; testID?: string };

/** A whole screen that says why work cannot go on, above the ways forward. */
export function MessageScreen({ icon, tone, title, message, children, testID }: Props): ReactElement {
  return (
    <Screen testID={testID}>
      <ScrollView contentContainerStyle={styles.centre}>
        <View style={styles.column}>
          <Badge icon={icon} tone={tone} size={56} />
          <Text variant="display" heading={1}>
            {title}
          </Text>
          <Text color="secondary">{message}</Text>
          {children}
        </View>
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  centre: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: space.xl, paddingBottom: 56 },
  column: { width: '100%', maxWidth: size.dialog, gap: space.md },
});
