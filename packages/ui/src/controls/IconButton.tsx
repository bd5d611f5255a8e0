import { StyleSheet } from 'react-native';

import { Touchable } from './Touchable';
import { Icon, type IconName } from '../content/Icon';
import type { ColorName } from '../theme/colors';
import { radius, TOUCH_TARGET_SIZE } from '../theme/dimensions';
import { useColors } from '../theme/paperTheme';

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => unknown;
  color?: ColorName;
  background?: ColorName;
  isDisabled?: boolean;
}

export const IconButton = (props: IconButtonProps) => {
  const { icon, label, onPress, color, background = 'transparent', isDisabled } = props;
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={onPress}
      style={[styles.button, isDisabled && styles.disabled, { backgroundColor: useColors()[background] }]}
    >
      <Icon name={icon} color={isDisabled ? 'onSurfaceVariant' : color} />
    </Touchable>
  );
};

const styles = StyleSheet.create({
  button: {
    width: TOUCH_TARGET_SIZE,
    height: TOUCH_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
  disabled: { opacity: 0.4 },
});
