import { range } from 'es-toolkit/math';

import {
  addScaled,
  dotVectors,
  measureDistance,
  setHeight,
  subtractVectors,
  Y_AXIS,
  type Vector,
} from '../geometry/vector';
import { PALETTE } from '../scene/palette';
import type { Side } from '../solver/skeleton';
import { evaluateTrack, type Track } from '../motion/track';
import { attachToCable, type CableAttachment } from './cable-attachments';
import { FRAME_RADIUS } from './machine-parts';
import { createTube, getKeyContext, type Prop, type PropPart, type Solid } from './prop';

const TOWER_HALF_WIDTH = 17;
const CABLE_RADIUS = 0.5;
const SLAB_SPACING = 4.6;
const RESTING_SLAB_COUNT = 3;
const LIFTED_SLAB_COUNT = 5;
const STACK_BASE_HEIGHT = 9;
const STACK_TOP_HEIGHT = STACK_BASE_HEIGHT + (RESTING_SLAB_COUNT + LIFTED_SLAB_COUNT - 1) * SLAB_SPACING;

/** The tower's width lies along `across`, so that it faces the camera from any angle. */
function createStackParts(
  base: Vector,
  across: Vector,
  height: number,
  lift: number,
  extraFrame: Solid[] = [],
): PropPart[] {
  const locateStackPoint = (offset: number, y: number) => setHeight(addScaled(base, across, offset), y);
  const createSlab = (index: number, rise: number, color: string): Solid => {
    const y = STACK_BASE_HEIGHT + index * SLAB_SPACING + rise;
    return createTube([locateStackPoint(-9, y), locateStackPoint(9, y)], 1.9, color);
  };
  const [left, right] = [-TOWER_HALF_WIDTH, TOWER_HALF_WIDTH];
  const solids = [
    ...[-5.5, 5.5].map((offset) =>
      createTube([locateStackPoint(offset, FRAME_RADIUS), locateStackPoint(offset, height)], 0.6, PALETTE.ironShade),
    ),
    createTube(
      [
        locateStackPoint(left, FRAME_RADIUS),
        locateStackPoint(left, height),
        locateStackPoint(right, height),
        locateStackPoint(right, FRAME_RADIUS),
      ],
      FRAME_RADIUS,
      PALETTE.frame,
    ),
    createTube(
      [locateStackPoint(left - 5, FRAME_RADIUS), locateStackPoint(right + 5, FRAME_RADIUS)],
      FRAME_RADIUS,
      PALETTE.frame,
    ),
    ...extraFrame,
    ...range(RESTING_SLAB_COUNT).map((index) => createSlab(index, 0, PALETTE.ironShade)),
  ];
  const liftedSolids = [
    createTube(
      [locateStackPoint(0, STACK_TOP_HEIGHT + lift), locateStackPoint(0, height - FRAME_RADIUS)],
      CABLE_RADIUS,
      PALETTE.steel,
    ),
    ...range(LIFTED_SLAB_COUNT).map((index) => createSlab(RESTING_SLAB_COUNT + index, lift, PALETTE.iron)),
  ];
  return [
    { name: 'tower', role: 'rigid', solids, coveredBy: ['stack'] },
    { name: 'stack', role: 'rigid', solids: liftedSolids },
  ];
}

/** The weight stack of a selectorised machine. `lift` is how far it rises, in centimetres. */
export function createWeightStack({
  position: [x, z],
  height = 135,
  lift = [2, 32],
}: {
  position: readonly [x: number, z: number];
  height?: number;
  lift?: Track;
}): Prop {
  return ({ camera, progress }) =>
    createStackParts([x, 0, z], camera.right, height, evaluateTrack(lift, Math.abs(progress)));
}

interface CableTowerOptions {
  /** Where the cable leaves the machine. */
  pulley: Vector;
  attachment: CableAttachment;
  side?: Side;
  /** Where the tower stands; an arm then reaches to the pulley. By default the pulley is on the tower's upright. */
  position?: readonly [x: number, z: number];
  height?: number;
}

/** A cable machine whose stack rises in proportion to the length of cable pulled. */
export function createCableTower({
  pulley,
  attachment,
  side = 'right',
  position,
  height = Math.max(170, pulley[1] + 7),
}: CableTowerOptions): Prop {
  return (context) => {
    const { camera, keyBodies } = context;
    const awaySign =
      Math.sign(
        dotVectors(
          subtractVectors(position ? [position[0], 0, position[1]] : pulley, keyBodies[0].pelvis.origin),
          camera.right,
        ),
      ) || 1;
    const base: Vector = position
      ? [position[0], 0, position[1]]
      : addScaled(pulley, camera.right, awaySign * (TOWER_HALF_WIDTH + 6));
    const mount = setHeight(addScaled(base, camera.right, -awaySign * TOWER_HALF_WIDTH), pulley[1]);

    const { clip, parts } = attachToCable(attachment, side, pulley, context);
    const keyLengths = ([0, 0.5, 1] as const).map((progress) =>
      measureDistance(pulley, attachToCable(attachment, side, pulley, getKeyContext(context, progress)).clip),
    );
    const shortest = Math.min(...keyLengths);
    const liftRatio = Math.min(0.8, (height - STACK_TOP_HEIGHT - 20) / (Math.max(...keyLengths) - shortest));
    const lift = Math.max(0, 3 + liftRatio * (measureDistance(pulley, clip) - shortest));

    const cable: PropPart = {
      name: 'cable',
      role: 'loose',
      solids: [createTube([pulley, clip], CABLE_RADIUS, PALETTE.steel)],
      placement: { origin: pulley, axis: Y_AXIS },
    };
    const pulleySolids: Solid[] = [
      createTube([mount, pulley], FRAME_RADIUS, PALETTE.frame),
      { kind: 'ball', center: pulley, radius: 4.6, color: PALETTE.steel },
      { kind: 'ball', center: pulley, radius: 1.6, color: PALETTE.frame },
    ];
    return [...createStackParts(base, camera.right, height, lift, pulleySolids), cable, ...parts];
  };
}
