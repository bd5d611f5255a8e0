import { Text as NativeText, type TextProps as NativeTextProps, StyleSheet, type TextStyle } from 'react-native';

import type { ColorName } from '../theme/colors';
import { useColors } from '../theme/paperTheme';
import { fontFamilies, textVariants } from '../theme/typography';

interface TextProps extends NativeTextProps {
  variant?: keyof typeof textVariants;
  weight?: keyof typeof fontFamilies;
  color?: ColorName;
  align?: TextStyle['textAlign'];
}

export const Text = ({ variant = 'body', weight, color = 'onSurface', align, style, ...props }: TextProps) => (
  <NativeText
    maxFontSizeMultiplier={2}
    {...props}
    style={[
      styles.text,
      textVariants[variant],
      weight && { fontFamily: fontFamilies[weight] },
      { color: useColors()[color], textAlign: align },
      style,
    ]}
  />
);

export const SecondaryText = (props: TextProps) => <Text variant="secondary" color="onSurfaceVariant" {...props} />;

const styles = StyleSheet.create({
  text: { flexShrink: 1 },
});
