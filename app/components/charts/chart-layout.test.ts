import { addDays } from '@ironweek/core/dates/local-date';
import { downsamplePoints } from './chart-data';
import { layOutBarChart, layOutLineChart } from './chart-layout';
import { describeChart } from './chart-text';

const OPTIONS = { width: 326, height: 164, target: undefined };
const buildPoints = (values: number[]) => values.map((value, index) => ({ date: addDays('2020-01-01', index), value }));

describe.each([[[70]], [[0]], [[80, 80, 80]], [[90, 89.5, 102]]])('the values %j', (values) => {
  it.each([
    ['line', layOutLineChart(buildPoints(values), [], OPTIONS)!],
    ['bar', layOutBarChart(buildPoints(values), OPTIONS)!],
  ])('fit inside a %s chart with at least two grid lines', (_name, { points, valueTicks, plotWidth, plotBottom }) => {
    expect(points.filter(({ x, y }) => x > 0 && x < plotWidth && y > 0 && y <= plotBottom)).toHaveLength(values.length);
    expect(valueTicks.length).toBeGreaterThanOrEqual(2);
  });
});

it('includes a target above every bar in the plot', () => {
  expect(layOutBarChart(buildPoints([10, 20]), { ...OPTIONS, target: 2500 })!.targetY).toBeGreaterThan(0);
});

it('keeps both ends and the extremes of 5,000 points', () => {
  const points = buildPoints(Array.from({ length: 5000 }, (_, index) => ({ 1234: 300, 4321: 1 })[index] ?? 100));
  const sampledPoints = downsamplePoints(points, 300);
  expect(sampledPoints.length).toBeLessThanOrEqual(302);
  expect(sampledPoints).toEqual(expect.arrayContaining([0, 1234, 4321, 4999].map((index) => points[index])));
});

it('describes a chart in words', () => {
  expect(describeChart('Estimated 1RM', buildPoints([90, 85, 102]), (value) => `${value} kg`)).toBe(
    'Estimated 1RM: from 90 kg on Jan 1, 2020 to 102 kg on Jan 3, 2020. Lowest 85 kg, highest 102 kg.',
  );
});

it('draws no grid line between the counts of a flat line', () => {
  const { valueTicks } = layOutLineChart(buildPoints([10, 10]), [], OPTIONS)!;
  expect(valueTicks.map(({ value }) => value)).toEqual([9, 10, 11]);
});
