import { countRoutineSets, estimateDurationMin } from '@ironweek/core/routines/routine-duration';
import type { RoutineFields, RoutineItem } from '@ironweek/core/routines/schemas';
import type { WeightUnit } from '@ironweek/core/units/weight';
import { formatWeekday } from '../../locales/date-formats';
import { formatTimer } from '../../locales/duration-formats';
import { i18n } from '../../locales/i18n';
import { formatNumber, formatWeight } from '../../locales/number-formats';
import { formatSetDistance } from '../../locales/set-formats';

/** `4 exercises · 14 sets · about 50 min` */
export function formatRoutineTotals(items: readonly RoutineItem[]): string {
  const exerciseCount = i18n.t('routines.exerciseCount', { count: items.length });
  if (items.length === 0) return exerciseCount;
  const setCount = i18n.t('workout.setCount', { count: countRoutineSets(items) });
  return [
    exerciseCount,
    setCount,
    i18n.t('routines.estimatedMinutes', { minutes: formatNumber(estimateDurationMin(items)) }),
  ].join(' · ');
}

/** The subtitle of a routine in a list of choices. */
export function describeRoutineChoice({ items, assignedByCoachId }: RoutineFields): string {
  const totals = formatRoutineTotals(items);
  return assignedByCoachId ? `${i18n.t('routines.fromCoach')}\n${totals}` : totals;
}

/** `4 × 6`, `3 × 8–12`, `3 × 0:45`, `1 × 5 km` or `2 sets` */
export function formatSetsAndReps(item: RoutineItem, unit: WeightUnit): string {
  const { exerciseId, targetSets, targetReps, targetRepsMax, targetDurationSec, targetDistanceM } = item;
  if (targetDistanceM) return `${targetSets} × ${formatSetDistance(exerciseId, targetDistanceM, unit)}`;
  if (targetDurationSec) return `${targetSets} × ${formatTimer(targetDurationSec)}`;
  if (targetReps === 0) return i18n.t('workout.setCount', { count: targetSets });
  return `${targetSets} × ${targetReps}${(targetRepsMax ?? 0) > targetReps ? `–${targetRepsMax}` : ''}`;
}

/** `4 × 6 · 80 kg · 3:00 rest` */
export function formatItemTargets(item: RoutineItem, unit: WeightUnit): string {
  const weight = item.targetWeightKg && formatWeight(item.targetWeightKg, unit);
  const rest = item.restSec && i18n.t('routines.rest', { duration: formatTimer(item.restSec) });
  const time = item.targetDistanceM && item.targetDurationSec && formatTimer(item.targetDurationSec);
  return [formatSetsAndReps(item, unit), time, weight, rest].filter(Boolean).join(' · ');
}

export function formatWeekdays(weekdays: readonly number[]): string {
  return weekdays.map((weekday) => formatWeekday(weekday, 'weekdayShort')).join(', ');
}
