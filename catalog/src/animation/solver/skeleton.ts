import type { Frame } from '../geometry/frame';
import type { Vector } from '../geometry/vector';

export const ANKLE_HEIGHT = 7.5;
export const SHANK_LENGTH = 43;
export const THIGH_LENGTH = 43.5;
export const TRUNK_LENGTH = 50;
export const UPPER_ARM_LENGTH = 31;
export const FOREARM_LENGTH = 27;
export const WRIST_TO_GRIP = 6.5;
export const HIP_HALF_WIDTH = 8.8;
export const SHOULDER_HALF_WIDTH = 19;

/** Distances along the sole from the ankle. */
export const FOOT_STATIONS = { heel: -7, middle: 7, ball: 13, toe: 21 } as const;

export const SIDES = ['right', 'left'] as const;
export type Side = (typeof SIDES)[number];

export const SIGN_BY_SIDE: Record<Side, number> = { right: 1, left: -1 };

/** `axis` points from the proximal to the distal joint; `lateral` points away from the midline on both sides. */
export interface Bone {
  start: Vector;
  end: Vector;
  axis: Vector;
  anterior: Vector;
  lateral: Vector;
}

export interface Leg {
  thigh: Bone;
  shank: Bone;
  /** The origin is the ankle. */
  foot: Frame;
  toeBend: number;
}

export interface Arm {
  upperArm: Bone;
  forearm: Bone;
  /** Ends at the centre of the grip. `anterior` is the thumb side and `lateral` the back of the hand. */
  hand: Bone;
  handShape: 'fist' | 'open' | 'planted';
  /** The hand stays in line with the forearm throughout the motion. */
  isWristRigid: boolean;
  /** Direction of the thumb end of a held handle. */
  handleAxis: Vector;
}

export interface Trunk {
  pelvis: Frame;
  /** Evenly spaced frames along the flexible part of the spine. */
  spine: Frame[];
  /** The origin is between the shoulders. */
  chest: Frame;
  neck: Frame;
  head: Frame;
}

export type Skeleton = Trunk & Record<Side, Arm & Leg>;
