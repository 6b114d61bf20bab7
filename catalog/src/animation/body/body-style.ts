import { clamp, meanBy } from 'es-toolkit/math';

import { projectAngle, projectVector, type Camera } from '../geometry/camera';
import { measurePointLength } from '../geometry/point';
import { dotVectors, subtractVectors, type Vector } from '../geometry/vector';
import type { Drawing, Shape } from '../scene/drawing';
import { SIGN_BY_SIDE, type Side, type Skeleton } from '../solver/skeleton';
import { selectHeadSprite, type HeadSprite } from './head-sprites';
import type { Highlight } from './muscle-panels';
import { approximateVolume, type Volume } from './volume';

interface SideStyle {
  /** How much darker the limbs are drawn, in 0..1. It is above 0 only on the side that faces away. */
  dimming: number;
  /** The limb is exactly behind its counterpart throughout. */
  isArmHidden: boolean;
  isLegHidden: boolean;
}

/** The drawing decisions that stay fixed throughout one animation. */
export interface BodyStyle extends Record<Side, SideStyle> {
  camera: Camera;
  highlights: readonly Highlight[];
  headSprite: HeadSprite;
  isHeadBehindTorso: boolean;
}

export function createBodyStyle(bodies: Skeleton[], camera: Camera, highlights: readonly Highlight[]): BodyStyle {
  const rightDepth = meanBy(bodies, ({ chest }) => dotVectors(chest.right, camera.depth));
  const areBonesCoincident = (boneName: 'thigh' | 'shank' | 'upperArm' | 'hand'): boolean =>
    bodies.every(
      ({ left, right }) =>
        measurePointLength(projectVector(camera, subtractVectors(left[boneName].end, right[boneName].end))) < 0.5,
    );
  const createSideStyle = (side: Side): SideStyle => {
    const distance = -rightDepth * SIGN_BY_SIDE[side];
    const isFar = distance > 0.45;
    return {
      dimming: isFar ? clamp(distance * 1.25, 0, 1) : 0,
      isArmHidden: isFar && areBonesCoincident('upperArm') && areBonesCoincident('hand'),
      isLegHidden: isFar && areBonesCoincident('thigh') && areBonesCoincident('shank'),
    };
  };
  return {
    camera,
    highlights,
    headSprite: selectHeadSprite(
      bodies.map(({ head }) => head),
      camera,
    ),
    isHeadBehindTorso:
      meanBy(bodies, ({ head, chest }) => dotVectors(subtractVectors(head.origin, chest.origin), camera.depth)) < -15,
    right: createSideStyle('right'),
    left: createSideStyle('left'),
  };
}

/** Creates the drawing of `volume`, which moves with the position `origin` and the direction `axis`. */
export function createBodyDrawing(
  name: string,
  { camera }: BodyStyle,
  { volume, origin, axis }: { volume: Volume; origin: Vector; axis: Vector },
  shapes: Shape[],
  coveredBy: string[] = [],
): Drawing {
  return {
    name,
    shapes,
    origin: projectVector(camera, origin),
    rotation: projectAngle(camera, axis),
    listSpheres: () => approximateVolume(volume),
    coveredBy,
  };
}
