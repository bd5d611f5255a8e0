import { StyleSheet, View } from 'react-native';

import { FieldError } from './FieldError';
import { Icon, type IconName } from '../content/Icon';
import { Text } from '../content/Text';
import { Touchable } from '../controls/Touchable';
import { FIELD_HEIGHT, FIELD_LABEL_OFFSET, radius, spacing } from '../theme/dimensions';
import { useColors } from '../theme/paperTheme';

interface SelectFieldProps {
  label: string;
  value: string;
  onPress: () => void;
  icon?: IconName;
  error?: string;
  isActive?: boolean;
}

/** Looks like a TextField and opens a picker. */
export const SelectField = ({ label, value, onPress, icon, error, isActive }: SelectFieldProps) => {
  const colors = useColors();
  return (
    <View>
      <Touchable
        aria-label={`${label}: ${value}`}
        onPress={onPress}
        style={[
          styles.field,
          { borderColor: colors.outline },
          isActive && { borderColor: colors.primary, borderWidth: 2 },
        ]}
      >
        <Text
          variant="caption"
          color="onSurfaceVariant"
          maxFontSizeMultiplier={1.25}
          style={[styles.label, { backgroundColor: colors.surface }]}
        >
          {label}
        </Text>
        <Text numberOfLines={2}>{value}</Text>
        {icon && <Icon name={icon} color="onSurfaceVariant" />}
      </Touchable>
      <FieldError message={error} />
    </View>
  );
};

const styles = StyleSheet.create({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    minHeight: FIELD_HEIGHT,
    marginTop: FIELD_LABEL_OFFSET,
    paddingVertical: spacing.sm,
    paddingHorizontal: spacing.lg - 1,
    borderWidth: 1,
    borderRadius: radius.input,
  },
  label: { position: 'absolute', top: -9, left: spacing.sm, paddingHorizontal: 6 },
});
