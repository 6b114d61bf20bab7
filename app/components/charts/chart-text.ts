import { countDaysBetween, type LocalDate } from '@ironweek/core/dates/local-date';
import { formatDate } from '../../locales/date-formats';
import { i18n } from '../../locales/i18n';
import { formatNumber } from '../../locales/number-formats';
import { type ChartPoint, getValueExtent } from './chart-data';

/** `95` or `2.5k` */
export function formatAxisNumber(value: number): string {
  return Math.abs(value) >= 1000 && value % 100 === 0
    ? i18n.t('common.chart.thousands', { value: formatNumber(value / 1000) })
    : formatNumber(value);
}

/** Returns the axis formatter for dates from `startDate` to `endDate`: days, or months when they span a year. */
export function createAxisDateFormatter(startDate: LocalDate, endDate: LocalDate): (date: LocalDate) => string {
  const style = countDaysBetween(startDate, endDate) > 330 ? 'monthShort' : 'short';
  return (date) => formatDate(date, style);
}

/** Returns the text alternative of a chart. */
export function describeChart(
  label: string,
  points: readonly ChartPoint[],
  formatValue: (value: number) => string,
): string {
  const [firstPoint] = points;
  const lastPoint = points.at(-1);
  if (!firstPoint || !lastPoint) return label;
  const describePoint = ({ value, date }: ChartPoint) =>
    i18n.t('common.chart.point', { value: formatValue(value), date: formatDate(date, 'withYear') });
  if (points.length === 1) return i18n.t('common.chart.singlePoint', { label, point: describePoint(firstPoint) });
  const [minimum, maximum] = getValueExtent(points);
  return i18n.t('common.chart.summary', {
    label,
    first: describePoint(firstPoint),
    last: describePoint(lastPoint),
    minimum: formatValue(minimum),
    maximum: formatValue(maximum),
  });
}
