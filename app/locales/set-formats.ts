import type { LoadType } from '@ironweek/core/exercises/taxonomy';
import { getSessionDurationSec, type BestSet, type SessionSummary } from '@ironweek/core/sessions/session-summary';
import { selectDisplayUnit } from '@ironweek/core/units/distance';
import type { WeightUnit } from '@ironweek/core/units/weight';
import type { SetField } from '@ironweek/core/workout/draft';
import { convertBestSet } from '@ironweek/core/workout/prefill';
import { compact } from 'es-toolkit/array';
import { once } from 'es-toolkit/function';
import { formatDuration, formatTimer } from './duration-formats';
import { i18n } from './i18n';
import { formatDistance, formatNumber, formatNumberInput, formatWeight, formatWeightValue } from './number-formats';
import { formatRecordValue } from './record-formats';

export interface SetExercise {
  exerciseId: string;
  loadType: LoadType;
}

export const LOAD_SIGNS: Record<LoadType, string> = {
  external: '',
  bodyweight: '+',
  assisted: '−',
  duration: '+',
  distance: '',
};

export const getDecimalSeparator = once(() => formatNumberInput(0.5).charAt(1));

/** `82.5 kg`, `6 reps` or `1:30` */
export function formatSetField(field: Exclude<SetField, 'distanceM'>, value: number, unit: WeightUnit): string {
  switch (field) {
    case 'weightKg':
      return formatWeight(value, unit);
    case 'reps':
      return formatRecordValue('max_reps', value, unit);
    case 'durationSec':
      return formatTimer(value);
  }
}

/** `40 yd` or `3.1 mi` */
export function formatSetDistance(exerciseId: string, distanceM: number, unit: WeightUnit): string {
  return formatDistance(distanceM, selectDisplayUnit(exerciseId, distanceM, unit));
}

/** `82.5 kg × 6`, `+10 kg × 8`, `12 reps`, `1:30` or `24 kg × 40 m`. The `compact` style omits the weight unit. */
export function formatSet(
  set: Partial<Record<SetField, number | null>>,
  { exerciseId, loadType }: SetExercise,
  unit: WeightUnit,
  style: 'full' | 'compact' = 'full',
): string {
  const reps = set.reps ?? 0;
  const measures = compact([
    set.distanceM && formatSetDistance(exerciseId, set.distanceM, unit),
    set.durationSec && formatTimer(set.durationSec),
  ]).join(' · ');
  const isMeasured = measures !== '' && (reps === 0 || loadType === 'duration' || loadType === 'distance');
  if (!set.weightKg) return isMeasured ? measures : formatSetField('reps', reps, unit);
  const weight = (style === 'full' ? formatWeight : formatWeightValue)(set.weightKg, unit);
  return `${LOAD_SIGNS[loadType]}${weight} × ${isMeasured ? measures : formatNumber(reps)}`;
}

export function formatBestSet(bestSet: BestSet, exercise: SetExercise, unit: WeightUnit): string {
  return formatSet(convertBestSet(bestSet, exercise.loadType), exercise, unit);
}

/** `52 min · 14 sets · 4,705 kg` */
export function formatWorkoutTotals(
  { durationSec, setCount, volumeKg }: { durationSec: number | null; setCount: number; volumeKg: number },
  unit: WeightUnit,
): string {
  return compact([
    durationSec && formatDuration(durationSec),
    i18n.t('workout.setCount', { count: setCount }),
    volumeKg && formatWeight(volumeKg, unit, 0),
  ]).join(' · ');
}

export function formatSessionTotals(
  summary: Pick<SessionSummary, 'startedAt' | 'endedAt' | 'setCount' | 'volumeKg'>,
  unit: WeightUnit,
): string {
  return formatWorkoutTotals({ ...summary, durationSec: getSessionDurationSec(summary) }, unit);
}
