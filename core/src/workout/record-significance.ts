import { sortBy } from 'es-toolkit/array';
import { computeImprovement, WEIGHT_TOLERANCE_KG } from '../records/exercise-bests';
import type { CurrentRecords } from '../records/personal-records';
import type { PersonalRecord, RecordKind } from '../records/schemas';

/** `first` has no earlier best. `lighter_load` is a repetition record at an easier load than the previous one. */
export type RecordSignificance = 'major' | 'lighter_load' | 'first';

export interface RankedRecord extends PersonalRecord {
  significance: RecordSignificance;
  previousDate: string | null;
}

const SIGNIFICANCE_ORDER: RecordSignificance[] = ['major', 'lighter_load', 'first'];
export const IMPROVED_KIND_ORDER: RecordKind[] = [
  'est_1rm',
  'max_weight',
  'min_assistance',
  'max_reps',
  'max_duration',
];
/** Ranks measured values above estimates, for records without a previous value. */
export const MEASURED_KIND_ORDER: RecordKind[] = [
  'max_weight',
  'min_assistance',
  'max_duration',
  'est_1rm',
  'max_reps',
];

function classifyRecord(record: PersonalRecord, priorRecords: CurrentRecords): RankedRecord {
  const exerciseRecords = priorRecords.get(record.exerciseId);
  const previous = exerciseRecords?.[record.kind];
  if (!previous) return { ...record, significance: 'first', previousDate: null };
  const loadKind = exerciseRecords.min_assistance ? 'min_assistance' : 'max_weight';
  const isLighter =
    record.kind === 'max_reps' &&
    computeImprovement(loadKind, record.weightKg, previous.weightKg) < -WEIGHT_TOLERANCE_KG;
  return { ...record, significance: isLighter ? 'lighter_load' : 'major', previousDate: previous.date };
}

/** Orders the `records` of one session by significance, then kind, then gain. `priorRecords` precede that session. */
export function rankRecords(records: readonly PersonalRecord[], priorRecords: CurrentRecords): RankedRecord[] {
  return sortBy(
    records.map((record) => classifyRecord(record, priorRecords)),
    [
      ({ significance }) => SIGNIFICANCE_ORDER.indexOf(significance),
      ({ significance, kind }) => (significance === 'first' ? MEASURED_KIND_ORDER : IMPROVED_KIND_ORDER).indexOf(kind),
      ({ kind, value, previousValue }) => -computeImprovement(kind, value, previousValue ?? 0),
    ],
  );
}
