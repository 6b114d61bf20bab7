import { uniq } from 'es-toolkit/array';
import type { ExerciseLookup } from '../exercises/schemas';
import { REGION_BY_MUSCLE, type Muscle, type MuscleRegion } from '../exercises/taxonomy';
import type { RoutineItem } from '../routines/schemas';
import type { DayView } from './week-view';

export interface ExerciseSets {
  exerciseId: string;
  setCount: number;
}

export interface SetTotals<Group> {
  group: Group;
  plannedSetCount: number;
  completedSetCount: number;
}

export interface RegionSetTotals extends SetTotals<MuscleRegion> {
  muscles: SetTotals<Muscle>[];
}

export function listRoutineSets(items: readonly RoutineItem[] = []): ExerciseSets[] {
  return items.map(({ exerciseId, targetSets }) => ({ exerciseId, setCount: targetSets }));
}

function listCompletedSets(day: DayView): ExerciseSets[] {
  return day.sessions.flatMap((session) => session.exercises);
}

/** Returns the sets that were done on `day`, or else the sets of its routine. */
export function listDaySets(day: DayView): ExerciseSets[] {
  return day.state === 'done' ? listCompletedSets(day) : listRoutineSets(day.routine?.items);
}

/** A set counts once for each group that holds one of the exercise's primary muscles. */
function countSetsByGroup<Group>(
  sets: readonly ExerciseSets[],
  lookupExercise: ExerciseLookup,
  getGroup: (muscle: Muscle) => Group,
): Map<Group, number> {
  const setCounts = new Map<Group, number>();
  for (const { exerciseId, setCount } of sets) {
    for (const group of uniq(lookupExercise(exerciseId)?.primaryMuscles.map(getGroup) ?? [])) {
      setCounts.set(group, (setCounts.get(group) ?? 0) + setCount);
    }
  }
  return setCounts;
}

export function countSetsByMuscle(sets: readonly ExerciseSets[], lookupExercise: ExerciseLookup): Map<Muscle, number> {
  return countSetsByGroup(sets, lookupExercise, (muscle) => muscle);
}

/** Lists the primary muscles of `sets`, most sets first. */
export function rankMuscles(sets: readonly ExerciseSets[], lookupExercise: ExerciseLookup): Muscle[] {
  return [...countSetsByMuscle(sets, lookupExercise)]
    .sort((left, right) => right[1] - left[1])
    .map(([muscle]) => muscle);
}

function sumSetsByGroup<Group>(
  days: readonly DayView[],
  lookupExercise: ExerciseLookup,
  getGroup: (muscle: Muscle) => Group,
): SetTotals<Group>[] {
  const plannedSets = days.flatMap((day) => listRoutineSets(day.routine?.items));
  const planned = countSetsByGroup(plannedSets, lookupExercise, getGroup);
  const completed = countSetsByGroup(days.flatMap(listCompletedSets), lookupExercise, getGroup);
  return uniq([...planned.keys(), ...completed.keys()])
    .map((group) => ({ group, plannedSetCount: planned.get(group) ?? 0, completedSetCount: completed.get(group) ?? 0 }))
    .sort(
      (left, right) => right.plannedSetCount - left.plannedSetCount || right.completedSetCount - left.completedSetCount,
    );
}

/** Returns planned and completed working sets by region and muscle, most planned sets first. */
export function sumSetsByRegion(days: readonly DayView[], lookupExercise: ExerciseLookup): RegionSetTotals[] {
  const muscleTotals = sumSetsByGroup(days, lookupExercise, (muscle) => muscle);
  return sumSetsByGroup(days, lookupExercise, (muscle) => REGION_BY_MUSCLE[muscle]).map((regionTotals) => ({
    ...regionTotals,
    muscles: muscleTotals.filter(({ group }) => REGION_BY_MUSCLE[group] === regionTotals.group),
  }));
}

/** A primary muscle with this many working sets needs a day of recovery. */
const RECOVERY_SET_THRESHOLD = 6;

/** Lists the muscles that reach `RECOVERY_SET_THRESHOLD` in both lists of sets. */
export function listOverlappingMuscles(
  firstSets: readonly ExerciseSets[],
  secondSets: readonly ExerciseSets[],
  lookupExercise: ExerciseLookup,
): Muscle[] {
  const firstCounts = countSetsByMuscle(firstSets, lookupExercise);
  return [...countSetsByMuscle(secondSets, lookupExercise)]
    .filter(([muscle, setCount]) => Math.min(setCount, firstCounts.get(muscle) ?? 0) >= RECOVERY_SET_THRESHOLD)
    .map(([muscle]) => muscle);
}
