import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { type Tone, tones } from '../theme/colors';
import { radius } from '../theme/dimensions';
import { useColors } from '../theme/paperTheme';

interface AvatarProps {
  /** Shown instead of the initials of `name`. */
  icon?: IconName;
  name?: string;
  tone?: Tone;
  size?: number;
}

const getInitials = (name: string): string =>
  name
    .trim()
    .split(/\s+/, 2)
    .map((word) => Array.from(word)[0])
    .join('')
    .toUpperCase();

export const Avatar = ({ icon, name = '', tone = 'primary', size = 40 }: AvatarProps) => {
  const { foreground, background } = tones[tone];
  return (
    <View aria-hidden style={[styles.circle, { width: size, height: size, backgroundColor: useColors()[background] }]}>
      {icon ? (
        <Icon name={icon} size={Math.round(size * 0.4 + 6)} color={foreground} />
      ) : (
        <Text variant={size > 48 ? 'title' : 'secondary'} weight="semibold" color={foreground} allowFontScaling={false}>
          {getInitials(name)}
        </Text>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  circle: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.pill },
});
