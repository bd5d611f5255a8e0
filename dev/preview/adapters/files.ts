import type { DeviceAdapters } from '@tendero/mobile/src/device/adapters';
import { photos as phonePhotos } from '@tendero/mobile/src/device/phone/photos';

import { createSimulatedPermission } from './simulatedDevice';

const chooseFiles = (accept: string, multiple: boolean): Promise<File[]> =>
  new Promise((resolve) => {
    const input = Object.assign(document.createElement('input'), { type: 'file', accept, multiple });
    input.addEventListener('change', () => resolve(Array.from(input.files ?? [])));
    input.addEventListener('cancel', () => resolve([]));
    input.click();
  });

export const photos: DeviceAdapters['photos'] = {
  galleryPermission: createSimulatedPermission('gallery'),
  pickFromGallery: async (maxCount) => (await chooseFiles('image/*', maxCount > 1)).map(URL.createObjectURL),
  resizePhoto: phonePhotos.resizePhoto,
};

export const files: DeviceAdapters['files'] = {
  pickSpreadsheet: async () => {
    const [file] = await chooseFiles('', false);
    return file ? { uri: URL.createObjectURL(file), name: file.name, type: file.type, size: file.size } : null;
  },
  createUploadPart: async ({ uri, name, type }) => new File([await (await fetch(uri)).blob()], name, { type }),
  shareWorkbook: async ({ url, headers }, fileName) => {
    const response = await fetch(url, { headers });
    if (!response.ok) throw new Error(`GET ${url} returned ${response.status}`);
    const href = URL.createObjectURL(await response.blob());
    Object.assign(document.createElement('a'), { href, download: fileName }).click();
  },
  clearCachedFiles: async () => undefined,
};
