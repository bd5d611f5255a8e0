import { setStringAsync } from 'expo-clipboard';
import { impactAsync, ImpactFeedbackStyle, notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { deleteItemAsync, getItemAsync, setItemAsync } from 'expo-secure-store';
import { Linking, Share } from 'react-native';

import type { DeviceAdapters } from '../adapters';
import { camera } from './camera';
import { files } from './files';
import { NativeDatePicker } from './NativeDatePicker';
import { network } from './network';
import { notifications } from './notifications';
import { photos } from './photos';

export const phoneAdapters: DeviceAdapters = {
  secureStorage: { getItem: getItemAsync, setItem: setItemAsync, removeItem: deleteItemAsync },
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
