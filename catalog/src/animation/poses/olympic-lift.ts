import { mapValues } from 'es-toolkit/object';

import { BAR_END, createBarbell } from '../equipment/bars';
import { lerp } from '../geometry/scalar';
import type { Vector } from '../geometry/vector';
import type { Pose, PoseTable } from '../motion/pose';
import { ARMS_AT_SIDES } from '../motion/presets';
import { Sampler } from '../solver/sampler';
import { solveTrunk } from '../solver/solve-trunk';

/** A key position of a lift. `barX` is a world coordinate, where mid-foot is 7. */
interface LiftPosition {
  shank: number;
  thigh: number;
  lean: number;
  neck: number;
  barX: number;
  /** Height of the bar above the shoulders. */
  barY: number;
  pole: Vector;
  heelRaise?: number;
  shrug?: number;
  /** How far the wrists and shoulders are into the front rack, in 0..1. */
  rack?: number;
  /** How far the feet are into the split of a jerk, in 0..1. */
  split?: number;
}

/** How far a racked bar is in front of the shoulder joints. */
const RACKED_BAR_OFFSET = 9.6;

function createLift(
  gripZ: number,
  options: Pick<Pose, 'thumbnailProgress' | 'traces'>,
  positions: Record<number, LiftPosition>,
): Pose {
  const createTrack = (select: (position: LiftPosition) => number | undefined) =>
    mapValues(positions, (position) => select(position) ?? 0);
  const barX = createTrack((position) => position.barX);
  const rack = createTrack((position) => position.rack);
  const createLeg = (z: number, splitX: number, splitHeelRaise: number) =>
    ({
      sole: [createTrack(({ split = 0 }) => split * splitX), 0, z],
      heelRaise: createTrack(({ heelRaise = 0, split = 0 }) => heelRaise + split * splitHeelRaise),
      toeOut: 8,
    }) as const;
  const posture = {
    root: { shank: createTrack(({ shank }) => shank), thigh: createTrack(({ thigh }) => thigh) },
    lean: createTrack(({ lean }) => lean),
    neck: createTrack(({ neck }) => neck),
    legs: createLeg(14, 36, 0),
    leftLeg: createLeg(-14, -50, 36),
  };
  const computeGripX = (progress: number): number => {
    const sampler = new Sampler(progress, 1, true);
    const [shoulderX] = solveTrunk({ ...posture, arms: ARMS_AT_SIDES }, sampler).chest.origin;
    return lerp(sampler.getNumber(barX) - shoulderX, RACKED_BAR_OFFSET, sampler.getNumber(rack) ** 2);
  };
  return {
    ...posture,
    camera: [0, 0],
    arms: {
      grip: [computeGripX, createTrack(({ barY }) => barY), gripZ],
      space: 'shoulders',
      pole: [
        createTrack(({ pole }) => pole[0]),
        createTrack(({ pole }) => pole[1]),
        createTrack(({ pole }) => pole[2]),
      ],
      shrug: createTrack(({ shrug }) => shrug),
      thumb: 'inward',
      ...(Object.values(rack).some(Boolean) && {
        protraction: mapValues(rack, (fraction) => 4 * fraction),
        wristExtension: mapValues(rack, (fraction) => 65 * fraction),
      }),
    },
    equipment: [createBarbell()],
    traces: [BAR_END],
    ...options,
  };
}

const CLEAN_GRIP_Z = 31;
const SNATCH_GRIP_Z = 49;

const ELBOWS_OUT: Vector = [-0.6, 0, 1];
const UPRIGHT = { shank: 2, thigh: 2, heelRaise: 0, shrug: 0 };

const CLEAN_PULL = { barY: -63.1, pole: ELBOWS_OUT };
const RACKED = { barX: 7.5, barY: 5.8, pole: [1, -0.15, 0.1], rack: 1 } as const;

