import { groupBy } from 'es-toolkit/array';
import { sortItems } from '../routines/routine-items';
import type { Routine } from '../routines/schemas';
import type { Session, SessionExercise } from '../sessions/schemas';
import { listPerformedExercises, type PerformedExercise } from '../sessions/session-exercises';
import { createEmptyDraft, type DraftIdentity, type WorkoutDraft } from './draft';
import { appendExercises, expandFirstGroup } from './exercise-edits';
import {
  convertToPlannedSet,
  extractPerformance,
  planExercise,
  planRoutineItem,
  type LoggableExercise,
  type Performance,
  type PlannedExercise,
} from './prefill';

export interface PrefillSource {
  lookupExercise: (exerciseId: string) => LoggableExercise | undefined;
  /** The last session that contains each exercise, by exercise id. */
  lastSessions: ReadonlyMap<string, Session | undefined>;
  defaultRestSec: number;
}

type ExerciseReference = Pick<SessionExercise, 'exerciseId' | 'name' | 'loadType'>;

/** Calls `planItem` for each item with its exercise and the matching occurrence of its last performance. */
function planItems<Item extends ExerciseReference>(
  items: readonly Item[],
  source: PrefillSource,
  planItem: (item: Item, exercise: LoggableExercise, performance: Performance | undefined) => PlannedExercise,
): PlannedExercise[] {
  return items.map((item, itemIndex) => {
    const { exerciseId } = item;
    const knownExercise = source.lookupExercise(exerciseId);
    const exercise: LoggableExercise = {
      id: exerciseId,
      equipment: [],
      ...knownExercise,
      name: item.name ?? knownExercise?.name ?? exerciseId,
      loadType: item.loadType ?? knownExercise?.loadType ?? 'external',
    };
    const occurrenceIndex = items.slice(0, itemIndex).filter((other) => other.exerciseId === exerciseId).length;
    return planItem(
      item,
      exercise,
      extractPerformance(source.lastSessions.get(exerciseId), exerciseId, occurrenceIndex),
    );
  });
}

export function planExercises(exerciseIds: readonly string[], source: PrefillSource): PlannedExercise[] {
  const items = exerciseIds.map((exerciseId) => ({ exerciseId }));
  return planItems(items, source, (_item, exercise, performance) =>
    planExercise(exercise, performance, source.defaultRestSec),
  );
}

/** Omits the items whose custom exercise was deleted. */
export function planRoutine(
  routine: Pick<Routine, 'id' | 'items' | 'assignedByCoachId'>,
  source: PrefillSource,
): PlannedExercise[] {
  const items = sortItems(routine.items).filter((item) => source.lookupExercise(item.exerciseId));
  return planItems(items, source, (item, exercise, performance) => {
    const planned = planRoutineItem(item, exercise, performance);
    if (
      !routine.assignedByCoachId ||
      !performance ||
      source.lastSessions.get(item.exerciseId)?.routineId === routine.id
    )
      return planned;
    return { ...planned, coachTarget: planRoutineItem(item, exercise, undefined).sets[0] };
  });
}

export function createRoutineDraft(
  identity: DraftIdentity,
  routine: Pick<Routine, 'id' | 'name' | 'items' | 'assignedByCoachId'>,
  source: PrefillSource,
): WorkoutDraft {
  const draft = { ...createEmptyDraft(identity), routineId: routine.id, name: routine.name };
  return expandFirstGroup(appendExercises(draft, planRoutine(routine, source)));
}

function copySession(
  identity: DraftIdentity,
  session: Session,
  source: PrefillSource,
  copyExercise: (performed: PerformedExercise) => Partial<PlannedExercise>,
): WorkoutDraft {
  const exercises = planItems(listPerformedExercises(session), source, (performed, exercise, performance) => ({
    ...planExercise(exercise, performance, source.defaultRestSec),
    supersetId: performed.sets[0]?.supersetId ?? null,
    ...copyExercise(performed),
  }));
  const draft = { ...createEmptyDraft(identity), routineId: session.routineId ?? null, name: session.name ?? '' };
  return appendExercises(draft, exercises);
}

/** Creates a new workout with the sets of `session`, unticked, and the rest times and notes of its `routine`. */
export function createRepeatDraft(
  identity: DraftIdentity,
  session: Session,
  source: PrefillSource,
  routine?: Pick<Routine, 'items'>,
): WorkoutDraft {
  const itemsByExerciseId = groupBy(sortItems(routine?.items ?? []), (item) => item.exerciseId);
  return expandFirstGroup(
    copySession(identity, session, source, ({ exerciseId, sets }) => {
      const item = itemsByExerciseId[exerciseId]?.shift();
      return {
        sets: sets.map(convertToPlannedSet),
        ...(item && { restSec: item.restSec, routineNotes: item.notes ?? '' }),
      };
    }),
  );
}

/** Creates a draft that saves over `session`. */
export function createEditDraft(session: Session, source: PrefillSource): WorkoutDraft {
  const identity = { sessionId: session.id, date: session.date, startedAt: session.startedAt };
  const draft = copySession(identity, session, source, ({ sets, notes }) => ({
    notes: notes ?? '',
    sets: sets.map((set) => ({ ...convertToPlannedSet(set), done: set.done, rpe: set.rpe ?? null })),
  }));
  return { ...draft, notes: session.notes ?? '' };
}
