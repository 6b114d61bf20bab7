import { getSoleFrame } from '../../body/body-volumes';
import {
  alignAnchor,
  createJointAnchor,
  createTrunkAnchor,
  offsetAnchor,
  resolveAnchor,
  type Anchor,
} from '../../equipment/anchors';
import { createBackRest, createInclineBench, createSeat } from '../../equipment/benches';
import { createWeightStack } from '../../equipment/cable-tower';
import { combineProps, mirrorProps } from '../../equipment/compose';
import { createPlate } from '../../equipment/free-weights';
import {
  createFootPlatform,
  createFrameTube,
  createHandle,
  createPadPart,
  createRoller,
  FRAME_RADIUS,
} from '../../equipment/machine-parts';
import type { Prop } from '../../equipment/prop';
import { pitchFrame, transformPoint, translateFrame, WORLD_FRAME } from '../../geometry/frame';
import { Z_AXIS, type Vector } from '../../geometry/vector';
import type { Motion } from '../../motion/motion';
import { PALETTE } from '../../scene/palette';
import { FOOT_STATIONS } from '../../solver/skeleton';

export const LEG_PRESS_PLATFORM_PITCH = 122;

export const IN_LEG_PRESS = {
  root: { pelvis: [0, 42, 0] },
  lean: -62,
  neck: 4,
  arms: { grip: [12, 38, 29], space: 'world' },
} satisfies Partial<Motion>;

export const IN_SEATED_LEG_PRESS = {
  root: { pelvis: [0, 54, 0] },
  lean: -26,
  neck: 10,
  arms: { grip: [8, 47, 27], space: 'world' },
} satisfies Partial<Motion>;

function createSledPlatform(center: Anchor, pitch: number): Prop {
  return (context) => {
    const frame = { ...WORLD_FRAME, origin: resolveAnchor(center, context) };
    return [createPadPart('platform', pitchFrame(frame, -pitch), [46, 4, 58])];
  };
}

/** A sled on a 45° rail. `platformCenter` must move parallel to the rail. */
export function createLegPress(platformCenter: Anchor): Prop {
  const hub = offsetAnchor(platformCenter, [30, 10, 0]);
  const carriage = offsetAnchor(hub, [15, -15, 0]);
  return combineProps(
    createBackRest(),
    createSeat({ length: 24, tilt: 32 }),
    createSledPlatform(platformCenter, LEG_PRESS_PLATFORM_PITCH),
    createFrameTube([
      [-42, FRAME_RADIUS, 0],
      [122, FRAME_RADIUS, 0],
      [122, 118, 0],
      [22, 18, 0],
      [22, FRAME_RADIUS, 0],
    ]),
    createFrameTube(
      [
        offsetAnchor(platformCenter, [4, 3, 0]),
        hub,
        carriage,
        offsetAnchor(carriage, [-19, -19, 0]),
        offsetAnchor(platformCenter, [14, -13, 0]),
      ],
      { color: PALETTE.iron },
    ),
    mirrorProps((side, sign) => {
      const plateCenter = offsetAnchor(hub, [0, 0, 24 * sign]);
      return [
        createHandle(side),
        createFrameTube([hub, offsetAnchor(hub, [0, 0, 19 * sign])], { radius: 2, color: PALETTE.steel }),
        createPlate({ center: plateCenter, axis: Z_AXIS, radius: 18, thickness: 7 }),
      ];
    }),
  );
}

export const SEATED_LEG_PRESS_PLATFORM_PITCH = 78;

/** A platform under the feet, which slides on a level rail and lifts a weight stack. */
export function createSeatedLegPress(): Prop {
  const pitch = SEATED_LEG_PRESS_PLATFORM_PITCH;
  const railHeight = 20;
  const platformCenter: Anchor = ({ body }) => {
    const [x, y] = getSoleFrame(body.right, FOOT_STATIONS.ball).origin;
    return transformPoint(pitchFrame({ ...WORLD_FRAME, origin: [x, y, 0] }, -pitch), [-6, 0, 0]);
  };
  const bracket = offsetAnchor(platformCenter, [7, 0, 0]);
  const locateCarriage = (offset: number) => alignAnchor(offsetAnchor(bracket, [offset, 0, 0]), { y: railHeight + 4 });
  return combineProps(
    createInclineBench({ seatLength: 30 }),
    createSledPlatform(platformCenter, pitch),
    createFrameTube([
      [0, railHeight, 0],
      [126, railHeight, 0],
      [126, FRAME_RADIUS, 0],
      [0, FRAME_RADIUS, 0],
    ]),
    createFrameTube([bracket, locateCarriage(3), locateCarriage(20), bracket], { color: PALETTE.iron }),
    mirrorProps((side) => [createHandle(side)]),
    createWeightStack({ position: [143, 0], height: 120, lift: [2, 30] }),
  );
}

export const HACK_SQUAT_LEAN = -35;
const HACK_SQUAT_FRAME = pitchFrame({ ...WORLD_FRAME, origin: [0, 26, 0] }, HACK_SQUAT_LEAN);

/** Converts an offset from the ankles, with y along the rails, to a world position. */
export const locateOnHackSquat = (offset: Vector): Vector => transformPoint(HACK_SQUAT_FRAME, offset);

export function createHackSquat(): Prop {
  return combineProps(
    createFootPlatform({ length: 46 }),
    ({ body }) => [createPadPart('pad', pitchFrame(translateFrame(body.chest, [-11, -18, 0]), 90), [86, 6, 34])],
    mirrorProps((side, sign) => {
      const railTop = locateOnHackSquat([-52, 165, 14 * sign]);
      const railBottom = locateOnHackSquat([-52, 8.5, 14 * sign]);
      const locateOnSled = (x: number, y: number, z = 14) => createTrunkAnchor('chest', [x, y, z * sign]);
      return [
        createFrameTube([
          railBottom,
          railTop,
          alignAnchor(railTop, { y: FRAME_RADIUS }),
          [22, FRAME_RADIUS, 14 * sign],
          [22, 22, 14 * sign],
        ]),
        createFrameTube([locateOnSled(-19, -58), locateOnSled(-19, 9), locateOnSled(-10, 9, 18)], {
          color: PALETTE.iron,
        }),
        createRoller(locateOnSled(-3, 9, 18), { length: 16, radius: 4, axis: HACK_SQUAT_FRAME.forward }),
        createFrameTube([locateOnSled(5, 9, 18), createJointAnchor('grip', side)], {
          radius: 1.6,
          color: PALETTE.steel,
          coveredBy: [`forearm-${side}`],
        }),
        createFrameTube([locateOnSled(-19, -18), locateOnSled(-38, -18), locateOnSled(-38, -18, 22)], {
          radius: 2,
          color: PALETTE.iron,
        }),
        createPlate({ center: locateOnSled(-38, -18, 26), axis: Z_AXIS, thickness: 7 }),
      ];
    }),
  );
}
