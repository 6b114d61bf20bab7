import type { LoadType } from '@ironweek/core/exercises/taxonomy';
import type { Measure } from '@ironweek/core/progress/exercise-measures';
import type { SessionTotals } from '@ironweek/core/progress/session-totals';
import { getRecordAmount } from '@ironweek/core/records/record-set';
import type { PersonalRecord } from '@ironweek/core/records/schemas';
import { convertFromMeters, convertToMeters, type DistanceUnit } from '@ironweek/core/units/distance';
import { convertFromKg, convertToKg, type WeightUnit } from '@ironweek/core/units/weight';
import { identity } from 'es-toolkit/function';
import { formatDuration } from '../../locales/duration-formats';
import { i18n } from '../../locales/i18n';
import { formatNumber, formatWeightValue } from '../../locales/number-formats';
import { formatRecordParts, type ValueParts } from '../../locales/record-formats';
import { formatBestSet } from '../../locales/set-formats';

/** `1,204 workouts` or `1 record` */
export function formatCount(noun: 'workout' | 'record', count: number): string {
  return i18n.t(`progress.${noun}Count`, { count, value: formatNumber(count) });
}

/** A total of sessions, or of one exercise's sets. */
export type TotalField = keyof SessionTotals | 'reps' | 'holdSec' | 'distanceM';

export function formatTotalParts(
  field: TotalField,
  value: number,
  unit: WeightUnit,
  distanceUnit?: DistanceUnit,
): ValueParts {
  switch (field) {
    case 'volumeKg':
      return { value: formatWeightValue(value, unit, 0), unit: i18n.t(`taxonomy.weightUnit.${unit}`) };
    case 'durationSec':
      return { value: value > 0 ? formatDuration(value) : formatNumber(0) };
    case 'reps':
      return formatMeasureParts('max_reps', value, unit);
    case 'holdSec':
      return formatMeasureParts('max_duration', value, unit);
    case 'distanceM':
      return formatMeasureParts('max_distance', value, unit, distanceUnit);
    case 'sessionCount':
    case 'setCount':
      return { value: formatNumber(value, 1) };
  }
}

/** The set that achieved `record`: `82.5 kg × 6`. */
export function formatRecordSet(record: PersonalRecord, loadType: LoadType, unit: WeightUnit): string {
  return formatBestSet([record.weightKg, getRecordAmount(record)], { exerciseId: record.exerciseId, loadType }, unit);
}

export function formatMeasureName(measure: Measure): string {
  return i18n.t(measure === 'max_distance' ? 'progress.exercise.maxDistance' : `workout.records.kind.${measure}`);
}

export function formatMeasureParts(
  measure: Measure,
  value: number,
  unit: WeightUnit,
  distanceUnit: DistanceUnit = 'm',
): ValueParts {
  return measure === 'max_distance'
    ? {
        value: formatNumber(convertFromMeters(value, distanceUnit)),
        unit: i18n.t(`workout.distanceUnit.${distanceUnit}`),
      }
    : formatRecordParts(measure, value, unit);
}

/** Converts between a stored value and the number on a chart's axis. */
interface AxisUnit {
  convertToAxis: (storedValue: number) => number;
  convertFromAxis: (axisValue: number) => number;
}

const SECONDS_PER_HOUR = 3600;

export function getAxisUnit(
  quantity: Measure | TotalField,
  unit: WeightUnit,
  distanceUnit: DistanceUnit = 'm',
): AxisUnit {
  switch (quantity) {
    case 'distanceM':
    case 'max_distance':
      return {
        convertToAxis: (distanceM) => convertFromMeters(distanceM, distanceUnit),
        convertFromAxis: (distance) => convertToMeters(distance, distanceUnit),
      };
    case 'volumeKg':
    case 'est_1rm':
    case 'max_weight':
    case 'min_assistance':
      return { convertToAxis: (kg) => convertFromKg(kg, unit), convertFromAxis: (weight) => convertToKg(weight, unit) };
    case 'durationSec':
      return {
        convertToAxis: (seconds) => seconds / SECONDS_PER_HOUR,
        convertFromAxis: (hours) => hours * SECONDS_PER_HOUR,
      };
    case 'holdSec':
      return { convertToAxis: (seconds) => seconds / 60, convertFromAxis: (minutes) => Math.round(minutes * 60) };
    default:
      return { convertToAxis: identity, convertFromAxis: identity };
  }
}
