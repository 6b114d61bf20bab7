import type { LoadType } from '../exercises/taxonomy';
import { findRecordSet } from '../records/record-set';
import type { PersonalRecord } from '../records/schemas';
import type { Session, SetEntry, SetType } from '../sessions/schemas';
import { listPerformedExercises, type PerformedExercise } from '../sessions/session-exercises';
import { resolveLoadType, type LoadTypeLookup } from '../sessions/session-summary';
import { isSameSeries } from '../workout/draft';

export interface AnnotatedSet extends SetEntry {
  type: SetType;
  /** The set's number among the warm-ups, main sets or drop sets of its exercise, from 1. */
  ordinal: number;
  records: PersonalRecord[];
}

export interface AnnotatedExercise extends PerformedExercise {
  loadType: LoadType;
  sets: AnnotatedSet[];
}

/** Lists the exercises of `session` with their ticked sets, and assigns each of its `records` to one set. */
export function annotateExercises(
  session: Session,
  records: readonly PersonalRecord[],
  lookupExercise: LoadTypeLookup,
): AnnotatedExercise[] {
  const exercises = listPerformedExercises({ ...session, sets: session.sets.filter((set) => set.done) });
  const orderedSets = exercises.flatMap(({ sets }) => sets);
  const recordSets = records.map((record) =>
    findRecordSet(
      orderedSets.filter(({ exerciseId }) => exerciseId === record.exerciseId),
      resolveLoadType(session, record.exerciseId, lookupExercise),
      record,
    ),
  );

  return exercises
    .filter(({ sets, notes }) => sets.length > 0 || notes)
    .map((exercise) => {
      const sets = exercise.sets.map((set) => ({
        ...set,
        type: set.type ?? 'working',
        records: records.filter((_, index) => recordSets[index] === set),
      }));
      return {
        ...exercise,
        loadType: resolveLoadType(session, exercise.exerciseId, lookupExercise),
        sets: sets.map((set) => ({
          ...set,
          ordinal: sets.filter((other) => isSameSeries(other, set)).indexOf(set) + 1,
        })),
      };
    });
}
