import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import type { TrainingLog } from '../components/progress/training-log';
import { useToday } from '../store/today';
import { useExerciseLookup } from './use-exercise-lookup';
import { usePersonalRecords } from './use-personal-records';
import { useWeightFormat } from './use-weight-format';

/** Returns the user's own training log. */
export function useTrainingLog(): TrainingLog {
  const navigation = useNavigation();
  const history = usePersonalRecords();
  const today = useToday();
  const { unit } = useWeightFormat();
  const lookupExercise = useExerciseLookup();
  return useMemo(
    () => ({
      history,
      display: { today, unit, lookupExercise },
      onSelectSession: (sessionId) => navigation.navigate('SessionDetail', { sessionId }),
      onSelectExercise: (exerciseId) => navigation.navigate('ExerciseProgress', { exerciseId }),
    }),
    [navigation, history, today, unit, lookupExercise],
  );
}
