import { findIdleSinceMs } from '@ironweek/core/workout/finish';
import { useFocusEffect } from '@react-navigation/native';
import { noop } from 'es-toolkit/function';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { useState } from 'react';
import { showFailureToast } from '../../components/common/failure-toast';
import { dismissToast } from '../../components/common/toast';
import { requestChoice } from '../../components/workout/choice-request';
import { WorkoutActions } from '../../components/workout/live/WorkoutActions';
import { WorkoutDock } from '../../components/workout/live/WorkoutDock';
import { WorkoutHeader } from '../../components/workout/live/WorkoutHeader';
import { createLogger } from '../../components/workout/logger/logger';
import { LoggerBody } from '../../components/workout/logger/LoggerBody';
import { resolveUntickedSets } from '../../components/workout/logger/set-actions';
import { formatTime } from '../../locales/date-formats';
import { formatDuration } from '../../locales/duration-formats';
import { i18n } from '../../locales/i18n';
import type { ScreenProps } from '../../navigation/param-lists';
import { finishWorkout } from '../../store/finish-workout';
import { clearWorkoutDraft, workoutDraftStore } from '../../store/workout-draft';

const KEEP_AWAKE_TAG = 'active-workout';

/** The system can refuse the wake lock, for example in low-power mode. Returns `release`. */
function keepScreenAwake(): () => void {
  const activation = activateKeepAwakeAsync(KEEP_AWAKE_TAG).catch(noop);
  return () => void activation.then(() => deactivateKeepAwake(KEEP_AWAKE_TAG)).catch(noop);
}

/** Asks for the end of a workout that was left open. Resolves to null when the question is dismissed. */
async function resolveEndTimeMs(): Promise<number | null> {
  const { draft } = workoutDraftStore.getState();
  const nowMs = Date.now();
  const idleSinceMs = draft && findIdleSinceMs(draft, nowMs);
  if (idleSinceMs === null) return nowMs;
  return requestChoice({
    title: i18n.t('workout.finish.idleTitle'),
    message: i18n.t('workout.finish.idleMessage', { duration: formatDuration((nowMs - idleSinceMs) / 1000) }),
    choices: [
      { value: idleSinceMs, label: i18n.t('workout.finish.atLastSet', { time: formatTime(new Date(idleSinceMs)) }) },
      { value: nowMs, label: i18n.t('workout.finish.now') },
    ],
  });
}

export function ActiveWorkoutScreen({ navigation }: ScreenProps<'ActiveWorkout'>) {
  const [logger] = useState(() => createLogger(workoutDraftStore, { isLive: true }));
  useFocusEffect(keepScreenAwake);

  function discardWorkout() {
    dismissToast();
    navigation.goBack();
    clearWorkoutDraft();
  }

  async function completeWorkout() {
    const decision = await resolveUntickedSets(logger);
    if (decision === 'discard') discardWorkout();
    const endedAtMs = decision === 'save' ? await resolveEndTimeMs() : null;
    const result = endedAtMs === null ? null : await finishWorkout(endedAtMs);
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
      header={<WorkoutHeader logger={logger} onFinish={handleFinish} />}
      actions={<WorkoutActions logger={logger} onDiscard={discardWorkout} />}
      dock={<WorkoutDock logger={logger} onFinish={handleFinish} />}
    />
  );
}
