import { AtkinsonHyperlegibleNext_400Regular } from '@expo-google-fonts/atkinson-hyperlegible-next/400Regular';
import { AtkinsonHyperlegibleNext_700Bold } from '@expo-google-fonts/atkinson-hyperlegible-next/700Bold';
import Feather from '@expo/vector-icons/Feather';
import { FontDisplay, useFonts } from 'expo-font';
import { Platform } from 'react-native';

import { FONTS } from '@/config/theme';

const FILES = {
  [FONTS.regular]: { uri: AtkinsonHyperlegibleNext_400Regular, display: FontDisplay.SWAP },
  [FONTS.bold]: { uri: AtkinsonHyperlegibleNext_700Bold, display: FontDisplay.SWAP },
  ...Feather.font,
};

/** A browser swaps the font in when it comes. A phone keeps the font that text was first drawn in. */
export function useFontsReady(): boolean {
  const [loaded, error] = useFonts(FILES);
  return Platform.OS === 'web' || loaded || error !== null;
}
