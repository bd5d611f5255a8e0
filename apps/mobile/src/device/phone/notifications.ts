import { PermissionStatus } from 'expo';
import * as Notifications from 'expo-notifications';
import { t } from 'i18next';
import { Platform } from 'react-native';

import type { DeviceAdapters } from '../adapters';
import { createDevicePermission } from './permissions';

const STOCK_CHANNEL_ID = 'stock-alerts';

// Without a handler, a notification that fires while the app is open is not shown.
Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

const createAndroidChannel = async (): Promise<void> => {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(STOCK_CHANNEL_ID, {
    name: t('stockAlerts.title'),
    importance: Notifications.AndroidImportance.HIGH,
  });
};

const getPermission = async () => {
  const permission = await Notifications.getPermissionsAsync();
  // Android 13 reports "denied" before its first prompt too; only canAskAgain tells that from a refusal.
  const canPrompt = !permission.granted && permission.canAskAgain;
  return canPrompt ? { ...permission, status: PermissionStatus.UNDETERMINED } : permission;
};

const requestPermission = async () => {
  // Android 13 shows the prompt only after a channel exists.
  await createAndroidChannel();
  return Notifications.requestPermissionsAsync();
};

export const notifications: DeviceAdapters['notifications'] = {
  permission: createDevicePermission(getPermission, requestPermission),

  showStockAlert: async (content) => {
    await createAndroidChannel();
    const trigger = Platform.OS === 'android' ? { channelId: STOCK_CHANNEL_ID } : null;
    await Notifications.scheduleNotificationAsync({ content, trigger });
  },

  subscribeToTaps: (listener) => {
    const handleTap = () => {
      Notifications.clearLastNotificationResponse();
      listener();
    };
    if (Notifications.getLastNotificationResponse()) handleTap();
    const subscription = Notifications.addNotificationResponseReceivedListener(handleTap);
    return () => subscription.remove();
  },
};
