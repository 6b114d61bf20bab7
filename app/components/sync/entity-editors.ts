import type { Entity, EntityType } from '@ironweek/core/sync/registry';
import type { RootNavigation } from '../../navigation/param-lists';
import type { Mutation } from '../../services/sync/mutation-queue';

type OpenEditor<Type extends EntityType> = (navigation: RootNavigation, entity: Entity<Type>) => void;

function openPlan(navigation: RootNavigation): void {
  navigation.popTo('Tabs', { screen: 'Train', params: { section: 'plan' } });
}

/** Where the user corrects an entity that the server refused. Saving it there replaces the failed queue entry. */
const ENTITY_EDITORS: { [Type in EntityType]?: OpenEditor<Type> } = {
  session: (navigation, { id }) => navigation.navigate('SessionEditor', { sessionId: id }),
  routine: (navigation, { id }) => navigation.navigate('RoutineEditor', { routineId: id }),
  injury: (navigation, { id }) => navigation.navigate('InjuryEditor', { injuryId: id }),
  customExercise: (navigation, { id }) => navigation.navigate('ExerciseDetail', { exerciseId: id, opensEditor: true }),
  planVersion: openPlan,
  planOverride: openPlan,
  timeOff: openPlan,
  meal: (navigation, { id, date, meal }) => navigation.navigate('Meal', { date, meal, entryId: id }),
  metric: (navigation, { date }) => navigation.navigate('DailyMetrics', { date }),
  customFood: (navigation, { id }) => navigation.navigate('CustomFood', { foodId: id }),
  hydrationSettings: (navigation) => navigation.navigate('HydrationSettings'),
  nutritionTargets: (navigation) => navigation.navigate('NutritionTargets'),
  workoutPreferences: (navigation) => navigation.navigate('WorkoutSettings'),
  plannerPreferences: (navigation) => navigation.navigate('PlannerSettings'),
};

export function findEntityEditor<Type extends EntityType>(
  type: Type,
  entity: Entity<Type> | null,
): ((navigation: RootNavigation) => void) | undefined {
  const openEditor = ENTITY_EDITORS[type];
  return entity && openEditor ? (navigation) => openEditor(navigation, entity) : undefined;
}

export function findMutationEditor(mutation: Mutation): ((navigation: RootNavigation) => void) | undefined {
  if (mutation.type === 'profile') return (navigation) => navigation.navigate('Settings');
  return findEntityEditor(mutation.type, mutation.entity);
}
