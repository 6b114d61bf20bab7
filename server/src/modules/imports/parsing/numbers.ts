import { type NumberKind, parseNumberInput } from '@ironweek/core/units/parse-number';

const MAX_NUMBER_LENGTH = 40;
const EXPONENT_NOTATION = /^\d+([.,]\d+)?e[+-]?\d+$/i;
const CLOCK_DURATION = /^(?:(\d+):)?(\d+):([0-5]\d)$/;
const DURATION_UNITS = ['h|hrs?|hours?|std|小时', 'm|mins?|minutes?|分钟', 's|secs?|seconds?|sek|秒'];
const WORDED_DURATION = new RegExp(
  `^${DURATION_UNITS.map((unit) => `(?:(\\d+(?:\\.\\d+)?)(?:${unit}))?`).join('')}$`,
  'i',
);
const NUMBER_WITH_UNIT = /^(.*\d)\s*(\p{L}+)\.?$/u;

/** Splits a cell such as `60 kg`. Without a suffix that `findUnit` knows, `numberText` is the whole `text`. */
export function splitUnitSuffix<Unit>(
  text: string,
  findUnit: (label: string) => Unit | undefined,
): { numberText: string; unit?: Unit } {
  if (text.length > MAX_NUMBER_LENGTH) return { numberText: text };
  const [, numberText, label] = NUMBER_WITH_UNIT.exec(text) ?? [];
  const unit = label ? findUnit(label) : undefined;
  return numberText && unit ? { numberText, unit } : { numberText: text };
}

/** Returns 0 for an empty cell, and null for anything but a non-negative number of `kind`. */
export function parseNumberCell(text: string, kind: NumberKind): number | null {
  if (text.length > MAX_NUMBER_LENGTH) return null;
  if (/^\d*(\.0)?$/.test(text)) return Number(text);
  if (!EXPONENT_NOTATION.test(text)) return parseNumberInput(text.normalize('NFKC'), kind);
  const value = Number(text.replace(',', '.'));
  return kind === 'decimal' || Number.isInteger(value) ? value : null;
}

/** Whether the comma in `text` could be a decimal or a thousands separator, with both values at most `maxValue`. */
export function isAmbiguousNumber(text: string, maxValue: number): boolean {
  return /^[1-9]\d{0,2},\d{3}$/.test(text) && Number(text.replace(',', '')) <= maxValue;
}

/** Parses `4543`, `0:09:21`, `1h 13m`, `1.5 mins` or `1小时13分钟` to whole seconds. Returns 0 for an empty cell. */
export function parseDurationSec(text: string): number | null {
  const plainSec = parseNumberCell(text, 'integer') ?? parseNumberCell(text, 'decimal');
  if (plainSec !== null) return Math.round(plainSec);
  const match = CLOCK_DURATION.exec(text) ?? WORDED_DURATION.exec(text.replace(/\s|\.(?!\d)/g, ''));
  if (!match) return null;
  const [, hours = 0, minutes = 0, seconds = 0] = match;
  return Math.round(Number(hours) * 3600 + Number(minutes) * 60 + Number(seconds));
}
