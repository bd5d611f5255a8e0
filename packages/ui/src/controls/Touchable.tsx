import { useRef } from 'react';
import { Pressable, type PressableProps, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

export interface TouchableProps extends Omit<PressableProps, 'onPress' | 'style'> {
  /** While a promise returned from here is pending, further presses do nothing. */
  onPress?: () => unknown;
  style?: StyleProp<ViewStyle>;
}

export const Touchable = ({ onPress, style, ...props }: TouchableProps) => {
  const isPending = useRef(false);

  const handlePress = () => {
    if (isPending.current) return;
    const result = onPress?.();
    isPending.current = true;
    void Promise.resolve(result).finally(() => {
      isPending.current = false;
    });
  };

  return (
    <Pressable
      role="button"
      {...props}
      onPress={handlePress}
      style={({ pressed }) => [style, pressed && styles.pressed]}
    />
  );
};

const styles = StyleSheet.create({
  pressed: { opacity: 0.6 },
});
