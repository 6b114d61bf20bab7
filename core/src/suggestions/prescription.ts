import type { Goal, User } from '../accounts/user';
import type { ExerciseAttributes } from '../exercises/schemas';
import type { Level } from '../exercises/taxonomy';
import type { RoutineItem } from '../routines/schemas';
import { isLoadable } from './exercise-ranking';
import { isCompoundLift } from './routine-templates';

export type PrescriptionProfile = Pick<User, 'goal' | 'level'>;

const TARGETS_BY_LEVEL: Record<Level, Pick<RoutineItem, 'targetSets' | 'targetReps'>> = {
  beginner: { targetSets: 3, targetReps: 10 },
  intermediate: { targetSets: 4, targetReps: 8 },
  advanced: { targetSets: 5, targetReps: 5 },
};

const REST_SEC_BY_GOAL: Record<Goal, { heavy: number; light: number }> = {
  strength: { heavy: 180, light: 90 },
  hypertrophy: { heavy: 120, light: 75 },
  general: { heavy: 90, light: 60 },
  fat_loss: { heavy: 60, light: 45 },
};

const DEFAULT_HOLD_SEC = 30;

/** Returns the default targets for `exercise`: sets and repetitions by level, rest by goal. */
export function prescribeExercise(
  exercise: ExerciseAttributes,
  { goal, level }: PrescriptionProfile,
  order = 0,
): RoutineItem {
  const isHeavy = isCompoundLift(exercise) && isLoadable(exercise);
  const restSec = REST_SEC_BY_GOAL[goal][isHeavy ? 'heavy' : 'light'];
  const item = { exerciseId: exercise.id, order, ...TARGETS_BY_LEVEL[level], restSec };
  if (exercise.loadType === 'duration')
    return { ...item, targetSets: 3, targetReps: 0, targetDurationSec: DEFAULT_HOLD_SEC };
  return exercise.loadType === 'distance' ? { ...item, targetSets: 1, targetReps: 0 } : item;
}

/** Longer rests and more sets leave time for fewer exercises. */
export function getExerciseCount({ goal, level }: PrescriptionProfile): number {
  return (level === 'advanced' ? 4 : 5) + (goal === 'hypertrophy' || goal === 'fat_loss' ? 1 : 0);
}
