import type { ViewfinderProps } from '@tendero/mobile/src/device/adapters';
import { useEffect, useImperativeHandle, useState } from 'react';
import { Image, StyleSheet } from 'react-native';

/** Draws a tin with a barcode on a shelf. */
const drawScene = (): string => {
  const canvas = Object.assign(document.createElement('canvas'), { width: 900, height: 1200 });
  const context = canvas.getContext('2d') as CanvasRenderingContext2D;
  const fillRectangle = (color: string, ...bounds: [number, number, number, number]) => {
    context.fillStyle = color;
    context.fillRect(...bounds);
  };
  fillRectangle('#3b4852', 0, 0, 900, 1200);
  fillRectangle('#6b4f36', 0, 900, 900, 300);
  fillRectangle('#b9c0c6', 230, 250, 440, 690);
  fillRectangle('#b8402f', 236, 280, 428, 630);
  fillRectangle('#ffffff', 290, 420, 320, 190);
  for (let index = 0; index < 26; index += 1)
    fillRectangle('#111111', 310 + index * 11, 440, 2 + ((index * index) % 7), 150);
  return canvas.toDataURL('image/jpeg');
};

export const SimulatedViewfinder = ({ isTorchOn, onReady, onBarcodeScanned, ref }: ViewfinderProps) => {
  const [sceneUri] = useState(drawScene);
  useImperativeHandle(ref, () => ({ takePhoto: async () => sceneUri }));

  useEffect(() => onReady?.(), [onReady]);

  useEffect(() => {
    const handleScan = (event: CustomEvent<string>) => onBarcodeScanned?.(event.detail);
    window.addEventListener('barcodescan', handleScan);
    return () => window.removeEventListener('barcodescan', handleScan);
  }, [onBarcodeScanned]);

  return (
    <Image
      testID="viewfinder"
      source={{ uri: sceneUri }}
      style={[StyleSheet.absoluteFill, { opacity: isTorchOn ? 1 : 0.7 }]}
    />
  );
};
