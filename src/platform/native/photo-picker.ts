import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';
import type { PhotoSource } from '../adapters';

const MAX_SIDE = 2048;
const JPEG_QUALITY = 0.8;

export async function pickImages(
  source: PhotoSource,
  maxCount: number,
): Promise<ImagePicker.ImagePickerAsset[] | 'denied'> {
  if (source === 'gallery') {
    // The system's picker runs outside the app, so it needs no permission.
    const { assets } = await ImagePicker.launchImageLibraryAsync({
      mediaTypes: 'images',
      allowsMultipleSelection: maxCount > 1,
      selectionLimit: maxCount,
      orderedSelection: true,
    });
    // The picker of older Android versions ignores selectionLimit.
    return assets?.slice(0, maxCount) ?? [];
  }
  const permission = await ImagePicker.requestCameraPermissionsAsync();
  if (!permission.granted) return 'denied';
  return (await ImagePicker.launchCameraAsync({ mediaTypes: 'images' })).assets ?? [];
}

/** Re-encodes asset within MAX_SIDE, and returns the URI of the temporary result. */
export async function resizeImage(asset: ImagePicker.ImagePickerAsset): Promise<string> {
  const context = ImageManipulator.manipulate(asset.uri);
  // Measured after decoding, because the picker's dimensions can be 0 or ignore the orientation.
  const original = await context.renderAsync();
  const { width, height } = original;
  if (Math.max(width, height) > MAX_SIDE) {
    context.resize(width > height ? { width: MAX_SIDE } : { height: MAX_SIDE });
  }
  const resized = await context.renderAsync();
  // Android's JPEG encoder turns transparency black, so the server converts a PNG instead.
  const format = asset.mimeType === 'image/png' ? SaveFormat.PNG : SaveFormat.JPEG;
  const { uri } = await resized.saveAsync({ format, compress: JPEG_QUALITY });
  for (const nativeObject of [resized, original, context]) nativeObject.release();
  return uri;
}
