import { fileURLToPath } from 'node:url';

import type { AnimationVariant } from '../scene/clip';

export const GENERATED_DIRECTORY = fileURLToPath(new URL('../../../generated', import.meta.url));

const SUFFIX_BY_VARIANT: Record<AnimationVariant, string> = {
  animation: '',
  secondAngleAnimation: '_angle',
  mistakeAnimation: '_mistake',
};

/** Relative to `GENERATED_DIRECTORY`. Android resource names keep the directory and underscores, but not hyphens. */
export function getAnimationPath(exerciseId: string, variant: AnimationVariant, extension: 'json' | 'lottie'): string {
  return `animations/${exerciseId}${SUFFIX_BY_VARIANT[variant]}.${extension}`;
}

/** Relative to `GENERATED_DIRECTORY`. */
export function getThumbnailPath(exerciseId: string): string {
  return `thumbnails/${exerciseId}.webp`;
}

/** Relative to `GENERATED_DIRECTORY`. */
export function getCacheKeyPath(exerciseId: string): string {
  return `cache-keys/${exerciseId}.txt`;
}
