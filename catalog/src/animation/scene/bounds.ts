import { offsetPoint } from '../geometry/point';
import type { Drawing } from './drawing';

export interface Bounds {
  left: number;
  top: number;
  width: number;
  height: number;
}

export function measureBounds(drawings: Drawing[]): Bounds {
  let [left, top, right, bottom] = [Infinity, Infinity, -Infinity, -Infinity];
  for (const { path, paint } of drawings.flatMap(({ shapes }) => shapes)) {
    const margin = (paint.stroke?.width ?? 0) / 2;
    for (const { point, inTangent, outTangent } of path.vertices) {
      for (const [x, y] of [point, offsetPoint(point, inTangent), offsetPoint(point, outTangent)]) {
        left = Math.min(left, x - margin);
        top = Math.min(top, y - margin);
        right = Math.max(right, x + margin);
        bottom = Math.max(bottom, y + margin);
      }
    }
  }
  return { left, top, width: right - left, height: bottom - top };
}

export function resizeBounds(bounds: Bounds, width: number, height: number): Bounds {
  return {
    left: bounds.left - (width - bounds.width) / 2,
    top: bounds.top - (height - bounds.height) / 2,
    width,
    height,
  };
}
