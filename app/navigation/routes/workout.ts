import type { Feature } from '../feature';

export type WorkoutParamList = Record<never, never>;

export const workoutFeature: Feature<WorkoutParamList> = { screens: {} };
