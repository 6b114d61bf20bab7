import { convertFromMeters, type DistanceUnit } from '@ironweek/core/units/distance';
import { convertFromKg, type WeightUnit } from '@ironweek/core/units/weight';
import { memoize } from 'es-toolkit/function';
import { getDeviceLocale } from './device-locale';
import { i18n } from './i18n';

const getNumberFormat = memoize(
  (maximumFractionDigits: number) => new Intl.NumberFormat(getDeviceLocale(), { maximumFractionDigits }),
);

/** `1,925.5` */
export function formatNumber(value: number, maxDecimalCount = 2): string {
  return getNumberFormat(maxDecimalCount).format(value);
}

/** `+2.5`, `−1` or `0` */
export function formatSignedNumber(value: number, maxDecimalCount = 2): string {
  const magnitude = formatNumber(Math.abs(value), maxDecimalCount);
  if (magnitude === formatNumber(0)) return magnitude;
  return `${value > 0 ? '+' : '−'}${magnitude}`;
}

/** The editable text of `value`: ASCII digits, no grouping, and the locale's decimal separator. */
export function formatNumberInput(value: number): string {
  return formatNumber(1.5).includes(',') ? String(value).replace('.', ',') : String(value);
}

/** `82.5`, converted to `unit`. */
export function formatWeightValue(weightKg: number, unit: WeightUnit, maxDecimalCount = 2): string {
  return formatNumber(convertFromKg(weightKg, unit), maxDecimalCount);
}

/** `82.5 kg`, converted to `unit`. */
export function formatWeight(weightKg: number, unit: WeightUnit, maxDecimalCount = 2): string {
  return `${formatWeightValue(weightKg, unit, maxDecimalCount)} ${i18n.t(`taxonomy.weightUnit.${unit}`)}`;
}

/** `+2.5 kg`, converted to `unit`. */
export function formatWeightChange(changeKg: number, unit: WeightUnit, maxDecimalCount = 2): string {
  return `${formatSignedNumber(convertFromKg(changeKg, unit), maxDecimalCount)} ${i18n.t(`taxonomy.weightUnit.${unit}`)}`;
}

/** `3.1 mi`, converted to `unit`. */
export function formatDistance(distanceM: number, unit: DistanceUnit): string {
  return `${formatNumber(convertFromMeters(distanceM, unit))} ${i18n.t(`workout.distanceUnit.${unit}`)}`;
}
