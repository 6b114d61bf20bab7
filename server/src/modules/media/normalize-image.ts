import { MAX_IMAGE_PIXELS } from '@ironweek/core/media/schemas';
import { Semaphore } from 'es-toolkit/promise';
import sharp from 'sharp';
import { ApiError } from '../../common/api-error';

const DEFAULT_MAX_EDGE_PX = 2048;
// The file signatures of JPEG, PNG and WebP, in hexadecimal. No other input reaches a decoder.
const SUPPORTED_SIGNATURE = /^(ffd8ff|89504e47|52494646.{8}57454250)/;

// Bounds the decoders' memory, and leaves libuv threads free for token and password checks.
const decoderSemaphore = new Semaphore(2);
sharp.cache(false);

function rejectInvalidImage(): never {
  throw new ApiError('invalid_image', 'file must be an intact JPEG, PNG or WebP image');
}

/** Re-encodes an untrusted image as an upright JPEG without metadata, at most `maxEdgePx` wide and high. */
export async function normalizeImage(input: Buffer, maxEdgePx = DEFAULT_MAX_EDGE_PX): Promise<Buffer> {
  if (!SUPPORTED_SIGNATURE.test(input.toString('hex', 0, 12))) rejectInvalidImage();
  const image = sharp(input, { autoOrient: true, failOn: 'truncated', limitInputPixels: false });
  const { width, height } = await image.metadata().catch(rejectInvalidImage);
  if (width * height > MAX_IMAGE_PIXELS) {
    throw new ApiError(
      'image_too_large',
      `file must have at most ${MAX_IMAGE_PIXELS} pixels, received ${width}x${height}`,
    );
  }
  await decoderSemaphore.acquire();
  return image
    .resize(maxEdgePx, maxEdgePx, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .jpeg()
    .toBuffer()
    .catch(rejectInvalidImage)
    .finally(() => decoderSemaphore.release());
}
