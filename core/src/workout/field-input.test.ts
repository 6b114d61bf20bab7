import { buildLoadingSetup, buildRoutineDraft } from '@ironweek/test/fixtures/workout-drafts';
import { describe, expect, it } from 'vitest';
import { convertToKg } from '../units/weight';
import { formatTypedDuration, normalizeFieldText, offsetFieldValue, parseFieldText } from './field-input';
import { findNextSet } from './set-sequence';

describe('number pad input', () => {
  it.each([
    ['93.', 'weightKg', '93.', 93],
    [' 65,5 ', 'weightKg', '65.5', 65.5],
    ['.5', 'weightKg', '0.5', 0.5],
    ['61..259', 'weightKg', '61.25', 61.25],
    ['008.', 'reps', '8', 8],
    ['130', 'durationSec', '130', 90],
    ['90', 'durationSec', '90', 90],
    ['10205', 'durationSec', '10205', 3725],
    ['', 'reps', '', null],
  ] as const)('reads the keys "%s" in %s as "%s"', (keys, field, expectedText, expectedValue) => {
    const text = normalizeFieldText(keys, field);
    expect([text, parseFieldText(text, field, 'kg')]).toEqual([expectedText, expectedValue]);
  });

  it('shows a typed duration with colons', () => {
    expect(['', '5', '130', '1230', '10205'].map(formatTypedDuration)).toEqual([
      '',
      '0:05',
      '1:30',
      '12:30',
      '1:02:05',
    ]);
  });

  it.each([
    ['kg', null, 2.5, 20],
    ['kg', 1, -2.5, 0],
    ['kg', 999, 2.5, 1000],
    ['lb', 225, 5, 230],
  ] as const)('steps a barbell in %s from %s by %d to %d', (unit, weight, offset, expectedWeight) => {
    const location = findNextSet(buildRoutineDraft([{ targetWeightKg: weight && convertToKg(weight, unit) }]))!;
    expect(offsetFieldValue(location, 'weightKg', offset, buildLoadingSetup(unit))).toBe(
      convertToKg(expectedWeight, unit),
    );
  });
});
