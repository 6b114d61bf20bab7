import type { MetricField } from '@ironweek/core/metrics/schemas';
import { convertFromKg, type WeightUnit } from '@ironweek/core/units/weight';
import { i18n } from '../../locales/i18n';
import { formatNumber } from '../../locales/number-formats';

/** Converts a stored value of `field` to the unit that the user sees. */
export function convertMetricValue(field: MetricField, value: number, weightUnit: WeightUnit): number {
  return field === 'weightKg' ? convertFromKg(value, weightUnit) : value;
}

export function getMetricUnitLabel(field: MetricField, weightUnit: WeightUnit): string {
  return field === 'weightKg' ? i18n.t(`taxonomy.weightUnit.${weightUnit}`) : i18n.t(`metrics.unit.${field}`);
}

/** Formats a stored value: `82.4 kg`, `7.5 h`, `4 of 5` or `58 bpm`. */
export function formatMetric(field: MetricField, value: number, weightUnit: WeightUnit): string {
  return `${formatNumber(convertMetricValue(field, value, weightUnit), 1)} ${getMetricUnitLabel(field, weightUnit)}`;
}
