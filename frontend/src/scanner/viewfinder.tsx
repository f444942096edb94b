import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { scannerIds } from '@/constants/test-ids/scanner';
import { Button } from '@/src/components/button';
import { Footer } from '@/src/components/form-scroll';
import { Notice } from '@/src/components/notice';
import { fill, Row } from '@/src/components/row';
import { CameraView } from '@/src/platform/camera';

import { AimingFrame } from './aiming-frame';
import { readScan, type OnScanned } from './read-scan';

const PATIENCE_MS = 20_000;

type Props = {
  /** False while the user is being asked for the camera. */
  allowed: boolean;
  onScanned: OnScanned;
  onBroken(): void;
  onType(): void;
};

export function Viewfinder({ allowed, onScanned, onBroken, onType }: Props): ReactElement {
  const [torch, setTorch] = useState(false);
  const [attempt, setAttempt] = useState(0);
  const [timedOut, setTimedOut] = useState<number | null>(null);

  useEffect(() => {
    if (!allowed) return;
    const timer = setTimeout(() => setTimedOut(attempt), PATIENCE_MS);
    return () => clearTimeout(timer);
  }, [allowed, attempt]);

  return (
    <>
      <View style={fill}>
        {allowed && (
          <CameraView
            // A new attempt restarts the camera, in case it has stalled.
            key={attempt}
            testID={scannerIds.camera}
            style={StyleSheet.absoluteFill}
            enableTorch={torch}
            // Android calls an EAN-13 that starts with 0 a UPC-A.
            barcodeScannerSettings={{ barcodeTypes: ['code128', 'ean13', 'upc_a', 'code39', 'qr'] }}
            onMountError={onBroken}
            onBarcodeScanned={(result) => {
              const scan = readScan(result);
              if (scan) onScanned(scan.text, scan.alternatives);
            }}
          />
        )}
        <AimingFrame hint={allowed ? 'Point at one barcode or QR code' : 'Allow the camera to scan'} />
      </View>
      <Footer>
        {timedOut === attempt && (
          <Notice tone="amber" message="Try again or type it" testID={scannerIds.timeout}>
            <Button
              kind="washed"
              tone="amber"
              icon="refresh"
              label="Try again"
              onPress={() => setAttempt(attempt + 1)}
              testID={scannerIds.retry}
            />
          </Notice>
        )}
        <Row>
          <Button
            role="switch"
            aria-checked={torch}
            kind={torch ? 'solid' : 'outlined'}
            icon={torch ? 'flashlight' : 'flashlight-outline'}
            label="Torch"
            onPress={() => setTorch(!torch)}
            testID={scannerIds.torch}
            style={fill}
          />
          <Button
            kind="outlined"
            icon="keypad-outline"
            label="Type it"
            onPress={onType}
            testID={scannerIds.type}
            style={fill}
          />
        </Row>
      </Footer>
    </>
  );
}
