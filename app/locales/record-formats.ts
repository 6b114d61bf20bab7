import { computeImprovement } from '@ironweek/core/records/exercise-bests';
import type { PersonalRecord, RecordKind } from '@ironweek/core/records/schemas';
import type { WeightUnit } from '@ironweek/core/units/weight';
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

export function formatRecordParts(kind: RecordKind, value: number, unit: WeightUnit): ValueParts {
  if (kind === 'max_duration') return { value: formatTimer(value) };
  if (kind === 'max_reps') return { value: formatNumber(value, 0), unit: i18n.t('workout.repUnit', { count: value }) };
  return {
    value: formatWeightValue(value, unit, kind === 'est_1rm' ? 1 : 2),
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

/** `+3 kg`, or `−5 kg` of assistance. Returns null for a first record. */
export function formatRecordGain(
  { kind, value, previousValue }: Pick<PersonalRecord, 'kind' | 'value' | 'previousValue'>,
  unit: WeightUnit,
): ValueParts | null {
  if (previousValue === null) return null;
  const parts = formatRecordParts(kind, computeImprovement(kind, value, previousValue), unit);
  return { ...parts, value: `${value < previousValue ? '−' : '+'}${parts.value}` };
}

/** `6 reps at 80 kg beats your best` */
export function formatRecordWithinReach({ kind, value, reps, weightKg }: PersonalRecord, unit: WeightUnit): string {
  const amount = kind === 'max_duration' ? formatTimer(value) : formatRecordValue('max_reps', reps, unit);
  return weightKg > 0
    ? i18n.t('workout.records.reachWithLoad', { amount, weight: formatWeight(weightKg, unit) })
    : i18n.t('workout.records.reach', { amount });
}
