import { measurePointLength, subtractPoints } from '../geometry/point';
import { getItem } from '../geometry/scalar';
import type { SceneLayer } from '../scene/build-scene';
import type { Drawing } from '../scene/drawing';

function haveSamePlacement(a: Drawing, b: Drawing): boolean {
  return measurePointLength(subtractPoints(a.origin, b.origin)) < 0.01 && Math.abs(a.rotation - b.rotation) < 0.01;
}

const isStationary = ({ samples }: SceneLayer): boolean =>
  samples.every((drawing) => haveSamePlacement(drawing, getItem(samples, 0)));

function canMerge(a: SceneLayer, b: SceneLayer): boolean {
  if (a.from !== b.from || a.to !== b.to) return false;
  return (
    (isStationary(a) && isStationary(b)) ||
    a.samples.every((drawing, index) => haveSamePlacement(drawing, getItem(b.samples, index)))
  );
}

/** Joins adjacent layers that move together, so that their transform is encoded once. */
export function mergeLayers(layers: SceneLayer[]): SceneLayer[] {
  const merged: SceneLayer[] = [];
  for (const layer of layers) {
    const previous = merged.at(-1);
    if (previous && canMerge(previous, layer)) {
      previous.samples = previous.samples.map((drawing, index) => ({
        ...drawing,
        shapes: [...drawing.shapes, ...getItem(layer.samples, index).shapes],
      }));
    } else {
      merged.push({ ...layer });
    }
  }
  return merged;
}
