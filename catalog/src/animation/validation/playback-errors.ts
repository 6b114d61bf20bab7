import { locateLimbOrigin } from '../body/draw-limbs';
import { CANVAS_SIZE } from '../encoding/lottie-layer';
import { projectVector } from '../geometry/camera';
import {
  measurePointLength,
  normalizePoint,
  offsetPoint,
  scalePoint,
  subtractPoints,
  type Point,
} from '../geometry/point';
import type { Vector } from '../geometry/vector';
import type { Bounds } from '../scene/bounds';
import type { Stage } from '../scene/stage';
import { SIDES } from '../solver/skeleton';

/** The origin and x axis of each visible layer in a player, in canvas pixels, by layer name. */
export type LayerTransforms = Record<string, { origin: Point; axis: Point }>;

const LIMBS = [
  ['upperArm', 'forearm'],
  ['thigh', 'shank'],
] as const;

const measureGap = (a: Point, b: Point): number => measurePointLength(subtractPoints(a, b));

/** Compares the limbs in one frame of a player with the solved `stage`. All results are in canvas pixels. */
export function measurePlaybackErrors({ body, camera }: Stage, viewport: Bounds, transforms: LayerTransforms) {
  const projectJoint = (position: Vector) =>
    scalePoint(
      subtractPoints(projectVector(camera, position), [viewport.left, viewport.top]),
      CANVAS_SIZE / viewport.width,
    );
  const handErrors = SIDES.flatMap((side) => {
    const layer = transforms[`hand-${side}`];
    if (!layer) return [];
    const wrist = projectJoint(body[side].hand.start);
    const grip = projectJoint(body[side].hand.end);
    return {
      contactError: measureGap(layer.origin, grip),
      jointGap: measureGap(
        offsetPoint(layer.origin, normalizePoint(layer.axis), -measureGap(wrist, grip)),
        transforms[`forearm-${side}`]?.origin ?? wrist,
      ),
    };
  });
  const limbErrors = SIDES.flatMap((side) =>
    LIMBS.flatMap(([proximalName, distalName]) => {
      const distal = transforms[`${distalName}-${side}`];
      // A bone has no layer of its own if it is hidden, or stationary and merged at its solved position.
      if (!distal) return [];
      const root = projectJoint(body[side][proximalName].start);
      const hinge = projectJoint(body[side][proximalName].end);
      const end = projectJoint(locateLimbOrigin(body[side], distalName));
      const proximal = transforms[`${proximalName}-${side}`] ?? { origin: root, axis: subtractPoints(hinge, root) };
      const hingeGap = measureGap(
        offsetPoint(proximal.origin, normalizePoint(proximal.axis), measureGap(root, hinge)),
        offsetPoint(distal.origin, normalizePoint(distal.axis), -measureGap(hinge, end)),
      );
      return {
        contactError: measureGap(distal.origin, end),
        jointGap: Math.max(hingeGap, measureGap(proximal.origin, root)),
      };
    }),
  );
  return [...limbErrors, ...handErrors];
}
