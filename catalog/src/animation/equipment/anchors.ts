import { createVolume, type Segment } from '../body/body-volumes';
import { locateSurfacePoint } from '../body/volume';
import { transformPoint } from '../geometry/frame';
import {
  addScaled,
  addVectors,
  crossVectors,
  dotVectors,
  lerpVectors,
  scaleVector,
  subtractVectors,
  ZERO,
  type Vector,
} from '../geometry/vector';
import type { VectorTrack } from '../motion/track';
import { Sampler } from '../solver/sampler';
import type { Side, Skeleton } from '../solver/skeleton';
import { locateMidFoot } from '../solver/solve-trunk';
import { getKeyContext, type PropContext } from './prop';

/** A world position, or a function that derives one from the body. */
export type Anchor = VectorTrack | ((context: PropContext) => Vector);

/** `center` is the midpoint of both sides. */
export type AnchorSide = Side | 'center';

export const AZIMUTH_BY_FACE = { front: 0, outside: 90, back: 180, inside: -90 } as const;
export type Face = keyof typeof AZIMUTH_BY_FACE;

const LOCATOR_BY_JOINT = {
  shoulder: ({ upperArm }) => upperArm.start,
  elbow: ({ upperArm }) => upperArm.end,
  grip: ({ hand }) => hand.end,
  hip: ({ thigh }) => thigh.start,
  knee: ({ thigh }) => thigh.end,
  ankle: ({ foot }) => foot.origin,
  sole: ({ foot }) => locateMidFoot(foot),
} satisfies Record<string, (limbs: Skeleton[Side]) => Vector>;

export function resolveAnchor(anchor: Anchor, context: PropContext): Vector {
  if (typeof anchor === 'function') return anchor(context);
  return new Sampler(Math.abs(context.progress), 1, false).getVector(anchor);
}

export function locateOnSide(side: AnchorSide, locate: (side: Side) => Vector): Vector {
  return side === 'center' ? lerpVectors(locate('right'), locate('left'), 0.5) : locate(side);
}

export function createJointAnchor(joint: keyof typeof LOCATOR_BY_JOINT, side: AnchorSide = 'center'): Anchor {
  return ({ body }) => locateOnSide(side, (limbSide) => LOCATOR_BY_JOINT[joint](body[limbSide]));
}

/** `offset` is in the axes of the body part. */
export function createTrunkAnchor(frameName: 'pelvis' | 'chest' | 'head', offset: Vector = ZERO): Anchor {
  return ({ body }) => transformPoint(body[frameName], offset);
}

export interface SurfaceLocation {
  segment: Segment;
  /** Centimetres from the proximal joint, or up the spine from the hips. */
  station: number;
  face: Face;
  side?: AnchorSide;
}

/** A point `gap` centimetres off the skin. */
export function createSurfaceAnchor({ segment, station, face, side = 'center' }: SurfaceLocation, gap = 0): Anchor {
  return ({ body }) =>
    locateOnSide(side, (limbSide) =>
      locateSurfacePoint(createVolume(body, segment, limbSide), station, AZIMUTH_BY_FACE[face], gap),
    );
}

/** Stays where `anchor` is at `progress`. */
export function freezeAnchor(anchor: Anchor, progress: 0 | 0.5 | 1 = 0): Anchor {
  return (context) => resolveAnchor(anchor, getKeyContext(context, progress));
}

export function offsetAnchor(anchor: Anchor, offset: Vector): Anchor {
  return (context) => addVectors(resolveAnchor(anchor, context), offset);
}

/** Replaces the given world coordinates. */
export function alignAnchor(anchor: Anchor, coordinates: { x?: number; y?: number; z?: number }): Anchor {
  return (context) => {
    const [x, y, z] = resolveAnchor(anchor, context);
    return [coordinates.x ?? x, coordinates.y ?? y, coordinates.z ?? z];
  };
}

/** Returns the centre of the circle through the first, middle and last position of `anchor`. */
export function findPivot(anchor: Anchor): Anchor {
  return (context) => {
    const middle = resolveAnchor(freezeAnchor(anchor, 0.5), context);
    const toStart = subtractVectors(resolveAnchor(freezeAnchor(anchor, 0), context), middle);
    const toEnd = subtractVectors(resolveAnchor(freezeAnchor(anchor, 1), context), middle);
    const normal = crossVectors(toStart, toEnd);
    const tangent = addScaled(scaleVector(toEnd, dotVectors(toStart, toStart)), toStart, -dotVectors(toEnd, toEnd));
    return addScaled(middle, crossVectors(tangent, normal), 0.5 / dotVectors(normal, normal));
  };
}
