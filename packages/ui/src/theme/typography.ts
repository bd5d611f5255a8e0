// The package's root module would bundle all 18 font files.
import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { useFonts } from 'expo-font';
import type { TextStyle } from 'react-native';

export const fontFamilies = {
  regular: 'Inter_400Regular',
  medium: 'Inter_500Medium',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
};

export const textVariants = {
  display: { fontSize: 32, lineHeight: 40, fontFamily: fontFamilies.bold, letterSpacing: -0.6 },
  headline: { fontSize: 24, lineHeight: 30, fontFamily: fontFamilies.bold, letterSpacing: -0.4 },
  title: { fontSize: 18, lineHeight: 24, fontFamily: fontFamilies.semibold, letterSpacing: -0.2 },
  body: { fontSize: 16, lineHeight: 22, fontFamily: fontFamilies.regular, letterSpacing: -0.1 },
  secondary: { fontSize: 14, lineHeight: 20, fontFamily: fontFamilies.regular },
  caption: { fontSize: 12, lineHeight: 16, fontFamily: fontFamilies.regular },
} satisfies Record<string, TextStyle>;

/** Returns true once the fonts have loaded or failed; after a failure the system font is used. */
export const useThemeFonts = (): boolean => {
  const [areFontsLoaded, error] = useFonts({ Inter_400Regular, Inter_500Medium, Inter_600SemiBold, Inter_700Bold });
  return areFontsLoaded || error !== null;
};
