import { memoizeLast } from '@ironweek/core/common/memoize-last';
import type { CurrentRecords } from '@ironweek/core/records/personal-records';
import { getRecordsBefore } from '@ironweek/core/records/record-history';
import { MAX_EXERCISES_PER_SESSION, MAX_SETS_PER_SESSION } from '@ironweek/core/sessions/schemas';
import {
  findExercise,
  findSet,
  type DraftExercise,
  type SetField,
  type SetLocation,
  type WorkoutDraft,
} from '@ironweek/core/workout/draft';
import { isEditWithinLimits } from '@ironweek/core/workout/exercise-edits';
import { findLiveRecords } from '@ironweek/core/workout/live-records';
import type { RankedRecord } from '@ironweek/core/workout/record-significance';
import { findNextSet } from '@ironweek/core/workout/set-sequence';
import { createStore, useStore, type StoreApi } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { getPersonalRecords } from '../../../hooks/use-personal-records';
import { i18n } from '../../../locales/i18n';
import type { DraftStore } from '../../../store/workout-draft';
import { showErrorToast, showUndoToast } from '../../common/toast';

/** The field that the number pad edits. Every key press is written to the draft at once. */
export interface FieldEdit {
  setKey: number;
  field: SetField;
  /** The set and the later sets that follow its value. */
  linkedSetKeys: number[];
  initialValue: number | null;
  /** Null until a digit is typed; the first digit replaces the value. */
  text: string | null;
  problem: 'missing' | 'range' | null;
}

export type LoggerSheet =
  | { name: 'add' | 'reorder' | 'details' }
  | { name: 'set'; setKey: number }
  | { name: 'exercise' | 'technique' | 'note' | 'rest' | 'replace'; exerciseKey: number };

interface DraftAnalysis {
  priorRecords: CurrentRecords;
  recordsBySetKey: ReadonlyMap<number, RankedRecord>;
  nextSet: SetLocation | undefined;
}

/** One draft and the transient state of its screen. It is passed as a prop, because sheets render outside the screen. */
export interface Logger {
  /** False for a past session, which has no rest timer and no hints. */
  isLive: boolean;
  draftStore: DraftStore;
  viewStore: StoreApi<{ edit: FieldEdit | null; sheet: LoggerSheet | null }>;
  /** Computed once for each version of the draft. */
  analyzeDraft: (draft: WorkoutDraft) => DraftAnalysis;
}

export function createLogger(draftStore: DraftStore, { isLive }: { isLive: boolean }): Logger {
  return {
    isLive,
    draftStore,
    viewStore: createStore(() => ({ edit: null, sheet: null })),
    analyzeDraft: memoizeLast((draft: WorkoutDraft) => {
      const priorRecords = getRecordsBefore(getPersonalRecords(), { id: draft.sessionId, startedAt: draft.startedAt });
      return { priorRecords, recordsBySetKey: findLiveRecords(draft, priorRecords), nextSet: findNextSet(draft) };
    }),
  };
}

/** Renders again only when the result of `select` differs shallowly. Returns undefined once the draft is cleared. */
export function useDraftSelector<Result>(logger: Logger, select: (draft: WorkoutDraft) => Result): Result | undefined {
  return useStore(
    logger.draftStore,
    useShallow(({ draft }) => (draft ? select(draft) : undefined)),
  );
}

export interface ExerciseProps {
  logger: Logger;
  exerciseKey: number;
}

export function useExerciseSelector<Result>(
  { logger, exerciseKey }: ExerciseProps,
  select: (exercise: DraftExercise, draft: WorkoutDraft) => Result,
): Result | undefined {
  return useDraftSelector(logger, (draft) => {
    const exercise = findExercise(draft, exerciseKey);
    return exercise && select(exercise, draft);
  });
}

export function getDraft(logger: Logger): WorkoutDraft | null {
  return logger.draftStore.getState().draft;
}

export function locateSet(logger: Logger, setKey: number): SetLocation | undefined {
  const draft = getDraft(logger);
  return draft ? findSet(draft, setKey) : undefined;
}

/** Refuses an edit whose result could not be saved. */
export function editDraft(logger: Logger, edit: (draft: WorkoutDraft) => WorkoutDraft): void {
  const currentDraft = getDraft(logger);
  if (!currentDraft) return;
  const draft = edit(currentDraft);
  if (isEditWithinLimits(currentDraft, draft)) logger.draftStore.setState({ draft });
  else
    showErrorToast(
      i18n.t('workout.logger.limitReached', {
        exerciseCount: MAX_EXERCISES_PER_SESSION,
        setCount: MAX_SETS_PER_SESSION,
      }),
    );
}

/** Clears the rest timer and the record notice above it. */
const RESTING_TOAST_OFFSET = 168;

export function offerUndo(logger: Logger, message: string, undoEdit: (draft: WorkoutDraft) => WorkoutDraft): void {
  const isResting = (getDraft(logger)?.rest?.endsAtMs ?? 0) > Date.now();
  showUndoToast(message, () => editDraft(logger, undoEdit), isResting ? { bottomOffset: RESTING_TOAST_OFFSET } : {});
}

export interface LoggerSheetProps {
  logger: Logger;
  draft: WorkoutDraft;
  onClose: () => void;
}
