import { StyleSheet, View } from 'react-native';

import { Text } from './Text';
import { type Tone, tones } from '../theme/colors';
import { radius, spacing } from '../theme/dimensions';
import { useColors } from '../theme/paperTheme';

export const Badge = ({ label, tone }: { label: string; tone: Tone }) => (
  <View style={[styles.badge, { backgroundColor: useColors()[tones[tone].background] }]}>
    <Text variant="caption" weight="semibold" color={tones[tone].foreground} maxFontSizeMultiplier={1.3}>
      {label}
    </Text>
  </View>
);

const styles = StyleSheet.create({
  badge: { borderRadius: radius.pill, paddingHorizontal: spacing.sm, paddingVertical: 2, maxWidth: '100%' },
});
