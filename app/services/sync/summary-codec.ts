import type { LoadType } from '@ironweek/core/exercises/taxonomy';
import type { BestSet, ExerciseSummary, SessionSummary } from '@ironweek/core/sessions/session-summary';

import type { RowCodec } from '../storage/partitioned-map';
import { isDateText } from '../storage/shape-check';

type ExerciseRow = [
  exerciseId: string,
  loadType: LoadType,
  setCount: number,
  volumeKg: number,
  bestSets: BestSet[],
  name: string | null,
  totalAmount: number,
];

export type SummaryRow = [
  id: string,
  date: string,
  startedAt: string,
  endedAt: string | null,
  updatedAt: string,
  name: string | null,
  routineId: string | null,
  setCount: number,
  volumeKg: number,
  exercises: ExerciseRow[],
];

function encodeExercise(exercise: ExerciseSummary): ExerciseRow {
  const { exerciseId, loadType, setCount, volumeKg, bestSets, name, totalAmount } = exercise;
  return [exerciseId, loadType, setCount, volumeKg, bestSets, name ?? null, totalAmount];
}

function isNullableText(value: unknown): boolean {
  return value === null || typeof value === 'string';
}

function isBestSet(value: unknown): boolean {
  return Array.isArray(value) && typeof value[0] === 'number' && typeof value[1] === 'number';
}

function isExerciseRow(row: unknown): boolean {
  return (
    Array.isArray(row) &&
    typeof row[0] === 'string' &&
    typeof row[1] === 'string' &&
    typeof row[2] === 'number' &&
    typeof row[3] === 'number' &&
    Array.isArray(row[4]) &&
    row[4].every(isBestSet) &&
    isNullableText(row[5]) &&
    typeof row[6] === 'number'
  );
}

// The decoders index their rows: Babel compiles array destructuring to a helper that is slow over a long history.
function decodeExercise(row: ExerciseRow): ExerciseSummary {
  const summary = {
    exerciseId: row[0],
    loadType: row[1],
    setCount: row[2],
    volumeKg: row[3],
    bestSets: row[4],
    totalAmount: row[6],
  };
  return row[5] === null ? summary : { ...summary, name: row[5] };
}

/** Stores the summary of a completed session as a tuple, because every launch parses all of them. */
export const summaryCodec: RowCodec<SessionSummary, SummaryRow> = {
  encode: (id, summary) => [
    id,
    summary.date,
    summary.startedAt,
    summary.endedAt,
    summary.updatedAt,
    summary.name,
    summary.routineId,
    summary.setCount,
    summary.volumeKg,
    summary.exercises.map(encodeExercise),
  ],
  isValid: (row) =>
    typeof row[0] === 'string' &&
    isDateText(row[1]) &&
    isDateText(row[2]) &&
    isNullableText(row[3]) &&
    typeof row[4] === 'string' &&
    isNullableText(row[5]) &&
    isNullableText(row[6]) &&
    typeof row[7] === 'number' &&
    typeof row[8] === 'number' &&
    Array.isArray(row[9]) &&
    row[9].every(isExerciseRow),
  decode: (row) => [
    row[0],
    {
      id: row[0],
      date: row[1],
      startedAt: row[2],
      endedAt: row[3],
      state: 'completed',
      name: row[5],
      routineId: row[6],
      setCount: row[7],
      volumeKg: row[8],
      exercises: row[9].map(decodeExercise),
      updatedAt: row[4],
    },
  ],
};
