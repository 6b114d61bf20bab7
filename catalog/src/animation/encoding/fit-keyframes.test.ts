import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { sampleRange, lerp } from '../geometry/scalar';
import { evaluateEasing, fitKeyframes } from './fit-keyframes';

describe('fitKeyframes', () => {
  it('reduces a channel that stays within tolerance to one keyframe', () => {
    expect(fitKeyframes([[5], [5.4], [4.8]], 1)).toHaveLength(1);
  });

  it('fits an eased move with two keyframes', () => {
    expect(
      fitKeyframes(
        sampleRange(0, 1, 21).map((t) => [200 * t * t, -80 * t * t]),
        1,
      ),
    ).toHaveLength(2);
  });

  it('fits a turning point with a negative handle of one decimal, which dotlottie-web caches correctly', () => {
    const keyframes = fitKeyframes(
      sampleRange(0, 1, 21).map((t) => [20 * t * t - 9.3 * t]),
      1,
    );
    expect(keyframes.map(({ easing }) => easing?.[0])).toEqual([-0.3, undefined]);
  });

  it('reproduces every sample within tolerance', () => {
    fc.assert(
      fc.property(fc.array(fc.integer({ min: -20, max: 40 }), { minLength: 2, maxLength: 25 }), (steps) => {
        let position = 0;
        const values = steps.map((step) => (position += step));
        const keyframes = fitKeyframes(
          values.map((value) => [value]),
          4,
        );
        values.forEach((value, index) => {
          const from = keyframes.filter(({ sampleIndex }) => sampleIndex <= index).at(-1)!;
          const to = keyframes.find(({ sampleIndex }) => sampleIndex > index);
          const fraction = to
            ? evaluateEasing(from.easing!, (index - from.sampleIndex) / (to.sampleIndex - from.sampleIndex))
            : 0;
          expect(Math.abs(lerp(from.value[0]!, (to ?? from).value[0]!, fraction) - value)).toBeLessThan(4.001);
        });
      }),
      { seed: 1 },
    );
  });
});
