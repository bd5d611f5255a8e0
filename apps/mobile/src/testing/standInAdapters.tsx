import type { SocketFactory } from '@tendero/api';
import { useEffect, useImperativeHandle } from 'react';
import { TextInput } from 'react-native';

import type { DatePickerProps, DeviceAdapters, PermissionStatus, ViewfinderProps } from '../device/adapters';

/** Text entered in it is reported as a scanned barcode. */
const Viewfinder = ({ ref, isTorchOn, onReady, onBarcodeScanned }: ViewfinderProps) => {
  useImperativeHandle(ref, () => ({ takePhoto: async () => 'file:///camera.jpg' }));
  useEffect(() => onReady?.(), [onReady]);
  return <TextInput aria-label={isTorchOn ? 'Viewfinder with torch' : 'Viewfinder'} onChangeText={onBarcodeScanned} />;
};

const DatePicker = ({ day, onChange }: DatePickerProps) => (
  <TextInput aria-label="Date picker" value={day} onChangeText={onChange} />
);

const mockAsync = <Result,>(result?: Result) => jest.fn().mockResolvedValue(result);

const createPermission = () => ({
  getStatus: mockAsync<PermissionStatus>('granted'),
  requestAccess: mockAsync<PermissionStatus>('granted'),
});

const createSecureStorage = (): DeviceAdapters['secureStorage'] => {
  const items = new Map<string, string>();
  return {
    getItem: jest.fn(async (key) => items.get(key) ?? null),
    setItem: jest.fn(async (key, value) => void items.set(key, value)),
    removeItem: jest.fn(async (key) => void items.delete(key)),
  };
};

export const createStandInAdapters = (createSocket: SocketFactory) =>
  jest.mocked<DeviceAdapters>({
    secureStorage: createSecureStorage(),
    network: { createSocket, subscribeToConnection: jest.fn() },
    haptics: { signalSuccess: jest.fn(), signalNewOrder: jest.fn() },
    notifications: { permission: createPermission(), showStockAlert: mockAsync(), subscribeToTaps: jest.fn() },
    camera: { permission: createPermission(), Viewfinder },
    photos: {
      galleryPermission: createPermission(),
      pickFromGallery: mockAsync([]),
      resizePhoto: jest.fn(async (uri) => `${uri}.resized`),
    },
    files: {
      pickSpreadsheet: mockAsync(null),
      createUploadPart: jest.fn(async ({ uri }) => new Blob([uri])),
      shareWorkbook: mockAsync(),
      clearCachedFiles: mockAsync(),
    },
    sharing: { shareText: mockAsync(), copyText: mockAsync() },
    linking: { canOpenURL: mockAsync(true), openURL: mockAsync(), openSettings: mockAsync() },
    DatePicker,
  });
