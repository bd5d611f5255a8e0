import { fireEvent, render, screen } from '@testing-library/react-native';
import { CameraView } from 'expo-camera';
import { createRef } from 'react';
import { View } from 'react-native';

import { camera } from './camera';
import type { ViewfinderHandle } from '../adapters';

jest.spyOn(CameraView.prototype, 'render').mockImplementation(function (this: CameraView) {
  return <View testID="camera" {...this.props} />;
});

it('reports the text of a scanned barcode', async () => {
  const onBarcodeScanned = jest.fn();
  await render(<camera.Viewfinder isTorchOn={false} onBarcodeScanned={onBarcodeScanned} />);
  await fireEvent(screen.getByTestId('camera'), 'barcodeScanned', { type: 'ean13', data: '7861001234567' });
  expect(onBarcodeScanned).toHaveBeenCalledWith('7861001234567');
});

it('does not scan for barcodes without a listener', async () => {
  await render(<camera.Viewfinder isTorchOn={false} />);
  expect(screen.getByTestId('camera').props.onBarcodeScanned).toBeUndefined();
});

it('turns on the torch', async () => {
  await render(<camera.Viewfinder isTorchOn />);
  expect(screen.getByTestId('camera')).toHaveProp('enableTorch', true);
});

it('resolves takePhoto to the URI of the picture', async () => {
  const picture = { uri: 'file:///photo.jpg', width: 3024, height: 4032, format: 'jpg' } as const;
  jest.spyOn(CameraView.prototype, 'takePictureAsync').mockResolvedValue(picture);
  const viewfinder = createRef<ViewfinderHandle>();
  await render(<camera.Viewfinder ref={viewfinder} isTorchOn={false} />);
  expect(await viewfinder.current?.takePhoto()).toBe('file:///photo.jpg');
});
