import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { Icon, type IconName } from '../content/Icon';
import { ListRow } from '../layout/ListRow';
import { radius } from '../theme/dimensions';
import { useColors } from '../theme/paperTheme';

const THUMB_TRAVEL = 20;
const ANIMATION_DURATION_MS = 150;

interface SwitchRowProps {
  title: string;
  description: string;
  value: boolean;
  onChange: (value: boolean) => unknown;
  icon?: IconName;
  hasDivider?: boolean;
  isDisabled?: boolean;
}

/** The whole row is the switch, so the track is only drawn and takes no touches of its own. */
export const SwitchRow = ({ title, description, value, onChange, icon, hasDivider, isDisabled }: SwitchRowProps) => {
  const colors = useColors();
  const trackStyle = { backgroundColor: value ? colors.primary : colors.outline, opacity: isDisabled ? 0.45 : 1 };
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(value ? THUMB_TRAVEL : 0, { duration: ANIMATION_DURATION_MS }) }],
  }));

  return (
    <ListRow
      isCompact
      role="switch"
      aria-checked={value}
      disabled={isDisabled}
      onPress={() => onChange(!value)}
      hasDivider={hasDivider}
      leading={icon && <Icon name={icon} color="primary" />}
      title={title}
      subtitle={description}
      trailing={
        <View style={[styles.track, trackStyle]}>
          <Animated.View style={[styles.thumb, { backgroundColor: colors.surface }, thumbStyle]} />
        </View>
      }
    />
  );
};

const styles = StyleSheet.create({
  track: { width: 48, padding: 3, borderRadius: radius.pill },
  thumb: { width: 22, height: 22, borderRadius: radius.pill },
});
