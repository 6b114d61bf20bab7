import { getSoleFrame } from '../body/body-volumes';
import { pitchFrame, translateFrame, WORLD_FRAME, type Frame } from '../geometry/frame';
import {
  addVectors,
  addScaled,
  measureDistance,
  normalizeVector,
  setHeight,
  crossVectors,
  Z_AXIS,
  type Vector,
} from '../geometry/vector';
import { PALETTE } from '../scene/palette';
import { FOOT_STATIONS, type Side } from '../solver/skeleton';
import { locateOnSide, resolveAnchor, type Anchor, type AnchorSide } from './anchors';
import { createTube, type Box, type Prop, type PropPart } from './prop';

export const FRAME_RADIUS = 2.6;
export const ROLLER_RADIUS = 5.5;

interface TubeOptions {
  radius?: number;
  color?: string;
  name?: string;
  role?: PropPart['role'];
  isSmooth?: boolean;
  coveredBy?: readonly string[];
}

/** A tube through `points`. Tubes on different sides of the body must be separate props, as each has one depth. */
export function createFrameTube(points: Anchor[], options: TubeOptions = {}): Prop {
  const { radius = FRAME_RADIUS, color = PALETTE.frame, name = 'frame', role = 'rigid', isSmooth, coveredBy } = options;
  return (context) => {
    const tube = createTube(
      points.map((point) => resolveAnchor(point, context)),
      radius,
      color,
    );
    return [{ name, role, solids: [{ ...tube, isSmooth }], coveredBy }];
  };
}

export function createPostPart(top: Vector, footHalfExtent: Vector = [0, 0, 17]): PropPart {
  const base = setHeight(top, FRAME_RADIUS);
  const foot = [addVectors(base, footHalfExtent), addScaled(base, footHalfExtent, -1)];
  const solids = [[top, base], foot].map((points) => createTube(points, FRAME_RADIUS, PALETTE.frame));
  return { name: 'post', role: 'rigid', solids };
}

/** An upright from `top` to the floor, on a foot that extends by ±`footHalfExtent`. */
export function createPost(top: Anchor, footHalfExtent?: Vector): Prop {
  return (context) => [createPostPart(resolveAnchor(top, context), footHalfExtent)];
}

/** A rigid arm from a fixed `pivot` to a moving `end`. */
export function createLever(pivot: Anchor, end: Anchor): Prop {
  return (context) => {
    const center = resolveAnchor(pivot, context);
    const tip = resolveAnchor(end, context);
    return [
      {
        name: 'lever',
        role: 'rigid',
        solids: [
          createTube([center, tip], 2, PALETTE.iron),
          { kind: 'ball', center, radius: 4, color: PALETTE.steel },
          { kind: 'ball', center, radius: 1.5, color: PALETTE.frame },
        ],
        rigidLength: measureDistance(center, tip),
      },
    ];
  };
}

/** A short handle through one grip, oriented by that arm's `supination` or `thumb`. */
export function createHandle(side: Side, length = 16): Prop {
  const ends = [-0.5, 0.5].map(
    (fraction): Anchor =>
      ({ body }) =>
        addScaled(body[side].hand.end, body[side].handleAxis, fraction * length),
  );
  return createFrameTube(ends, {
    name: `handle-${side}`,
    role: 'contact',
    radius: 1.6,
    color: PALETTE.steel,
    coveredBy: [`forearm-${side}`],
  });
}

/** A padded cylinder. Rest it on a limb with `createSurfaceAnchor(location, ROLLER_RADIUS)`. */
export function createRoller(
  center: Anchor,
  { length = 44, axis = Z_AXIS, radius = ROLLER_RADIUS }: { length?: number; axis?: Vector; radius?: number } = {},
): Prop {
  return (context) => [
    {
      name: 'roller',
      role: 'contact',
      solids: [
        {
          kind: 'cylinder',
          center: resolveAnchor(center, context),
          axis,
          radius,
          length,
          color: PALETTE.padShade,
          faceColor: PALETTE.pad,
        },
      ],
    },
  ];
}

export function createPadPart(name: string, frame: Frame, size: Box['size']): PropPart {
  return {
    name,
    role: 'contact',
    solids: [{ kind: 'box', frame, size, color: PALETTE.padShade, topColor: PALETTE.pad }],
  };
}

/** Any cuboid. `top` is the centre of its top face, and positive `tilt` raises the front edge. */
export function createBlock({ top, size, tilt = 0 }: { top: Anchor; size: Box['size']; tilt?: number }): Prop {
  return (context) => {
    const frame = pitchFrame({ ...WORLD_FRAME, origin: resolveAnchor(top, context) }, -tilt);
    return [
      {
        name: 'block',
        role: 'contact',
        solids: [{ kind: 'box', frame, size, color: PALETTE.frame, topColor: PALETTE.ironShade }],
      },
    ];
  };
}

/** A box, step or wall that stands on the floor. `top` is the centre of its top face. */
export function createBox(top: Vector, length = 46, width = 56): Prop {
  return createBlock({ top, size: [length, top[1], width] });
}

/** A plate that stays under the toes, and so under the whole of a flat foot. */
export function createFootPlatform({
  side = 'center',
  length = 42,
  width = 56,
}: { side?: AnchorSide; length?: number; width?: number } = {}): Prop {
  return ({ body }) => {
    const getToeFrame = (legSide: Side) => getSoleFrame(body[legSide], FOOT_STATIONS.toe);
    const origin = locateOnSide(side, (legSide) => getToeFrame(legSide).origin);
    const up = normalizeVector(locateOnSide(side, (legSide) => getToeFrame(legSide).up));
    const forward = normalizeVector(crossVectors(up, Z_AXIS));
    const frame = translateFrame({ origin, forward, up, right: crossVectors(forward, up) }, [7 - length / 2, 0, 0]);
    return [createPadPart('platform', frame, [length, 4, width])];
  };
}

/** A resistance band through `points`. */
export function createBand(...points: Anchor[]): Prop {
  return createFrameTube(points, { name: 'band', role: 'loose', radius: 0.9, color: PALETTE.band });
}
