import { clamp } from 'es-toolkit/math';

import { pitchFrame, rollFrame, translateFrame, yawFrame, type Frame } from '../geometry/frame';
import { getItem } from '../geometry/scalar';
import { lerpVectors, normalizeVector } from '../geometry/vector';
import type { Motion } from '../motion/motion';
import type { Sampler } from './sampler';
import { TRUNK_LENGTH, type Trunk } from './skeleton';

const FIRST_STATION = 8;
const LAST_STATION = 42;
const SEGMENT_COUNT = 6;
const SEGMENT_LENGTH = (LAST_STATION - FIRST_STATION) / SEGMENT_COUNT;
const NECK_REST_ANGLE = 12;

/** Builds the spine, neck and head on `pelvis`. The spine's angles are distributed evenly over its segments. */
export function buildTrunk(pelvis: Frame, motion: Motion, sampler: Sampler): Trunk {
  const flexion = sampler.getNumber(motion.spine?.flexion) / SEGMENT_COUNT;
  const rotation = sampler.getMirroredNumber(motion.spine?.rotation) / SEGMENT_COUNT;
  const sideBend = sampler.getMirroredNumber(motion.spine?.sideBend) / SEGMENT_COUNT;
  const spine = [translateFrame(pelvis, [0, FIRST_STATION, 0])];
  for (let index = 0; index < SEGMENT_COUNT; index++) {
    const middle = translateFrame(getItem(spine, index), [0, SEGMENT_LENGTH / 2, 0]);
    const rotated = yawFrame(rollFrame(pitchFrame(middle, flexion), sideBend), rotation);
    spine.push(translateFrame(rotated, [0, SEGMENT_LENGTH / 2, 0]));
  }
  const chest = translateFrame(getItem(spine, -1), [0, TRUNK_LENGTH - LAST_STATION, 0]);
  const neckFlexion = sampler.getNumber(motion.neck);
  const neck = pitchFrame(translateFrame(chest, [-1.5, 3, 0]), NECK_REST_ANGLE + neckFlexion / 2);
  const skullBase = pitchFrame(translateFrame(neck, [0, 10, 0]), neckFlexion / 2 - NECK_REST_ANGLE);
  return { pelvis, spine, chest, neck, head: translateFrame(skullBase, [1.2, 7, 0]) };
}

/** Returns the frame `station` centimetres up the spine from the hip joints. */
export function getSpineFrame({ spine }: Trunk, station: number): Frame {
  const flexibleStation = clamp(station, FIRST_STATION, LAST_STATION);
  const position = (flexibleStation - FIRST_STATION) / SEGMENT_LENGTH;
  const index = Math.min(Math.floor(position), SEGMENT_COUNT - 1);
  const blendVector = (key: keyof Frame) =>
    lerpVectors(getItem(spine, index)[key], getItem(spine, index + 1)[key], position - index);
  const frame = {
    origin: blendVector('origin'),
    forward: normalizeVector(blendVector('forward')),
    up: normalizeVector(blendVector('up')),
    right: normalizeVector(blendVector('right')),
  };
  return translateFrame(frame, [0, station - flexibleStation, 0]);
}
