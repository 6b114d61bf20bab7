import type { Feature } from '../feature';

export type ExercisesParamList = Record<never, never>;

export const exercisesFeature: Feature<ExercisesParamList> = { screens: {} };
