import { resolveAnchor, type Anchor } from '../equipment/anchors';
import { projectVector, type Camera } from '../geometry/camera';
import { createCircle, createEllipse, createSpline } from '../geometry/path';
import type { Point } from '../geometry/point';
import { measureRange } from '../geometry/scalar';
import { setHeight } from '../geometry/vector';
import { strokePath, type Drawing, type Shape } from './drawing';
import { PALETTE } from './palette';
import type { Stage } from './stage';

/** Parts below this height determine the extent of the floor shadow. */
const SHADOW_CASTER_HEIGHT = 30;

function createAnnotation(name: string, shapes: Shape[], origin: Point = [0, 0]): Drawing {
  return { name, shapes, origin, rotation: 0, listSpheres: () => [] };
}

export function drawFloorShadow(drawings: Drawing[], camera: Camera): Drawing {
  const footprint = drawings
    .flatMap((drawing) =>
      drawing
        .listSpheres()
        .filter(({ center }) => center[1] < SHADOW_CASTER_HEIGHT || ['torso', 'head'].includes(drawing.name)),
    )
    .map(({ center }) => projectVector(camera, setHeight(center, 0)));
  const xs = footprint.map(([x]) => x);
  const ys = footprint.map(([, y]) => y);
  const center: Point = [Math.min(...xs) + measureRange(xs) / 2, Math.min(...ys) + measureRange(ys) / 2];
  const ellipse = createEllipse(
    center,
    [Math.max(55, measureRange(xs) / 2 + 16), 0],
    [0, Math.max(8, measureRange(ys) * 0.6 + 5)],
  );
  return createAnnotation('floor', [{ path: ellipse, paint: { fill: PALETTE.floor, opacity: 0.16 } }]);
}

export function drawTrace(anchor: Anchor, stages: Stage[], color: string): Drawing {
  const knots = stages
    .filter((_stage, index) => index % 2 === 0)
    .map((stage) => ({ point: projectVector(stage.camera, resolveAnchor(anchor, stage)) }));
  return createAnnotation('trace', [strokePath(createSpline(knots, false), color, 0.9, 0.65)]);
}

export function drawMarker(anchor: Anchor, stage: Stage): Drawing {
  const center = projectVector(stage.camera, resolveAnchor(anchor, stage));
  const circle = createCircle(center, 10);
  return createAnnotation(
    'marker',
    [{ path: circle, paint: { fill: PALETTE.mistake, opacity: 0.2 } }, strokePath(circle, PALETTE.mistake, 1.3)],
    center,
  );
}
