import type { ScanResult } from '@ironweek/core/nutrition/scan';
import { ApiError } from '../../common/api-error';
import type { ServerContext } from '../../server-context';
import { storeMedia } from '../media/service';
import type { DetectedFood } from './plate-estimator';
import { resolveScanItems } from './scan-items';

async function detectFoods(
  { adapters, logger }: ServerContext,
  image: Buffer,
  signal: AbortSignal,
): Promise<DetectedFood[]> {
  if (!adapters.plateEstimator) throw new ApiError('scan_unavailable', 'no vision model is configured');
  try {
    return await adapters.plateEstimator.detectFoods(image, signal);
  } catch (error) {
    logger.warn({ err: error }, 'plate estimation failed');
    throw new ApiError('scan_unavailable', 'the vision model gave no usable answer in time');
  }
}

/** Estimates the plate in `image`, an output of `normalizeImage`, and stores the photo. It saves no meal entry. */
export async function scanPlate(
  context: ServerContext,
  userId: string,
  image: Buffer,
  signal: AbortSignal,
): Promise<ScanResult> {
  const items = await resolveScanItems(context.database, await detectFoods(context, image, signal));
  if (items.length === 0) throw new ApiError('no_food_detected', 'the vision model found no food in the photo');
  return { items, photoUrl: await storeMedia(context, userId, image, 'plate') };
}
