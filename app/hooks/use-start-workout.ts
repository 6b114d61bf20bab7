import { getDeviceDate } from '@ironweek/core/dates/local-date';
import { buildDayView } from '@ironweek/core/planner/week-view';
import type { Routine } from '@ironweek/core/routines/schemas';
import { createRepeatDraft, createRoutineDraft } from '@ironweek/core/workout/create-draft';
import { createEmptyDraft, type WorkoutDraft } from '@ironweek/core/workout/draft';
import { useNavigation } from '@react-navigation/native';
import { noop } from 'es-toolkit/function';
import { useCallback } from 'react';
import { requestChoice } from '../components/common/choice-request';
import { showFailureToast } from '../components/common/failure-toast';
import { dismissToast } from '../components/common/toast';
import { i18n } from '../locales/i18n';
import { generateId, getEntity } from '../store/entities';
import { loadPrefillSource } from '../store/prefill-source';
import { loadSession } from '../store/sessions';
import { getToday } from '../store/today';
import { workoutDraftStore } from '../store/workout-draft';
import { getPlannerContext } from './use-planner-context';

/** Without either field, the workout starts empty. */
export interface WorkoutTemplate {
  routine?: Pick<Routine, 'id' | 'name' | 'items'>;
  repeatSessionId?: string;
}

async function createDraft({ routine, repeatSessionId }: WorkoutTemplate): Promise<WorkoutDraft> {
  const now = new Date();
  const identity = { sessionId: generateId(), date: getDeviceDate(now), startedAt: now.toISOString() };
  if (routine) return createRoutineDraft(identity, routine, await loadPrefillSource(routine.items));
  const session = repeatSessionId ? await loadSession(repeatSessionId) : undefined;
  if (!session) return createEmptyDraft(identity);
  const sessionRoutine = getEntity('routine', session.routineId);
  return createRepeatDraft(identity, session, await loadPrefillSource(session.sets), sessionRoutine);
}

/** Builds and drops a draft of `routine`, so that starting it waits for neither the storage nor the modules. */
export function prefetchWorkout(routine: WorkoutTemplate['routine']): void {
  createDraft({ routine }).catch(noop);
}

/** Resolves to null when the user dismisses the question. */
async function resolveOpenDraft({ routine }: WorkoutTemplate): Promise<'resume' | 'replace' | null> {
  const { draft } = workoutDraftStore.getState();
  if (!draft || (draft.exercises.length === 0 && !draft.notes)) return 'replace';
  if (routine?.id === draft.routineId && draft.date === getToday()) return 'resume';
  return requestChoice({
    title: i18n.t('workout.start.openTitle', { name: draft.name || i18n.t('workout.defaultName') }),
    message: i18n.t('workout.start.openMessage'),
    choices: [
      { value: 'resume', label: i18n.t('workout.start.resume') },
      { value: 'replace', label: i18n.t('workout.start.replace'), isDestructive: true },
    ],
  });
}

/** Returns a function that starts a workout and opens the logger. It asks before it replaces a workout in progress. */
export function useStartWorkout(): (template?: WorkoutTemplate) => void {
  const navigation = useNavigation();
  return useCallback(
    (template = {}) => {
      async function startWorkout() {
        const decision = await resolveOpenDraft(template);
        if (!decision) return;
        const draft = decision === 'replace' ? await createDraft(template) : null;
        // Navigating first covers the calling screen, so it does not render the new draft before the logger does.
        navigation.navigate('ActiveWorkout', undefined, { pop: true });
        if (!draft) return;
        // A pending Undo belongs to the replaced draft.
        dismissToast();
        workoutDraftStore.setState({ draft });
      }
      startWorkout().catch(showFailureToast);
    },
    [navigation],
  );
}

/** Returns a function that starts the routine planned for today, or an empty workout when there is none. */
export function useStartPlannedWorkout(): () => void {
  const startWorkout = useStartWorkout();
  return () => startWorkout({ routine: buildDayView(getPlannerContext(), getToday()).routine });
}
