import type { Entity, EntityType } from '@ironweek/core/sync/registry';
import type { RootNavigation } from '../../navigation/param-lists';

type OpenEditor<Type extends EntityType> = (navigation: RootNavigation, entity: Entity<Type>) => void;

function openPlan(navigation: RootNavigation): void {
  navigation.popTo('Tabs', { screen: 'Train', params: { section: 'plan' } });
}

function openNutrition(navigation: RootNavigation): void {
  navigation.popTo('Tabs', { screen: 'Nutrition' });
}

/** Where the user corrects an entity that the server refused. Saving it there replaces the failed queue entry. */
const ENTITY_EDITORS: { [Type in EntityType]?: OpenEditor<Type> } = {
  session: (navigation, { id }) => navigation.navigate('SessionEditor', { sessionId: id }),
  routine: (navigation, { id }) => navigation.navigate('RoutineEditor', { routineId: id }),
  injury: (navigation, { id }) => navigation.navigate('InjuryEditor', { injuryId: id }),
  customExercise: (navigation, { id }) => navigation.navigate('ExerciseDetail', { exerciseId: id }),
  planVersion: openPlan,
  planOverride: openPlan,
  timeOff: openPlan,
  meal: openNutrition,
  water: openNutrition,
};

export function findEntityEditor<Type extends EntityType>(
  type: Type,
  entity: Entity<Type> | null,
): ((navigation: RootNavigation) => void) | undefined {
  const openEditor = ENTITY_EDITORS[type];
  return entity && openEditor ? (navigation) => openEditor(navigation, entity) : undefined;
}
