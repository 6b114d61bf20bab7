import { chunk } from 'es-toolkit/array';
import { round } from 'es-toolkit/math';
import { isEqual } from 'es-toolkit/predicate';

import type { Path } from '../geometry/path';
import { scalePoint } from '../geometry/point';
import { getItem } from '../geometry/scalar';
import type { Paint, Shape } from '../scene/drawing';
import { parseColor } from '../scene/palette';
import { encodeConstant, encodeProperty } from './lottie-property';

/** Fitting tolerances in pixels. */
const TOLERANCES = { stroke: 2.5, outline: 3.5, patch: 6 };
/** An error in a tangent moves the curve less than half as far as one in a vertex. */
const TANGENT_WEIGHT = 0.5;

export const FULL_OPACITY = encodeConstant(100);

const encodeColor = (color: string) =>
  encodeConstant([...parseColor(color).map((channel) => round(channel / 255, 3)), 1]);

function encodePaint({ fill, stroke, opacity = 1 }: Paint, pixelsPerCm: number) {
  const o = encodeConstant(Math.round(opacity * 100));
  return [
    ...(stroke
      ? [
          {
            ty: 'st',
            c: encodeColor(stroke.color),
            o,
            w: encodeConstant(round(stroke.width * pixelsPerCm, 1)),
            lc: 2,
            lj: 2,
          },
        ]
      : []),
    ...(fill ? [{ ty: 'fl', c: encodeColor(fill), o }] : []),
  ];
}

/** Returns six numbers per vertex: its point and both weighted tangents. */
function flattenPath({ vertices }: Path): number[] {
  const values: number[] = [];
  for (const { point, inTangent, outTangent } of vertices) {
    values.push(...point, ...scalePoint(inTangent, TANGENT_WEIGHT), ...scalePoint(outTangent, TANGENT_WEIGHT));
  }
  return values;
}

function encodePath(values: number[], isClosed: boolean) {
  const pairs = chunk(
    values.map((value, index) => Math.round(index % 6 < 2 ? value : value / TANGENT_WEIGHT)),
    2,
  );
  const selectPairs = (offset: number) => pairs.filter((_pair, index) => index % 3 === offset);
  const points = selectPairs(0);
  // Players differ in whether they draw the round caps of a stroke without length, such as a tube seen end-on.
  if (!isClosed && points.every((point) => isEqual(point, points[0])))
    points[0] = getItem(points, 0).map((value, axis) => value + axis);
  return { c: isClosed, v: points, i: selectPairs(1), o: selectPairs(2) };
}

/**
 * `samples` holds each frame's shapes, with paths in layer pixels. Consecutive shapes with equal paint share a group.
 * `ty` comes first because lottie-android skips the keys before it.
 */
export function encodeGroups(samples: Shape[][], firstFrame: number, pixelsPerCm: number, toleranceScale: number) {
  const groups: { paint: Paint; paths: object[] }[] = [];
  getItem(samples, 0).forEach(({ paint, path, minimumArea }, shapeIndex) => {
    const values = samples.map((shapes) => flattenPath(getItem(shapes, shapeIndex).path));
    const closedTolerance = toleranceScale * (minimumArea === undefined ? TOLERANCES.outline : TOLERANCES.patch);
    const ks = encodeProperty(values, firstFrame, path.isClosed ? closedTolerance : TOLERANCES.stroke, (value) =>
      encodePath(value, path.isClosed),
    );
    if (!isEqual(groups.at(-1)?.paint, paint)) groups.push({ paint, paths: [] });
    getItem(groups, -1).paths.push({ ty: 'sh', ks });
  });
  return groups.reverse().map(({ paint, paths }) => ({
    ty: 'gr',
    it: [...paths, ...encodePaint(paint, pixelsPerCm), { ty: 'tr', o: FULL_OPACITY }],
  }));
}
