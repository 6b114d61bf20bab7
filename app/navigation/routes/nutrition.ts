import type { Feature } from '../feature';

export type NutritionParamList = Record<never, never>;

export const nutritionFeature: Feature<NutritionParamList> = { screens: {} };
