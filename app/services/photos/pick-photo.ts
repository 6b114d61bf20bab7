import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { launchCameraAsync, launchImageLibraryAsync, requestCameraPermissionsAsync } from 'expo-image-picker';
import type { LocalFile } from '../../platform/multipart';

const JPEG_QUALITY = 0.8;

export type PhotoSource = 'camera' | 'library';
export type PhotoResult = { status: 'picked'; file: LocalFile } | { status: 'cancelled' | 'denied' };

interface PhotoOptions {
  maxEdgePx: number;
  /** Lets the user crop the photo to a square. */
  isSquare?: boolean;
}

async function compressPhoto(uri: string, maxEdgePx: number): Promise<LocalFile> {
  const context = ImageManipulator.manipulate(uri);
  // The picker can report a size of 0, or the size before rotation, so the decoded image supplies it.
  const original = await context.renderAsync();
  const { width, height } = original;
  const size = width >= height ? { width: maxEdgePx } : { height: maxEdgePx };
  const image = Math.max(width, height) > maxEdgePx ? await context.resize(size).renderAsync() : original;
  try {
    const result = await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
    return { uri: result.uri, fileName: 'photo.jpg', mimeType: 'image/jpeg' };
  } finally {
    for (const nativeObject of new Set([context, original, image])) nativeObject.release();
  }
}

/** Opens the camera or the system's photo picker, which needs no permission, and compresses the photo to a JPEG. */
export async function pickPhoto(source: PhotoSource, { maxEdgePx, isSquare }: PhotoOptions): Promise<PhotoResult> {
  if (source === 'camera' && !(await requestCameraPermissionsAsync()).granted) return { status: 'denied' };
  const launchPicker = source === 'camera' ? launchCameraAsync : launchImageLibraryAsync;
  const { assets } = await launchPicker({ mediaTypes: 'images', allowsEditing: isSquare, aspect: [1, 1] });
  const uri = assets?.[0]?.uri;
  return uri ? { status: 'picked', file: await compressPhoto(uri, maxEdgePx) } : { status: 'cancelled' };
}
