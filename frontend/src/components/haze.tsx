import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

const RINGS = [680, 560, 440, 320];

const DISCS = [
  { backgroundColor: 'rgba(0, 190, 255, 0.018)', at: { left: 40, top: 60 } },
  { backgroundColor: 'rgba(0, 255, 210, 0.026)', at: { right: -70, top: 250 } },
  { backgroundColor: 'rgba(255, 0, 70, 0.03)', at: { right: -20, bottom: 10 } },
];

/** Three discs of faint rings behind a screen. They never move: an idle app must cost no battery. */
export function Haze(): ReactElement {
  return (
    <View style={styles.clip}>
      {DISCS.map(({ backgroundColor, at }) =>
        RINGS.map((across) => (
          <View
            key={`${backgroundColor}${across}`}
            style={[styles.ring, at, { backgroundColor, width: across, height: across, margin: -across / 2 }]}
          />
        )),
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  clip: { position: 'absolute', inset: 0, zIndex: -1, overflow: 'hidden', pointerEvents: 'none' },
  ring: { position: 'absolute', borderRadius: 999 },
});
