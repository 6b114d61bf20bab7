import { sortBy } from 'es-toolkit/array';
import type { Session, SessionExercise, SetEntry } from './schemas';

export interface PerformedExercise extends SessionExercise {
  sets: SetEntry[];
}

/** Groups a session's sets into its exercises, in order. An exercise that occurs twice yields two entries. */
export function listPerformedExercises(session: Pick<Session, 'sets' | 'exercises'>): PerformedExercise[] {
  const exercises: PerformedExercise[] = (session.exercises ?? []).map((exercise) => ({ ...exercise, sets: [] }));
  for (const set of session.sets) {
    const exercise = exercises.find(
      ({ exerciseId, exerciseIndex }) =>
        exerciseId === set.exerciseId && exerciseIndex === (set.exerciseIndex ?? exerciseIndex),
    );
    if (exercise) exercise.sets.push(set);
    else exercises.push({ exerciseId: set.exerciseId, exerciseIndex: set.exerciseIndex ?? 0, sets: [set] });
  }
  return sortBy(exercises, ['exerciseIndex']).map((exercise) => ({
    ...exercise,
    sets: sortBy(exercise.sets, ['index']),
  }));
}
