import { DEFAULT_WORKOUT_PREFERENCES } from '@ironweek/core/sessions/workout-preferences';
import { SINGLETON_KEY } from '@ironweek/core/sync/registry';
import type { LoadingSetup } from '@ironweek/core/workout/loadable-weight';
import { useMemo } from 'react';
import { useOptionalUser } from './account';
import { getSingleton, updateEntity, useSingleton } from './entities';

export type WorkoutSettings = typeof DEFAULT_WORKOUT_PREFERENCES;

export function useWorkoutPreferences(): WorkoutSettings {
  return useSingleton('workoutPreferences', DEFAULT_WORKOUT_PREFERENCES);
}

export function getWorkoutPreferences(): WorkoutSettings {
  return getSingleton('workoutPreferences', DEFAULT_WORKOUT_PREFERENCES);
}

/** `buildPatch` receives the preferences as all earlier writes left them. */
export async function updateWorkoutPreferences(
  buildPatch: (current: WorkoutSettings) => Partial<WorkoutSettings>,
): Promise<void> {
  await updateEntity('workoutPreferences', SINGLETON_KEY, (stored) => {
    const current = stored ?? DEFAULT_WORKOUT_PREFERENCES;
    return { ...current, ...buildPatch(current) };
  });
}

export function useLoadingSetup(): LoadingSetup {
  const unit = useOptionalUser()?.units ?? 'kg';
  const barbell = useWorkoutPreferences().barbellSetups[unit];
  return useMemo(() => ({ unit, barbell }), [unit, barbell]);
}
