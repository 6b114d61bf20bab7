import type { Goal, User } from '../accounts/user';
import type { ExerciseAttributes } from '../exercises/schemas';
import { isExerciseSuitable } from '../exercises/suitability';
import { levelSchema, type Equipment, type Level } from '../exercises/taxonomy';
import { listInjuredAreas, type InjuryState } from '../injuries/injury-warning';

export interface TrainingProfile extends Pick<User, 'goal' | 'level'> {
  equipment: readonly Equipment[];
  injuries: readonly InjuryState[];
}

export interface RankedExercise {
  exercise: ExerciseAttributes;
  /** Lower is better. One point equals a doubling of the popularity rank within the movement pattern. */
  penalty: number;
}

const DEFAULT_IMPLEMENT_PENALTY = 3;
const IMPLEMENT_PENALTIES: Record<Goal, Partial<Record<Equipment, number>>> = {
  strength: {
    barbell: -1,
    pull_up_bar: -1,
    dip_bars: -1,
    trap_bar: -1,
    ez_bar: 0,
    dumbbell: 0.5,
    kettlebell: 1,
    cable: 1,
    machine: 2,
  },
  hypertrophy: {
    barbell: 0.4,
    dumbbell: 0,
    cable: 0,
    machine: 0.3,
    ez_bar: 0,
    pull_up_bar: 0.3,
    dip_bars: 0.3,
    trap_bar: 0.4,
    smith_machine: 1.5,
    kettlebell: 1.5,
  },
  fat_loss: { dumbbell: 0, kettlebell: 0, pull_up_bar: 1, dip_bars: 1, cable: 1.5, trap_bar: 1.5 },
  general: {
    dumbbell: 0,
    cable: 0.5,
    kettlebell: 1,
    pull_up_bar: 0.5,
    dip_bars: 0.5,
    trap_bar: 0.5,
    machine: 1.5,
    barbell: 1.7,
  },
};
/** Per level by which an exercise that takes no added load is too easy. */
const TOO_EASY_PENALTY = 1.5;
/** Sets of five suit these implements, whatever the goal. */
const HEAVY_IMPLEMENTS: readonly (Equipment | undefined)[] = ['barbell', 'pull_up_bar'];
const HEAVY_IMPLEMENT_BONUS = 1.4;
const MAX_RANDOM_PENALTY = 2.5;

function countLevelsBelow(level: Level, { difficulty = 'beginner' }: ExerciseAttributes): number {
  return levelSchema.options.indexOf(level) - levelSchema.options.indexOf(difficulty);
}

/** Whether the user has the equipment and the level for `exercise`, and no active injury that it loads. */
export function suitsProfile(exercise: ExerciseAttributes, { equipment, level, injuries }: TrainingProfile): boolean {
  const excludedBodyAreas = listInjuredAreas(injuries, 'active');
  return countLevelsBelow(level, exercise) >= 0 && isExerciseSuitable(exercise, { equipment, excludedBodyAreas });
}

/** Whether the resistance can grow with the lifter. */
export function isLoadable({ loadType, equipment: [implement] }: ExerciseAttributes): boolean {
  return loadType === 'external' ? implement !== 'band' : implement === 'pull_up_bar' || implement === 'dip_bars';
}

/** Hashes `seed` and `exerciseId` to [0, 1), so that a ranking does not depend on evaluation order. */
function hashToFraction(seed: number, exerciseId: string): number {
  let hash = seed;
  for (let index = 0; index < exerciseId.length; index++) {
    hash = Math.imul(hash ^ exerciseId.charCodeAt(index), 0x9e3779b1);
    hash ^= hash >>> 15;
  }
  return (hash >>> 0) / 2 ** 32;
}

function computeProfilePenalty(exercise: ExerciseAttributes, { goal, level }: TrainingProfile): number {
  const [implement] = exercise.equipment;
  const implementPenalty = (implement && IMPLEMENT_PENALTIES[goal][implement]) ?? DEFAULT_IMPLEMENT_PENALTY;
  const levelPenalty = isLoadable(exercise) ? 0 : TOO_EASY_PENALTY * countLevelsBelow(level, exercise);
  return (
    implementPenalty +
    levelPenalty -
    (level === 'advanced' && HEAVY_IMPLEMENTS.includes(implement) ? HEAVY_IMPLEMENT_BONUS : 0)
  );
}

/**
 * Scores the suitable exercises that are counted in repetitions. `exercises` must be ordered most popular first.
 * `seed` 0 adds no randomness, and so yields the staple lifts.
 */
export function rankExercises(
  exercises: readonly ExerciseAttributes[],
  profile: TrainingProfile,
  seed: number,
): RankedExercise[] {
  const patternCounts = new Map<string | undefined, number>();
  return exercises.flatMap((exercise) => {
    const popularityRank = (patternCounts.get(exercise.movementPattern) ?? 0) + 1;
    patternCounts.set(exercise.movementPattern, popularityRank);
    if (exercise.loadType === 'duration' || exercise.loadType === 'distance' || !suitsProfile(exercise, profile))
      return [];
    const randomPenalty = seed === 0 ? 0 : MAX_RANDOM_PENALTY * hashToFraction(seed, exercise.id);
    return [
      { exercise, penalty: Math.log2(popularityRank) + computeProfilePenalty(exercise, profile) + randomPenalty },
    ];
  });
}
