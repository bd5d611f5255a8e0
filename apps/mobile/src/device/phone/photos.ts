import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import {
  getMediaLibraryPermissionsAsync,
  launchImageLibraryAsync,
  requestMediaLibraryPermissionsAsync,
} from 'expo-image-picker';

import type { DeviceAdapters } from '../adapters';
import { createDevicePermission } from './permissions';

const MAX_SIDE_PIXELS = 1600;
const JPEG_QUALITY = 0.85;

export const photos: DeviceAdapters['photos'] = {
  galleryPermission: createDevicePermission(getMediaLibraryPermissionsAsync, requestMediaLibraryPermissionsAsync),

  pickFromGallery: async (maxCount) => {
    const { assets } = await launchImageLibraryAsync({
      mediaTypes: ['images'],
      allowsMultipleSelection: maxCount > 1,
      selectionLimit: maxCount,
    });
    return (assets ?? []).map((asset) => asset.uri);
  },

  resizePhoto: async (uri) => {
    const context = ImageManipulator.manipulate(uri);
    const original = await context.renderAsync();
    const { width, height } = original;
    const longerSide = Math.min(Math.max(width, height), MAX_SIDE_PIXELS);
    const resized = await context
      .resize(width >= height ? { width: longerSide } : { height: longerSide })
      .renderAsync();
    const result = await resized.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
    // Each of these holds a native bitmap until it is released or garbage-collected.
    for (const sharedObject of [resized, original, context]) sharedObject.release();
    return result.uri;
  },
};
