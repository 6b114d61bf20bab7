import { ExerciseDetailScreen } from '../../screens/exercises/ExerciseDetailScreen';
import type { Feature } from '../feature';

export type ExercisesParamList = { ExerciseDetail: { exerciseId: string } };

export const exercisesFeature: Feature<ExercisesParamList> = {
  screens: { ExerciseDetail: { getComponent: () => ExerciseDetailScreen } },
};
