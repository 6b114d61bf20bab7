import { clamp, round } from 'es-toolkit/math';

import { getItem } from '../geometry/scalar';

/** The y coordinates of a cubic easing's handles. Their x coordinates are 1/3 and 2/3, which keeps time linear. */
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

export function evaluateEasing([outgoing, incoming]: Easing, t: number): number {
  return 3 * (1 - t) * t * ((1 - t) * outgoing + t * incoming) + t ** 3;
}

/** Least-squares easing for `fractions`, the progress of evenly timed samples including both ends. */
function fitEasing(fractions: number[]): Easing {
  let [aa, ab, bb] = [REGULARIZATION, 0, REGULARIZATION];
  let [ar, br] = [REGULARIZATION * LINEAR_EASING[0], REGULARIZATION * LINEAR_EASING[1]];
  fractions.forEach((fraction, index) => {
    const t = index / (fractions.length - 1);
    const a = 3 * (1 - t) ** 2 * t;
    const b = 3 * (1 - t) * t ** 2;
    aa += a * a;
    ab += a * b;
    bb += b * b;
    ar += a * (fraction - t ** 3);
    br += b * (fraction - t ** 3);
  });
  const outgoing = clamp((ar * bb - br * ab) / (aa * bb - ab * ab), 0, 1);
  const incoming = clamp((br - ab * outgoing) / bb, 0, 1);
  return [round(clamp((ar - ab * incoming) / aa, 0, 1), 2), round(incoming, 2)];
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
  const easing = fitEasing(samples.map((sample) => projectSample(sample, from, to)));
  const fits = samples.every((sample, index) =>
    isWithinTolerance(sample, from, to, evaluateEasing(easing, index / (samples.length - 1)), tolerance),
  );
  return fits ? easing : undefined;
}

/** Covers `samples` with the longest eased segments that stay within `tolerance`. A constant gives one keyframe. */
export function fitKeyframes(samples: number[][], tolerance: number): FittedKeyframe[] {
  const middle = getItem(samples, Math.floor(samples.length / 2));
  if (samples.every((sample) => isWithinTolerance(sample, middle, middle, 0, tolerance)))
    return [{ sampleIndex: 0, value: middle }];
  const lastIndex = samples.length - 1;
  const keyframes: FittedKeyframe[] = [];
  for (let start = 0; start < lastIndex;) {
    let end = lastIndex + 1;
    let easing: Easing | undefined;
    while (!easing && --end > start + 1) easing = fitSegment(samples.slice(start, end + 1), tolerance);
    keyframes.push({ sampleIndex: start, value: getItem(samples, start), easing: easing ?? LINEAR_EASING });
    start = end;
  }
  return [...keyframes, { sampleIndex: lastIndex, value: getItem(samples, lastIndex) }];
}
