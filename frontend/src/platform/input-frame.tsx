import type { TextStyle } from 'react-native';

/** Only a browser needs a frame around an input. */
export { Fragment as InputFrame } from 'react';

export const framedInput: TextStyle = { flex: 1, minWidth: 0 };
