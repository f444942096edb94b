import { useFonts } from 'expo-font';

import { FACES } from './faces';

/** True once text can be drawn. A phone must have its fonts first. */
export function useFontsReady(): boolean {
  const [loaded, error] = useFonts(FACES);
  return loaded || error !== null;
}
