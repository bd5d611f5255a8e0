import type { DownloadRequest, SocketFactory } from '@tendero/api';
import { type ComponentType, createContext, type Ref } from 'react';

import { useRequiredContext } from '../hooks/useRequiredContext';

export type PermissionStatus = 'undetermined' | 'granted' | 'denied';

export interface DevicePermission {
  getStatus: () => Promise<PermissionStatus>;
  /** Shows the system prompt if the system still allows it. */
  requestAccess: () => Promise<PermissionStatus>;
}

export interface LocalFile {
  uri: string;
  name: string;
  type: string;
}

export interface ViewfinderHandle {
  /** Resolves to the URI of the captured image. */
  takePhoto: () => Promise<string>;
}

export interface ViewfinderProps {
  isTorchOn: boolean;
  onReady?: () => void;
  onBarcodeScanned?: (barcode: string) => void;
  ref?: Ref<ViewfinderHandle>;
}

export interface DatePickerProps {
  label: string;
  /** Days are ISO dates such as 2027-01-31. */
  day: string;
  maxDay: string;
  onChange: (day: string) => void;
  onDismiss: () => void;
}

type Unsubscribe = () => void;

/** Everything that only a phone provides. An entry point hands in the real adapters or stand-ins. */
export interface DeviceAdapters {
  secureStorage: {
    getItem: (key: string) => Promise<string | null>;
    setItem: (key: string, value: string) => Promise<void>;
    removeItem: (key: string) => Promise<void>;
  };
  network: {
    subscribeToConnection: (listener: (isConnected: boolean) => void) => Unsubscribe;
    createSocket: SocketFactory;
  };
  haptics: {
    signalSuccess: () => void;
    signalNewOrder: () => void;
  };
  notifications: {
    permission: DevicePermission;
    showStockAlert: (content: { title: string; body: string }) => Promise<void>;
    /** Also reports the tap that launched the app. */
    subscribeToTaps: (listener: () => void) => Unsubscribe;
  };
  camera: {
    permission: DevicePermission;
    Viewfinder: ComponentType<ViewfinderProps>;
  };
  photos: {
    galleryPermission: DevicePermission;
    pickFromGallery: (maxCount: number) => Promise<string[]>;
    /** Resolves to the URI of a JPEG whose longer side is at most 1600 px. */
    resizePhoto: (uri: string) => Promise<string>;
  };
  files: {
    pickSpreadsheet: () => Promise<(LocalFile & { size?: number }) | null>;
    createUploadPart: (file: LocalFile) => Promise<Blob>;
    shareWorkbook: (request: DownloadRequest, fileName: string) => Promise<void>;
    /** Deletes downloaded workbooks, the app's copies of picked files, and cached images. */
    clearCachedFiles: () => Promise<void>;
  };
  sharing: {
    shareText: (text: string) => Promise<unknown>;
    copyText: (text: string) => Promise<unknown>;
  };
  linking: {
    canOpenURL: (url: string) => Promise<boolean>;
    openURL: (url: string) => Promise<unknown>;
    openSettings: () => Promise<void>;
  };
  DatePicker: ComponentType<DatePickerProps>;
}

export const AdaptersContext = createContext<DeviceAdapters | null>(null);

export const useAdapters = (): DeviceAdapters => useRequiredContext(AdaptersContext, 'AdaptersContext');
