import { compareSessions, type ExerciseSummary, type SessionSummary } from '../sessions/session-summary';
import { beatsBest, getExerciseBest, RECORD_KINDS_BY_LOAD_TYPE } from './exercise-bests';
import type { PersonalRecord, RecordKind } from './schemas';

/** The fields of a `SessionSummary` that records depend on. */
export interface RecordSource extends Pick<SessionSummary, 'id' | 'date' | 'startedAt'> {
  exercises: readonly Pick<ExerciseSummary, 'exerciseId' | 'loadType' | 'bestSets'>[];
}

export type ExerciseRecords = Partial<Record<RecordKind, PersonalRecord>>;
/** The latest record of each kind, by exercise id. */
export type CurrentRecords = ReadonlyMap<string, ExerciseRecords>;

/** `records` must be ordered oldest first. */
export function indexCurrentRecords(records: readonly PersonalRecord[]): Map<string, ExerciseRecords> {
  const currentRecords = new Map<string, ExerciseRecords>();
  for (const record of records) {
    const exerciseRecords = currentRecords.get(record.exerciseId) ?? {};
    exerciseRecords[record.kind] = record;
    currentRecords.set(record.exerciseId, exerciseRecords);
  }
  return currentRecords;
}

/** Returns the records that `session` sets against `priorRecords`, the current records of all earlier sessions. */
export function deriveSessionRecords(session: RecordSource, priorRecords: CurrentRecords): PersonalRecord[] {
  const records: PersonalRecord[] = [];
  for (const exercise of session.exercises) {
    const exerciseRecords = priorRecords.get(exercise.exerciseId);
    for (const kind of RECORD_KINDS_BY_LOAD_TYPE[exercise.loadType]) {
      const previousValue = exerciseRecords?.[kind]?.value;
      const best = getExerciseBest(exercise, kind);
      if (!best || !beatsBest(kind, best.value, previousValue)) continue;
      records.push({
        exerciseId: exercise.exerciseId,
        kind,
        ...best,
        previousValue: previousValue ?? null,
        sessionId: session.id,
        date: session.date,
        achievedAt: session.startedAt,
      });
    }
  }
  return records;
}

/**
 * Returns every record that `sessions` set, oldest first, whatever their order in the array. To derive incrementally,
 * pass as `priorRecords` the current records of all sessions that started earlier.
 */
export function derivePersonalRecords(
  sessions: readonly RecordSource[],
  priorRecords?: CurrentRecords,
): PersonalRecord[] {
  const currentRecords = new Map(priorRecords);
  const records: PersonalRecord[] = [];
  for (const session of [...sessions].sort(compareSessions)) {
    for (const record of deriveSessionRecords(session, currentRecords)) {
      records.push(record);
      currentRecords.set(record.exerciseId, { ...currentRecords.get(record.exerciseId), [record.kind]: record });
    }
  }
  return records;
}
