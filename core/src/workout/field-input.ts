import { clamp } from 'es-toolkit/math';
import { MAX_DISTANCE_M, MAX_DURATION_SEC, MAX_REPS } from '../sessions/schemas';
import { convertFromMeters, convertToMeters, getDistanceUnit, type DistanceUnit } from '../units/distance';
import { parseNumberInput } from '../units/parse-number';
import { convertFromKg, convertToKg, MAX_WEIGHT_KG, type WeightUnit } from '../units/weight';
import type { DraftExercise, SetField, SetLocation } from './draft';
import { getWeightStep, type LoadingSetup } from './loadable-weight';

export type PadKey = '0' | '1' | '2' | '3' | '4' | '5' | '6' | '7' | '8' | '9' | '.' | 'backspace';

export const MAX_VALUE_BY_FIELD: Record<SetField, number> = {
  weightKg: MAX_WEIGHT_KG,
  reps: MAX_REPS,
  durationSec: MAX_DURATION_SEC,
  distanceM: MAX_DISTANCE_M,
};

const FIXED_STEPS = { reps: 1, durationSec: 5 };
const DISTANCE_STEPS: Record<DistanceUnit, number> = { m: 10, yd: 10, km: 0.1, mi: 0.1 };

/** The units in which the fields of one exercise are typed. */
export interface FieldUnits {
  unit: WeightUnit;
  distanceUnit: DistanceUnit;
}

/** Cardio, whose first field is the distance, is typed in km or miles, and a carry in metres or yards. */
export function getFieldUnits(exercise: Pick<DraftExercise, 'exerciseId' | 'fields'>, unit: WeightUnit): FieldUnits {
  const scale = exercise.fields[0] === 'distanceM' ? 'long' : 'short';
  return { unit, distanceUnit: getDistanceUnit(exercise.exerciseId, scale, unit) };
}

export function convertToDisplayedValue(value: number, field: SetField, { unit, distanceUnit }: FieldUnits): number {
  if (field === 'weightKg') return convertFromKg(value, unit);
  return field === 'distanceM' ? convertFromMeters(value, distanceUnit) : value;
}

function convertToStoredValue(value: number, field: SetField, { unit, distanceUnit }: FieldUnits): number {
  if (field === 'weightKg') return convertToKg(value, unit);
  return field === 'distanceM' ? convertToMeters(value, distanceUnit) : value;
}

export function acceptsDecimals(field: SetField): boolean {
  return field === 'weightKg' || field === 'distanceM';
}

/** Returns `text` after one key press. The decimal separator of `text` is a point, followed by at most two digits. */
export function applyPadKey(text: string, key: PadKey, field: SetField): string {
  if (key === 'backspace') return text.slice(0, -1);
  if (key === '.') return acceptsDecimals(field) && !text.includes('.') ? `${text || '0'}.` : text;
  if (/\.\d\d$/.test(text)) return text;
  return text === '0' ? key : text + key;
}

/** Reduces text from a hardware keyboard to what the pad could have typed. */
export function normalizeFieldText(input: string, field: SetField): string {
  const keys = (input.replace(',', '.').match(/[\d.]/g) ?? []) as PadKey[];
  return keys.reduce((text, key) => applyPadKey(text, key, field), '');
}

/** Converts typed `text` to the stored value, or to null when it is empty. A duration is typed as `hmmss`. */
export function parseFieldText(text: string, field: SetField, units: FieldUnits): number | null {
  const value = parseNumberInput(text, acceptsDecimals(field) ? 'decimal' : 'integer');
  if (value === null) return null;
  if (field !== 'durationSec') return convertToStoredValue(value, field, units);
  return Math.floor(value / 10_000) * 3600 + (Math.floor(value / 100) % 100) * 60 + (value % 100);
}

/** Inserts the colons into a duration typed as `hmmss`. */
export function formatTypedDuration(text: string): string {
  return text && text.padStart(3, '0').replace(/\B(?=(\d\d){1,2}$)/g, ':');
}

/** Returns the step of the pad's plus and minus keys, in the displayed unit. */
export function getFieldStep(
  field: SetField,
  value: number | null,
  exercise: DraftExercise,
  setup: LoadingSetup,
): number {
  if (field === 'distanceM') return DISTANCE_STEPS[getFieldUnits(exercise, setup.unit).distanceUnit];
  return field === 'weightKg'
    ? getWeightStep(convertFromKg(value ?? 0, setup.unit), exercise.implement, setup)
    : FIXED_STEPS[field];
}

/** Adds `offset`, in the displayed unit, to a field's stored value. An empty barbell weight starts at the bar. */
export function offsetFieldValue(
  { exercise, set }: SetLocation,
  field: SetField,
  offset: number,
  { unit, barbell }: LoadingSetup,
): number {
  const value = set[field];
  if (field === 'weightKg' && value === null && offset > 0 && exercise.implement === 'barbell')
    return convertToKg(barbell.barWeight, unit);
  const units = getFieldUnits(exercise, unit);
  const displayedValue = convertToDisplayedValue(value ?? 0, field, units) + offset;
  return clamp(convertToStoredValue(displayedValue, field, units), 0, MAX_VALUE_BY_FIELD[field]);
}
