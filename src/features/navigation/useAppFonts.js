import Ionicons from '@expo/vector-icons/Ionicons';
import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Montserrat_600SemiBold } from '@expo-google-fonts/montserrat/600SemiBold';
import { Montserrat_700Bold } from '@expo-google-fonts/montserrat/700Bold';
import { useFonts } from 'expo-font';

import { fontFamilies } from '../../theme';

const FONT_ASSETS = {
  ...Ionicons.font,
  [fontFamilies.display]: Montserrat_700Bold,
  [fontFamilies.displaySemiBold]: Montserrat_600SemiBold,
  [fontFamilies.text]: Inter_400Regular,
  [fontFamilies.textSemiBold]: Inter_600SemiBold,
};

/** Loads the bundled fonts. Returns true once loading has ended, successfully or not. */
export function useAppFonts() {
  const [areLoaded, error] = useFonts(FONT_ASSETS);
  return areLoaded || error !== null;
}
