import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { useAnnouncement } from './useAnnouncement';
import { Touchable } from '../controls/Touchable';
import { type Tone, tones } from '../theme/colors';
import { radius, spacing, TOUCH_TARGET_SIZE } from '../theme/dimensions';
import { useColors } from '../theme/paperTheme';

interface NoticeProps {
  tone: Tone;
  message: string;
  icon?: IconName;
  action?: { label: string; onPress: () => unknown };
  trailing?: ReactNode;
}

export const Notice = ({ tone, message, icon = 'alert-circle-outline', action, trailing }: NoticeProps) => {
  const { foreground, background } = tones[tone];
  useAnnouncement(tone === 'error' || tone === 'warning' ? message : undefined);
  return (
    <View style={[styles.notice, { backgroundColor: useColors()[background] }]}>
      <Icon name={icon} size={20} color={foreground} />
      <Text variant="secondary" weight="medium" color={foreground} style={styles.message}>
        {message}
      </Text>
      {trailing}
      {action && (
        <Touchable onPress={action.onPress} style={styles.action}>
          <Text variant="secondary" weight="bold" color={foreground} align="right">
            {action.label}
          </Text>
        </Touchable>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  notice: { flexDirection: 'row', alignItems: 'center', gap: 10, paddingHorizontal: 14, borderRadius: radius.input },
  message: { flex: 1, minWidth: 72, paddingVertical: spacing.md },
  action: { minHeight: TOUCH_TARGET_SIZE, minWidth: TOUCH_TARGET_SIZE, maxWidth: '35%', justifyContent: 'center' },
});
