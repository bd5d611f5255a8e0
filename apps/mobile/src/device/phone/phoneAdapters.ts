import { setStringAsync } from 'expo-clipboard';
import { impactAsync, ImpactFeedbackStyle, notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { Linking, Share } from 'react-native';

import type { DeviceAdapters } from '../adapters';
import { camera } from './camera';
import { files } from './files';
import { NativeDatePicker } from './NativeDatePicker';
import { network } from './network';
import { notifications } from './notifications';
import { photos } from './photos';
import { secureStorage } from './secureStorage';

export const phoneAdapters: DeviceAdapters = {
  secureStorage,
  network,
  haptics: {
    signalSuccess: () => void impactAsync(ImpactFeedbackStyle.Light),
    signalNewOrder: () => void notificationAsync(NotificationFeedbackType.Success),
  },
  notifications,
  camera,
  photos,
  files,
  sharing: { shareText: (message) => Share.share({ message }), copyText: setStringAsync },
  linking: Linking,
  DatePicker: NativeDatePicker,
};
