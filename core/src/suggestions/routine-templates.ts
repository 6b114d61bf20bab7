import type { MovementPattern, Muscle } from '../exercises/taxonomy';

export const ROUTINE_FOCUSES = ['full_body', 'upper', 'lower', 'push', 'pull', 'legs', 'core'] as const;
export type RoutineFocus = (typeof ROUTINE_FOCUSES)[number];

export const ENGLISH_FOCUS_NAMES = {
  full_body: 'Full body',
  upper: 'Upper body',
  lower: 'Lower body',
  push: 'Push',
  pull: 'Pull',
  legs: 'Legs',
  core: 'Core',
} as const satisfies Record<RoutineFocus, string>;

/** A movement pattern, optionally narrowed to the exercises whose first primary muscle follows the colon. */
export type Movement = MovementPattern | `${MovementPattern}:${Muscle}`;

/** One exercise of a routine: the first movement for which an exercise is available. */
export type Slot = readonly Movement[];

const SQUAT: Slot = ['squat', 'lunge', 'hinge:hamstrings', 'hip_extension'];
const DEADLIFT: Slot = ['hinge:glutes', 'hip_extension', 'hinge'];
const HAMSTRING_HINGE: Slot = ['hinge:hamstrings', 'knee_flexion', 'hip_extension'];
const LUNGE: Slot = ['lunge', 'squat', 'hinge:hamstrings', 'knee_extension'];
const HIP_THRUST: Slot = ['hip_extension', 'hinge:hamstrings'];
const FLAT_PRESS: Slot = ['horizontal_push', 'incline_push'];
const INCLINE_PRESS: Slot = ['incline_push', 'horizontal_push'];
const OVERHEAD_PRESS: Slot = ['vertical_push', 'incline_push', 'horizontal_push'];
const DIP: Slot = ['dip:chest', 'vertical_push', 'horizontal_push'];
const ROW: Slot = ['horizontal_pull', 'vertical_pull', 'pullover'];
const PULLDOWN: Slot = ['vertical_pull', 'horizontal_pull', 'pullover', 'rear_deltoid_pull'];
const LATERAL_RAISE: Slot = ['shoulder_raise:side_deltoids'];
const REAR_DELTOIDS: Slot = ['rear_deltoid_pull'];
const BICEPS: Slot = ['elbow_flexion:biceps'];
const TRICEPS: Slot = ['elbow_extension'];
const CALVES: Slot = ['calf_raise'];
const BRACING: Slot = ['trunk_stability:abdominals', 'leg_raise', 'trunk_flexion:abdominals'];
const LEG_RAISE: Slot = ['leg_raise', 'trunk_flexion:abdominals', 'trunk_stability'];
const CRUNCH: Slot = ['trunk_flexion:abdominals', 'trunk_stability'];

const LEG_VARIANTS: Slot[][] = [
  [SQUAT, HAMSTRING_HINGE, LUNGE, CALVES, BRACING, ['knee_flexion'], ['hip_abduction'], HIP_THRUST],
  [DEADLIFT, SQUAT, ['knee_flexion', 'hinge:hamstrings'], LEG_RAISE, CALVES, HIP_THRUST, LUNGE, ['hip_abduction']],
];

/** Variants for successive days of one focus. Slots are in priority order; a routine fills as many as it needs. */
export const ROUTINE_TEMPLATES: Record<RoutineFocus, Slot[][]> = {
  full_body: [
    [SQUAT, FLAT_PRESS, ROW, HAMSTRING_HINGE, BRACING, LATERAL_RAISE, BICEPS, CALVES, TRICEPS, ['knee_extension']],
    [DEADLIFT, OVERHEAD_PRESS, PULLDOWN, LUNGE, LEG_RAISE, BICEPS, TRICEPS, ['hip_abduction'], CALVES, ['chest_fly']],
    [SQUAT, INCLINE_PRESS, ROW, HIP_THRUST, CRUNCH, TRICEPS, REAR_DELTOIDS, ['knee_flexion'], CALVES, BICEPS],
  ],
  upper: [
    [FLAT_PRESS, ROW, OVERHEAD_PRESS, PULLDOWN, TRICEPS, BICEPS, REAR_DELTOIDS, LATERAL_RAISE, CRUNCH],
    [INCLINE_PRESS, PULLDOWN, DIP, ROW, BICEPS, LATERAL_RAISE, REAR_DELTOIDS, TRICEPS, ['trunk_rotation']],
  ],
  lower: LEG_VARIANTS,
  legs: LEG_VARIANTS,
  push: [
    [FLAT_PRESS, OVERHEAD_PRESS, INCLINE_PRESS, TRICEPS, LATERAL_RAISE, ['chest_fly']],
    [OVERHEAD_PRESS, INCLINE_PRESS, DIP, TRICEPS, LATERAL_RAISE, ['chest_fly']],
  ],
  pull: [
    [PULLDOWN, ROW, BICEPS, REAR_DELTOIDS, ['shrug'], ['pullover'], CRUNCH],
    [ROW, PULLDOWN, BICEPS, REAR_DELTOIDS, ['pullover'], ['shrug'], ['trunk_rotation']],
  ],
  core: [[BRACING, LEG_RAISE, ['trunk_rotation'], ['back_extension'], CRUNCH]],
};

export const PUSH_PATTERNS: readonly MovementPattern[] = ['horizontal_push', 'incline_push', 'vertical_push', 'dip'];
export const PULL_PATTERNS: readonly MovementPattern[] = ['horizontal_pull', 'vertical_pull'];
export const LEG_PATTERNS: readonly MovementPattern[] = ['squat', 'hinge', 'lunge', 'hip_extension'];
const COMPOUND_PATTERNS: readonly MovementPattern[] = [...PUSH_PATTERNS, ...PULL_PATTERNS, ...LEG_PATTERNS];
export const TRUNK_PATTERNS: readonly MovementPattern[] = [
  'trunk_stability',
  'leg_raise',
  'trunk_flexion',
  'trunk_rotation',
  'back_extension',
];

/** Single-joint movements that do not suit heavy sets of five. */
export const LIGHT_PATTERNS: readonly MovementPattern[] = [
  'shoulder_raise',
  'rear_deltoid_pull',
  'chest_fly',
  'pullover',
  'knee_extension',
  'hip_abduction',
  'trunk_rotation',
];

export function hasPattern(
  exercise: { movementPattern?: MovementPattern },
  patterns: readonly MovementPattern[],
): boolean {
  return exercise.movementPattern !== undefined && patterns.includes(exercise.movementPattern);
}

/** A catalog exercise can opt out with `isCompound`, as a kickback does among the hip extensions. */
export function isCompoundLift(exercise: { movementPattern?: MovementPattern; isCompound?: boolean }): boolean {
  return hasPattern(exercise, COMPOUND_PATTERNS) && exercise.isCompound !== false;
}
