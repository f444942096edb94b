import type { Waybill } from '@waybills/domain';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import Svg, { Path } from 'react-native-svg';

import { printIds } from '@/constants/test-ids/print';
import { Card } from '@/src/components/card';
import { StatusPill } from '@/src/components/pill';
import { fill, Row } from '@/src/components/row';
import { Text } from '@/src/components/text';
import { colors, radius, space } from '@/src/theme';

import { code128 } from './codes';

const HEIGHT = 56;

/** The number's two codes as the paper will carry them, and how often the waybill has been printed. */
export function CodesPreview({ waybill: { number, status, printCount } }: { waybill: Waybill }): ReactElement {
  const bars = number && code128(number);
  return (
    <Card>
      {bars ? (
        <Row role="img" aria-label={`Barcode and QR code of ${number}`} style={styles.paper}>
          <View style={fill}>
            <Svg width="100%" height={HEIGHT} viewBox={`0 0 ${bars.modules} 1`} preserveAspectRatio="none">
              <Path d={bars.path} />
            </Svg>
          </View>
          <QRCode value={number} size={HEIGHT} />
        </Row>
      ) : (
        <Text color="secondary">This waybill has no number yet, so it prints without codes.</Text>
      )}
      <Row style={styles.facts}>
        <StatusPill status={status} />
        <Text variant="caption" color="secondary" testID={printIds.count}>
          {printCount === 0 ? 'Not printed yet' : printCount === 1 ? 'Printed once' : `Printed ${printCount} times`}
        </Text>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  paper: { padding: space.md, paddingLeft: space.xs, borderRadius: radius.field, backgroundColor: colors.text },
  facts: { alignItems: 'center', justifyContent: 'space-between' },
});
