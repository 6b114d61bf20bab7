import type { AchievementDefinition } from '@ironweek/core/achievements/achievements';
import { getRecordsBefore } from '@ironweek/core/records/record-history';
import type { Session } from '@ironweek/core/sessions/schemas';
import { summarizeSession, type SessionSummary } from '@ironweek/core/sessions/session-summary';
import type { Streak } from '@ironweek/core/streak/schemas';
import { convertToSession } from '@ironweek/core/workout/finish';
import { rankRecords, type RankedRecord } from '@ironweek/core/workout/record-significance';
import { getExerciseLookup } from '../hooks/use-exercise-lookup';
import { getPersonalRecords } from '../hooks/use-personal-records';
import { getStreak } from '../hooks/use-streak';
import { unlockEarnedAchievements } from './achievements';
import { saveEntity } from './entities';
import { getSessionSummaries } from './sessions';
import { clearWorkoutDraft, workoutDraftStore } from './workout-draft';

/** What a finished workout achieved. It is a snapshot, so a sync during the celebration changes nothing on screen. */
export interface WorkoutResult {
  summary: SessionSummary;
  /** Most significant first. */
  records: RankedRecord[];
  streak: Streak;
  streakGain: number;
  achievements: AchievementDefinition[];
  sessionCount: number;
  /** The volume of the previous session of the same routine. */
  previousVolumeKg: number | null;
}

function buildResult(session: Session, previousStreak: Streak): WorkoutResult {
  const history = getPersonalRecords();
  const streak = getStreak();
  const previousSession = history.summaries
    .filter(({ routineId, startedAt }) => routineId && routineId === session.routineId && startedAt < session.startedAt)
    .pop();
  return {
    summary: summarizeSession(session, getExerciseLookup()),
    records: rankRecords(history.recordsBySessionId.get(session.id) ?? [], getRecordsBefore(history, session)),
    streak,
    streakGain: streak.current - previousStreak.current,
    achievements: unlockEarnedAchievements(session.endedAt ?? session.startedAt),
    sessionCount: history.summaries.length,
    previousVolumeKg: previousSession?.volumeKg ?? null,
  };
}

let isSaving = false;

/**
 * Queues the workout in progress, then clears its draft. Resolves to null when there is no draft or another call is
 * saving it. Rejects when the queue entry cannot be stored, and then keeps the draft.
 */
export async function finishWorkout(endedAtMs: number): Promise<WorkoutResult | null> {
  const { draft } = workoutDraftStore.getState();
  if (!draft || isSaving) return null;
  isSaving = true;
  try {
    const previousStreak = getStreak();
    const session = await saveEntity('session', convertToSession(draft, endedAtMs));
    clearWorkoutDraft();
    return buildResult(session, previousStreak);
  } finally {
    isSaving = false;
  }
}

/** Clears a draft that was left behind by a kill between the two writes of `finishWorkout`. */
export function clearDraftIfSaved(): void {
  const sessionId = workoutDraftStore.getState().draft?.sessionId;
  if (sessionId && getSessionSummaries().some(({ id }) => id === sessionId)) clearWorkoutDraft();
}
