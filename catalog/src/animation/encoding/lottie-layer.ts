import { round } from 'es-toolkit/math';

import { measurePointLength, subtractPoints, type Point } from '../geometry/point';
import { cosDegrees, getItem, measureRange, RADIANS_PER_DEGREE, sinDegrees, wrapDegrees } from '../geometry/scalar';
import type { Bounds } from '../scene/bounds';
import type { SceneLayer } from '../scene/build-scene';
import type { Drawing, Shape } from '../scene/drawing';
import { encodeProperty, selectShortestEncoding } from './lottie-property';
import { encodeGroups, FULL_OPACITY } from './lottie-shapes';

export const CANVAS_SIZE = 1000;
/** `rotation` is in pixels, at the vertex farthest from the origin. */
const TOLERANCES = { rotation: 2, stretchPercent: 0.7 };

/** Returns the shapes in the pixels of the drawing's own frame, whose x axis is scaled by `stretch`. */
function localizeShapes({ shapes, origin, rotation }: Drawing, pixelsPerCm: number, stretch = 1): Shape[] {
  const cosine = cosDegrees(rotation) * pixelsPerCm;
  const sine = sinDegrees(rotation) * pixelsPerCm;
  const localizePoint = ([x, y]: Point): Point => [(x * cosine + y * sine) / stretch, y * cosine - x * sine];
  return shapes.map((shape) => {
    const vertices = shape.path.vertices.map(({ point, inTangent, outTangent }) => ({
      point: localizePoint(subtractPoints(point, origin)),
      inTangent: localizePoint(inTangent),
      outTangent: localizePoint(outTangent),
    }));
    return { ...shape, path: { ...shape.path, vertices } };
  });
}

function encodeRotation(samples: Drawing[], firstFrame: number, pixelsPerCm: number) {
  const { shapes, origin, rotation: firstRotation } = getItem(samples, 0);
  const distances = shapes.flatMap(({ path }) =>
    path.vertices.map(({ point }) => measurePointLength(subtractPoints(point, origin))),
  );
  const tolerance = TOLERANCES.rotation / (Math.max(10, ...distances) * pixelsPerCm * RADIANS_PER_DEGREE);
  let unwrapped = firstRotation;
  const angles = samples.map(({ rotation }) => [(unwrapped += wrapDegrees(rotation - unwrapped))]);
  return encodeProperty(angles, firstFrame, tolerance, (value) => round(getItem(value, 0), 1));
}

/** Returns each sample's length along its own x axis, as a fraction of the longest. */
function measureStretches(localSamples: Shape[][]): number[] {
  const lengths = localSamples.map((shapes) =>
    measureRange(shapes.flatMap(({ path }) => path.vertices.map(({ point }) => point[0]))),
  );
  return lengths.map((length) => Math.max(0.2, length / Math.max(1, ...lengths)));
}

/** Encodes a shape layer whose frame numbers are sample indices. `toleranceScale` loosens the fit of closed paths. */
export function encodeShapeLayer(
  { samples: allSamples, from, to }: SceneLayer,
  position: object,
  viewport: Bounds,
  toleranceScale: number,
) {
  // The layer is visible until frame `to`, so it needs that sample too.
  const samples = allSamples.slice(from, to + 1);
  const { name, shapes } = getItem(samples, 0);
  const pixelsPerCm = CANVAS_SIZE / viewport.width;
  const localSamples = samples.map((drawing) => localizeShapes(drawing, pixelsPerCm));
  const layer = {
    ty: 4,
    nm: name,
    ip: from,
    op: to,
    st: 0,
    ks: {
      o: FULL_OPACITY,
      p: position,
      r: encodeRotation(samples, from, pixelsPerCm),
    },
    shapes: encodeGroups(localSamples, from, pixelsPerCm, toleranceScale),
  };
  if (shapes.some(({ paint }) => paint.stroke)) return layer;

  // A scale channel can replace the path keyframes of a mildly foreshortened part, but it would distort strokes.
  const stretches = measureStretches(localSamples);
  const scale = encodeProperty(
    stretches.map((stretch) => [100 * stretch]),
    from,
    TOLERANCES.stretchPercent * toleranceScale,
    (value) => [round(getItem(value, 0), 1), 100, 100],
  );
  const stretchedSamples = samples.map((drawing, index) => localizeShapes(drawing, pixelsPerCm, stretches[index]));
  const stretchedLayer = {
    ...layer,
    ks: { ...layer.ks, s: scale },
    shapes: encodeGroups(stretchedSamples, from, pixelsPerCm, toleranceScale),
  };
  return selectShortestEncoding(layer, stretchedLayer);
}
