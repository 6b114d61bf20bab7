import { useEffect } from 'react';
import { navigationRef } from '../../navigation/navigation-ref';
import { usePlatform } from '../../platform/PlatformProvider';
import { clearDraftIfSaved } from '../../store/finish-workout';
import { workoutDraftStore } from '../../store/workout-draft';
import { useRestAlert } from './use-rest-alert';

function openActiveWorkout(): void {
  if (workoutDraftStore.getState().draft) navigationRef.navigate('ActiveWorkout', undefined, { pop: true });
}

export function WorkoutEffects() {
  const { notifications } = usePlatform();
  useEffect(clearDraftIfSaved, []);
  useEffect(() => notifications.subscribeToPresses('rest_timer', openActiveWorkout), [notifications]);
  useRestAlert();
  return null;
}
