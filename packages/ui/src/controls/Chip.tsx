import type { PropsWithChildren } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Touchable } from './Touchable';
import { Icon, type IconName } from '../content/Icon';
import { Text } from '../content/Text';
import { radius, spacing } from '../theme/dimensions';
import { useColors } from '../theme/paperTheme';

interface ChipProps {
  label: string;
  onPress: () => void;
  /** Leave it undefined for a chip that is an action instead of one of several choices. */
  isSelected?: boolean;
  icon?: IconName;
}

export const Chip = ({ label, onPress, isSelected, icon }: ChipProps) => {
  const colors = useColors();
  const labelColor = isSelected ? 'onPrimary' : 'onSurface';
  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-checked={isSelected}
      onPress={onPress}
      style={styles.touchArea}
    >
      <View style={[styles.chip, { backgroundColor: isSelected ? colors.primary : colors.surfaceVariant }]}>
        {icon && <Icon name={icon} size={18} color={labelColor} />}
        <Text variant="secondary" weight={isSelected ? 'semibold' : 'medium'} color={labelColor} numberOfLines={1}>
          {label}
        </Text>
      </View>
    </Touchable>
  );
};

export const ScrollingChips = ({ children }: PropsWithChildren) => (
  <ScrollView
    horizontal
    showsHorizontalScrollIndicator={false}
    keyboardShouldPersistTaps="handled"
    contentContainerStyle={styles.scrolling}
  >
    {children}
  </ScrollView>
);

export const WrappingChips = ({ children }: PropsWithChildren) => <View style={styles.wrapping}>{children}</View>;

const styles = StyleSheet.create({
  touchArea: { maxWidth: 260, paddingVertical: 6 },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minHeight: 36,
    minWidth: 48,
    paddingHorizontal: 14,
    borderRadius: radius.pill,
  },
  scrolling: { gap: spacing.sm, paddingHorizontal: spacing.lg },
  wrapping: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm, marginVertical: -6 },
});
