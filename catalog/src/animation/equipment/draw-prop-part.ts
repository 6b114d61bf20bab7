import { projectAngle, projectVector, type Camera } from '../geometry/camera';
import { transformPoint } from '../geometry/frame';
import { createCircle, createEllipse, createPolyline, createSpline, createSweptEllipse } from '../geometry/path';
import { getPerpendicular, normalizePoint, offsetPoint, scalePoint } from '../geometry/point';
import { getItem } from '../geometry/scalar';
import { dotVectors, subtractVectors, X_AXIS, type Vector } from '../geometry/vector';
import { fillPath, fillRoundedPath, strokePath, type Drawing, type Shape } from '../scene/drawing';
import { PALETTE } from '../scene/palette';
import type { Box, Cylinder, PropPart, Solid, Tube } from './prop';
import { approximateSolid } from './solid-spheres';

const BOX_CORNER_RADIUS = 1.5;

const getFacingSign = (direction: Vector, camera: Camera): number =>
  dotVectors(direction, camera.depth) < -1e-6 ? -1 : 1;

function drawTube({ points, radius, color, isSmooth }: Tube, camera: Camera): Shape[] {
  const projected = points.map((point) => projectVector(camera, point));
  const path = isSmooth
    ? createSpline(
        projected.map((point) => ({ point })),
        false,
      )
    : createPolyline(projected, false);
  return [strokePath(path, color, 2 * radius)];
}

function drawCylinder(cylinder: Cylinder, camera: Camera): Shape[] {
  const { axis, radius, length, color, faceColor, grooveRadius } = cylinder;
  const center = projectVector(camera, cylinder.center);
  const projectedAxis = projectVector(camera, axis);
  const minorAxis = scalePoint(normalizePoint(projectedAxis), Math.abs(dotVectors(axis, camera.depth)));
  const majorAxis = getPerpendicular(normalizePoint(projectedAxis));
  const locateEnd = (sign: number) => offsetPoint(center, projectedAxis, (sign * length) / 2);
  const createFace = (faceRadius: number) =>
    createEllipse(
      locateEnd(getFacingSign(axis, camera)),
      scalePoint(minorAxis, faceRadius),
      scalePoint(majorAxis, faceRadius),
    );
  if (cylinder.isTransparent) {
    return [
      { path: createFace(radius), paint: { fill: PALETTE.floor, opacity: 0.1 } },
      strokePath(createFace(radius - 0.6), PALETTE.iron, 1.2),
    ];
  }
  const outline = createSweptEllipse(
    locateEnd(-1),
    locateEnd(1),
    scalePoint(minorAxis, radius),
    scalePoint(majorAxis, radius),
  );
  return [
    fillPath(outline, color),
    ...(faceColor ? [{ ...fillPath(createFace(radius), faceColor), minimumArea: 1 }] : []),
    ...(grooveRadius ? [strokePath(createFace(grooveRadius), color, 1)] : []),
  ];
}

function drawBox({ frame, size, color, topColor }: Box, camera: Camera): Shape[] {
  const radius = Math.min(BOX_CORNER_RADIUS, Math.min(...size) / 2);
  const upSign = getFacingSign(frame.up, camera);
  const halfLength = (size[0] / 2 - radius) * getFacingSign(frame.forward, camera);
  const halfThickness = (size[1] / 2 - radius) * upSign;
  const halfWidth = (size[2] / 2 - radius) * getFacingSign(frame.right, camera);
  /** Corner `[1, 1, 1]` is the nearest to the camera. */
  const fillCorners = (corners: Vector[], fill: string): Shape => {
    const points = corners.map(([x, y, z]) =>
      transformPoint(frame, [x * halfLength, y * halfThickness - size[1] / 2, z * halfWidth]),
    );
    return fillRoundedPath(
      createPolyline(
        points.map((point) => projectVector(camera, point)),
        true,
      ),
      fill,
      radius,
    );
  };
  const outline = fillCorners(
    [
      [1, 1, -1],
      [1, -1, -1],
      [1, -1, 1],
      [-1, -1, 1],
      [-1, 1, 1],
      [-1, 1, -1],
    ],
    color,
  );
  // Of a top that faces away, only the two near edges show.
  const fourthCorner: Vector = upSign > 0 ? [-1, 1, -1] : [1, -1, 1];
  return [outline, fillCorners([[1, upSign, -1], [1, upSign, 1], [-1, upSign, 1], fourthCorner], topColor)];
}

function drawSolid(solid: Solid, camera: Camera): Shape[] {
  switch (solid.kind) {
    case 'tube':
      return drawTube(solid, camera);
    case 'cylinder':
      return drawCylinder(solid, camera);
    case 'box':
      return drawBox(solid, camera);
    case 'ball':
      return [fillPath(createCircle(projectVector(camera, solid.center), solid.radius), solid.color)];
  }
}

function getDefaultPlacement(solid: Solid): { origin: Vector; axis: Vector } {
  switch (solid.kind) {
    case 'tube':
      return {
        origin: getItem(solid.points, 0),
        axis: subtractVectors(getItem(solid.points, 1), getItem(solid.points, 0)),
      };
    case 'cylinder':
      return { origin: solid.center, axis: solid.axis };
    case 'box':
      return { origin: solid.frame.origin, axis: solid.frame.forward };
    case 'ball':
      return { origin: solid.center, axis: X_AXIS };
  }
}

export function drawPropPart({ name, solids, placement, coveredBy, isHidden }: PropPart, camera: Camera): Drawing {
  const { origin, axis } = placement ?? getDefaultPlacement(getItem(solids, 0));
  return {
    name,
    shapes: isHidden ? [] : solids.flatMap((solid) => drawSolid(solid, camera)),
    origin: projectVector(camera, origin),
    rotation: projectAngle(camera, axis),
    listSpheres: () => solids.flatMap(approximateSolid),
    coveredBy,
  };
}
