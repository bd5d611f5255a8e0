import { StyleSheet } from 'react-native';

import { Touchable } from './Touchable';
import { Icon, type IconName } from '../content/Icon';
import { Text } from '../content/Text';
import { tones } from '../theme/colors';
import { FLOATING_SHADOW, spacing } from '../theme/dimensions';
import { useColors } from '../theme/paperTheme';

const BUTTON_SIZE = 56;

/** The bottom padding that lets a list's last row scroll clear of the button. */
export const FLOATING_BUTTON_CLEARANCE = BUTTON_SIZE + 2 * spacing.lg;

interface FloatingButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  isLabelVisible?: boolean;
  isDisabled?: boolean;
}

export const FloatingButton = ({ icon, label, onPress, isLabelVisible, isDisabled }: FloatingButtonProps) => {
  const { foreground, background } = isDisabled ? tones.neutral : tones.solid;
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={onPress}
      style={[styles.button, { backgroundColor: useColors()[background] }]}
    >
      <Icon name={icon} color={foreground} />
      {isLabelVisible && (
        <Text weight="semibold" color={foreground}>
          {label}
        </Text>
      )}
    </Touchable>
  );
};

const styles = StyleSheet.create({
  button: {
    position: 'absolute',
    right: spacing.lg,
    bottom: spacing.lg,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    height: BUTTON_SIZE,
    paddingHorizontal: spacing.lg,
    borderRadius: spacing.lg,
    boxShadow: FLOATING_SHADOW,
  },
});
