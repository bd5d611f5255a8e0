import { deleteItemAsync, getItemAsync, setItemAsync, WHEN_UNLOCKED_THIS_DEVICE_ONLY } from 'expo-secure-store';

import type { DeviceAdapters } from '../adapters';

export const secureStorage: DeviceAdapters['secureStorage'] = {
  getItem: getItemAsync,
  // By default, restoring an iOS backup would copy this device's token to another phone.
  setItem: (key, value) => setItemAsync(key, value, { keychainAccessible: WHEN_UNLOCKED_THIS_DEVICE_ONLY }),
  removeItem: deleteItemAsync,
};
