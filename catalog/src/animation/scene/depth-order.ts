import { minBy, sortBy } from 'es-toolkit/array';
import { meanBy, range, sumBy } from 'es-toolkit/math';

import type { Camera } from '../geometry/camera';
import { getItem } from '../geometry/scalar';
import { dotVectors } from '../geometry/vector';
import type { Shot } from '../motion/pose';
import type { Drawing } from './drawing';
import { measureOcclusion, OcclusionMatrix } from './occlusion';

/** One part, visible for the samples `from` (inclusive) to `to` (exclusive). */
export interface Layer {
  partIndex: number;
  from: number;
  to: number;
}

const SAMPLE_STRIDE = 2;
const RULE_COST = 1e6;
/** The order changes mid-motion only if that corrects this many cm², summed over the measured samples. */
const MIN_SPLIT_GAIN = 160;

function buildRuleMatrix(drawings: Drawing[], overrides: Shot['layerOrder'] = []): OcclusionMatrix {
  const matrix = new OcclusionMatrix(drawings.length);
  const findParts = (prefix: string) => drawings.flatMap(({ name }, index) => (name.startsWith(prefix) ? [index] : []));
  drawings.forEach(({ coveredBy = [] }, back) => {
    for (const front of coveredBy.flatMap(findParts)) matrix.increase(front, back, RULE_COST);
  });
  const unknownName = overrides.flat().find((prefix) => findParts(prefix).length === 0);
  if (unknownName) {
    const names = [...new Set(drawings.map(({ name }) => name))].join(', ');
    throw new RangeError(`layerOrder name "${unknownName}" matches no part; the parts are ${names}`);
  }
  for (const [frontName, backName] of overrides) {
    for (const front of findParts(frontName))
      for (const back of findParts(backName)) matrix.increase(front, back, 10 * RULE_COST);
  }
  return matrix;
}

function measureOrderCost(order: number[], matrix: OcclusionMatrix): number {
  return sumBy(order, (lower, index) => sumBy(order.slice(index + 1), (upper) => matrix.get(lower, upper)));
}

/** Local search: moves one part at a time to its cheapest position until no move helps. */
function optimizeOrder(initialOrder: number[], matrix: OcclusionMatrix): number[] {
  const order = [...initialOrder];
  for (let hasMoved = true; hasMoved;) {
    hasMoved = false;
    for (const part of initialOrder) {
      const currentIndex = order.indexOf(part);
      order.splice(currentIndex, 1);
      let cost = 0;
      const costs = [0, ...order.map((other) => (cost += matrix.get(other, part) - matrix.get(part, other)))];
      const lowestCost = Math.min(...costs);
      const candidates = range(costs.length).filter((index) => getItem(costs, index) < lowestCost + 0.01);
      const bestIndex = minBy(candidates, (index) => Math.abs(index - currentIndex)) ?? currentIndex;
      order.splice(bestIndex, 0, part);
      hasMoved ||= bestIndex !== currentIndex;
    }
  }
  return order;
}

/** Returns the longest subsequence of `items` whose ranks increase. */
function findIncreasingSubsequence<Item>(items: Item[], getRank: (item: Item) => number): Item[] {
  const chains: Item[][] = [];
  const findLongestChain = (candidates: Item[][]) => minBy(candidates, (chain) => -chain.length) ?? [];
  for (const item of items) {
    chains.push([...findLongestChain(chains.filter((chain) => getRank(getItem(chain, -1)) < getRank(item))), item]);
  }
  return findLongestChain(chains);
}

/** Applies `order` from sample `from` on. As few layers as possible end there and continue as a copy. */
function reorderLayers(layers: Layer[], order: number[], from: number, sampleCount: number): void {
  const activeLayers = layers.filter(({ to }) => to === sampleCount);
  const keptLayers = findIncreasingSubsequence(activeLayers, ({ partIndex }) => order.indexOf(partIndex));
  for (const layer of activeLayers) if (!keptLayers.includes(layer)) layer.to = from;
  let insertionIndex = 0;
  for (const partIndex of order) {
    const keptLayer = keptLayers.find((layer) => layer.partIndex === partIndex);
    if (keptLayer) insertionIndex = layers.indexOf(keptLayer) + 1;
    else layers.splice(insertionIndex++, 0, { partIndex, from, to: sampleCount });
  }
}

/** Returns the layers, back to front, that draw the least area in the wrong order. `frames` holds one list per sample. */
export function orderLayers(frames: Drawing[][], camera: Camera, overrides: Shot['layerOrder']): Layer[] {
  const middleFrame = getItem(frames, Math.floor(frames.length / 2));
  const rules = buildRuleMatrix(middleFrame, overrides);
  const matrices = range(0, frames.length, SAMPLE_STRIDE).map((index) =>
    measureOcclusion(getItem(frames, index), camera),
  );
  const solveSpan = (from: number, to: number, initialOrder: number[]) => {
    const matrix = matrices.slice(from, to).reduce((sum, next) => sum.add(next), rules);
    const order = optimizeOrder(initialOrder, matrix);
    return { from, to, order, cost: measureOrderCost(order, matrix) };
  };
  type Span = ReturnType<typeof solveSpan>;
  const splitSpan = (span: Span): Span[] => {
    const splits = range(span.from + 1, span.to).map((index) => [
      solveSpan(span.from, index, span.order),
      solveSpan(index, span.to, span.order),
    ]);
    const sumCosts = (spans: Span[]) => sumBy(spans, ({ cost }) => cost);
    const bestSplit = minBy(splits, sumCosts);
    return bestSplit && span.cost - sumCosts(bestSplit) > MIN_SPLIT_GAIN ? bestSplit.flatMap(splitSpan) : [span];
  };

  const depths = middleFrame.map((drawing, partIndex) => ({
    partIndex,
    depth: meanBy(drawing.listSpheres(), ({ center }) => dotVectors(center, camera.depth)),
  }));
  const initialOrder = sortBy(depths, ['depth']).map(({ partIndex }) => partIndex);
  const layers: Layer[] = [];
  for (const { from, order } of splitSpan(solveSpan(0, matrices.length, initialOrder))) {
    reorderLayers(layers, order, Math.max(0, from * SAMPLE_STRIDE - 1), frames.length);
  }
  return layers;
}
