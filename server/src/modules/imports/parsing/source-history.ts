import type { LocalDate } from '@ironweek/core/dates/local-date';
import type { LoadType } from '@ironweek/core/exercises/taxonomy';
import type { SetEntry } from '@ironweek/core/sessions/schemas';
import type { ImportReport } from '@ironweek/core/transfer/schemas';
import { sumBy } from 'es-toolkit/math';

export type SetFields = Omit<SetEntry, 'exerciseId' | 'exerciseIndex' | 'index'>;

/** `lineOffset` is relative to the block's `firstLine`, so that equal sets of different blocks can share one object. */
export type SourceSet = Readonly<SetFields & { lineOffset: number }>;

/** An exercise as the file names it. All of its occurrences share one object. */
export interface SourceExercise {
  name: string;
  /** Only FitNotes states it. */
  category?: string;
  /** Only Ironweek's own format states these. */
  id?: string;
  loadType?: LoadType;
}

/** One occurrence of an exercise in a session. */
export interface ExerciseBlock {
  exercise: SourceExercise;
  firstLine: number;
  notes: string;
  sets: SourceSet[];
}

export interface SourceSession {
  /** Identifies the session in every export of the same history, in any time zone. */
  key: string;
  /** Only Ironweek's own format states these two. */
  id?: string;
  routineId?: string;
  date: LocalDate;
  startedAt: string;
  endedAt: string | null;
  name: string;
  notes: string;
  blocks: ExerciseBlock[];
}

export type FileReport = Pick<
  ImportReport,
  | 'format'
  | 'statedWeightUnits'
  | 'needsWeightUnit'
  | 'needsDistanceUnit'
  | 'weightExample'
  | 'skippedRows'
  | 'skippedRowCount'
  | 'adjustedRows'
  | 'adjustedRowCount'
>;

export function countSets(sessions: readonly Pick<SourceSession, 'blocks'>[]): number {
  return sumBy(sessions, ({ blocks }) => sumBy(blocks, ({ sets }) => sets.length));
}
