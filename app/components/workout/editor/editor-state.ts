import type { LocalDate } from '@ironweek/core/dates/local-date';
import { createEditDraft } from '@ironweek/core/workout/create-draft';
import { createEmptyDraft, type WorkoutDraft } from '@ironweek/core/workout/draft';
import { proposeSessionTiming } from '@ironweek/core/workout/session-timing';
import { generateId } from '../../../store/entities';
import { loadPrefillSource } from '../../../store/prefill-source';
import { loadSession } from '../../../store/sessions';
import { getToday } from '../../../store/today';

export interface EditorState {
  draft: WorkoutDraft;
  /** Null for a session without `endedAt`. */
  durationMs: number | null;
}

/** Loads `sessionId`, or starts a session on `requestedDate`. Resolves to null when `sessionId` does not exist. */
export async function loadEditorState(sessionId?: string, requestedDate?: LocalDate): Promise<EditorState | null> {
  if (!sessionId) {
    const today = getToday();
    const date = requestedDate && requestedDate < today ? requestedDate : today;
    const { startedAt, durationMs } = proposeSessionTiming(date, Date.now());
    return { draft: createEmptyDraft({ sessionId: generateId(), date, startedAt }), durationMs };
  }
  const session = await loadSession(sessionId);
  if (!session) return null;
  return {
    draft: createEditDraft(session, await loadPrefillSource(session.sets, session.startedAt)),
    durationMs: session.endedAt ? Date.parse(session.endedAt) - Date.parse(session.startedAt) : null,
  };
}
