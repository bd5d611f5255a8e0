import { ActivityIndicator, StyleSheet } from 'react-native';

import { Touchable, type TouchableProps } from './Touchable';
import { Icon, type IconName } from '../content/Icon';
import { Text } from '../content/Text';
import type { ColorName } from '../theme/colors';
import { radius, spacing, TOUCH_TARGET_SIZE } from '../theme/dimensions';
import { useColors } from '../theme/paperTheme';

interface ButtonColors {
  label: ColorName;
  background?: ColorName;
  border?: ColorName;
}

const VARIANT_COLORS = {
  primary: { label: 'onPrimary', background: 'primary' },
  tonal: { label: 'onPrimaryContainer', background: 'primaryContainer' },
  outlined: { label: 'primary', border: 'outline' },
  text: { label: 'primary' },
  destructive: { label: 'onError', background: 'error' },
  destructiveOutlined: { label: 'error', border: 'outline' },
  highlight: { label: 'onHighlight', background: 'highlightVariant' },
} satisfies Record<string, ButtonColors>;

const DISABLED_PRIMARY_COLORS: ButtonColors = { label: 'onSurfaceVariant', background: 'outlineVariant' };

interface ButtonProps extends Pick<TouchableProps, 'onPress' | 'style' | 'aria-label'> {
  label: string;
  variant?: keyof typeof VARIANT_COLORS;
  icon?: IconName;
  isCompact?: boolean;
  isDisabled?: boolean;
  isLoading?: boolean;
}

export const Button = (props: ButtonProps) => {
  const { label, variant = 'primary', icon, isCompact, isDisabled, isLoading, style, ...touchableProps } = props;
  const colors = useColors();
  const names: ButtonColors = isDisabled && variant === 'primary' ? DISABLED_PRIMARY_COLORS : VARIANT_COLORS[variant];
  const { background = 'transparent', border = 'transparent' } = names;

  return (
    <Touchable
      {...touchableProps}
      disabled={isDisabled || isLoading}
      aria-busy={isLoading}
      hitSlop={isCompact ? spacing.xs : 0}
      style={[
        styles.button,
        isCompact && styles.compact,
        isDisabled && styles.disabled,
        { backgroundColor: colors[background], borderColor: colors[border] },
        style,
      ]}
    >
      {isLoading && <ActivityIndicator aria-hidden color={colors[names.label]} />}
      {icon && !isLoading && <Icon name={icon} size={isCompact ? 18 : 20} color={names.label} />}
      <Text variant={isCompact ? 'secondary' : 'body'} weight="semibold" color={names.label} align="center">
        {label}
      </Text>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    minHeight: TOUCH_TARGET_SIZE,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    borderRadius: radius.card,
    borderWidth: 1,
  },
  compact: { gap: 6, minHeight: TOUCH_TARGET_SIZE - 2 * spacing.xs, paddingHorizontal: spacing.md },
  disabled: { opacity: 0.6 },
});
