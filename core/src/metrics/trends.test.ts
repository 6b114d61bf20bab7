import { describe, expect, it } from 'vitest';
import { computeMovingAverage, hasMetricValues, listMetricPoints } from './trends';

describe('metric trends', () => {
  it('treats 0 as a value and null as missing', () => {
    const metrics = [
      { date: '2027-01-03', sleepHours: 0 },
      { date: '2027-01-02', sleepHours: null },
      { date: '2027-01-01', sleepHours: 8 },
    ];

    expect(listMetricPoints(metrics, 'sleepHours').map(({ value }) => value)).toEqual([8, 0]);
    expect(metrics.map(hasMetricValues)).toEqual([true, false, true]);
  });

  it('averages over seven calendar days, not seven entries', () => {
    const points = Object.entries({ '2027-01-01': 80, '2027-01-07': 82, '2027-01-08': 84, '2027-01-20': 79 }).map(
      ([date, value]) => ({ date, value }),
    );

    expect(computeMovingAverage(points).map(({ value }) => value)).toEqual([80, 81, 83, 79]);
  });
});
