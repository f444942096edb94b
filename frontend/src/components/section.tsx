import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, type ViewProps } from 'react-native';

import { Box } from '@/src/platform/box';
import { restsOffScreen } from '@/src/platform/off-screen';
import { space } from '@/src/theme';

import { Badge } from './badge';
import { Card } from './card';
import { Text } from './text';

type Props = ViewProps & {
  title: string;
  /** Its place in a form. */
  number?: number;
  /** Shown at the right of the heading. */
  aside?: ReactNode;
  /** Leaves out the card, for children that are cards themselves. */
  bare?: boolean;
};

export function Section({ title, number, aside, bare, children, style, ...rest }: Props): ReactElement {
  return (
    <Box {...rest} style={[styles.section, restsOffScreen, style]}>
      <Box style={styles.head}>
        {number !== undefined && <Badge text={String(number)} size={24} />}
        <Text variant="section" heading={2} style={styles.title}>
          {title}
        </Text>
        {aside}
      </Box>
      {bare ? children : <Card>{children}</Card>}
    </Box>
  );
}

const styles = StyleSheet.create({
  section: { gap: space.sm },
  head: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  title: { flex: 1 },
});
