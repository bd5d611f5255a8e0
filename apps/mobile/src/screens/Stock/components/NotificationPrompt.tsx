import { Notice, spacing } from '@tendero/ui';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useAdapters } from '../../../device/adapters';
import { useDevicePermission } from '../../../device/useDevicePermission';

export const NotificationPrompt = () => {
  const { t } = useTranslation();
  const { notifications, linking } = useAdapters();
  const { status, requestAccess } = useDevicePermission(notifications.permission);
  if (status === undefined || status === 'granted') return null;

  const action =
    status === 'denied'
      ? { label: t('common.openSettings'), onPress: () => linking.openSettings() }
      : { label: t('notifications.turnOn'), onPress: requestAccess };

  return (
    <View style={styles.prompt}>
      <Notice tone="primary" icon="bell-ring-outline" message={t('notifications.prompt')} action={action} />
    </View>
  );
};

const styles = StyleSheet.create({
  prompt: { marginHorizontal: spacing.lg, marginTop: spacing.lg },
});
