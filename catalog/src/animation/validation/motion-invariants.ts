import type { MovementPattern } from '@ironweek/core/exercises/taxonomy';

import { isPeriodicTempo } from '../../exercises/phase-timeline';
import { getBarLine } from '../equipment/bars';
import { getItem, measureRange } from '../geometry/scalar';
import { measureDistance, type Vector } from '../geometry/vector';
import type { Clip } from '../scene/clip';
import { solveStages, type Stage } from '../scene/stage';
import { measureJointAngles, type JointName } from '../solver/joint-angles';
import { FOREARM_LENGTH, SHANK_LENGTH, SIDES, THIGH_LENGTH, UPPER_ARM_LENGTH, type Skeleton } from '../solver/skeleton';
import { locateMidFoot } from '../solver/solve-trunk';

/** Returns one message per violation. */
export type Invariant = (stages: Stage[], clip: Clip) => string[];

const BONE_LENGTHS = [
  ['thigh', THIGH_LENGTH],
  ['shank', SHANK_LENGTH],
  ['upperArm', UPPER_ARM_LENGTH],
  ['forearm', FOREARM_LENGTH],
] as const;

const JOINT_LIMITS: [JointName, min: number, max: number][] = [
  ['hip', -35, 145],
  ['knee', 0, 140],
  ['ankle', -65, 45],
  ['shoulderExtension', 0, 80],
  ['elbow', 0, 145],
];

/** The least angle, in degrees, through which the defining joint of a pattern must move. */
const MIN_RANGE_BY_PATTERN: Partial<Record<MovementPattern, [JointName, number]>> = {
  squat: ['knee', 60],
  hinge: ['hip', 40],
  lunge: ['knee', 55],
  hip_extension: ['hip', 30],
  horizontal_push: ['elbow', 55],
  incline_push: ['elbow', 55],
  vertical_push: ['elbow', 55],
  dip: ['elbow', 60],
  horizontal_pull: ['shoulder', 15],
  vertical_pull: ['shoulder', 60],
  shoulder_raise: ['shoulder', 15],
  elbow_flexion: ['elbow', 80],
  elbow_extension: ['elbow', 65],
  knee_extension: ['knee', 65],
  knee_flexion: ['knee', 55],
  calf_raise: ['ankle', 25],
};

/** Reports the stage at which `measure` is largest, if it exceeds `limit`. */
export function checkMaximum(
  stages: Stage[],
  limit: number,
  measure: (stage: Stage, index: number) => number,
  describe: (value: string) => string,
): string[] {
  const values = stages.map(measure);
  // A NaN is the maximum, and fails the comparison.
  const maximum = Math.max(...values);
  if (maximum <= limit) return [];
  const { progress } = getItem(
    stages,
    values.findIndex((value) => Object.is(value, maximum)),
  );
  return [`${describe(maximum.toFixed(1))} at progress ${progress.toFixed(2)}`];
}

export function listJointPositions(body: Skeleton): Vector[] {
  const limbJoints = SIDES.flatMap((side) => {
    const { thigh, foot, upperArm, hand } = body[side];
    return [thigh.start, thigh.end, foot.origin, locateMidFoot(foot), upperArm.start, upperArm.end, hand.end];
  });
  return [body.head.origin, ...limbJoints];
}

function measureDisplacement(a: Stage, b: Stage): number {
  const positions = listJointPositions(b.body);
  return Math.max(
    ...listJointPositions(a.body).map((position, index) => measureDistance(position, getItem(positions, index))),
  );
}

const checkBoneLengths: Invariant = (stages) =>
  SIDES.flatMap((side) => [
    ...BONE_LENGTHS.flatMap(([bone, length]) =>
      checkMaximum(
        stages,
        0.001,
        ({ body }) => Math.abs(measureDistance(body[side][bone].start, body[side][bone].end) - length),
        (error) => `${side} ${bone} length is off by ${error} cm`,
      ),
    ),
    ...checkMaximum(
      stages,
      0.1,
      ({ body }) => measureDistance(body[side].shank.end, body[side].foot.origin),
      (gap) => `${side} ankle is ${gap} cm from its foot`,
    ),
  ]);

const checkJointLimits: Invariant = (stages) =>
  SIDES.flatMap((side) => {
    const angles = stages.map(({ body }) => measureJointAngles(body, side));
    return JOINT_LIMITS.flatMap(([joint, min, max]) =>
      checkMaximum(
        stages,
        0,
        (_stage, index) => Math.max(min - getItem(angles, index)[joint], getItem(angles, index)[joint] - max),
        (excess) => `${side} ${joint} is ${excess}° outside ${min}..${max}°`,
      ),
    );
  });

const checkContinuity: Invariant = (stages) =>
  checkMaximum(
    stages,
    12,
    (stage, index) => measureDisplacement(stage, getItem(stages, Math.max(0, index - 1))),
    (distance) => `a joint jumps by ${distance} cm (is a pole parallel to its limb?)`,
  );

const checkLoopClosure: Invariant = (stages, { exercise: { tempo }, shot }) => {
  if (isPeriodicTempo(tempo)) {
    return checkMaximum(
      stages.slice(-1),
      0.1,
      (stage) => measureDisplacement(stage, getItem(stages, 0)),
      (distance) => `the cycle ends ${distance} cm from its start`,
    );
  }
  if (tempo !== 'alternating') return [];
  const seam = solveStages(shot, tempo, [0, -1e-9]);
  return checkMaximum(
    seam.slice(0, 1),
    0.5,
    (stage) => measureDisplacement(stage, getItem(seam, 1)),
    (distance) => `an alternating pose must start symmetric, but its sides differ by ${distance} cm`,
  );
};

const checkRangeOfMotion: Invariant = (stages, { exercise, variant }) => {
  const travel = Math.max(...stages.map((stage) => measureDisplacement(stage, getItem(stages, 0))));
  if (travel < 4) return [`no joint moves more than ${travel.toFixed(1)} cm`];
  // A shortened repetition is one of the mistakes that are shown.
  if (variant === 'mistakeAnimation') return [];
  const [joint, minRange] = MIN_RANGE_BY_PATTERN[exercise.movementPattern] ?? ['hip', 0];
  const range = Math.max(
    ...SIDES.map((side) => measureRange(stages.map(({ body }) => measureJointAngles(body, side)[joint]))),
  );
  return range < minRange
    ? [`${joint} moves through ${range.toFixed(0)}°; ${exercise.movementPattern} requires ${minRange}°`]
    : [];
};

const checkBarBalance: Invariant = (stages, { exercise: { equipment, movementPattern } }) => {
  const hasFreeBar = equipment.includes('barbell') || equipment.includes('trap_bar');
  if (!hasFreeBar || !['squat', 'hinge'].includes(movementPattern)) return [];
  return checkMaximum(
    stages,
    2,
    (stage) => Math.abs(getBarLine(stage).origin[0] - locateMidFoot(stage.body.right.foot)[0]),
    (distance) => `the bar is ${distance} cm from mid-foot`,
  );
};

export const MOTION_INVARIANTS = [
  checkBoneLengths,
  checkJointLimits,
  checkContinuity,
  checkLoopClosure,
  checkRangeOfMotion,
  checkBarBalance,
];
