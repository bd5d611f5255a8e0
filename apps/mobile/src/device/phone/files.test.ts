import { Directory, File, Paths } from 'expo-file-system';

import { files } from './files';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-image', () => ({ Image: { clearMemoryCache: jest.fn(), clearDiskCache: jest.fn() } }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const { getDocumentAsync } = jest.requireMock('expo-document-picker');
const { Image } = jest.requireMock('expo-image');
const { shareAsync } = jest.requireMock('expo-sharing');
const NativeFormData = jest.requireActual('react-native/Libraries/Network/FormData').default;

const DOWNLOAD = { url: 'https://tendero.example.com/product-export', headers: { Authorization: 'Bearer secret' } };

beforeEach(() => jest.clearAllMocks());

describe('pickSpreadsheet', () => {
  it('returns null when the picker is cancelled', async () => {
    getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });
    expect(await files.pickSpreadsheet()).toBeNull();
  });

  it('supplies a MIME type when the provider gives none', async () => {
    const asset = { uri: 'file:///list.csv', name: 'list.csv', size: 120 };
    getDocumentAsync.mockResolvedValue({ assets: [asset] });
    expect(await files.pickSpreadsheet()).toEqual({ ...asset, type: 'application/octet-stream' });
  });
});

it("creates an upload part that React Native's FormData sends as a file", async () => {
  const formData = new NativeFormData();
  formData.append('photo', await files.createUploadPart({ uri: 'file:///1.jpg', name: '1.jpg', type: 'image/jpeg' }));
  expect(formData.getParts()).toMatchObject([
    {
      uri: 'file:///1.jpg',
      headers: { 'content-disposition': 'form-data; name="photo"; filename="1.jpg"', 'content-type': 'image/jpeg' },
    },
  ]);
});

describe('shareWorkbook', () => {
  const downloadFile = jest.spyOn(File, 'downloadFileAsync');
  beforeEach(() => downloadFile.mockImplementation(async (_, destination) => destination as File));

  it("downloads with the session's token", async () => {
    await files.shareWorkbook(DOWNLOAD, 'products.xlsx');
    expect(downloadFile).toHaveBeenCalledWith(DOWNLOAD.url, expect.any(File), {
      headers: DOWNLOAD.headers,
      idempotent: true,
    });
  });

  it('shares the downloaded file under its name', async () => {
    await files.shareWorkbook(DOWNLOAD, 'products.xlsx');
    expect(shareAsync.mock.lastCall[0]).toMatch(/\/downloads\/products\.xlsx$/);
  });

  it('shares nothing when the download fails', async () => {
    downloadFile.mockRejectedValue(new Error('response has status 403'));
    await expect(files.shareWorkbook(DOWNLOAD, 'products.xlsx')).rejects.toThrow('403');
    expect(shareAsync).not.toHaveBeenCalled();
  });
});

describe('clearCachedFiles', () => {
  it.each(['downloads', 'DocumentPicker', 'ImagePicker', 'Camera', 'ImageManipulator'])(
    'deletes the %s directory',
    async (directoryName) => {
      const directory = new Directory(Paths.cache, directoryName);
      directory.create({ idempotent: true });
      await files.clearCachedFiles();
      expect(directory.exists).toBe(false);
    },
  );

  it('clears the image caches', async () => {
    await files.clearCachedFiles();
    expect(Image.clearMemoryCache).toHaveBeenCalled();
    expect(Image.clearDiskCache).toHaveBeenCalled();
  });
});
