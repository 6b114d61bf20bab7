import { getItem } from '../geometry/scalar';
import { fitKeyframes, LINEAR_EASING, type Easing } from './fit-keyframes';

export const encodeConstant = <Value>(value: Value) => ({ a: 0, k: value });

export function encodeKeyframe(frame: number, value: unknown, easing?: Easing) {
  return {
    t: frame,
    s: Array.isArray(value) ? value : [value],
    ...(easing && { o: { x: LINEAR_EASING[0], y: easing[0] }, i: { x: LINEAR_EASING[1], y: easing[1] } }),
  };
}

/** Encodes one value per frame, beginning at `firstFrame`, as a constant or as fitted keyframes. */
export function encodeProperty(
  samples: number[][],
  firstFrame: number,
  tolerance: number,
  encodeValue: (value: number[]) => unknown,
) {
  const keyframes = fitKeyframes(samples, tolerance);
  if (keyframes.length === 1) return encodeConstant(encodeValue(getItem(keyframes, 0).value));
  return {
    a: 1,
    k: keyframes.map(({ sampleIndex, value, easing }) =>
      encodeKeyframe(firstFrame + sampleIndex, encodeValue(value), easing),
    ),
  };
}
