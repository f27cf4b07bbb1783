// Each package's index imports all of its weights or icon sets, so these imports name subpaths.
import { JetBrainsMono_500Medium } from '@expo-google-fonts/jetbrains-mono/500Medium';
import { Manrope_500Medium } from '@expo-google-fonts/manrope/500Medium';
import { Manrope_600SemiBold } from '@expo-google-fonts/manrope/600SemiBold';
import { Manrope_700Bold } from '@expo-google-fonts/manrope/700Bold';
import { Outfit_600SemiBold } from '@expo-google-fonts/outfit/600SemiBold';
import { Outfit_700Bold } from '@expo-google-fonts/outfit/700Bold';
import Ionicons from '@expo/vector-icons/Ionicons';

const textFonts = {
  JetBrainsMono_500Medium,
  Manrope_500Medium,
  Manrope_600SemiBold,
  Manrope_700Bold,
  Outfit_600SemiBold,
  Outfit_700Bold,
};

export type FontFamily = keyof typeof textFonts;

export const fontSources = { ...textFonts, ...Ionicons.font };
