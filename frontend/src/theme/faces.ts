import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_800ExtraBold } from '@expo-google-fonts/inter/800ExtraBold';
import Ionicons from '@expo/vector-icons/Ionicons';

/** The bundled font files, by family name. */
export const FACES = {
  Inter400: Inter_400Regular,
  Inter600: Inter_600SemiBold,
  Inter800: Inter_800ExtraBold,
  ...Ionicons.font,
};
