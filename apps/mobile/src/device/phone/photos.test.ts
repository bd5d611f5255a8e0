import { photos } from './photos';

jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));
jest.mock('expo-image-picker', () => ({ launchImageLibraryAsync: jest.fn() }));

const { ImageManipulator } = jest.requireMock('expo-image-manipulator');
const { launchImageLibraryAsync } = jest.requireMock('expo-image-picker');

const mockImage = (width: number, height: number) => {
  const original = { width, height, release: jest.fn() };
  const resized = {
    saveAsync: jest.fn(async ({ format }) => ({ uri: `file:///resized.${format}` })),
    release: jest.fn(),
  };
  const context = {
    resize: jest.fn().mockReturnThis(),
    renderAsync: jest.fn().mockResolvedValueOnce(original).mockResolvedValueOnce(resized),
    release: jest.fn(),
  };
  ImageManipulator.manipulate.mockReturnValue(context);
  return { context, original, resized };
};

describe('resizePhoto', () => {
  it.each([
    ['limits the width of a landscape photo', 4032, 3024, { width: 1600 }],
    ['limits the height of a portrait photo', 3024, 4032, { height: 1600 }],
    ['does not enlarge a small photo', 800, 600, { width: 800 }],
  ])('%s', async (_, width, height, expectedSize) => {
    const { context } = mockImage(width, height);
    await photos.resizePhoto('file:///photo.heic');
    expect(context.resize).toHaveBeenCalledWith(expectedSize);
  });

  it('converts the photo to JPEG', async () => {
    mockImage(4032, 3024);
    expect(await photos.resizePhoto('file:///photo.heic')).toBe('file:///resized.jpeg');
  });

  it('releases the native bitmaps', async () => {
    const sharedObjects = mockImage(4032, 3024);
    await photos.resizePhoto('file:///photo.heic');
    for (const { release } of Object.values(sharedObjects)) expect(release).toHaveBeenCalled();
  });
});

describe('pickFromGallery', () => {
  it('returns the URIs of the chosen photos', async () => {
    launchImageLibraryAsync.mockResolvedValue({ assets: [{ uri: 'file:///1.jpg' }, { uri: 'file:///2.jpg' }] });
    expect(await photos.pickFromGallery(3)).toEqual(['file:///1.jpg', 'file:///2.jpg']);
  });

  it('returns no photos when the picker is cancelled', async () => {
    launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });
    expect(await photos.pickFromGallery(3)).toEqual([]);
  });

  it('limits the selection to maxCount', async () => {
    launchImageLibraryAsync.mockResolvedValue({ assets: [] });
    await photos.pickFromGallery(3);
    expect(launchImageLibraryAsync.mock.lastCall[0]).toMatchObject({
      allowsMultipleSelection: true,
      selectionLimit: 3,
    });
  });
});
