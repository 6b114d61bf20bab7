import { maxBy } from 'es-toolkit/array';

import { createBodyStyle } from '../body/body-style';
import { drawBody } from '../body/draw-body';
import { drawPropPart } from '../equipment/draw-prop-part';
import { measureSignedArea, reversePath } from '../geometry/path';
import { getItem } from '../geometry/scalar';
import { listProgressSamples } from '../motion/timeline';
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
}

export interface Scene {
  /** Back to front. */
  layers: SceneLayer[];
  /** The square that contains the whole motion, in image centimetres. */
  viewport: Bounds;
}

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

export function buildScene({ exercise: { tempo }, shot, highlights, traceColor, markers }: Clip): Scene {
  const stages = solveStages(shot, tempo, listProgressSamples(tempo));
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
  const layers = [
    ...background.map((drawing) => createAnnotationLayer(stages.map(() => drawing))),
    ...orderLayers(frames, camera, shot.layerOrder).map(({ partIndex, from, to }) => ({
      samples: normalizeShapes(frames.map((drawings) => getItem(drawings, partIndex))),
      from,
      to,
      isAnnotation: false,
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
