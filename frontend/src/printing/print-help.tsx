import { useState, type ReactElement } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

import { printIds } from '@/constants/test-ids/print';
import { Badge } from '@/src/components/badge';
import { Card } from '@/src/components/card';
import { Icon } from '@/src/components/icon';
import { fill, Row } from '@/src/components/row';
import { Text } from '@/src/components/text';
import { Tap } from '@/src/platform/tap';
import { size, space } from '@/src/theme';

const CHECKS = [
  'This device and the printer are on the same Wi-Fi network.',
  'The printer is switched on and in range.',
  ...Platform.select({
    ios: [
      'The printer supports AirPrint.',
      // iOS asks for double-sided printing, and an app cannot change that.
      'Double-sided is switched off in the printer dialog, so that each part gets its own sheet.',
    ],
    android: ['The printer supports Android’s wireless printing (Mopria), and a print service is on in Settings.'],
    default: ['The printer supports wireless printing, and has been added to this device.'],
  }),
];

/** Always within reach, since no platform tells an app that it found no printer. */
export function PrintHelp({ startsOpen = false }: { startsOpen?: boolean }): ReactElement {
  const [open, setOpen] = useState(startsOpen);
  return (
    <Card tone={open ? 'blue' : 'neutral'} style={styles.card}>
      <Tap aria-expanded={open} onPress={() => setOpen(!open)} testID={printIds.helpToggle} style={styles.toggle}>
        <Icon name="wifi" color="blue" />
        <Text variant="rowTitle" style={fill}>
          No printer found?
        </Text>
        <Icon name={open ? 'chevron-up' : 'chevron-down'} color="secondary" />
      </Tap>
      {open && (
        <View testID={printIds.help} style={styles.checks}>
          {CHECKS.map((check, at) => (
            <Row key={check}>
              <Badge tone="blue" size={24} text={String(at + 1)} />
              <Text style={fill}>{check}</Text>
            </Row>
          ))}
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingVertical: 0 },
  toggle: { minHeight: size.touch + space.xs, flexDirection: 'row', alignItems: 'center', gap: space.md },
  checks: { gap: space.sm, paddingBottom: space.md },
});
