import { createItemsFromSession } from '@ironweek/core/routines/routine-from-session';
import { createUniqueName } from '@ironweek/core/routines/routine-name';
import { prescribeExercise } from '@ironweek/core/suggestions/prescription';
import ClipboardList from '@lucide/icons/icons/clipboard-list';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHeader } from '../../components/common/BackHeader';
import { EmptyState } from '../../components/common/EmptyState';
import { ErrorState } from '../../components/common/ErrorState';
import { Screen } from '../../components/common/Screen';
import { SkeletonList } from '../../components/common/Skeleton';
import { useExerciseLookup } from '../../hooks/use-exercise-lookup';
import type { ScreenProps } from '../../navigation/param-lists';
import { useUser } from '../../store/account';
import { generateId, getEntities, getEntity } from '../../store/entities';
import { useSession } from '../../store/sessions';
import { useWorkoutPreferences } from '../../store/workout-preferences';
import { RoutineForm } from './RoutineForm';

/** Edits a routine, or creates one: empty, from a finished session, or with a first exercise. */
export function RoutineEditorScreen({ navigation, route }: ScreenProps<'RoutineEditor'>) {
  const { t } = useTranslation();
  const { routineId, sourceSessionId, exerciseId } = route.params ?? {};
  const user = useUser();
  const lookupExercise = useExerciseLookup();
  const { defaultRestSec } = useWorkoutPreferences();
  // A snapshot, so that a deletion on another phone does not discard the edits in progress.
  const [storedRoutine] = useState(() => getEntity('routine', routineId));
  const [newRoutineId] = useState(generateId);
  const { session, isLoading, error, retry } = useSession(sourceSessionId);

  if ((routineId && !storedRoutine) || (sourceSessionId && !session)) {
    return (
      <Screen header={<BackHeader />}>
        {isLoading ? (
          <SkeletonList shape="group" />
        ) : error ? (
          <ErrorState onRetry={retry} />
        ) : (
          <EmptyState
            icon={ClipboardList}
            title={t(routineId ? 'routines.editor.routineGone' : 'routines.editor.sessionGone')}
            action={{ label: t('common.back'), onPress: navigation.goBack }}
          />
        )}
      </Screen>
    );
  }

  const firstExercise = exerciseId ? lookupExercise(exerciseId) : undefined;
  const items = session
    ? createItemsFromSession(session, defaultRestSec)
    : firstExercise
      ? [prescribeExercise(firstExercise, user)]
      : [];
  const name = session?.name ? createUniqueName(session.name, getEntities('routine')) : '';
  return <RoutineForm initialRoutine={storedRoutine ?? { id: newRoutineId, name, items }} isNew={!storedRoutine} />;
}
