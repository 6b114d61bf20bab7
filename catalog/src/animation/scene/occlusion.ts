import { clamp } from 'es-toolkit/math';

import { projectVector, type Camera } from '../geometry/camera';
import { dotVectors } from '../geometry/vector';
import type { Drawing } from './drawing';

const CELL_SIZE = 3;
const GRID_STRIDE = 4096;
/** Surfaces closer in depth than this count in proportion, as either order looks right. */
const DECISIVE_DEPTH = 5;

/** `get(front, back)` is the cost of drawing part `back` over part `front`. */
export class OcclusionMatrix {
  private readonly costs: Float64Array;

  constructor(readonly partCount: number) {
    this.costs = new Float64Array(partCount * partCount);
  }

  get(front: number, back: number): number {
    return this.costs[front * this.partCount + back] ?? 0;
  }

  increase(front: number, back: number, cost: number): void {
    this.costs[front * this.partCount + back] = this.get(front, back) + cost;
  }

  add(other: OcclusionMatrix): OcclusionMatrix {
    const sum = new OcclusionMatrix(this.partCount);
    sum.costs.set(this.costs.map((cost, index) => cost + (other.costs[index] ?? 0)));
    return sum;
  }
}

/** Returns the depth of the part's nearest surface in each grid cell that it covers. */
function rasterizeDepth(drawing: Drawing, camera: Camera): Map<number, number> {
  const depthByCell = new Map<number, number>();
  for (const { center, radius } of drawing.listSpheres()) {
    const [x, y] = projectVector(camera, center);
    const centerDepth = dotVectors(center, camera.depth);
    const reach = Math.max(radius + 0.5, 0.7 * CELL_SIZE);
    for (let row = Math.ceil((y - reach) / CELL_SIZE); row * CELL_SIZE <= y + reach; row++) {
      for (let column = Math.ceil((x - reach) / CELL_SIZE); column * CELL_SIZE <= x + reach; column++) {
        const squaredDistance = (column * CELL_SIZE - x) ** 2 + (row * CELL_SIZE - y) ** 2;
        if (squaredDistance > reach * reach) continue;
        const depth = centerDepth + Math.sqrt(Math.max(0, radius * radius - squaredDistance));
        const cell = row * GRID_STRIDE + column;
        if (depth > (depthByCell.get(cell) ?? -Infinity)) depthByCell.set(cell, depth);
      }
    }
  }
  return depthByCell;
}

/** Measures the area, in cm², over which each part is in front of each other part. */
export function measureOcclusion(drawings: Drawing[], camera: Camera): OcclusionMatrix {
  const matrix = new OcclusionMatrix(drawings.length);
  const surfacesByCell = new Map<number, { partIndex: number; depth: number }[]>();
  drawings.forEach((drawing, partIndex) => {
    rasterizeDepth(drawing, camera).forEach((depth, cell) => {
      const surfaces = surfacesByCell.get(cell) ?? [];
      for (const other of surfaces) {
        const area = clamp((depth - other.depth) / DECISIVE_DEPTH, -1, 1) * CELL_SIZE ** 2;
        if (area > 0) matrix.increase(partIndex, other.partIndex, area);
        else matrix.increase(other.partIndex, partIndex, -area);
      }
      surfaces.push({ partIndex, depth });
      surfacesByCell.set(cell, surfaces);
    });
  });
  return matrix;
}
