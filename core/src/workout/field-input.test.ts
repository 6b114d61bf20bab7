import { buildLoadingSetup, buildRoutineDraft } from '@ironweek/test/fixtures/workout-drafts';
import { describe, expect, it } from 'vitest';
import { convertToKg } from '../units/weight';
import {
  formatTypedDuration,
  getFieldUnits,
  normalizeFieldText,
  offsetFieldValue,
  parseFieldText,
} from './field-input';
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
    expect([text, parseFieldText(text, field, { unit: 'kg', distanceUnit: 'm' })]).toEqual([
      expectedText,
      expectedValue,
    ]);
  });

  it.each([
    ['treadmill-run', ['distanceM', 'durationSec'], 'kg', '5.25', 5250],
    ['treadmill-run', ['distanceM', 'durationSec'], 'lb', '3.1', 4988.966],
    ['farmers-carry', ['weightKg', 'distanceM'], 'kg', '40', 40],
    ['farmers-carry', ['weightKg', 'distanceM'], 'lb', '40', 36.576],
    ['rowing-machine', ['distanceM', 'durationSec'], 'lb', '2000', 2000],
  ] as const)(
    'reads a distance of %s with fields %j in %s: "%s" is %d m',
    (exerciseId, fields, unit, text, expectedM) => {
      const units = getFieldUnits({ exerciseId, fields: [...fields] }, unit);
      expect(parseFieldText(text, 'distanceM', units)).toBe(expectedM);
    },
  );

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
