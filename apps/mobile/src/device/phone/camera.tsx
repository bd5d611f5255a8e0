import { type BarcodeSettings, Camera, CameraView } from 'expo-camera';
import { useImperativeHandle, useRef } from 'react';
import { StyleSheet } from 'react-native';

import type { DeviceAdapters, ViewfinderProps } from '../adapters';
import { createDevicePermission } from './permissions';

const RETAIL_BARCODES: BarcodeSettings = {
  barcodeTypes: ['ean13', 'ean8', 'upc_a', 'upc_e', 'itf14', 'code128', 'code39'],
};

const Viewfinder = ({ isTorchOn, onReady, onBarcodeScanned, ref }: ViewfinderProps) => {
  const cameraView = useRef<CameraView>(null);

  useImperativeHandle(ref, () => ({
    takePhoto: async () => {
      const picture = await cameraView.current?.takePictureAsync();
      if (!picture) throw new Error('takePhoto requires a mounted camera');
      return picture.uri;
    },
  }));

  return (
    <CameraView
      ref={cameraView}
      enableTorch={isTorchOn}
      onCameraReady={onReady}
      barcodeScannerSettings={RETAIL_BARCODES}
      onBarcodeScanned={onBarcodeScanned && (({ data }) => onBarcodeScanned(data))}
      style={StyleSheet.absoluteFill}
    />
  );
};

export const camera: DeviceAdapters['camera'] = {
  permission: createDevicePermission(Camera.getCameraPermissionsAsync, Camera.requestCameraPermissionsAsync),
  Viewfinder,
};
