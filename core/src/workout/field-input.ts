import { clamp } from 'es-toolkit/math';
import type { Equipment } from '../exercises/taxonomy';
import { MAX_DISTANCE_M, MAX_DURATION_SEC, MAX_REPS } from '../sessions/schemas';
import { parseNumberInput } from '../units/parse-number';
import { convertFromKg, convertToKg, MAX_WEIGHT_KG, type WeightUnit } from '../units/weight';
import type { SetField, SetLocation } from './draft';
import { getWeightStep, type LoadingSetup } from './loadable-weight';

export type PadKey = '0' | '1' | '2' | '3' | '4' | '5' | '6' | '7' | '8' | '9' | '.' | 'backspace';

export const MAX_VALUE_BY_FIELD: Record<SetField, number> = {
  weightKg: MAX_WEIGHT_KG,
  reps: MAX_REPS,
  durationSec: MAX_DURATION_SEC,
  distanceM: MAX_DISTANCE_M,
};

const FIXED_STEPS = { reps: 1, durationSec: 5, distanceM: 10 };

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
export function parseFieldText(text: string, field: SetField, unit: WeightUnit): number | null {
  const value = parseNumberInput(text, acceptsDecimals(field) ? 'decimal' : 'integer');
  if (value === null) return null;
  if (field === 'weightKg') return convertToKg(value, unit);
  if (field !== 'durationSec') return value;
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
  implement: Equipment | null,
  setup: LoadingSetup,
): number {
  return field === 'weightKg'
    ? getWeightStep(convertFromKg(value ?? 0, setup.unit), implement, setup)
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
  if (field !== 'weightKg') return clamp((value ?? 0) + offset, 0, MAX_VALUE_BY_FIELD[field]);
  if (value === null && offset > 0 && exercise.implement === 'barbell') return convertToKg(barbell.barWeight, unit);
  return clamp(convertToKg(convertFromKg(value ?? 0, unit) + offset, unit), 0, MAX_WEIGHT_KG);
}
