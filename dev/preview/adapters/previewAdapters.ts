import type { DeviceAdapters } from '@tendero/mobile/src/device/adapters';

import { BrowserDatePicker } from './BrowserDatePicker';
import { files, photos } from './files';
import { createSimulatedPermission, simulatedDevice } from './simulatedDevice';
import { SimulatedViewfinder } from './SimulatedViewfinder';
import { showSystemBanner } from './systemBanner';

const subscribeToWindowEvents = (eventNames: string[], listener: () => void) => {
  const controller = new AbortController();
  for (const eventName of eventNames) window.addEventListener(eventName, listener, { signal: controller.signal });
  return () => controller.abort();
};

const recordOpenedUrl = async (url: string): Promise<void> => {
  simulatedDevice.openedUrls.push(url);
  showSystemBanner(`Open: ${url}`);
};

export const previewAdapters: DeviceAdapters = {
  secureStorage: {
    getItem: async (key) => localStorage.getItem(key),
    setItem: async (key, value) => localStorage.setItem(key, value),
    removeItem: async (key) => localStorage.removeItem(key),
  },
  network: {
    subscribeToConnection: (listener) => {
      listener(navigator.onLine);
      return subscribeToWindowEvents(['online', 'offline'], () => listener(navigator.onLine));
    },
    createSocket: (url, token) => {
      // A browser cannot set handshake headers.
      simulatedDevice.socket = new WebSocket(`${url}?token=${token}`);
      return simulatedDevice.socket;
    },
  },
  haptics: {
    signalSuccess: () => undefined,
    signalNewOrder: () => {
      simulatedDevice.newOrderHapticCount += 1;
    },
  },
  notifications: {
    permission: createSimulatedPermission('notifications'),
    showStockAlert: async (content) => {
      simulatedDevice.notifications.push(content);
      showSystemBanner(`${content.title}\n${content.body}`);
    },
    subscribeToTaps: (listener) => subscribeToWindowEvents(['notificationtap'], listener),
  },
  camera: { permission: createSimulatedPermission('camera'), Viewfinder: SimulatedViewfinder },
  photos,
  files,
  sharing: {
    shareText: async (text) => {
      simulatedDevice.sharedTexts.push(text);
      showSystemBanner(`Share:\n${text}`);
    },
    copyText: async (text) => {
      simulatedDevice.copiedTexts.push(text);
      await navigator.clipboard.writeText(text).catch(() => showSystemBanner(`Copy: ${text}`));
    },
  },
  linking: {
    canOpenURL: async (url) => !url.startsWith('whatsapp:') || simulatedDevice.isWhatsAppInstalled,
    openURL: recordOpenedUrl,
    openSettings: () => recordOpenedUrl('app-settings:'),
  },
  DatePicker: BrowserDatePicker,
};
