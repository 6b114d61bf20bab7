import { addDays, countDaysBetween, type LocalDate } from '@ironweek/core/dates/local-date';
import { scaleLinear } from 'd3-scale';
import { chunk, maxBy, minBy, uniq } from 'es-toolkit/array';
import { range } from 'es-toolkit/math';

const FINE_TICK_COUNT = 8;

export interface ChartPoint {
  date: LocalDate;
  /** In the displayed unit, so that the axis gets round numbers. */
  value: number;
  /** A line chart draws a marker in the record colour here; a bar chart highlights the bar. */
  isHighlighted?: boolean;
}

export interface PlottedPoint extends ChartPoint {
  x: number;
  y: number;
}

export function getValueExtent(points: readonly Pick<ChartPoint, 'value'>[]): [number, number] {
  return [minBy(points, (point) => point.value)?.value ?? 0, maxBy(points, (point) => point.value)?.value ?? 0];
}

/** Returns a value scale from `bottom` to `top` that includes `extent`, and the values of its grid lines. */
export function createValueAxis(
  [minimum, maximum]: [number, number],
  { top, bottom }: { top: number; bottom: number },
) {
  const tickCount = bottom - top > 100 ? 3 : 2;
  // Rounding an axis that starts at zero up to a grid line could leave half of the plot empty.
  const scale = scaleLinear([minimum, maximum], [bottom, top]).nice(minimum === 0 ? FINE_TICK_COUNT : tickCount);
  const ticks = scale.ticks(tickCount);
  // A count must not get a grid line at 0.5.
  const integerTicks = ticks.filter(Number.isInteger);
  return { scale, ticks: integerTicks.length > 1 ? integerTicks : ticks };
}

/** Widens `extent` so that a line stays clear of the plot's edges, also when all its values are equal. */
export function padExtent([minimum, maximum]: [number, number]): [number, number] {
  const padding = maximum > minimum ? (maximum - minimum) * 0.05 : Math.max(1, Math.abs(maximum) * 0.05);
  return [minimum >= 0 ? Math.max(0, minimum - padding) : minimum - padding, maximum + padding];
}

/** Reduces `points` to at most `maxCount` plus both ends, keeping the lowest and highest point of each bucket. */
export function downsamplePoints<Point extends ChartPoint>(
  points: readonly Point[],
  maxCount: number,
): readonly Point[] {
  if (points.length <= maxCount) return points;
  const buckets = chunk(points, Math.ceil(points.length / Math.max(1, Math.floor(maxCount / 2))));
  const extremes = buckets.flatMap((bucket) => [
    minBy(bucket, (point) => point.value),
    maxBy(bucket, (point) => point.value),
  ]);
  const keptPoints = new Set([points[0], ...extremes, points.at(-1)]);
  return points.filter((point) => keptPoints.has(point));
}

/** Returns the latest of `points` and each earlier one that is at least `minDistance` from the next one kept. */
export function removeOverlappingPoints(points: readonly PlottedPoint[], minDistance: number): PlottedPoint[] {
  return points.reduceRight<PlottedPoint[]>((keptPoints, point) => {
    const [nextPoint] = keptPoints;
    return nextPoint && Math.hypot(nextPoint.x - point.x, nextPoint.y - point.y) < minDistance
      ? keptPoints
      : [point, ...keptPoints];
  }, []);
}

/** Returns up to `count` distinct integers spread evenly from 0 to `lastIndex`. */
export function spreadIndexes(lastIndex: number, count: number): number[] {
  return uniq(range(count).map((index) => Math.round((index * lastIndex) / (count - 1))));
}

/** Returns up to `count` distinct dates spread evenly from `startDate` to `endDate`. */
export function spreadDates(startDate: LocalDate, endDate: LocalDate, count: number): LocalDate[] {
  return spreadIndexes(countDaysBetween(startDate, endDate), count).map((dayCount) => addDays(startDate, dayCount));
}
