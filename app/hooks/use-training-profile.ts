import type { TrainingProfile } from '@ironweek/core/suggestions/exercise-ranking';
import { useMemo } from 'react';
import { useUser } from '../store/account';
import { useEntities } from '../store/entities';

export function useTrainingProfile(): TrainingProfile {
  const { goal, level, equipment } = useUser();
  const injuries = useEntities('injury');
  return useMemo(() => ({ goal, level, equipment, injuries }), [goal, level, equipment, injuries]);
}
