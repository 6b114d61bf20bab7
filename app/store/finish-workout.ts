import type { AchievementDefinition } from '@ironweek/core/achievements/achievements';
import { getRecordsBefore } from '@ironweek/core/records/record-history';
import { sessionSchema, type Session } from '@ironweek/core/sessions/schemas';
import { summarizeSession, type SessionSummary } from '@ironweek/core/sessions/session-summary';
import type { Streak } from '@ironweek/core/streak/schemas';
import type { WorkoutDraft } from '@ironweek/core/workout/draft';
import { convertToSession, reviewDraft } from '@ironweek/core/workout/finish';
import { rankRecords, type RankedRecord } from '@ironweek/core/workout/record-significance';
import { findRoutineUpdate, type RoutineUpdate } from '@ironweek/core/workout/routine-update';
import type { WorkoutTiming } from '@ironweek/core/workout/session-timing';
import { updateSets } from '@ironweek/core/workout/set-edits';
import { getExerciseLookup } from '../hooks/use-exercise-lookup';
import { getPersonalRecords } from '../hooks/use-personal-records';
import { getStreak } from '../hooks/use-streak';
import { unlockEarnedAchievements } from './achievements';
import { getEntity, saveEntity } from './entities';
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
  routineUpdate: RoutineUpdate | null;
}

function buildResult(draft: WorkoutDraft, session: Session, previousStreak: Streak): WorkoutResult {
  const history = getPersonalRecords();
  const streak = getStreak();
  const routine = getEntity('routine', draft.routineId);
  const previousSession = history.summaries
    .filter(({ routineId, startedAt }) => routineId && routineId === session.routineId && startedAt < session.startedAt)
    .pop();
  return {
    summary: summarizeSession(session, getExerciseLookup()),
    records: rankRecords(history.recordsBySessionId.get(session.id) ?? [], getRecordsBefore(history, session)),
    streak,
    // Before a workout that ran past midnight is saved, its day is missed and the streak has restarted.
    streakGain: Math.min(streak.current - previousStreak.current, 1),
    achievements: unlockEarnedAchievements(session.endedAt ?? session.startedAt),
    sessionCount: history.summaries.length,
    previousVolumeKg: previousSession?.volumeKg ?? null,
    routineUpdate: routine ? findRoutineUpdate(routine, draft) : null,
  };
}

function isDraftSaved(): boolean {
  const sessionId = workoutDraftStore.getState().draft?.sessionId;
  return sessionId !== undefined && getSessionSummaries().some(({ id }) => id === sessionId);
}

/** Validates a completed copy of the draft and discards the result, because zod builds a schema's parser at first use. */
export function warmUpSessionSchema(): void {
  const { draft } = workoutDraftStore.getState();
  if (!draft) return;
  const completedDraft = updateSets(draft, reviewDraft(draft).completableSetKeys, { done: true });
  sessionSchema.safeParse({ ...convertToSession(completedDraft, Date.now()), updatedAt: draft.startedAt });
}

let isSaving = false;

/**
 * Queues the workout in progress; `clearDraftIfSaved` must follow. Resolves to null when there is no draft or another
 * call saves it. Rejects when the queue entry cannot be stored.
 */
export async function finishWorkout({ endedAtMs, ...start }: WorkoutTiming): Promise<WorkoutResult | null> {
  const { draft } = workoutDraftStore.getState();
  if (!draft || isSaving || isDraftSaved()) return null;
  isSaving = true;
  try {
    const previousStreak = getStreak();
    const session = await saveEntity('session', convertToSession({ ...draft, ...start }, endedAtMs));
    return buildResult(draft, session, previousStreak);
  } finally {
    isSaving = false;
  }
}

/** Runs once the celebration is painted, because unmounting the logger would delay it, and at launch after a kill. */
export function clearDraftIfSaved(): void {
  if (isDraftSaved()) clearWorkoutDraft();
}
