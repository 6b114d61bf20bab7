import type { DetectedFood, PlateEstimator } from '@ironweek/server/modules/scans/plate-estimator';

const FIXED_PLATE: DetectedFood[] = [
  { name: 'rice', grams: 150, proteinG: 4, carbsG: 42, fatG: 0.4 },
  { name: 'chicken breast', grams: 140, proteinG: 43, carbsG: 0, fatG: 5 },
  { name: 'broccoli', grams: 90, proteinG: 2.5, carbsG: 6, fatG: 0.3 },
];

/** Returns the same foods for every photo. */
export const fixedPlateEstimator: PlateEstimator = { detectFoods: () => Promise.resolve(FIXED_PLATE) };

export const failingPlateEstimator: PlateEstimator = {
  detectFoods: () => Promise.reject(new Error('the vision model is unreachable')),
};
