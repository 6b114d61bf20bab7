import { round } from 'es-toolkit/math';
import { mapValues } from 'es-toolkit/object';
import { strToU8, zipSync } from 'fflate';

import { countLoopFrames, FRAMES_PER_SECOND, isPeriodicTempo, type Tempo } from '../../exercises/phase-timeline';
import { findSampleIndex, listTimelineKeyframes } from '../motion/timeline';
import type { Scene, SceneLayer } from '../scene/build-scene';
import { LINEAR_EASING, type Easing } from './fit-keyframes';
import { CANVAS_SIZE, encodeShapeLayer } from './lottie-layer';
import { encodePositions } from './lottie-positions';
import { encodeKeyframe } from './lottie-property';
import { FULL_OPACITY } from './lottie-shapes';
import { mergeLayers } from './merge-layers';

export const MAX_FILE_BYTES = 50_000;
export const MAX_MEAN_FILE_BYTES = 30_000;

/** The first step whose output fits its size is used. */
const QUALITY_STEPS = [
  { toleranceScale: 1, maxBytes: 25_000 },
  { toleranceScale: 1.4, maxBytes: 32_000 },
  { toleranceScale: 1.8, maxBytes: MAX_FILE_BYTES },
  { toleranceScale: 2.6, maxBytes: MAX_FILE_BYTES },
  { toleranceScale: 4.4, maxBytes: MAX_FILE_BYTES },
  { toleranceScale: 4.4, maxBytes: MAX_FILE_BYTES, omitsOptionalShapes: true },
];

const MOTION_ASSET_ID = 'motion';
const SMOOTHSTEP_EASING: Easing = [0, 1];
/** A fixed modification time makes the archives reproducible. */
const ARCHIVE_TIME = '2020-01-01T00:00:00';

/** The motion is stored once, in a precomposition. This layer's time remapping plays it out and back at `tempo`. */
function encodeTimelineLayer(tempo: Tempo) {
  const easing = isPeriodicTempo(tempo) ? LINEAR_EASING : SMOOTHSTEP_EASING;
  const frameCount = countLoopFrames(tempo);
  const keyframes = listTimelineKeyframes(tempo).map(({ frame, progress }) =>
    encodeKeyframe(
      frame,
      round(findSampleIndex(tempo, progress) / FRAMES_PER_SECOND, 9),
      frame < frameCount ? easing : undefined,
    ),
  );
  return {
    ty: 0,
    nm: 'timeline',
    ind: 1,
    refId: MOTION_ASSET_ID,
    ip: 0,
    op: frameCount,
    st: 0,
    w: CANVAS_SIZE,
    h: CANVAS_SIZE,
    ks: { o: FULL_OPACITY },
    tm: { a: 1, k: keyframes },
  };
}

function omitOptionalShapes(layer: SceneLayer): SceneLayer {
  const samples = layer.samples.map((drawing) => ({
    ...drawing,
    shapes: drawing.shapes.filter(({ isOptional }) => !isOptional),
  }));
  return { ...layer, samples };
}

/** Returns the Lottie JSON of one loop. */
export function encodeLottie({ layers, viewport }: Scene, tempo: Tempo): string {
  const { positionedLayers, nullLayers } = encodePositions(mergeLayers(layers).reverse(), viewport);
  let json = '';
  for (const { toleranceScale, maxBytes, omitsOptionalShapes } of QUALITY_STEPS) {
    const shapeLayers = positionedLayers.map(({ layer, position, parent }, index) => ({
      ...encodeShapeLayer(omitsOptionalShapes ? omitOptionalShapes(layer) : layer, position, viewport, toleranceScale),
      ind: index + 1,
      parent,
    }));
    json = JSON.stringify({
      v: '5.7.0',
      fr: FRAMES_PER_SECOND,
      ip: 0,
      op: countLoopFrames(tempo),
      w: CANVAS_SIZE,
      h: CANVAS_SIZE,
      // Players ignore `meta`. The viewport relates canvas pixels to the solver's centimetres.
      meta: { viewport: mapValues(viewport, (value) => round(value, 2)) },
      assets: [{ id: MOTION_ASSET_ID, layers: [...shapeLayers, ...nullLayers] }],
      layers: [encodeTimelineLayer(tempo)],
    });
    if (json.length <= maxBytes) break;
  }
  return json;
}

/** Returns a dotLottie archive that holds `json`. */
export function packDotLottie(json: string): Uint8Array {
  const manifest = {
    version: '1.0',
    generator: 'Ironweek',
    author: 'Ironweek',
    animations: [{ id: 'exercise', loop: true }],
  };
  const files = { 'manifest.json': strToU8(JSON.stringify(manifest)), 'animations/exercise.json': strToU8(json) };
  return zipSync(files, { level: 9, mtime: ARCHIVE_TIME });
}
