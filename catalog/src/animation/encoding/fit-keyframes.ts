import { clamp, round } from 'es-toolkit/math';

import { getItem } from '../geometry/scalar';

/** The y coordinates of a cubic easing's handles. Their x coordinates are 0.33 and 0.67, which keeps time almost linear. */
export type Easing = readonly [outgoing: number, incoming: number];

export interface FittedKeyframe {
  sampleIndex: number;
  value: number[];
  /** The easing towards the next keyframe; the last keyframe has none. */
  easing?: Easing;
}

export const LINEAR_EASING: Easing = [0.33, 0.67];
/** Pulls the least-squares solution towards linear, which also decides underdetermined segments. */
const REGULARIZATION = 1e-3;
/** How far a handle may lie outside 0..1, which lets one segment of a scalar contain a turning point. */
const MAX_SCALAR_OVERSHOOT = 9;

/** Returns the Bézier parameter at `time`, to first order in the handles' distance from 1/3 and 2/3. */
function findCurveParameter(time: number): number {
  return time + (1 - 3 * LINEAR_EASING[0]) * time * (1 - time) * (1 - 2 * time);
}

export function evaluateEasing([outgoing, incoming]: Easing, time: number): number {
  const t = findCurveParameter(time);
  return 3 * (1 - t) * t * ((1 - t) * outgoing + t * incoming) + t * t * t;
}

/** Least-squares easing for `fractions`, the progress of evenly timed samples including both ends. */
function fitEasing(fractions: number[], overshoot: number): Easing {
  let [aa, ab, bb] = [REGULARIZATION, 0, REGULARIZATION];
  let [ar, br] = [REGULARIZATION * LINEAR_EASING[0], REGULARIZATION * LINEAR_EASING[1]];
  fractions.forEach((fraction, index) => {
    const t = findCurveParameter(index / (fractions.length - 1));
    const a = 3 * (1 - t) * (1 - t) * t;
    const b = 3 * (1 - t) * t * t;
    aa += a * a;
    ab += a * b;
    bb += b * b;
    ar += a * (fraction - t * t * t);
    br += b * (fraction - t * t * t);
  });
  const limitOutgoing = (y: number) => clamp(y, -overshoot, 1 + overshoot);
  const solveIncoming = (outgoing: number) => clamp((br - ab * outgoing) / bb, 0, 1 + overshoot);
  const estimate = limitOutgoing((ar * bb - br * ab) / (aa * bb - ab * ab));
  const outgoing = limitOutgoing((ar - ab * solveIncoming(estimate)) / aa);
  // dotlottie-web caches easings by a fixed-length text key, from which a minus sign displaces the last digit.
  const roundedOutgoing = round(outgoing, outgoing < 0 ? 1 : 2);
  return [roundedOutgoing, round(solveIncoming(roundedOutgoing), 2)];
}

/** Returns how far `sample` lies along the line from `from` to `to`. */
function projectSample(sample: number[], from: number[], to: number[]): number {
  let [product, squaredLength] = [0, 1e-9];
  for (let index = 0; index < sample.length; index++) {
    const start = from[index] ?? 0;
    const delta = (to[index] ?? 0) - start;
    product += ((sample[index] ?? 0) - start) * delta;
    squaredLength += delta * delta;
  }
  return product / squaredLength;
}

function isWithinTolerance(
  sample: number[],
  from: number[],
  to: number[],
  fraction: number,
  tolerance: number,
): boolean {
  return sample.every(
    (value, index) => Math.abs((from[index] ?? 0) * (1 - fraction) + (to[index] ?? 0) * fraction - value) <= tolerance,
  );
}

function fitSegment(samples: number[][], tolerance: number): Easing | undefined {
  const from = getItem(samples, 0);
  const to = getItem(samples, -1);
  const easing = fitEasing(
    samples.map((sample) => projectSample(sample, from, to)),
    from.length === 1 ? MAX_SCALAR_OVERSHOOT : 0,
  );
  const fits = samples.every((sample, index) =>
    isWithinTolerance(sample, from, to, evaluateEasing(easing, index / (samples.length - 1)), tolerance),
  );
  return fits ? easing : undefined;
}

/**
 * Covers `samples` with the longest eased segments that stay within `tolerance`. A constant gives one keyframe.
 * To shorten the search, a long segment ends only at a multiple of `stride`.
 */
export function fitKeyframes(samples: number[][], tolerance: number, stride = 1): FittedKeyframe[] {
  const middle = getItem(samples, Math.floor(samples.length / 2));
  if (samples.every((sample) => isWithinTolerance(sample, middle, middle, 0, tolerance)))
    return [{ sampleIndex: 0, value: middle }];
  const lastIndex = samples.length - 1;
  const keyframes: FittedKeyframe[] = [];
  for (let start = 0; start < lastIndex;) {
    let end = lastIndex + 1;
    let easing: Easing | undefined;
    while (!easing && --end > start + 1) {
      if (end % stride === 0 || end - start < 6 * stride) easing = fitSegment(samples.slice(start, end + 1), tolerance);
    }
    keyframes.push({ sampleIndex: start, value: getItem(samples, start), easing: easing ?? LINEAR_EASING });
    start = end;
  }
  return [...keyframes, { sampleIndex: lastIndex, value: getItem(samples, lastIndex) }];
}