const CLEAN = {
  floor: { ...CLEAN_PULL, shank: 14, thigh: 72, neck: -22, lean: 62.5, barX: 8.4 },
  knees: { ...CLEAN_PULL, shank: 2, thigh: 42, neck: -20, lean: 55, barX: 8.4 },
  thighs: { ...CLEAN_PULL, shank: 11, thigh: 22, neck: -6, lean: 14, barX: 9.5 },
  extension: {
    shank: 0,
    thigh: 5,
    heelRaise: 26,
    neck: 0,
    lean: -7,
    barX: 11.5,
    barY: -57.5,
    pole: ELBOWS_OUT,
    shrug: 4,
  },
  highPull: {
    shank: 7,
    thigh: 16,
    heelRaise: 16,
    neck: -5,
    lean: 0,
    barX: 12.5,
    barY: -26,
    pole: ELBOWS_OUT,
    shrug: 3,
  },
  turnover: { shank: 17, thigh: 31, neck: -12, lean: 5, barX: 11, barY: -3, pole: [0.2, -0.9, 0.5], rack: 0.5 },
  powerCatch: { ...RACKED, shank: 27, thigh: 41, neck: -14, lean: 8, barY: 5.2, pole: [1, -0.1, 0.1] },
  squatCatch: { ...RACKED, shank: 36, thigh: 72, neck: -20, lean: 15, barY: 4.3, pole: [1, -0.1, 0.1] },
  squat: { ...RACKED, shank: 40, thigh: 94, neck: -20, lean: 16, barY: 4.3, pole: [1, 0.25, 0.1] },
  finish: { ...RACKED, ...UPRIGHT, neck: -10, lean: -2 },
} satisfies Record<string, LiftPosition>;

/** The bar on its way down, close to the body. */
const LOWERING = {
  face: { ...UPRIGHT, neck: -8, lean: -3, barX: 13, barY: 24, pole: [0.2, -1, 0.6] },
  collarbones: { ...CLEAN.turnover, ...UPRIGHT, lean: -4, barX: 12.5 },
  ribs: { ...CLEAN.highPull, ...UPRIGHT, lean: -3, barX: 13 },
  hang: { ...CLEAN_PULL, ...UPRIGHT, shank: 5, thigh: 9, neck: -4, lean: 4, barX: 10.5 },
} satisfies Record<string, LiftPosition>;

const SNATCH_PULL = { barY: -56.6 };
const OVERHEAD = { barX: 6.5, barY: 59.2, pole: [0.6, -0.5, 1] } as const;

const SNATCH = {
  floor: { ...CLEAN.floor, ...SNATCH_PULL, shank: 17, thigh: 80.8, neck: -24, lean: 62, barX: 9 },
  knees: { ...CLEAN.knees, ...SNATCH_PULL, thigh: 48, lean: 57, barX: 9 },
  hips: { ...CLEAN.thighs, ...SNATCH_PULL, shank: 12, lean: 15, barX: 8 },
  extension: { ...CLEAN.extension, barY: -51 },
  highPull: { ...CLEAN.highPull, lean: 0, barY: -16, pole: [-0.4, -0.4, 1] },
  turnover: { shank: 17, thigh: 31, neck: -8, lean: 6, barX: 11.5, barY: 26, pole: [0.2, -1, 0.6] },
  powerCatch: { ...OVERHEAD, shank: 27, thigh: 41, neck: -8, lean: 18 },
  squatCatch: { ...OVERHEAD, shank: 36, thigh: 76, neck: -16, lean: 28 },
  squat: { ...OVERHEAD, shank: 40, thigh: 94, neck: -18, lean: 28 },
  finish: { ...OVERHEAD, shank: 4, thigh: 0, neck: -2, lean: 3 },
} satisfies Record<string, LiftPosition>;

const SNATCH_LOWERING = {
  ribs: { ...LOWERING.ribs, barY: -16, pole: SNATCH.highPull.pole },
  hang: { ...LOWERING.hang, ...SNATCH_PULL },
} satisfies Record<string, LiftPosition>;

const JERK_LOCKOUT = { neck: 2, lean: 2, barX: 6, barY: 66.2, pole: [0.4, 0, 1] } as const;

const JERK = {
  dip: { ...CLEAN.finish, shank: 25, thigh: 26 },
  drive: { ...CLEAN.finish, shank: 1, thigh: 5, heelRaise: 18, neck: -14, lean: -3, barX: 8, barY: 8 },
  face: { shank: 1, thigh: 26, neck: -14, lean: -4, barX: 8.5, barY: 30, pole: [1, -0.3, 0.6], split: 0.5 },
  split: { ...JERK_LOCKOUT, shank: 0, thigh: 48, split: 1 },
  finish: { ...JERK_LOCKOUT, shank: 4, thigh: 0 },
} satisfies Record<string, LiftPosition>;

