import { StyleSheet, View } from 'react-native';

import { Touchable } from './Touchable';
import { Icon, type IconName } from '../content/Icon';
import { Text } from '../content/Text';
import { radius, spacing, TOUCH_TARGET_SIZE } from '../theme/dimensions';
import { useColors } from '../theme/paperTheme';

interface SegmentedControlProps<Value> {
  options: { value: Value; label: string; icon?: IconName }[];
  value: Value;
  onChange: (value: Value) => void;
}

export const SegmentedControl = <Value extends string>({ options, value, onChange }: SegmentedControlProps<Value>) => {
  const colors = useColors();
  return (
    <View role="radiogroup" style={[styles.control, { borderColor: colors.outline }]}>
      {options.map((option) => {
        const isSelected = option.value === value;
        const labelColor = isSelected ? 'onPrimary' : 'onSurface';
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.segment, isSelected && { backgroundColor: colors.primary }]}
          >
            {option.icon && <Icon name={option.icon} size={18} color={labelColor} />}
            <Text variant="secondary" weight="semibold" color={labelColor} align="center">
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
};

const styles = StyleSheet.create({
  control: { flexDirection: 'row', borderWidth: 1, borderRadius: radius.card, overflow: 'hidden' },
  segment: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minHeight: TOUCH_TARGET_SIZE - 2,
    paddingHorizontal: spacing.sm,
  },
});
