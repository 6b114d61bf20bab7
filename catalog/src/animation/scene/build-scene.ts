import { maxBy } from 'es-toolkit/array';

import { createBodyStyle } from '../body/body-style';
import { LIMB_SEGMENTS } from '../body/body-volumes';
import { drawBody } from '../body/draw-body';
import { locateLimbOrigin } from '../body/draw-limbs';
import { drawPropPart } from '../equipment/draw-prop-part';
import { projectVector } from '../geometry/camera';
import { measureSignedArea, reversePath } from '../geometry/path';
import type { Point } from '../geometry/point';
import { getItem, sampleRange } from '../geometry/scalar';
import { listProgressSamples } from '../motion/timeline';
import { SIDES } from '../solver/skeleton';
import { drawFloorShadow, drawMarker, drawTrace } from './annotations';
import { measureBounds, resizeBounds, type Bounds } from './bounds';
import type { Clip } from './clip';
import { orderLayers } from './depth-order';
import type { Drawing } from './drawing';
import { solveStages } from './stage';

/** One part through the whole motion, visible for the samples `from` (inclusive) to `to` (exclusive). */
export interface SceneLayer {
  samples: Drawing[];
  from: number;
  to: number;
  /** The floor shadow, a trace or a marker. */
  isAnnotation: boolean;
  /** A limb's origin, `LIMB_OVERSAMPLING` times per sample. With `samples` alone, a fast limb cuts the corners of its path. */
  limbOrigins?: Point[];
}

export interface Scene {
  /** Back to front. */
  layers: SceneLayer[];
  /** The square that contains the whole motion, in image centimetres. */
  viewport: Bounds;
}

export const LIMB_OVERSAMPLING = 4;
const VIEWPORT_SCALE = 1.08;
/** Keeps a compact pose from being drawn much larger than a standing one. */
const MIN_VIEWPORT_SIZE = 170;

/** Drops the patches that never show, and winds all paths alike so that those under one fill cut no holes. */
function normalizeShapes(samples: Drawing[]): Drawing[] {
  const largestAreas = getItem(samples, 0).shapes.map(
    (_shape, index) =>
      maxBy(
        samples.map(({ shapes }) => measureSignedArea(getItem(shapes, index).path)),
        Math.abs,
      ) ?? 0,
  );
  return samples.map((drawing) => ({
    ...drawing,
    shapes: drawing.shapes.flatMap((shape, index) => {
      const area = getItem(largestAreas, index);
      if (Math.abs(area) < (shape.minimumArea ?? 0)) return [];
      return [area < 0 ? { ...shape, path: reversePath(shape.path) } : shape];
    }),
  }));
}

/** Returns the `limbOrigins` of each limb part, by name. */
function traceLimbOrigins({ exercise: { tempo }, shot }: Clip): Map<string, Point[]> {
  const samples = listProgressSamples(tempo);
  const progressValues = sampleRange(getItem(samples, 0), 1, (samples.length - 1) * LIMB_OVERSAMPLING + 1);
  const stages = solveStages({ ...shot, equipment: [] }, tempo, progressValues);
  return new Map(
    SIDES.flatMap((side) =>
      LIMB_SEGMENTS.map((segment) => [
        `${segment}-${side}`,
        stages.map(({ body, camera }) => projectVector(camera, locateLimbOrigin(body[side], segment))),
      ]),
    ),
  );
}

export function buildScene(clip: Clip): Scene {
  const { exercise, shot, highlights, traceColor, markers } = clip;
  const stages = solveStages(shot, exercise.tempo, listProgressSamples(exercise.tempo));
  const { camera } = getItem(stages, 0);
  const style = createBodyStyle(
    stages.map(({ body }) => body),
    camera,
    highlights.map((highlight) => ({ ...highlight, side: shot.workingSide })),
  );
  const frames = stages.map(({ body, parts }) => [
    ...drawBody(body, style),
    ...parts.map((part) => drawPropPart(part, camera)),
  ]);

  const createAnnotationLayer = (samples: Drawing[]): SceneLayer => ({
    samples,
    from: 0,
    to: stages.length,
    isAnnotation: true,
  });
  const background = [
    drawFloorShadow([...getItem(frames, 0), ...getItem(frames, -1)], camera),
    ...(shot.traces ?? []).map((anchor) => drawTrace(anchor, stages, traceColor)),
  ];
  const limbOriginsByName = traceLimbOrigins(clip);
  const layers = [
    ...background.map((drawing) => createAnnotationLayer(stages.map(() => drawing))),
    ...orderLayers(frames, camera, shot.layerOrder).map(({ partIndex, from, to }) => ({
      samples: normalizeShapes(frames.map((drawings) => getItem(drawings, partIndex))),
      from,
      to,
      isAnnotation: false,
      limbOrigins: limbOriginsByName.get(getItem(getItem(frames, 0), partIndex).name),
    })),
    ...markers.map((anchor) => createAnnotationLayer(stages.map((stage) => drawMarker(anchor, stage)))),
  ].filter(({ samples }) => getItem(samples, 0).shapes.length > 0);

  const bounds = measureBounds(layers.flatMap(({ samples }) => samples));
  const size = Math.max(MIN_VIEWPORT_SIZE, VIEWPORT_SCALE * Math.max(bounds.width, bounds.height));
  return { layers, viewport: resizeBounds(bounds, size, size) };
}

/** Returns what `layers` draw at one sample, back to front. */
export function listDrawings(layers: SceneLayer[], sampleIndex: number): Drawing[] {
  return layers
    .filter(({ from, to }) => from <= sampleIndex && sampleIndex < to)
    .map(({ samples }) => getItem(samples, sampleIndex));
}
