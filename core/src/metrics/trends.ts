import { sortBy } from 'es-toolkit/array';
import { meanBy } from 'es-toolkit/math';
import { getDayNumber } from '../dates/day-number';
import type { LocalDate } from '../dates/local-date';
import { METRIC_FIELDS, type MetricField, type MetricValues } from './schemas';

export const AVERAGE_DAY_COUNT = 7;

export type DatedMetricValues = MetricValues & { date: LocalDate };

export interface MetricPoint {
  date: LocalDate;
  value: number;
}

export function hasMetricValues(values: MetricValues): boolean {
  return METRIC_FIELDS.some((field) => values[field] != null);
}

/** Lists the days that have a value for `field`, oldest first. */
export function listMetricPoints(metrics: readonly DatedMetricValues[], field: MetricField): MetricPoint[] {
  const points = metrics.flatMap(({ date, [field]: value }) => (value == null ? [] : [{ date, value }]));
  return sortBy(points, ['date']);
}

/** Averages each of `points` (oldest first, one per date) with those of the six calendar days before it. */
export function computeMovingAverage(points: readonly MetricPoint[]): MetricPoint[] {
  return points.map(({ date }, index) => {
    const windowPoints = points
      .slice(Math.max(0, index + 1 - AVERAGE_DAY_COUNT), index + 1)
      .filter((point) => getDayNumber(date) - getDayNumber(point.date) < AVERAGE_DAY_COUNT);
    return { date, value: meanBy(windowPoints, (point) => point.value) };
  });
}
