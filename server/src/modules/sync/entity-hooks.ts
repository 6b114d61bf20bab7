import type { EntityType } from '@ironweek/core/sync/registry';
import { mealHooks } from '../meals/entity-hooks';
import { achievementHooks, appOpenHooks } from '../progress/entity-hooks';
import { routineHooks, timeOffHooks } from '../routines/entity-hooks';
import { planOverrideHooks, planVersionHooks } from '../routines/plan-days';
import { customExerciseHooks, sessionHooks } from '../sessions/entity-hooks';
import type { EntityHooks } from './write-context';

export const entityHooks: { [Type in EntityType]?: EntityHooks<Type> } = {
  achievement: achievementHooks,
  appOpen: appOpenHooks,
  customExercise: customExerciseHooks,
  meal: mealHooks,
  planOverride: planOverrideHooks,
  planVersion: planVersionHooks,
  routine: routineHooks,
  session: sessionHooks,
  timeOff: timeOffHooks,
};
