import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { evaluateTrack } from './track';

describe('evaluateTrack', () => {
  it('passes through evenly spaced and keyed keyframes', () => {
    expect([0, 0.5, 1].map((progress) => evaluateTrack([2, 10, 4], progress))).toEqual([2, 10, 4]);
    expect(evaluateTrack({ 0: 0, 0.2: 7, 1: 9 }, 0.2)).toBe(7);
  });

  it('interpolates two keyframes linearly', () => {
    expect(evaluateTrack([10, 20], 0.3)).toBeCloseTo(13);
  });

  it('holds a value between equal keyframes and outside the keyed range', () => {
    expect(evaluateTrack([0, 50, 50], 0.8)).toBe(50);
    expect([0, 1].map((progress) => evaluateTrack({ 0.4: 3, 0.6: 8 }, progress))).toEqual([3, 8]);
  });

  it('has equal slopes at both ends of a periodic track', () => {
    const evaluatePeriodicTrack = (progress: number) => evaluateTrack([0, 10, -30, 0], progress, true);
    expect(evaluatePeriodicTrack(1e-5) / 1e-5).toBeCloseTo(-evaluatePeriodicTrack(1 - 1e-5) / 1e-5, 1);
  });

  it('never overshoots its keyframes', () => {
    const keyframes = fc.array(fc.integer({ min: -180, max: 180 }), { minLength: 1, maxLength: 8 });
    fc.assert(
      fc.property(keyframes, fc.nat(100), fc.boolean(), (values, percent, isPeriodic) => {
        const value = evaluateTrack(values, percent / 100, isPeriodic);
        expect(value).toBeGreaterThan(Math.min(...values) - 1e-9);
        expect(value).toBeLessThan(Math.max(...values) + 1e-9);
      }),
      { seed: 1, numRuns: 500 },
    );
  });
});
