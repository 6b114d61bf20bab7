import { useFocusEffect } from '@react-navigation/native';
import { noop } from 'es-toolkit/function';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { useState } from 'react';
import { showFailureToast } from '../../components/common/failure-toast';
import { dismissToast } from '../../components/common/toast';
import { loadCelebrationModules } from '../../components/workout/celebration/celebration-modules';
import { UnsavedDraftBanner } from '../../components/workout/live/UnsavedDraftBanner';
import { resolveWorkoutTiming } from '../../components/workout/live/workout-timing';
import { WorkoutActions } from '../../components/workout/live/WorkoutActions';
import { WorkoutDock } from '../../components/workout/live/WorkoutDock';
import { WorkoutHeader } from '../../components/workout/live/WorkoutHeader';
import { createLogger } from '../../components/workout/logger/logger';
import { LoggerBody } from '../../components/workout/logger/LoggerBody';
import { resolveUntickedSets } from '../../components/workout/logger/set-actions';
import { useModulePreload } from '../../hooks/use-module-preload';
import type { ScreenProps } from '../../navigation/param-lists';
import { finishWorkout, warmUpSessionSchema } from '../../store/finish-workout';
import { clearWorkoutDraft, workoutDraftStore } from '../../store/workout-draft';
import { WorkoutCelebrationScreen } from './WorkoutCelebrationScreen';

const KEEP_AWAKE_TAG = 'active-workout';
const MODULE_LOADERS = [loadCelebrationModules, () => WorkoutCelebrationScreen, warmUpSessionSchema];

/** The system can refuse the wake lock, for example in low-power mode. Returns `release`. */
function keepScreenAwake(): () => void {
  const activation = activateKeepAwakeAsync(KEEP_AWAKE_TAG).catch(noop);
  return () => void activation.then(() => deactivateKeepAwake(KEEP_AWAKE_TAG)).catch(noop);
}

export function ActiveWorkoutScreen({ navigation }: ScreenProps<'ActiveWorkout'>) {
  const [logger] = useState(() => createLogger(workoutDraftStore, { isLive: true }));
  useFocusEffect(keepScreenAwake);
  useModulePreload(MODULE_LOADERS);

  function discardWorkout() {
    dismissToast();
    navigation.goBack();
    clearWorkoutDraft();
  }

  async function completeWorkout() {
    const decision = await resolveUntickedSets(logger);
    if (decision === 'discard') discardWorkout();
    const { draft } = workoutDraftStore.getState();
    const timing = decision === 'save' && draft && (await resolveWorkoutTiming(draft));
    const result = timing && (await finishWorkout(timing));
    if (!result) return;
    dismissToast();
    navigation.navigate('WorkoutCelebration', { result });
  }

  function handleFinish() {
    completeWorkout().catch(showFailureToast);
  }

  return (
    <LoggerBody
      logger={logger}
      header={
        <>
          <WorkoutHeader logger={logger} onFinish={handleFinish} />
          <UnsavedDraftBanner />
        </>
      }
      actions={<WorkoutActions logger={logger} onDiscard={discardWorkout} />}
      dock={<WorkoutDock logger={logger} onFinish={handleFinish} />}
    />
  );
}
