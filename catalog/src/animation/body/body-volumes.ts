import { memoize } from 'es-toolkit/function';
import { clamp, meanBy } from 'es-toolkit/math';

import { pitchFrame, transformPoint, translateFrame, type Frame } from '../geometry/frame';
import { addScaled, scaleVector, subtractVectors } from '../geometry/vector';
import { measureHipFlexion } from '../solver/joint-angles';
import {
  ANKLE_HEIGHT,
  FOOT_STATIONS,
  SHOULDER_HALF_WIDTH,
  SIDES,
  SIGN_BY_SIDE,
  type Bone,
  type Leg,
  type Side,
  type Skeleton,
} from '../solver/skeleton';
import { getSpineFrame } from '../solver/spine';
import type { Profile } from './profile';
import { PROFILES } from './profiles';
import type { Section, Volume } from './volume';

export const TRUNK_SEGMENTS = ['pelvis', 'torso', 'neck', 'head'] as const;
export const LIMB_SEGMENTS = ['thigh', 'shank', 'foot', 'upperArm', 'forearm', 'hand'] as const;
export type Segment = (typeof TRUNK_SEGMENTS)[number] | (typeof LIMB_SEGMENTS)[number];

export const SOLE_THICKNESS = 2;
/** The fraction of hip flexion by which the buttocks follow the thighs. */
const BUTTOCK_FOLLOW_FRACTION = 0.4;

function createSection({ origin, forward, up, right }: Frame): Section {
  return { center: origin, axis: up, anterior: forward, lateral: right, medial: scaleVector(right, -1) };
}

export function createBoneVolume({ start, axis, anterior, lateral }: Bone, profile: Profile): Volume {
  const medial = scaleVector(lateral, -1);
  return {
    profile,
    getSection: (station) => ({ center: addScaled(start, axis, station), axis, anterior, lateral, medial }),
  };
}

/** The upper rings are sheared so that they follow the shoulder joints. */
function createTorsoVolume(body: Skeleton): Volume {
  const getSection = (station: number): Section => {
    const frame = getSpineFrame(body, station);
    const shear = clamp((station - 34) / 16, 0, 1) / SHOULDER_HALF_WIDTH;
    const getSideAxis = (side: Side) => {
      const restPosition = transformPoint(body.chest, [0, 0, SHOULDER_HALF_WIDTH * SIGN_BY_SIDE[side]]);
      return addScaled(
        scaleVector(frame.right, SIGN_BY_SIDE[side]),
        subtractVectors(body[side].upperArm.start, restPosition),
        shear,
      );
    };
    return { ...createSection(frame), lateral: getSideAxis('right'), medial: getSideAxis('left') };
  };
  return { profile: PROFILES.torso, getSection: memoize(getSection) };
}

function createPelvisVolume(body: Skeleton): Volume {
  const tilt = BUTTOCK_FOLLOW_FRACTION * meanBy(SIDES, (side) => measureHipFlexion(body, side));
  const getSection = (station: number): Section => {
    const pivot = translateFrame(body.pelvis, [0, Math.max(0, station), 0]);
    const tilted = pitchFrame(pivot, -tilt * clamp(1 - station / 10, 0, 1));
    return createSection(translateFrame(tilted, [0, Math.min(0, station), 0]));
  };
  return { profile: PROFILES.pelvis, getSection: memoize(getSection) };
}

/** Returns the frame on the underside of the sole, `station` centimetres ahead of the ankle. */
export function getSoleFrame({ foot, toeBend }: Leg, station: number): Frame {
  const ball = translateFrame(foot, [FOOT_STATIONS.ball, -ANKLE_HEIGHT, 0]);
  const offset = station - FOOT_STATIONS.ball;
  return translateFrame(pitchFrame(ball, (-toeBend * (Math.sign(offset) + 1)) / 2), [offset, 0, 0]);
}

function createShoeVolume(leg: Leg): Volume {
  const getSection = (station: number): Section => {
    const frame = translateFrame(getSoleFrame(leg, station), [0, SOLE_THICKNESS, 0]);
    return { ...createSection(frame), axis: frame.forward, anterior: frame.up };
  };
  return { profile: PROFILES.shoe, getSection };
}

/** `side` is ignored for the segments of the trunk. */
export function createVolume(body: Skeleton, segment: Segment, side: Side = 'right'): Volume {
  const limbs = body[side];
  switch (segment) {
    case 'pelvis':
      return createPelvisVolume(body);
    case 'torso':
      return createTorsoVolume(body);
    case 'neck':
    case 'head':
      return {
        profile: PROFILES[segment],
        getSection: (station) => createSection(translateFrame(body[segment], [0, station, 0])),
      };
    case 'foot':
      return createShoeVolume(limbs);
    case 'hand':
      return createBoneVolume(limbs.hand, limbs.handShape === 'fist' ? PROFILES.fist : PROFILES.openHand);
    default:
      return createBoneVolume(limbs[segment], PROFILES[segment]);
  }
}
