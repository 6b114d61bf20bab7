import { type NumberKind, parseNumberInput } from '@ironweek/core/units/parse-number';

const MAX_NUMBER_LENGTH = 40;
const EXPONENT_NOTATION = /^\d+([.,]\d+)?e[+-]?\d+$/i;
const CLOCK_DURATION = /^(?:(\d+):)?(\d+):([0-5]\d)$/;
const WORDED_DURATION = /^(?:(\d+)(?:h|hr|std|小时))?(?:(\d+)(?:m|min|分钟))?(?:(\d+)(?:s|sec|sek|秒))?$/i;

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

/** Parses `4543`, `0:09:21`, `1h 13m` or `1小时13分钟` to whole seconds. Returns 0 for an empty cell. */
export function parseDurationSec(text: string): number | null {
  const plainSec = parseNumberCell(text, 'integer') ?? parseNumberCell(text, 'decimal');
  if (plainSec !== null) return Math.round(plainSec);
  const match = CLOCK_DURATION.exec(text) ?? WORDED_DURATION.exec(text.replace(/\s|\.(?!\d)/g, ''));
  if (!match) return null;
  const [, hours = 0, minutes = 0, seconds = 0] = match;
  return Number(hours) * 3600 + Number(minutes) * 60 + Number(seconds);
}
