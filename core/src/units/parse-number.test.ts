import { expect, test } from 'vitest';
import { parseNumberInput } from './parse-number';

test.each([
  ['65,5', 'decimal', 65.5],
  ['65.5', 'decimal', 65.5],
  [' 65.5 ', 'decimal', 65.5],
  ['93,', 'decimal', 93],
  ['.5', 'decimal', 0.5],
  ['1,250.5', 'decimal', 1250.5],
  ['1.250,5', 'decimal', 1250.5],
  ['1,000', 'integer', 1000],
  ['1.000', 'integer', 1000],
  ['1 000', 'integer', 1000],
  ['1,000', 'groupedDecimal', 1000],
  ['1.250', 'groupedDecimal', 1250],
  ['12,5', 'groupedDecimal', 12.5],
  ['0.125', 'groupedDecimal', 0.125],
  ['1.125', 'decimal', 1.125],
  ['250', 'integer', 250],
  ['2.5', 'integer', null],
  ['', 'decimal', null],
  ['6 5', 'decimal', null],
  ['1e3', 'decimal', null],
  ['-5', 'decimal', null],
  ['1.2.3', 'decimal', null],
] as const)('parses %j in a %s field as %s', (text, kind, expectedValue) => {
  expect(parseNumberInput(text, kind)).toBe(expectedValue);
});
