import type { DevicePermission, PermissionStatus } from '@tendero/mobile/src/device/adapters';

type PermissionName = 'camera' | 'gallery' | 'notifications';

/** The state of the simulated phone. Read or change it as `simulatedDevice` in the browser's console or in a test. */
export const simulatedDevice = {
  /** What the user answers when the app asks for each permission. */
  permissionAnswers: { camera: 'granted', gallery: 'granted', notifications: 'granted' } as Record<
    PermissionName,
    PermissionStatus
  >,
  isWhatsAppInstalled: true,
  openedUrls: [] as string[],
  sharedTexts: [] as string[],
  copiedTexts: [] as string[],
  notifications: [] as { title: string; body: string }[],
  newOrderHapticCount: 0,
  /** The socket that the app created last. */
  socket: undefined as WebSocket | undefined,
  scanBarcode: (barcode: string): void => {
    window.dispatchEvent(new CustomEvent('barcodescan', { detail: barcode }));
  },
  tapNotification: (): void => {
    window.dispatchEvent(new Event('notificationtap'));
  },
};

declare global {
  interface Window {
    simulatedDevice: typeof simulatedDevice;
    /** Set before the page loads to use a server other than the development one. */
    previewApiUrl?: string;
  }
  interface WindowEventMap {
    barcodescan: CustomEvent<string>;
  }
}

window.simulatedDevice = simulatedDevice;

export const createSimulatedPermission = (name: PermissionName): DevicePermission => {
  let wasRequested = false;
  const getStatus = async (): Promise<PermissionStatus> =>
    wasRequested ? simulatedDevice.permissionAnswers[name] : 'undetermined';
  return {
    getStatus,
    requestAccess: () => {
      wasRequested = true;
      return getStatus();
    },
  };
};
