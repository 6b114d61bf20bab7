import { roundToDecimals } from '@ironweek/core/common/math';
import { isWeightKind } from '@ironweek/core/records/exercise-bests';
import type { PersonalRecord, RecordKind } from '@ironweek/core/records/schemas';
import { convertFromKg, type WeightUnit } from '@ironweek/core/units/weight';
import { formatTimer } from './duration-formats';
import { i18n } from './i18n';
import { formatNumber, formatWeight, formatWeightValue } from './number-formats';

/** The `value` and `unit` props of a `Stat`. */
export interface ValueParts {
  value: string;
  unit?: string;
}

export function joinValueParts({ value, unit }: ValueParts): string {
  return unit ? `${value} ${unit}` : value;
}

/** Replaces spaces with no-break spaces, so that a list of values wraps between its items only. */
export function preventLineBreaks(text: string): string {
  return text.replace(/ /g, '\u00a0');
}

function getDecimalCount(kind: RecordKind): number {
  return kind === 'est_1rm' ? 1 : 2;
}

export function formatRecordParts(kind: RecordKind, value: number, unit: WeightUnit): ValueParts {
  if (kind === 'max_duration') return { value: formatTimer(value) };
  if (kind === 'max_reps') return { value: formatNumber(value, 0), unit: i18n.t('workout.repUnit', { count: value }) };
  return {
    value: formatWeightValue(value, unit, getDecimalCount(kind)),
    unit: i18n.t(`taxonomy.weightUnit.${unit}`),
  };
}

/** `102 kg`, `12 reps` or `1:30` */
export function formatRecordValue(kind: RecordKind, value: number, unit: WeightUnit): string {
  return joinValueParts(formatRecordParts(kind, value, unit));
}

/** `Est. 1RM 102 kg` or `12 reps` */
export function formatRecordWithKind(
  { kind, value }: Pick<PersonalRecord, 'kind' | 'value'>,
  unit: WeightUnit,
): string {
  const valueText = formatRecordValue(kind, value, unit);
  return kind === 'max_reps' ? valueText : `${i18n.t(`workout.records.shortKind.${kind}`)} ${valueText}`;
}

/** Subtracts the values as they are displayed, so that a previous best and its gain add up to the record. */
export function formatRecordDifference(
  kind: RecordKind,
  value: number,
  previousValue: number,
  unit: WeightUnit,
): ValueParts {
  const exactDifference = Math.abs(value - previousValue);
  const parts = formatRecordParts(kind, exactDifference, unit);
  if (!isWeightKind(kind)) return parts;
  const roundWeight = (weightKg: number) => roundToDecimals(convertFromKg(weightKg, unit), getDecimalCount(kind));
  const difference = Math.abs(roundWeight(value) - roundWeight(previousValue)) || convertFromKg(exactDifference, unit);
  return { ...parts, value: formatNumber(difference) };
}

/** `+3 kg`, or `−5 kg` of assistance. Returns null for a first record. */
export function formatRecordGain(
  { kind, value, previousValue }: Pick<PersonalRecord, 'kind' | 'value' | 'previousValue'>,
  unit: WeightUnit,
): ValueParts | null {
  if (previousValue === null) return null;
  const parts = formatRecordDifference(kind, value, previousValue, unit);
  return { ...parts, value: `${value < previousValue ? '−' : '+'}${parts.value}` };
}

/** `6 reps at 80 kg beats your best` */
export function formatRecordWithinReach({ kind, value, reps, weightKg }: PersonalRecord, unit: WeightUnit): string {
  const amount = kind === 'max_duration' ? formatTimer(value) : formatRecordValue('max_reps', reps, unit);
  return weightKg > 0
    ? i18n.t('workout.records.reachWithLoad', { amount, weight: formatWeight(weightKg, unit) })
    : i18n.t('workout.records.reach', { amount });
}
