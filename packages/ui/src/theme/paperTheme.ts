// Paper's Babel plugin cannot map MD3LightTheme or MD3DarkTheme, so importing either would bundle the whole library.
import { configureFonts, type MD3Theme, useTheme } from 'react-native-paper';

import { type Colors, darkColors, lightColors } from './colors';
import { fontFamilies } from './typography';

type Theme = Pick<MD3Theme, 'dark' | 'fonts' | 'colors'> & { colors: Colors };

const fonts = configureFonts({ config: { fontFamily: fontFamilies.regular, fontWeight: 'normal', letterSpacing: 0 } });

/** Lists every Paper colour instead of spreading the defaults, so none of Paper's purple can show. */
const createTheme = (isDark: boolean, colors: Colors): Theme => ({
  dark: isDark,
  fonts,
  colors: {
    ...colors,
    secondary: colors.primary,
    onSecondary: colors.onPrimary,
    secondaryContainer: colors.primaryContainer,
    onSecondaryContainer: colors.onPrimaryContainer,
    tertiary: colors.info,
    onTertiary: colors.onPrimary,
    tertiaryContainer: colors.infoContainer,
    onTertiaryContainer: colors.info,
    onErrorContainer: colors.error,
    onBackground: colors.onSurface,
    surfaceDisabled: colors.outlineVariant,
    onSurfaceDisabled: colors.onSurfaceVariant,
    inversePrimary: colors.highlightBar,
    shadow: colors.black,
    scrim: colors.black,
    elevation: {
      level0: colors.transparent,
      level1: colors.surface,
      level2: colors.surface,
      level3: colors.surface,
      level4: colors.surface,
      level5: colors.surface,
    },
  },
});

export const lightTheme = createTheme(false, lightColors);
export const darkTheme = createTheme(true, darkColors);

export const useColors = (): Colors => useTheme<Theme>().colors;
