import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { Image } from 'expo-image';
import { shareAsync } from 'expo-sharing';

import type { DeviceAdapters } from '../adapters';

const XLSX_MIME_TYPE = 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet';
const XLSX_TYPE_IDENTIFIER = 'org.openxmlformats.spreadsheetml.sheet';

const DOWNLOAD_DIRECTORY_NAME = 'downloads';
/** The pickers, the camera and the resizer each keep their output in a cache directory of their own. */
const LIBRARY_DIRECTORY_NAMES = ['DocumentPicker', 'ImagePicker', 'Camera', 'ImageManipulator'];

export const files: DeviceAdapters['files'] = {
  pickSpreadsheet: async () => {
    // Android's file providers report a CSV under many MIME types, so the server checks the content instead.
    const asset = (await getDocumentAsync()).assets?.[0];
    if (!asset) return null;
    return { uri: asset.uri, name: asset.name, type: asset.mimeType ?? 'application/octet-stream', size: asset.size };
  },

  // React Native's FormData streams a file from {uri, name, type}; it cannot send a Blob.
  createUploadPart: async ({ uri, name, type }) => ({ uri, name, type }) as unknown as Blob,

  shareWorkbook: async ({ url, headers }, fileName) => {
    const directory = new Directory(Paths.cache, DOWNLOAD_DIRECTORY_NAME);
    directory.create({ idempotent: true });
    const file = await File.downloadFileAsync(url, new File(directory, fileName), { headers, idempotent: true });
    await shareAsync(file.uri, { mimeType: XLSX_MIME_TYPE, UTI: XLSX_TYPE_IDENTIFIER });
  },

  clearCachedFiles: async () => {
    for (const directoryName of [DOWNLOAD_DIRECTORY_NAME, ...LIBRARY_DIRECTORY_NAMES]) {
      const directory = new Directory(Paths.cache, directoryName);
      if (directory.exists) directory.delete();
    }
    await Promise.all([Image.clearMemoryCache(), Image.clearDiskCache()]);
  },
};
