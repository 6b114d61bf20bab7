import { randomUUID } from 'node:crypto';
import { getCatalogExercise } from '@ironweek/catalog/exercises/exercise-catalog';
import { getDeviceInstant, type LocalDate } from '@ironweek/core/dates/local-date';
import type { RoutineFields, RoutineItem } from '@ironweek/core/routines/schemas';
import type { Session, SetEntry } from '@ironweek/core/sessions/schemas';
import { DEFAULT_WORKOUT_PREFERENCES } from '@ironweek/core/sessions/workout-preferences';
import { convertFromKg, convertToKg, type WeightUnit } from '@ironweek/core/units/weight';
import { scaleToLoadableWeight } from '@ironweek/core/workout/loadable-weight';
import { clamp, range } from 'es-toolkit/math';
import type { RandomSource } from './random-source';

/** The one-repetition maximum at a `strength` of 1. An exercise without an entry is performed without load. */
const ONE_REP_MAXES_KG: Record<string, number> = {
  'barbell-bench-press': 100,
  'barbell-overhead-press': 64,
  'barbell-back-squat': 136,
  'barbell-romanian-deadlift': 128,
  'barbell-row': 93,
  'dumbbell-incline-bench-press': 40,
  'dumbbell-lateral-raise': 17.5,
  'dumbbell-curl': 22,
  'hammer-curl': 24,
  'seated-cable-row': 87,
  'lat-pulldown': 88,
  'cable-crossover': 29,
  'triceps-pushdown': 47,
  'face-pull': 39,
  'leg-press': 250,
  'seated-calf-raise': 78,
};
const MAIN_LIFT_MAX_REPS = 6;
const MINUTES_PER_SET = 3.1;

export interface SessionPlan {
  date: LocalDate;
  routine: RoutineFields;
  unit: WeightUnit;
  /** Scales every load, or the repetitions and duration of an exercise without load. */
  strength: number;
  /** Replaces the target repetitions of the first set of a main lift. */
  topSetReps?: number;
}

type SimulatedSet = Pick<SetEntry, 'weightKg' | 'reps' | 'type' | 'rpe' | 'durationSec'>;

function simulateSets(item: RoutineItem, plan: SessionPlan, random: RandomSource): SimulatedSet[] {
  const { exerciseId, targetSets, targetReps, targetDurationSec } = item;
  const { unit } = plan;
  const strength = plan.strength * random.drawNumber(0.99, 1.01);
  const oneRepMaxKg = (ONE_REP_MAXES_KG[exerciseId] ?? 0) * strength;
  if (oneRepMaxKg === 0) {
    return range(targetSets).map((index) =>
      targetDurationSec
        ? { weightKg: 0, reps: 0, durationSec: 5 * (Math.round(0.3 * targetDurationSec * strength ** 2) - index) }
        : { weightKg: 0, reps: Math.max(1, Math.round(1.1 * targetReps * strength ** 2) - index) },
    );
  }

  const implement = getCatalogExercise(exerciseId)?.equipment[0] ?? null;
  const setup = { unit, barbell: DEFAULT_WORKOUT_PREFERENCES.barbellSetups[unit] };
  const getLoadKg = (fraction: number) =>
    convertToKg(scaleToLoadableWeight(convertFromKg(oneRepMaxKg, unit), fraction, implement, setup), unit);
  const isMainLift = targetReps <= MAIN_LIFT_MAX_REPS;

  const workingSets = range(targetSets).map((index): SimulatedSet => {
    if (isMainLift && index === 0) {
      const reps = plan.topSetReps ?? targetReps;
      return { weightKg: getLoadKg(30 / (30 + reps)), reps, rpe: random.drawItem([8, 8.5, 9]) };
    }
    const weightKg = getLoadKg(30 / (30 + targetReps));
    const maxReps = clamp(Math.floor(30 * (oneRepMaxKg / weightKg - 1)), 1, targetReps + (isMainLift ? 0 : 3));
    return { weightKg, reps: maxReps - (index === targetSets - 1 ? random.drawInteger(0, 1) : 0) };
  });
  const warmUpSets = [10, 5].map((reps, index): SimulatedSet => ({
    type: 'warmup',
    weightKg: getLoadKg(0.4 + 0.2 * index),
    reps,
  }));
  return item.order === 0 ? [...warmUpSets, ...workingSets] : workingSets;
}

/** Returns a completed evening session of `plan.routine`. */
export function simulateSession(plan: SessionPlan, random: RandomSource): Session {
  const { date, routine } = plan;
  const sets = routine.items.flatMap((item, exerciseIndex) =>
    simulateSets(item, plan, random).map((set, index) => ({
      ...set,
      exerciseId: item.exerciseId,
      supersetId: item.supersetId,
      exerciseIndex,
      index,
      done: true,
    })),
  );
  const startMs = getDeviceInstant(date, '17:15').getTime() + random.drawInteger(0, 90) * 60_000;
  const durationMin = Math.round(sets.length * MINUTES_PER_SET) + random.drawInteger(0, 9);
  const endedAt = new Date(startMs + durationMin * 60_000).toISOString();
  return {
    id: randomUUID(),
    date,
    startedAt: new Date(startMs).toISOString(),
    endedAt,
    state: 'completed',
    name: routine.name,
    sets,
    updatedAt: endedAt,
  };
}
