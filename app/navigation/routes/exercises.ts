import { ExerciseDetailScreen } from '../../screens/exercises/ExerciseDetailScreen';
import type { Feature } from '../feature';

export type ExercisesParamList = {
  /** `opensEditor` applies to a custom exercise. */
  ExerciseDetail: { exerciseId: string; opensEditor?: boolean };
};

export const exercisesFeature: Feature<ExercisesParamList> = {
  screens: { ExerciseDetail: { getComponent: () => ExerciseDetailScreen } },
};
