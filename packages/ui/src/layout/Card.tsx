import { StyleSheet, View, type ViewProps } from 'react-native';

import { radius, spacing } from '../theme/dimensions';
import { useColors } from '../theme/paperTheme';

interface CardProps extends ViewProps {
  /** `rows` has no padding, for children that span the card. */
  variant?: 'padded' | 'rows' | 'highlight';
}

export const Card = ({ variant = 'padded', style, ...props }: CardProps) => {
  const colors = useColors();
  const colorStyle =
    variant === 'highlight'
      ? { backgroundColor: colors.highlight, borderColor: colors.highlight }
      : { backgroundColor: colors.surface, borderColor: colors.outlineVariant };
  return <View {...props} style={[styles.card, variant !== 'rows' && styles.padded, colorStyle, style]} />;
};

const styles = StyleSheet.create({
  card: { borderRadius: radius.card, borderWidth: 1, overflow: 'hidden' },
  padded: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingVertical: 14 },
});
