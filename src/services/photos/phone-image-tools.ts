import { ImageManipulator, SaveFormat, type ImageRef } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { createUnreadableImageError } from './photo-provider';

const JPEG_QUALITY = 0.85;

export async function pickImages(maxCount: number): Promise<string[]> {
  const { assets } = await launchImageLibraryAsync({
    mediaTypes: 'images',
    allowsMultipleSelection: maxCount > 1,
    selectionLimit: maxCount,
  });
  // The document picker of older Android versions ignores selectionLimit.
  return (assets ?? []).slice(0, maxCount).map(({ uri }) => uri);
}

/** The size is read after decoding, because the decoder applies the EXIF orientation. */
async function decodeAndDownscale(sourceUri: string, maxEdgePx: number): Promise<ImageRef> {
  const context = ImageManipulator.manipulate(sourceUri);
  try {
    const original = await context.renderAsync();
    const { width, height } = original;
    if (Math.max(width, height) <= maxEdgePx) return original;

    original.release();
    const size = width >= height ? { width: maxEdgePx } : { height: maxEdgePx };
    return await context.resize(size).renderAsync();
  } catch (error) {
    throw createUnreadableImageError(String(error));
  } finally {
    context.release();
  }
}

/** Returns the URI of a temporary JPEG. It is encoded from pixels, so it has no source metadata. */
export async function convertToJpeg(sourceUri: string, maxEdgePx: number): Promise<string> {
  const image = await decodeAndDownscale(sourceUri, maxEdgePx);
  try {
    return (await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY })).uri;
  } finally {
    image.release();
  }
}
