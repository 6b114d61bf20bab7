import { minBy } from 'es-toolkit/array';

import { getItem } from '../geometry/scalar';
import { fitKeyframes, LINEAR_EASING, type Easing } from './fit-keyframes';

export const encodeConstant = <Value>(value: Value) => ({ a: 0, k: value });

export const measureEncoding = (value: unknown): number => JSON.stringify(value).length;

export function selectShortestEncoding<Value>(first: Value, ...others: Value[]): Value {
  return minBy([first, ...others], measureEncoding);
}

function encodeEasing([outgoing, incoming]: Easing) {
  const [outgoingX, incomingX] = LINEAR_EASING;
  // Any handles on the diagonal are linear, and these are the shortest.
  if (outgoing === outgoingX && incoming === incomingX) return { o: { x: 0, y: 0 }, i: { x: 1, y: 1 } };
  return { o: { x: outgoingX, y: outgoing }, i: { x: incomingX, y: incoming } };
}

export function encodeKeyframe(frame: number, value: unknown, easing?: Easing) {
  return { t: frame, s: Array.isArray(value) ? value : [value], ...(easing && encodeEasing(easing)) };
}

/** Encodes `samplesPerFrame` values per frame, beginning at `firstFrame`, as a constant or as fitted keyframes. */
export function encodeProperty(
  samples: number[][],
  firstFrame: number,
  tolerance: number,
  encodeValue: (value: number[]) => unknown,
  samplesPerFrame = 1,
) {
  const keyframes = fitKeyframes(samples, tolerance, samplesPerFrame);
  if (keyframes.length === 1) return encodeConstant(encodeValue(getItem(keyframes, 0).value));
  return {
    a: 1,
    k: keyframes.map(({ sampleIndex, value, easing }) =>
      encodeKeyframe(firstFrame + sampleIndex / samplesPerFrame, encodeValue(value), easing),
    ),
  };
}
