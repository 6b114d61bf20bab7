import type { LocalDate } from '@ironweek/core/dates/local-date';
import { buildDayView } from '@ironweek/core/planner/week-view';
import { createEditDraft, planRoutine } from '@ironweek/core/workout/create-draft';
import { createEmptyDraft, type DraftIdentity, type WorkoutDraft } from '@ironweek/core/workout/draft';
import { appendExercises } from '@ironweek/core/workout/exercise-edits';
import { proposeSessionTiming } from '@ironweek/core/workout/session-timing';
import { getPlannerContext } from '../../../hooks/use-planner-context';
import { generateId } from '../../../store/entities';
import { loadPrefillSource } from '../../../store/prefill-source';
import { loadSession } from '../../../store/sessions';
import { getToday } from '../../../store/today';

export interface EditorState {
  draft: WorkoutDraft;
  /** Null for a session without `endedAt`. */
  durationMs: number | null;
}

/** A missed day starts with the routine that was planned for it. */
async function createPastDraft(identity: DraftIdentity): Promise<WorkoutDraft> {
  const { state, routine } = buildDayView(getPlannerContext(), identity.date);
  if (state !== 'missed' || !routine) return createEmptyDraft(identity);
  const exercises = planRoutine(routine, await loadPrefillSource(routine.items, identity.startedAt));
  return appendExercises({ ...createEmptyDraft(identity), routineId: routine.id, name: routine.name }, exercises);
}

/** Loads `sessionId`, or starts a session on `requestedDate`. Resolves to null when `sessionId` does not exist. */
export async function loadEditorState(sessionId?: string, requestedDate?: LocalDate): Promise<EditorState | null> {
  if (!sessionId) {
    const today = getToday();
    const date = requestedDate && requestedDate < today ? requestedDate : today;
    const { startedAt, durationMs } = proposeSessionTiming(date, Date.now());
    return { draft: await createPastDraft({ sessionId: generateId(), date, startedAt }), durationMs };
  }
  const session = await loadSession(sessionId);
  if (!session) return null;
  return {
    draft: createEditDraft(session, await loadPrefillSource(session.sets, session.startedAt)),
    durationMs: session.endedAt ? Date.parse(session.endedAt) - Date.parse(session.startedAt) : null,
  };
}
