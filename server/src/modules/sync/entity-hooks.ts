import type { EntityType } from '@ironweek/core/sync/registry';
import { mealHooks } from '../meals/entity-hooks';
import { achievementHooks, appOpenHooks } from '../progress/entity-hooks';
import { planOverrideHooks, planVersionHooks, unassignDeletedRoutines } from '../routines/plan-days';
import { timeOffHooks } from '../routines/time-off-hooks';
import { customExerciseHooks, sessionHooks } from '../sessions/entity-hooks';
import { routineHooks } from './routine-hooks';
import type { EntityHooks } from './write-context';

export const entityHooks: { [Type in EntityType]?: EntityHooks<Type> } = {
  achievement: achievementHooks,
  appOpen: appOpenHooks,
  customExercise: customExerciseHooks,
  meal: mealHooks,
  planOverride: planOverrideHooks,
  planVersion: planVersionHooks,
  routine: { ...routineHooks, handleChanges: unassignDeletedRoutines },
  session: sessionHooks,
  timeOff: timeOffHooks,
};
