import { randomUUID } from 'node:crypto';
import { Directory, File, Paths } from 'expo-file-system';
import { Image } from 'expo-image';
import * as ImagePicker from 'expo-image-picker';
import { nativeAdapters } from '../native-adapters';

const mockImage = { width: 0, height: 0, saveAsync: jest.fn(), release: jest.fn() };
const mockContext = { resize: jest.fn(), renderAsync: async () => mockImage, release: jest.fn() };

jest.mock('expo-image-manipulator', () => ({
  SaveFormat: { JPEG: 'jpeg', PNG: 'png' },
  ImageManipulator: { manipulate: () => mockContext },
}));
jest.mock('expo-image-picker', () => ({
  ...jest.requireActual('expo-image-picker'),
  launchImageLibraryAsync: jest.fn(),
  launchCameraAsync: jest.fn(),
  requestCameraPermissionsAsync: jest.fn(),
}));
jest.mock('expo-image', () => ({
  Image: { clearMemoryCache: jest.fn(), clearDiskCache: jest.fn() },
}));

const { photos } = nativeAdapters;
const photoDirectory = new Directory(Paths.document, 'photos');
const listFileNames = () => photoDirectory.list().map((file) => file.name);

function createCacheFile(): File {
  const file = new File(Paths.cache, `${randomUUID()}.jpg`);
  file.create();
  return file;
}

function createAsset(mimeType = 'image/jpeg'): ImagePicker.ImagePickerAsset {
  return { uri: createCacheFile().uri, width: 0, height: 0, mimeType };
}

async function pickFromGallery(
  assets: ImagePicker.ImagePickerAsset[],
  maxCount = 4,
): Promise<string[]> {
  jest
    .mocked(ImagePicker.launchImageLibraryAsync)
    .mockResolvedValueOnce({ canceled: false, assets });
  const result = await photos.pickPhotos('gallery', maxCount);
  if (result === 'denied') throw new Error('pickPhotos returned "denied" for source "gallery"');
  return result;
}

function setCameraPermission(granted: boolean): void {
  const { GRANTED, DENIED } = ImagePicker.PermissionStatus;
  jest.mocked(ImagePicker.requestCameraPermissionsAsync).mockResolvedValueOnce({
    granted,
    status: granted ? GRANTED : DENIED,
    canAskAgain: false,
    expires: 'never',
  });
}

beforeEach(() => {
  Object.assign(mockImage, { width: 1200, height: 900 });
  mockImage.saveAsync.mockImplementation(async () => ({ uri: createCacheFile().uri }));
  if (photoDirectory.exists) photoDirectory.delete();
});

describe('picking', () => {
  it('requests no camera permission for the gallery', async () => {
    await pickFromGallery([createAsset()]);

    expect(ImagePicker.requestCameraPermissionsAsync).not.toHaveBeenCalled();
  });

  it('returns "denied" without opening the camera', async () => {
    setCameraPermission(false);

    expect(await photos.pickPhotos('camera', 1)).toBe('denied');
    expect(ImagePicker.launchCameraAsync).not.toHaveBeenCalled();
  });

  it('returns no file when the user cancels the camera', async () => {
    setCameraPermission(true);
    jest
      .mocked(ImagePicker.launchCameraAsync)
      .mockResolvedValueOnce({ canceled: true, assets: null });

    expect(await photos.pickPhotos('camera', 1)).toEqual([]);
  });

  it('applies maxCount when the picker ignores it', async () => {
    expect(await pickFromGallery([createAsset(), createAsset()], 1)).toHaveLength(1);
  });
});

describe('encoding', () => {
  it.each([
    { width: 4032, height: 3024, expectedCalls: [[{ width: 2048 }]] },
    { width: 3024, height: 4032, expectedCalls: [[{ height: 2048 }]] },
    { width: 800, height: 600, expectedCalls: [] },
  ])('fits $width × $height within 2,048 pixels', async ({ expectedCalls, ...size }) => {
    Object.assign(mockImage, size);

    await pickFromGallery([createAsset()]);

    expect(mockContext.resize.mock.calls).toEqual(expectedCalls);
  });

  it.each([
    ['image/heic', 'jpeg'],
    ['image/png', 'png'],
  ])('saves %s as %s', async (mimeType, expectedFormat) => {
    await pickFromGallery([createAsset(mimeType)]);

    expect(mockImage.saveAsync).toHaveBeenCalledWith({ format: expectedFormat, compress: 0.8 });
  });
});

describe('files', () => {
  it('stores a picked photo in the document directory', async () => {
    const [fileName] = await pickFromGallery([createAsset()]);

    expect(listFileNames()).toEqual([fileName]);
  });

  it("deletes the picker's copy", async () => {
    const asset = createAsset();

    await pickFromGallery([asset]);

    expect(new File(asset.uri).exists).toBe(false);
  });

  it("creates the file descriptor that React Native's FormData takes", async () => {
    const [fileName = ''] = await pickFromGallery([createAsset()]);
    const { uri, type } = new File(photoDirectory, fileName);

    expect(await photos.createUploadPart(fileName)).toStrictEqual({ uri, name: fileName, type });
  });

  it('rejects the upload part of a missing file', async () => {
    await expect(photos.createUploadPart('missing.jpg')).rejects.toThrow(
      'missing.jpg does not exist',
    );
  });

  it('deletes every file that is not listed', async () => {
    const keptFileNames = await pickFromGallery([createAsset()]);
    await pickFromGallery([createAsset()]);

    photos.deleteAllExcept(keptFileNames);

    expect(listFileNames()).toEqual(keptFileNames);
  });

  it('ignores the deletion of a missing file', () => {
    expect(() => photos.deletePhoto('missing.jpg')).not.toThrow();
  });

  it('clears the memory and disk caches of downloaded photos', async () => {
    await photos.clearImageCache();

    expect(Image.clearMemoryCache).toHaveBeenCalled();
    expect(Image.clearDiskCache).toHaveBeenCalled();
  });
});