/** A full lift pulls the athlete further under the bar than a power lift does. */
const DEEP_TURNOVER = { shank: 27, thigh: 47, lean: 8 };

export const poses: PoseTable = {
  'power-clean': createLift(
    CLEAN_GRIP_Z,
    { thumbnailProgress: 0.4 },
    {
      0: CLEAN.floor,
      0.1375: CLEAN.knees,
      0.2: CLEAN.thighs,
      0.2375: CLEAN.extension,
      0.2875: CLEAN.highPull,
      0.35: CLEAN.turnover,
      0.4125: CLEAN.powerCatch,
      0.5: CLEAN.finish,
      0.575: LOWERING.collarbones,
      0.65: LOWERING.ribs,
      0.7125: LOWERING.hang,
      0.8125: CLEAN.knees,
      0.9: CLEAN.floor,
      1: CLEAN.floor,
    },
  ),
  'power-snatch': createLift(
    SNATCH_GRIP_Z,
    { thumbnailProgress: 0.4 },
    {
      0: SNATCH.floor,
      0.15: SNATCH.knees,
      0.2125: SNATCH.hips,
      0.25: SNATCH.extension,
      0.3: SNATCH.highPull,
      0.35: SNATCH.turnover,
      0.4: SNATCH.powerCatch,
      0.5: SNATCH.finish,
      0.5875: LOWERING.face,
      0.6375: SNATCH_LOWERING.ribs,
      0.7125: SNATCH_LOWERING.hang,
      0.8125: SNATCH.knees,
      0.9: SNATCH.floor,
      1: SNATCH.floor,
    },
  ),
  'barbell-clean': createLift(
    CLEAN_GRIP_Z,
    { thumbnailProgress: 0.45 },
    {
      0: CLEAN.floor,
      0.125: CLEAN.knees,
      0.1875: CLEAN.thighs,
      0.225: CLEAN.extension,
      0.275: CLEAN.highPull,
      0.35: { ...CLEAN.turnover, ...DEEP_TURNOVER },
      0.4: CLEAN.squatCatch,
      0.45: CLEAN.squat,
      0.575: CLEAN.powerCatch,
      0.6875: CLEAN.finish,
      0.75: LOWERING.collarbones,
      0.8125: LOWERING.ribs,
      0.8625: LOWERING.hang,
      0.925: CLEAN.knees,
      1: CLEAN.floor,
    },
  ),
  'barbell-snatch': createLift(
    SNATCH_GRIP_Z,
    { thumbnailProgress: 0.45 },
    {
      0: SNATCH.floor,
      0.1375: SNATCH.knees,
      0.2: SNATCH.hips,
      0.2375: SNATCH.extension,
      0.2875: SNATCH.highPull,
      0.3375: { ...SNATCH.turnover, ...DEEP_TURNOVER },
      0.3875: SNATCH.squatCatch,
      0.45: SNATCH.squat,
      0.55: SNATCH.powerCatch,
      0.65: SNATCH.finish,
      0.7: SNATCH.finish,
      0.75: LOWERING.face,
      0.8: SNATCH_LOWERING.ribs,
      0.8625: SNATCH_LOWERING.hang,
      0.925: SNATCH.knees,
      1: SNATCH.floor,
    },
  ),
  // A bar path would exceed the size limit of the file.
  'barbell-clean-and-jerk': createLift(
    CLEAN_GRIP_Z,
    { thumbnailProgress: 0.6125, traces: [] },
    {
      0: CLEAN.floor,
      0.075: CLEAN.knees,
      0.15: CLEAN.extension,
      0.1875: CLEAN.highPull,
      0.2625: { ...CLEAN.turnover, ...DEEP_TURNOVER },
      0.3375: CLEAN.squat,
      0.4375: CLEAN.finish,
      0.4875: JERK.dip,
      0.525: JERK.drive,
      0.5625: JERK.face,
      0.6125: JERK.split,
      0.6875: JERK.finish,
      0.7375: { ...LOWERING.face, pole: [0.6, -0.7, 0.6] },
      0.775: { ...LOWERING.collarbones, pole: [0.1, -0.85, 0.6] },
      0.8375: LOWERING.ribs,
      0.8875: LOWERING.hang,
      0.95: CLEAN.knees,
      1: CLEAN.floor,
    },
  ),
};
