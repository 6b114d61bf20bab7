import { groupBy } from 'es-toolkit/array';
import { round } from 'es-toolkit/math';

import { getItem } from '../geometry/scalar';
import type { Bounds } from '../scene/bounds';
import { LIMB_OVERSAMPLING, type SceneLayer } from '../scene/build-scene';
import { CANVAS_SIZE } from './lottie-layer';
import { encodeConstant, encodeProperty, measureEncoding, selectShortestEncoding } from './lottie-property';
import { FULL_OPACITY } from './lottie-shapes';

/** In pixels, along each axis. */
const TOLERANCES = { default: 0.9, trunk: 2 };
/** These parts overlap their neighbours widely, which hides a position error. */
const TRUNK_PART_NAMES = ['head', 'torso', 'pelvis', 'glutes'];

interface PositionedLayer {
  layer: SceneLayer;
  position: object;
  /** The index of the null layer that `position` is relative to. */
  parent?: number;
}

/** A curved path needs fewer keyframes with separate x and y channels, and a straight one with a joint channel. */
function encodePosition({ samples, limbOrigins, from, to }: SceneLayer, viewport: Bounds): object {
  const samplesPerFrame = limbOrigins ? LIMB_OVERSAMPLING : 1;
  const positions = (limbOrigins ?? samples.map(({ origin }) => origin))
    .slice(from * samplesPerFrame, to * samplesPerFrame + 1)
    .map(([x, y]) =>
      [x - viewport.left, y - viewport.top].map((offset) => round((offset * CANVAS_SIZE) / viewport.width, 1)),
    );
  const tolerance = TOLERANCES[TRUNK_PART_NAMES.includes(getItem(samples, 0).name) ? 'trunk' : 'default'];
  const encodeAxis = (axis: number) =>
    encodeProperty(
      positions.map((position) => [getItem(position, axis)]),
      from,
      tolerance,
      ([value]) => value,
      samplesPerFrame,
    );
  const joint = encodeProperty(positions, from, tolerance, (value) => value, samplesPerFrame);
  return selectShortestEncoding<object>(joint, { s: true, x: encodeAxis(0), y: encodeAxis(1) });
}

/**
 * Encodes the position of each layer. Layers that follow one path, such as a hand and the plates in a side view, get it
 * from a common parent if that is shorter. `nullLayers` are those parents; their indices follow those of `layers`.
 */
export function encodePositions(layers: SceneLayer[], viewport: Bounds) {
  const positionedLayers = layers.map((layer): PositionedLayer => ({
    layer,
    position: encodePosition(layer, viewport),
  }));
  const groups = groupBy(positionedLayers, ({ layer }) =>
    layer.samples.map(({ origin }) => origin.map((value) => round(value, 2))).join(),
  );
  const nullLayers: object[] = [];
  for (const group of Object.values(groups).filter(({ length }) => length > 1)) {
    const { layer } = group.find((member) => member.layer.limbOrigins) ?? getItem(group, 0);
    const to = layer.samples.length;
    const child = { position: encodeConstant([0, 0]), parent: layers.length + nullLayers.length + 1 };
    const ks = { o: FULL_OPACITY, p: encodePosition({ ...layer, from: 0, to }, viewport), r: encodeConstant(0) };
    const nullLayer = { ty: 3, nm: 'path', ind: child.parent, ip: 0, op: to, st: 0, ks };
    if (measureEncoding([nullLayer, group.map(() => child)]) < measureEncoding(group.map(({ position }) => position))) {
      nullLayers.push(nullLayer);
      for (const member of group) Object.assign(member, child);
    }
  }
  return { positionedLayers, nullLayers };
}
