import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_800ExtraBold } from '@expo-google-fonts/inter/800ExtraBold';
import Ionicons from '@expo/vector-icons/Ionicons';
import { FontDisplay, useFonts } from 'expo-font';
import { Platform } from 'react-native';

const FACES = {
  Inter400: { uri: Inter_400Regular, display: FontDisplay.SWAP },
  Inter600: { uri: Inter_600SemiBold, display: FontDisplay.SWAP },
  Inter800: { uri: Inter_800ExtraBold, display: FontDisplay.SWAP },
  ...Ionicons.font,
};

/** True once text can be drawn. A browser swaps fonts in as they arrive; a phone must have them first. */
export function useFontsReady(): boolean {
  const [loaded, error] = useFonts(FACES);
  return Platform.OS === 'web' || loaded || error !== null;
}
