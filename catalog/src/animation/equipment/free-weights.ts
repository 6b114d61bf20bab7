import { transformDirection } from '../geometry/frame';
import { addScaled, crossVectors, dotVectors, normalizeVector, rotateToward, type Vector } from '../geometry/vector';
import { PALETTE } from '../scene/palette';
import type { Side } from '../solver/skeleton';
import { createJointAnchor, locateOnSide, resolveAnchor, type Anchor, type AnchorSide } from './anchors';
import { createPlateSolid } from './bars';
import { mirrorProps } from './compose';
import { createTube, type Prop, type PropContext, type PropPart } from './prop';

/** A world direction, the direction of the forearms, or a direction in chest axes. */
export type Direction = Vector | 'forearm' | { chest: Vector };

function resolveDirection(direction: Direction, side: AnchorSide, { body }: PropContext): Vector {
  if (direction === 'forearm') return normalizeVector(locateOnSide(side, (armSide) => body[armSide].hand.axis));
  return normalizeVector('chest' in direction ? transformDirection(body.chest, direction.chest) : direction);
}

/** The order of a shared weight and the two hands follows from their depths. */
const listCoveringParts = (side: AnchorSide): string[] => (side === 'center' ? [] : [`forearm-${side}`]);

function createDumbbellParts(side: AnchorSide, origin: Vector, axis: Vector): PropPart[] {
  const name = `dumbbell-${side}`;
  const placement = { origin, axis };
  const handle = createTube([addScaled(origin, axis, -6), addScaled(origin, axis, 6)], 1.5, PALETTE.steel);
  const heads = [-1, 1].map((sign): PropPart => {
    const center = addScaled(origin, axis, 10 * sign);
    const head = {
      ...createPlateSolid(center, axis, 7, 6.5),
      color: PALETTE.ironShade,
      faceColor: PALETTE.iron,
      grooveRadius: 1.2,
    };
    return { name, role: 'rigid', solids: [head], placement };
  });
  return [{ name, role: 'loose', solids: [handle], placement, coveredBy: listCoveringParts(side) }, ...heads];
}

/** A dumbbell in one hand, oriented by that arm's `supination` or `thumb`. */
export function createDumbbell(side: Side = 'right'): Prop {
  return ({ body }) => createDumbbellParts(side, body[side].hand.end, body[side].handleAxis);
}

export const createDumbbells = (): Prop => mirrorProps((side) => [createDumbbell(side)]);

/** One dumbbell held in both hands. Its centre is `offset` centimetres from them in `direction`. */
export function createSharedDumbbell(direction: Direction, offset = 4): Prop {
  return (context) => {
    const axis = resolveDirection(direction, 'center', context);
    return createDumbbellParts(
      'center',
      addScaled(resolveAnchor(createJointAnchor('grip'), context), axis, offset),
      axis,
    );
  };
}

/** `direction` points from the handle to the bell; `rack` rests the bell on the back of the wrist. */
export function createKettlebell(side: AnchorSide, direction: Direction | 'rack' = [0, -1, 0]): Prop {
  return (context) => {
    const arm = context.body[side === 'center' ? 'right' : side];
    const origin = resolveAnchor(createJointAnchor('grip', side), context);
    const axis =
      direction === 'rack'
        ? rotateToward(arm.hand.lateral, arm.hand.axis, -42)
        : resolveDirection(direction, side, context);
    // The handle faces the camera: seen edge-on, a kettlebell would look like a ball.
    const across = normalizeVector(crossVectors(axis, context.camera.depth));
    const locatePoint = (along: number, offset: number) => addScaled(addScaled(origin, axis, along), across, offset);
    const handlePoints = [
      locatePoint(11, -6),
      locatePoint(2, -7.5),
      locatePoint(0, 0),
      locatePoint(2, 7.5),
      locatePoint(11, 6),
    ];
    const center = locatePoint(17, 0);
    const shared = { name: `kettlebell-${side}`, placement: { origin, axis } };
    return [
      {
        ...shared,
        role: 'loose',
        solids: [{ ...createTube(handlePoints, 1.6, PALETTE.iron), isSmooth: true }],
        coveredBy: listCoveringParts(side),
      },
      {
        ...shared,
        role: 'rigid',
        solids: [
          { kind: 'ball', center, radius: 10, color: PALETTE.ironShade },
          { kind: 'ball', center: locatePoint(15.8, 1.2), radius: 8.2, color: PALETTE.iron },
        ],
      },
    ];
  };
}

/** A weight plate, or any wheel. */
export function createPlate({
  center,
  axis,
  radius = 16,
  thickness = 4,
}: {
  center: Anchor;
  axis: Direction;
  radius?: number;
  thickness?: number;
}): Prop {
  return (context) => {
    const plate = createPlateSolid(
      resolveAnchor(center, context),
      resolveDirection(axis, 'center', context),
      radius,
      thickness,
    );
    const hubCenter = addScaled(
      plate.center,
      plate.axis,
      (Math.sign(dotVectors(plate.axis, context.camera.depth)) * thickness) / 2,
    );
    return [
      {
        name: 'plate',
        role: 'rigid',
        solids: [
          plate,
          { kind: 'cylinder', center: hubCenter, axis: plate.axis, radius: 2.8, length: 1, color: PALETTE.steel },
        ],
      },
    ];
  };
}
