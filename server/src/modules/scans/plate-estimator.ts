import type { Nutrient } from '@ironweek/core/nutrition/macros';

/** The nutrient values are for `grams`. They are used only when the catalog has no match for `name`. */
export interface DetectedFood extends Record<Nutrient, number> {
  name: string;
  grams: number;
}

export interface PlateEstimator {
  /** Lists the foods in the JPEG `image`. Rejects when there is no usable answer, or when `signal` aborts. */
  detectFoods: (image: Buffer, signal: AbortSignal) => Promise<DetectedFood[]>;
}
